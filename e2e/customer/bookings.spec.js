import { getBookingCard, openBooking } from '../support/flows.js';
import { disableLiveUpdates, dropReplies, failRequests, holdRequests } from '../support/network.js';
import { disableToastTimeout } from '../support/disableToastTimeout.js';
import { scrollToRow } from './scrollToRow.js';
import { expect, test } from './bookingFixtures.js';

test('Home has a card for each active booking, and a booking keeps its timeline while it reloads', async ({
  stack,
  customer,
  openApp,
}) => {
  await customer.api.patch('/me', { pushEnabled: false });
  const driver = await stack.createDriver();
  const shop = await stack.createAddress(customer, { label: 'Shop' });
  await stack.createBooking({ customer, address: shop, status: 'cancelled' });
  const booking = await stack.createBooking({
    customer,
    address: customer.address,
    driver,
    status: 'assigned',
  });
  await stack.createBooking({ customer, address: shop, status: 'confirmed' });
  await stack.createBooking({ customer, address: shop, preferredDate: '2027-01-09' });
  const app = await openApp(customer);
  await expect(app.getButton(/^B-/)).toHaveText([
    /B-000004.*Requested.*2\s×\sRefill.*Shop · Ballygunge.*Sat, 9 Jan/,
    /B-000003.*Confirmed/,
    /B-000002.*Assigned.*Ravi will deliver your gas.*Home · Ballygunge/,
  ]);
  const stepBar = getBookingCard(app, booking).getByLabel(/^Step/);
  await expect(stepBar).toHaveAccessibleName('Step 3 of 5');

  await openBooking(app, booking);
  await expect(app.getByRole('listitem')).toHaveCount(3);
  await app.pressButton('Back');
  await stack.recordTransition(driver, booking, 'out_for_delivery');
  await expect(stepBar).toHaveAccessibleName('Step 4 of 5');
  const releaseRequests = await holdRequests(app, /^GET \/bookings\/./);
  await openBooking(app, booking);
  await expect(app.getText('Ravi is on the way')).toBeVisible();
  await expect(app.getByRole('listitem')).toHaveCount(3);
  await releaseRequests();
  await expect(app.getByRole('listitem')).toHaveCount(4);
});

test('Booking detail shows the listed booking with one Retry when its timeline fails to load', async ({
  stack,
  customer,
  openApp,
}) => {
  const booking = await stack.createBooking({ customer });
  const app = await openApp(customer, { beforeLoad: disableLiveUpdates });
  const restoreRequests = await failRequests(app, /^GET \/bookings\/./);
  await openBooking(app, booking);
  await expect(app.getText('Couldn’t refresh')).toBeVisible();
  await expect(app.getButton('Retry')).toHaveCount(1);
  await expect(app.getValue('Estimated total', '₹1,800')).toBeInViewport();

  restoreRequests();
  await app.pressButton('Retry');
  await expect(app.getByRole('listitem')).toHaveText([/^Requested/]);
});

test('an overdue booking is shown as due today, and with its delivery date once delivered', async ({
  stack,
  customer,
  openApp,
}) => {
  const driver = await stack.createDriver();
  const booking = await stack.createBooking({ customer, driver, status: 'out_for_delivery' });
  await stack.clock.startAt('2027-01-09T10:00:00+05:30');
  const app = await openApp(customer, { previewOptions: { push: 'denied' } });
  await expect(getBookingCard(app, booking)).toContainText('Today · delayed from Thu, 7 Jan');
  await openBooking(app, booking);
  await expect(app.getText('Today · delayed from Thu, 7 Jan')).toBeVisible();

  await stack.recordTransition(driver, booking, 'delivered');
  await expect(app.getText('Today · Sat, 9 Jan')).toBeVisible();
  await app.pressButton('Back');
  await app.selectTab('Bookings');
  await app.selectTab('History');
  await expect(getBookingCard(app, booking)).toContainText(/Delivered.*Today · Sat, 9 Jan/);
});

