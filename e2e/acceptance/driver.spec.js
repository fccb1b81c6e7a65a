import { expect, test } from '../support/fixtures.js';
import { getBookingCard, openBooking, waitForDeviceToken } from '../support/flows.js';
import { disableToastTimeout } from '../support/disableToastTimeout.js';

test('7. Assignment reaches driver', async ({ stack, openApp }) => {
  const driver = await stack.createDriver();
  const booking = await stack.createBooking({
    status: 'confirmed',
    preferredDate: await stack.office.getDate(1),
  });
  const app = await openApp(driver);
  await waitForDeviceToken(stack, driver);
  await disableToastTimeout(app);
  await stack.office.updateBooking(booking, { status: 'assigned', driver_id: driver.id, sequence: 1 });

  await expect(app.toast).toContainText(`New delivery${booking.number} in Ballygunge`);
  // The toast covers the date selector until it is pressed.
  await app.toast.click();
  await expect(app.getByRole('heading', booking.number)).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getText('No deliveries assigned.')).toBeVisible();
  await app.pressButton('Next day');
  await expect(getBookingCard(app, booking)).toContainText('Asha Sen');
});

test('8. Driver completes', async ({ stack, openApp }) => {
  const customer = await stack.createCustomer();
  const driver = await stack.createDriver();
  const booking = await stack.createBooking({ customer, driver, status: 'assigned' });
  const customerApp = await openApp(customer);
  await openBooking(customerApp, booking);
  await waitForDeviceToken(stack, customer);
  await disableToastTimeout(customerApp);

  const driverApp = await openApp(driver);
  await openBooking(driverApp, booking);
  await driverApp.pressButton('Start delivery');
  await driverApp.pressButton('Mark delivered');
  await driverApp.pressButton('Increase Empties collected');
  await driverApp.selectOption('Cash');
  await driverApp.getField('Cash collected').fill('1800');
  await driverApp.pressButton('Submit');

  await expect(customerApp.toast).toContainText(`${booking.number} has been delivered.`);
  await expect(customerApp.getByRole('listitem')).toHaveText(
    ['Requested', 'Confirmed', 'Assigned', 'Out for delivery', 'Delivered'].map(
      (label) => new RegExp(`^${label}.*\\d\\d:\\d\\d$`),
    ),
  );
  expect((await customer.api.get(`/bookings/${booking.id}`)).body).toMatchObject({
    status: 'delivered',
    paymentMode: 'cash',
    collectedAmount: 180000,
    emptiesCollected: 1,
  });
});

test('9. Failed with Other', async ({ stack, openApp }) => {
  const driver = await stack.createDriver();
  const booking = await stack.createBooking({ driver, status: 'out_for_delivery' });
  const readBooking = async () => (await driver.api.get(`/bookings/${booking.id}`)).body;
  const app = await openApp(driver);
  await openBooking(app, booking);
  await app.pressButton('Could not deliver');
  await app.selectOption('Other');
  await app.pressButton('Submit');
  await expect(app.getText('Add a note that says what happened.')).toBeVisible();
  expect(await readBooking()).toMatchObject({ status: 'out_for_delivery' });

  await app.getField('Note').fill('The road is flooded.');
  await app.pressButton('Submit');
  await expect
    .poll(readBooking)
    .toMatchObject({ status: 'failed', failReason: 'other', notes: [{ text: 'The road is flooded.' }] });
});

test('10. Offline driver', async ({ stack, openApp }) => {
  const driver = await stack.createDriver();
  const assignedBooking = await stack.createBooking({ driver, status: 'assigned' });
  const startedBooking = await stack.createBooking({ driver, status: 'out_for_delivery' });
  const app = await openApp(driver);
  await expect(getBookingCard(app, assignedBooking)).toBeVisible();
  await app.setOffline(true);

  await openBooking(app, assignedBooking);
  await expect(app.offlineBanner).toBeVisible();
  await expect(app.getButton('Start delivery')).toBeDisabled();
  await app.pressButton('Back');
  await openBooking(app, startedBooking);
  for (const name of ['Mark delivered', 'Could not deliver', 'Add note']) {
    await expect(app.getButton(name)).toBeDisabled();
  }
});

test('11. Note visibility', async ({ stack, openApp }) => {
  const customer = await stack.createCustomer();
  const driver = await stack.createDriver();
  const booking = await stack.createBooking({ customer, driver, status: 'assigned' });
  const driverApp = await openApp(driver);
  await openBooking(driverApp, booking);
  for (const [text, isCustomerVisible] of [
    ['Dog at the gate', false],
    ['Arriving after lunch', true],
  ]) {
    await driverApp.pressButton('Add note');
    await driverApp.getField('Note').fill(text);
    await driverApp.getByRole('switch', 'Show to the customer').setChecked(isCustomerVisible);
    await driverApp.pressButton('Save note');
    await expect(driverApp.getByRole('heading', booking.number)).toBeVisible();
  }

  const customerApp = await openApp(customer);
  await openBooking(customerApp, booking);
  await expect(customerApp.getText('Arriving after lunch')).toBeVisible();
  await expect(customerApp.getText('Dog at the gate')).toBeHidden();
  await expect(driverApp.getText('Dog at the gate')).toBeVisible();
});
