import { expect, test } from '../support/fixtures.js';
import { getBookingCard, openBooking, requestCode } from '../support/flows.js';
import { failRequests } from '../support/network.js';
import { auditScreen, auditSheet, SMALL_PHONE } from './auditScreen.js';
import { buildLongestText, createLongestRecords } from './longestRecords.js';

// Each test scans about ten screens.
test.slow();

test('sign-in and the empty, error and offline states are accessible', async ({ stack, openApp }) => {
  const app = await openApp(null, SMALL_PHONE);
  await app.getField('Mobile number').fill('9876543210');
  await app.pressButton('Send code');
  await auditScreen(app, /isn't registered/);
  const code = await requestCode(app, stack, await stack.createCustomer());
  await app.getField('Sign-in code').fill(code.slice(0, 3));
  await auditScreen(app, 'Enter your code');

  await failRequests(app, /^GET \/notifications/);
  await app.getField('Sign-in code').fill(code);
  await auditScreen(app, 'No active bookings.');
  await app.pressButton('Notifications');
  await auditScreen(app, 'Retry');
  await app.setOffline(true);
  await auditScreen(app, /back online/);
});

test('a customer’s bookings and notifications are accessible', async ({ stack, openApp }) => {
  const { customer, createBooking } = await createLongestRecords(stack);
  const deliveredBooking = await createBooking('delivered');
  const failedBooking = await createBooking('failed', { failReason: 'wrong_address' });
  const startedBooking = await createBooking('out_for_delivery');
  const requestedBooking = await createBooking('requested');
  await createBooking('assigned');
  const app = await openApp(customer, SMALL_PHONE);
  await auditScreen(app, requestedBooking.number);
  await auditSheet(app, 'Book gas', 'Booking limit reached');
  await openBooking(app, requestedBooking);
  await auditSheet(app, 'Cancel booking', 'Keep booking');
  await app.pressButton('Back');
  await openBooking(app, startedBooking);
  await auditScreen(app, 'Requested');
  await app.pressButton('Back');

  await app.selectTab('Bookings');
  await app.selectTab('History');
  await auditScreen(app, failedBooking.number);
  for (const booking of [failedBooking, deliveredBooking]) {
    await openBooking(app, booking);
    await auditScreen(app, 'Requested');
    await app.pressButton('Back');
  }
  await app.pressButton(/^Notifications/);
  await auditScreen(app, 'Driver assigned');
});

test('New booking and a customer’s Profile are accessible', async ({ stack, openApp }) => {
  const { customer } = await createLongestRecords(stack);
  const app = await openApp(customer, SMALL_PHONE);
  await app.selectTab('Profile');
  await auditScreen(app, 'Booking alerts');
  await auditSheet(app, 'Sign out', 'Sign out?');
  await app.pressButton(/^Name/);
  await app.getField('Name').fill('A');
  await app.pressButton('Save');
  await auditScreen(app, 'Use at least 2 characters.');
  await app.pressButton('Back');
  await auditScreen(app, 'Discard your changes?');
  await app.pressButton('Discard');

  await app.selectTab('Home');
  await app.pressButton('Book gas');
  await app.pressButton('Increase Refill 14.2 kg');
  await app.pressButton(/^Increase New commercial/);
  await auditScreen(app, 'Choose cylinders');
  await app.pressButton('Continue');
  await auditScreen(app, 'Choose an address');
  await app.pressButton('Continue');
  await app.getField('Note (optional)').fill(buildLongestText('bookingNote'));
  await auditSheet(app, /^Preferred date/, 'Done');
  await stack.office.updateRow('products', stack.product.id, { unit_price: 95000 });
  await auditScreen(app, 'Check before you confirm');
});

test('the address book is accessible', async ({ stack, openApp }) => {
  const { customer, address, createBooking } = await createLongestRecords(stack);
  await createBooking('requested');
  await stack.createAddress(customer, { label: 'Shop' });
  const app = await openApp(customer, SMALL_PHONE);
  await app.selectTab('Addresses');
  await auditScreen(app, 'Set as default');
  await auditSheet(app, `Delete ${address.label}`, 'Your new default');
  await app.pressButton(`Edit ${address.label}`);
  await auditScreen(app, 'Edit address');
  await app.pressButton('Move pin');
  await auditScreen(app, 'Confirm pin');
  await app.pressButton('Back');

  await app.getField('Area').fill('Salt Lake');
  await app.pressButton('Save address');
  await auditScreen(app, 'Is the pin still right?');
  await customer.api.patch(`/addresses/${address.id}`, { postalCode: '700091' });
  await app.pressButton('Yes, keep the pin');
  await auditScreen(app, 'This address was changed');
});

test('a driver’s deliveries and forms are accessible', async ({ stack, openApp }) => {
  const { driver, createBooking } = await createLongestRecords(stack);
  const booking = await createBooking('out_for_delivery');
  const app = await openApp(driver, SMALL_PHONE);
  await auditScreen(app, new RegExp(booking.number));
  await auditSheet(app, /choose a date/, 'Done');
  await openBooking(app, booking);
  await auditScreen(app, 'Open in maps');
  await app.pressButton('Add note');
  await auditScreen(app, 'Save note');
  await app.pressButton('Back');
  await app.pressButton('Could not deliver');
  await app.pressButton('Submit');
  await auditScreen(app, 'Choose a reason.');
  await app.pressButton('Back');

  await app.pressButton('Mark delivered');
  await app.selectOption('Cash');
  await app.getField('Cash collected').fill('123456.50');
  await auditScreen(app, 'Complete delivery');
  await app.pressButton('Submit');
  await auditScreen(app, 'Is this amount right?');
  await app.pressButton('Close');
  for (const name of [/^Decrease Refill/, /^Decrease New commercial/]) {
    for (let count = 0; count < 5; count += 1) await app.pressButton(name);
  }
  await app.pressButton('Submit');
  await auditScreen(app, 'No cylinders delivered?');
  await failRequests(app, /^POST .*\/transition$/);
  await app.pressButton('Mark delivered anyway');
  await auditScreen(app, 'Retry');
  await stack.office.updateBooking(booking, {
    driver_id: (await stack.createDriver({ employee_code: 'D-015' })).id,
  });
  await auditScreen(app, 'This booking changed');
  await auditSheet(app, 'Discard entry', 'Discard this entry?');
});

test('a driver’s Profile and notifications are accessible', async ({ stack, openApp }) => {
  const { driver, createBooking } = await createLongestRecords(stack);
  await createBooking('delivered');
  await createBooking('failed');
  const assignedBooking = await createBooking('assigned');
  const app = await openApp(driver, SMALL_PHONE);
  await expect(getBookingCard(app, assignedBooking)).toBeVisible();
  await app.selectTab('Profile');
  await auditScreen(app, /1 of 3 left/);
  await app.pressButton(/To hand in/);
  await auditScreen(app, 'B-000001');
  await app.pressButton('Back');
  await app.pressButton(/^Notifications/);
  await auditScreen(app, 'New delivery');
  await stack.office.updateBooking(assignedBooking, { scheduled_date: await stack.office.getDate(1) });
  await openBooking(app, assignedBooking);
  await expect(app.getText(/^Tomorrow/)).toBeVisible();
  await auditSheet(app, 'Start delivery', 'Start this stop early?');
});