test('History loads 20 bookings at a time, newest first', async ({ stack, customer, openApp }) => {
  const bookings = [];
  for (let count = 0; count < 22; count += 1) {
    bookings.unshift(await stack.createBooking({ customer, address: customer.address, status: 'cancelled' }));
  }
  const app = await openApp(customer, { beforeLoad: disableLiveUpdates });
  await app.selectTab('Bookings');
  await app.selectTab('History');
  await expect(app.getButton(/^B-/).first()).toHaveText(/B-000022.*Cancelled.*2\s×\sRefill.*7 Jan/);

  const releaseRequests = await holdRequests(app, /^GET \/bookings$/);
  await scrollToRow(app, getBookingCard(app, bookings[19]));
  await expect(getBookingCard(app, bookings[20])).toBeHidden();
  await releaseRequests();
  await scrollToRow(app, getBookingCard(app, bookings[21]));
  await expect(app.getByRole('progressbar')).toBeHidden();
});

test('Booking detail shows how a delivered, failed or cancelled booking ended', async ({
  stack,
  customer,
  openApp,
}) => {
  const driver = await stack.createDriver();
  const createBooking = (status, outcome) => stack.createBooking({ customer, driver, status, outcome });
  const items = [{ productId: stack.product.id, deliveredQty: 1 }];
  const cases = [
    [
      await createBooking('delivered', { items, collectedAmount: 90050 }),
      ['1 of 2 delivered', '₹900.50', 'Cash', 'Ravi Das'],
    ],
    [await createBooking('failed'), ['Could not deliver', 'Reason: Customer absent', 'Call the office']],
    [await createBooking('cancelled'), ['The office cancelled this booking.']],
  ];
  const app = await openApp(customer);
  await app.selectTab('Bookings');
  await app.selectTab('History');
  for (const [booking, expectedTexts] of cases) {
    await openBooking(app, booking);
    for (const text of expectedTexts) await expect(app.getText(text)).toBeVisible();
    await expect(app.getButton('Cancel booking')).toBeHidden();
    await app.pressButton('Back');
  }
});

test('a cancellation shows its real result after a lost reply or an office change', async ({
  stack,
  customer,
  openApp,
}) => {
  const driver = await stack.createDriver();
  const createBooking = () => stack.createBooking({ customer, status: 'confirmed' });
  const bookings = [await createBooking(), await createBooking(), await createBooking()];
  const app = await openApp(customer, { beforeLoad: disableLiveUpdates });
  await disableToastTimeout(app);
  async function confirmCancellation(booking, beforeConfirm) {
    await openBooking(app, booking);
    await expect(app.getByRole('listitem')).toHaveCount(2);
    await app.pressButton('Cancel booking');
    await beforeConfirm(booking);
    await app.pressButton('Yes, cancel it');
    await expect(app.sheet).toBeHidden();
  }

  await confirmCancellation(bookings[0], (booking) =>
    stack.office.updateBooking(booking, { status: 'assigned', driver_id: driver.id }),
  );
  await app.getText('This booking changed').click();
  await expect(app.toast).toBeHidden();
  await expect(app.getText('It’s too late to cancel in the app.')).toBeVisible();
  await expect(app.getButton('Call the office')).toBeEnabled();
  await app.pressButton('Back');

  await confirmCancellation(bookings[1], (booking) =>
    stack.office.updateBooking(booking, { status: 'cancelled' }),
  );
  await app.getText('This booking changed').click();
  await expect(app.toast).toBeHidden();
  await expect(app.getText('The office cancelled this booking.')).toBeVisible();
  await app.pressButton('Back');

  await confirmCancellation(bookings[2], () => dropReplies(app, /^POST .*\/cancel$/));
  await expect(app.getText('You cancelled this booking.')).toBeVisible();
  await expect(app.getByRole('alert')).toBeHidden();
  await app.pressButton('Back');
  await expect(app.getButton(/^B-/)).toHaveText([/B-000001.*Assigned/]);
});
