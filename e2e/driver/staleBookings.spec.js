import { openBooking } from '../support/flows.js';
import { disableLiveUpdates, failRequests, holdRequests } from '../support/network.js';
import { expect, test } from './driverFixtures.js';
import {
  DAY_REQUEST,
  expectNoDrafts,
  expectRows,
  openCompletionForm,
  submitCashDelivery,
  TRANSITION_REQUEST,
} from './driverFlows.js';

const UNRECORDED_CASH_TEXT = '₹1,800 in cash for B-000001 wasn’t recorded. Tell the office.';

test('starting a cancelled booking says that it changed and reloads it', async ({
  stack,
  openApp,
  driver,
  createStop,
}) => {
  const stop = await createStop('assigned');
  const app = await openApp(driver, { beforeLoad: disableLiveUpdates });
  await openBooking(app, stop);
  const releaseRequests = await holdRequests(app, TRANSITION_REQUEST);
  await app.pressButton('Start delivery');
  await stack.office.updateBooking(stop, { status: 'cancelled' });
  await releaseRequests();

  await expect(app.getText('This booking changed')).toBeVisible();
  await expect(app.getText('The office cancelled this booking.')).toBeVisible();
  await expect(app.getButton('Start delivery')).toBeHidden();
  await app.pressButton('Back');
  await expect(app.getText('No deliveries assigned.')).toBeVisible();
});

test('cash for a booking that is reassigned before Submit stays on screen until it is discarded', async ({
  stack,
  openApp,
  driver,
  otherDriver,
  createStop,
}) => {
  const stop = await createStop('out_for_delivery');
  const app = await openApp(driver);
  await openCompletionForm(app, stop);
  await app.selectOption('Cash');
  await stack.office.updateBooking(stop, { driver_id: otherDriver.id });
  await expect(app.getText('This booking changed')).toBeVisible();
  await expect(app.getText(UNRECORDED_CASH_TEXT)).toBeVisible();
  await expect(app.getButton('Call the office')).toBeVisible();
  await expect(app.getButton('Submit')).toBeHidden();
  await app.pressButton('Back');
  await expect(app.getText('This booking is no longer assigned to you.')).toBeVisible();

  await stack.recordTransition(otherDriver, stop, 'failed');
  await stack.office.updateBooking(stop, { status: 'assigned', driver_id: driver.id });
  await expect(app.getButton('Start delivery')).toBeVisible();
  await app.restartApp();
  await expect(app.getText(UNRECORDED_CASH_TEXT)).toBeVisible();
  await app.pressButton('Review entry');
  await app.pressButton('Discard entry');
  await app.pressButton('Discard');
  await expectNoDrafts(app);
});

test('a refused completion can be submitted again once the booking comes back', async ({
  stack,
  openApp,
  driver,
  otherDriver,
  createStop,
}) => {
  const stop = await createStop('out_for_delivery');
  const app = await openApp(driver);
  const releaseRequests = await holdRequests(app, TRANSITION_REQUEST);
  await submitCashDelivery(app, stop);
  await stack.office.updateBooking(stop, { driver_id: otherDriver.id });
  await releaseRequests();
  await expect(app.getText(UNRECORDED_CASH_TEXT)).toBeVisible();

  await stack.office.updateBooking(stop, { driver_id: driver.id });
  await app.pressButton('Submit');
  await expectRows(app, ['Delivered · 1', stop]);
  await expectNoDrafts(app);
});

test('unrecorded cash outlives a later failure of its stop, and a month', async ({
  openApp,
  driver,
  createStop,
}) => {
  const stop = await createStop('out_for_delivery');
  const app = await openApp(driver);
  const restoreRequests = await failRequests(app, TRANSITION_REQUEST);
  await submitCashDelivery(app, stop);
  await expect(app.getButton('Retry')).toBeVisible();
  restoreRequests();

  await app.pressButton('Back');
  await app.pressButton('Could not deliver');
  await app.selectOption('Refused');
  await app.pressButton('Submit');
  await expectRows(app, ['Failed · 1', stop]);
  await app.page.clock.setSystemTime(Date.now() + 30 * 24 * 3_600_000);
  await app.restartApp();
  await expectRows(app, ['Failed · 1', stop]);
  await expect(app.getText(UNRECORDED_CASH_TEXT)).toBeVisible();
});

test('a slow read from before a start does not undo it on screen', async ({
  openApp,
  driver,
  createStop,
}) => {
  const stop = await createStop('assigned');
  const { body: assignedBooking } = await driver.api.get(`/bookings/${stop.id}`);
  const app = await openApp(driver, { beforeLoad: disableLiveUpdates });
  const pendingReads = [];
  await app.page.route(`**/bookings/${stop.id}`, (route) => pendingReads.push(route));
  await openBooking(app, stop);
  await expect.poll(() => pendingReads.length).toBe(1);
  await failRequests(app, DAY_REQUEST);
  await app.pressButton('Start delivery');
  await expect(app.getButton('Mark delivered')).toBeVisible();

  await pendingReads[0].fulfill({ response: await pendingReads[0].fetch(), json: assignedBooking });
  await expect.poll(() => pendingReads.length).toBe(2);
  await pendingReads[1].abort();
  await expect(app.getText('Couldn’t refresh')).toBeVisible();
  await expect(app.getButton('Mark delivered')).toBeVisible();
});
