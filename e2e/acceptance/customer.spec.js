import { expect, test } from '../support/fixtures.js';
import {
  ADDRESS_INPUT,
  ADDRESS_TEXT,
  chooseRefills,
  getBookingCard,
  openBooking,
  openReview,
  signInWithCode,
} from '../support/flows.js';

test('1. Unregistered number', async ({ stack, openApp }) => {
  const app = await openApp();
  await app.getField('Mobile number').fill('98765 43210');
  await app.pressButton('Send code');

  await expect(app.getText("This number isn't registered. Contact the supplier's office.")).toBeVisible();
  expect(stack.smsGateway.messages).toEqual([]);
});

test('2. Customer sign-in', async ({ stack, openApp }) => {
  const app = await openApp();
  await signInWithCode(app, stack, await stack.createCustomer());

  await expect(app.getByRole('heading', 'Home')).toBeVisible();
  await expect(app.getText('No active bookings.')).toBeVisible();
});

test('3. First address', async ({ stack, openApp }) => {
  const customer = await stack.createCustomer();
  const app = await openApp(customer);
  await chooseRefills(app, 1);
  await expect(app.getButton('Continue')).toBeDisabled();
  await app.pressButton('Add address');
  await app.fillFields(ADDRESS_INPUT);
  await app.pressButton('Save address');

  await expect(app.getByRole('radio', /^Home Default/)).toBeChecked();
  expect((await customer.api.get('/addresses')).body.items).toMatchObject([
    { label: 'Home', isDefault: true },
  ]);
});

test('4. Booking total', async ({ stack, openApp }) => {
  const customer = await stack.createCustomer();
  await stack.createAddress(customer);
  const app = await openApp(customer);
  await openReview(app, 2);
  await expect(app.getValue('Estimated total', '₹1,800')).toBeVisible();
  await app.pressButton('Confirm');
  await expect(app.getByRole('heading', 'B-000001')).toBeVisible();

  await app.pressButton('Back');
  await app.selectTab('Bookings');
  await expect(app.getByRole('tab', 'Active')).toHaveAttribute('aria-selected', 'true');
  await expect(getBookingCard(app, { number: 'B-000001' })).toContainText('Requested');
});

test('5. Customer cancel', async ({ stack, openApp }) => {
  const customer = await stack.createCustomer();
  const booking = await stack.createBooking({ customer, status: 'confirmed' });
  const app = await openApp(customer);
  await app.selectTab('Bookings');
  await openBooking(app, booking);
  await app.pressButton('Cancel booking');
  await app.pressButton('Yes, cancel it');
  await expect(app.getText('You cancelled this booking.')).toBeVisible();

  await app.pressButton('Back');
  await expect(app.getText('No active bookings.')).toBeVisible();
  await app.selectTab('History');
  await expect(getBookingCard(app, booking)).toContainText('Cancelled');
});

test('6. Active limit', async ({ stack, openApp }) => {
  const customer = await stack.createCustomer();
  const address = await stack.createAddress(customer);
  for (let count = 0; count < 3; count += 1) await stack.createBooking({ customer, address });
  const app = await openApp(customer);
  await expect(app.getButton(/^B-\d{6}/)).toHaveCount(3);
  await app.pressButton('Book gas');

  await expect(app.sheet).toContainText('You already have 3 active bookings.');
  await app.pressButton('OK');
  await expect(app.getByRole('heading', 'Home')).toBeVisible();
});

test('12. Old address kept', async ({ stack, openApp }) => {
  const customer = await stack.createCustomer();
  const booking = await stack.createBooking({
    customer,
    driver: await stack.createDriver(),
    status: 'delivered',
  });
  const app = await openApp(customer);
  await app.selectTab('Addresses');
  await app.pressButton('Edit Home');
  await app.getField('Address line 1').fill('7 Park Street');
  await app.pressButton('Save address');
  await expect(app.getText('7 Park Street, Ballygunge, Kolkata 700029')).toBeVisible();

  await app.selectTab('Bookings');
  await app.selectTab('History');
  await openBooking(app, booking);
  await expect(app.getText(ADDRESS_TEXT)).toBeVisible();
  await expect(app.getText(/Park Street/)).toBeHidden();
});
