import { expect, test } from '../support/fixtures.js';
import { getBookingCard, openBooking, openReview } from '../support/flows.js';
import { disableLiveUpdates, failRequests, holdRequests } from '../support/network.js';

test("a customer's lists survive an offline restart, with writes disabled, and catch up online", async ({
  stack,
  openApp,
}) => {
  const customer = await stack.createCustomer();
  const pastBooking = await stack.createBooking({ customer, status: 'cancelled' });
  const booking = await stack.createBooking({ customer });
  const app = await openApp(customer);
  await app.selectTab('Bookings');
  await app.selectTab('History');
  await expect(getBookingCard(app, pastBooking)).toBeVisible();
  await app.setOffline(true);
  await app.restartApp(booking.number, '"cancelledBy":"staff"', 'The office cancelled', customer.name);

  await expect(app.getButton('Book gas')).toBeDisabled();
  await openBooking(app, booking);
  await expect(app.offlineBanner).toBeVisible();
  await expect(app.getButton('Cancel booking')).toBeDisabled();
  await app.pressButton('Back');
  await app.pressButton(/^Notifications/);
  await expect(app.getText(`The office cancelled ${pastBooking.number}.`)).toBeVisible();
  await app.pressButton('Back');
  for (const tabName of ['Addresses', 'Bookings', 'Profile']) {
    await app.selectTab(tabName);
    await expect(app.offlineBanner).toBeVisible();
  }
  await expect(app.getByRole('switch', 'Booking alerts')).toBeDisabled();
  await expect(app.getButton('Call the office')).toBeEnabled();
  await app.selectTab('Bookings');
  await app.selectTab('History');
  await expect(getBookingCard(app, pastBooking)).toBeVisible();

  await stack.office.updateBooking(booking, { status: 'cancelled' });
  await app.setOffline(false);
  await expect(getBookingCard(app, booking)).toContainText('Cancelled');
});

test('a failed write is not sent by itself when the connection returns', async ({ stack, openApp }) => {
  const customer = await stack.createCustomer();
  await stack.createAddress(customer);
  const app = await openApp(customer);
  await openReview(app, 1);
  const restoreRequests = await failRequests(app, /^POST \/bookings/);
  await app.pressButton('Confirm');
  await expect(app.getButton('Retry')).toBeEnabled();
  await app.setOffline(true);
  await expect(app.getButton('Retry')).toBeDisabled();

  restoreRequests();
  const refetch = app.page.waitForResponse(/\/products$/);
  await app.setOffline(false);
  await refetch;
  expect(await stack.office.query('SELECT FROM bookings')).toHaveLength(0);
  await app.pressButton('Retry');
  await expect(app.getByRole('heading', 'B-000001')).toBeVisible();
});

test('an unreachable server keeps the sign-in and the cache, and offers Retry', async ({
  stack,
  openApp,
}) => {
  const customer = await stack.createCustomer();
  const booking = await stack.createBooking({ customer });
  const app = await openApp(customer, { beforeLoad: disableLiveUpdates });
  await expect(getBookingCard(app, booking)).toBeVisible();

  const restoreRequests = await failRequests(app, /./);
  await app.restartApp(booking.number);
  await expect(app.getText('Couldn’t refresh')).toBeVisible();
  // The second restart reads a cache that was written after the failed refetch.
  await app.restartApp('server_unreachable');
  await expect(getBookingCard(app, booking)).toBeVisible();
  await expect(app.offlineBanner).toBeHidden();
  expect((await app.readStorage())['storage:query-cache']).not.toContain(customer.token);

  await app.selectTab('Bookings');
  await app.selectTab('History');
  await expect(app.getText(/We couldn’t reach the supplier/)).toBeVisible();
  restoreRequests();
  await app.pressButton('Retry');
  await expect(app.getText('No past bookings yet.')).toBeVisible();
});

test('a server that never answers shows the cache at launch, then an error with Retry', async ({
  stack,
  openApp,
}) => {
  const driver = await stack.createDriver();
  const booking = await stack.createBooking({ driver, status: 'assigned' });
  const app = await openApp(driver, { beforeLoad: disableLiveUpdates });
  await expect(getBookingCard(app, booking)).toBeVisible();

  await holdRequests(app, /./);
  await app.restartApp(booking.addressSnapshot.line1);
  await expect(getBookingCard(app, booking)).toBeVisible();
  await expect(app.getButton('Retry')).toBeVisible({ timeout: 40_000 });
  await expect(getBookingCard(app, booking)).toBeVisible();
});

test('a change made while the socket was down appears after it reconnects', async ({ stack, openApp }) => {
  const customer = await stack.createCustomer();
  const booking = await stack.createBooking({ customer });
  let isSocketBlocked = true;
  const app = await openApp(customer, {
    beforeLoad: (page) =>
      page.routeWebSocket(/\/live$/, (socket) =>
        isSocketBlocked ? socket.close() : socket.connectToServer(),
      ),
  });
  await expect(getBookingCard(app, booking)).toContainText('Requested');

  await stack.office.updateBooking(booking, { status: 'confirmed' });
  isSocketBlocked = false;
  await expect(getBookingCard(app, booking)).toContainText('Confirmed');
});

test('an unreadable cache is discarded and the user stays signed in', async ({ stack, openApp }) => {
  const app = await openApp(await stack.createCustomer(), {
    beforeLoad: (page) =>
      page.addInitScript(() => {
        sessionStorage.setItem('storage:query-cache', '{"truncated');
        sessionStorage.setItem('storage:drafts', '{"truncated');
      }),
  });
  await expect(app.getText('No active bookings.')).toBeVisible();
});
