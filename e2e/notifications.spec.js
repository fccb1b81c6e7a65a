import { expect, test } from './support/fixtures.js';
import { waitForDeviceToken } from './support/flows.js';
import { holdRequests } from './support/network.js';
import { disableToastTimeout } from './support/disableToastTimeout.js';
import { scrollToRow } from './customer/scrollToRow.js';

const readStoredUnreadCount = async (user) => (await user.api.get('/notifications')).body.unreadCount;

test('each tapped notification opens its booking and becomes read, on a slow connection too', async ({
  stack,
  openApp,
}) => {
  const customer = await stack.createCustomer();
  const createBooking = () => stack.createBooking({ customer, status: 'confirmed' });
  const bookings = [await createBooking(), await createBooking(), await createBooking()];
  const app = await openApp(customer);
  await app.pressButton('Notifications, 3 unread');
  const releaseRequests = await holdRequests(app, /^POST .*\/read$/);
  for (const { number } of bookings.slice(1)) {
    await app.pressButton(new RegExp(`${number} is confirmed`));
    await expect(app.getByRole('heading', number)).toBeVisible();
    await app.pressButton('Back');
  }
  await releaseRequests();
  await expect(app.getButton(/^Booking confirmed New/)).toHaveText([/B-000001/]);
  expect(await readStoredUnreadCount(customer)).toBe(1);
});

test('a driver pages down to a booking that is no longer theirs, and the visit clears the badge', async ({
  stack,
  openApp,
}) => {
  const driver = await stack.createDriver();
  const otherDriver = await stack.createDriver({ employee_code: 'D-015' });
  const reassignedBooking = await stack.createBooking({ driver, status: 'assigned' });
  await stack.office.updateBooking(reassignedBooking, { driver_id: otherDriver.id });
  for (let count = 0; count < 23; count += 1) await stack.createBooking({ driver, status: 'assigned' });
  const app = await openApp(driver);
  await expect(app.getButton('Notifications, 25 unread')).toContainText('9+');
  await app.pressButton('Notifications, 25 unread');
  await expect(app.getButton(/^New delivery/).first()).toContainText('B-000024');

  await scrollToRow(app, app.getButton(/^Delivery reassigned/));
  await app.pressButton(/^Delivery reassigned/);
  await expect(app.getText('This booking is no longer assigned to you.')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Back');
  await expect(app.getButton('Notifications')).toBeVisible();
  expect(await readStoredUnreadCount(driver)).toBe(0);
});

test('a push shows as a toast that opens its booking', async ({ stack, openApp }) => {
  const customer = await stack.createCustomer();
  const booking = await stack.createBooking({ customer });
  const app = await openApp(customer);
  await waitForDeviceToken(stack, customer);
  await disableToastTimeout(app);
  await stack.office.updateBooking(booking, { status: 'confirmed' });
  await app.toast.filter({ hasText: 'Booking confirmed' }).click();
  await expect(app.getByRole('heading', booking.number)).toBeVisible();
  await expect.poll(() => readStoredUnreadCount(customer)).toBe(0);
});

for (const [condition, pushEnabled, previewOptions] of [
  ['denied', true, { push: 'denied' }],
  ['switched off', false, {}],
]) {
  test(`the list fills without a toast when push is ${condition}`, async ({ stack, openApp }) => {
    const customer = await stack.createCustomer({ push_enabled: pushEnabled });
    const booking = await stack.createBooking({ customer });
    const app = await openApp(customer, { previewOptions });
    await app.pressButton('Notifications');
    await expect(app.getText('No notifications yet.')).toBeVisible();
    if (!pushEnabled) await waitForDeviceToken(stack, customer);
    await stack.office.updateBooking(booking, { status: 'confirmed' });

    await expect(app.getButton(/^Booking confirmed New/)).toBeVisible();
    await expect.poll(() => stack.office.query('SELECT FROM notifications WHERE push_pending')).toEqual([]);
    expect(stack.server.pushes).toEqual([]);
    expect(await app.toast.count()).toBe(0);
  });
}
