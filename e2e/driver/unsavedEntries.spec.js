import { openBooking } from '../support/flows.js';
import { dropReplies, failRequests } from '../support/network.js';
import { expect, test } from './driverFixtures.js';
import {
  expectNoDrafts,
  expectRows,
  openCompletionForm,
  returnToDeliveries,
  submitCashDelivery,
  TRANSITION_REQUEST,
} from './driverFlows.js';

test('a failed update is kept for its own booking only, through a restart, until Retry', async ({
  openApp,
  driver,
  createStop,
}) => {
  const stop = await createStop('out_for_delivery');
  const otherStop = await createStop('out_for_delivery');
  const app = await openApp(driver);
  const restoreRequests = await failRequests(app, TRANSITION_REQUEST);
  await submitCashDelivery(app, stop);
  await expect(app.getButton('Retry')).toBeVisible();
  await app.getField('Note (optional)').fill('Paid in coins');
  restoreRequests();

  await returnToDeliveries(app);
  await openCompletionForm(app, otherStop);
  await expect(app.getField('Note (optional)')).toBeEmpty();
  await expect(app.getByRole('radio', 'Cash')).not.toBeChecked();

  await app.restartApp();
  await expectRows(app, ['Out for delivery · 2', stop, otherStop]);
  await app.selectTab('Profile');
  await app.pressButton('Sign out');
  await expect(app.sheet).toContainText(`Your entry for ${stop.number} isn’t saved.`);
  await app.pressButton('Stay signed in');
  await app.pressButton('Review entry');
  await expect(app.getField('Cash collected')).toHaveValue('1800');
  await expect(app.getField('Note (optional)')).toHaveValue('Paid in coins');
  await app.pressButton('Retry');
  await expect(app.getValue('Cash collected', '₹1,800')).toBeVisible();
  await expectNoDrafts(app);
});

test('Retry after a lost reply saves once, and an edited amount stays on screen', async ({
  stack,
  openApp,
  driver,
  createStop,
}) => {
  const stop = await createStop('out_for_delivery');
  const editedStop = await createStop('out_for_delivery');
  const app = await openApp(driver);
  async function submitWithLostReply(booking) {
    const restoreReplies = await dropReplies(app, TRANSITION_REQUEST);
    await submitCashDelivery(app, booking);
    await expect(app.getButton('Retry')).toBeVisible();
    restoreReplies();
  }

  await submitWithLostReply(stop);
  await app.pressButton('Retry');
  await expectRows(app, ['Out for delivery · 1', editedStop, 'Delivered · 1', stop]);
  await expectNoDrafts(app);

  await submitWithLostReply(editedStop);
  await app.getField('Cash collected').fill('1700');
  await app.pressButton('Retry');
  await app.pressButton('Yes, record ₹1,700');
  await expect(app.getValue('Amount collected', '₹1,800')).toBeVisible();
  await expect(app.getText(/already recorded with ₹1,800 in cash, not ₹1,700/)).toBeVisible();
  expect(await stack.office.query("SELECT FROM status_events WHERE to_status = 'delivered'")).toHaveLength(2);

  await stack.office.updateBooking(editedStop, { collected_amount: 170000 });
  await expectNoDrafts(app);
});

test('an entry whose reply was lost clears days later, when its stop is in no loaded list', async ({
  stack,
  openApp,
  driver,
  createStop,
}) => {
  const stop = await createStop('out_for_delivery');
  const app = await openApp(driver);
  await expectRows(app, ['Out for delivery · 1', stop]);
  const restoreReads = await failRequests(app, /^GET/);
  await dropReplies(app, TRANSITION_REQUEST);
  await submitCashDelivery(app, stop);
  await expect(app.getButton('Retry')).toBeVisible();
  await returnToDeliveries(app);
  await expect(app.getText(`Your delivery for ${stop.number} isn’t saved yet.`)).toBeVisible();

  await stack.clock.startAt('2027-03-13T08:00:00+05:30');
  await app.page.route(/date=2027-03-10/, (route) => route.abort());
  restoreReads();
  await app.restartApp();
  await expect(app.getText('No deliveries assigned.')).toBeVisible();
  await expectNoDrafts(app);
});

test('a note that follows one with a lost reply does not reuse its idempotency key', async ({
  stack,
  openApp,
  driver,
  createStop,
}) => {
  const stop = await createStop('assigned');
  const app = await openApp(driver);
  await openBooking(app, stop);
  await app.pressButton('Add note');
  const restoreReplies = await dropReplies(app, /^POST .*\/notes$/);
  await app.getField('Note').fill('Gate locked');
  await app.pressButton('Save note');
  await expect(app.getButton('Retry')).toBeVisible();
  restoreReplies();
  await expectNoDrafts(app);

  await app.getField('Note').fill('Gate open now');
  await app.pressButton('Back');
  await app.pressButton('Add note');
  await app.pressButton('Save note');
  await expect
    .poll(() => stack.office.query('SELECT text FROM delivery_notes ORDER BY text'))
    .toEqual([{ text: 'Gate locked' }, { text: 'Gate open now' }]);
});

test('a sign-out by the office while a form is open leaves no draft on the phone', async ({
  stack,
  openApp,
  driver,
  createStop,
}) => {
  const stop = await createStop('out_for_delivery');
  const app = await openApp(driver);
  await openCompletionForm(app, stop);
  await app.getField('Note (optional)').fill('Paid');
  expect((await app.readStorage())['storage:drafts']).toContain('Paid');

  await Promise.all([
    app.page.keyboard.type(' in coins'.repeat(20)),
    stack.office.updateRow('users', driver.id, { active: false }),
  ]);
  await expect(app.getField('Mobile number')).toBeVisible();
  expect(await app.readStorage()).not.toHaveProperty(['storage:drafts']);
});
