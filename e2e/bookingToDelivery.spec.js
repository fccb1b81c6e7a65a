import { expect, test } from './support/fixtures.js';
import { ADDRESS_INPUT, chooseRefills, openBooking, signInWithCode } from './support/flows.js';

test('a customer books gas, the office assigns it and a driver delivers it, with no refresh', async ({
  stack,
  openApp,
}) => {
  const customer = await stack.createCustomer();
  const driver = await stack.createDriver();
  const driverApp = await openApp();
  await signInWithCode(driverApp, stack, driver);
  await expect(driverApp.getText('No deliveries assigned.')).toBeVisible();

  const customerApp = await openApp();
  await signInWithCode(customerApp, stack, customer);
  await chooseRefills(customerApp, 2);
  await customerApp.pressButton('Add address');
  await customerApp.fillFields(ADDRESS_INPUT);
  await customerApp.pressButton('Save address');
  await customerApp.pressButton('Continue');
  await expect(customerApp.getValue('Estimated total', '₹1,800')).toBeVisible();
  await customerApp.pressButton('Confirm');
  await expect(customerApp.getByRole('heading', 'B-000001')).toBeVisible();
  await customerApp.pressButton('Back');
  await expect(customerApp.getText('Waiting for the office to confirm')).toBeVisible();

  const [booking] = await stack.office.query(
    "UPDATE bookings SET status = 'confirmed' WHERE number = 'B-000001' RETURNING *",
  );
  await expect(customerApp.getText('Confirmed')).toBeVisible();
  await stack.office.updateBooking(booking, { status: 'assigned', driver_id: driver.id, sequence: 1 });
  await expect(customerApp.getText('Ravi will deliver your gas')).toBeVisible();

  await openBooking(driverApp, booking);
  await driverApp.pressButton('Start delivery');
  await expect(customerApp.getText('Ravi is on the way')).toBeVisible();
  await driverApp.pressButton('Mark delivered');
  await driverApp.pressButton('Increase Empties collected');
  await driverApp.selectOption('Cash');
  await expect(driverApp.getField('Cash collected')).toHaveValue('1800');
  await driverApp.pressButton('Submit');
  await expect(driverApp.getByRole('heading', 'Delivered · 1')).toBeVisible();

  await expect(customerApp.getText('No active bookings.')).toBeVisible();
  await customerApp.selectTab('Bookings');
  await customerApp.selectTab('History');
  await openBooking(customerApp, booking);
  await expect(customerApp.getByRole('listitem')).toHaveText([
    /Requested/,
    /Confirmed/,
    /Assigned/,
    /Out for delivery/,
    /Delivered.*\d\d:\d\d/,
  ]);
  await expect(customerApp.getValue('Amount collected', '₹1,800')).toBeVisible();
  await expect(customerApp.getValue('Empties collected', 1)).toBeVisible();
});
