import { ADDRESS_TEXT, getBookingCard, openBooking } from '../../support/flows.js';
import { expect, getPinMap, PIN, saveAndReturn, test } from './addressFlows.js';

/** Presses `buttonName` and returns the URL that the app passes to `window.open`, without opening it. */
async function captureOpenedUrl(app, buttonName) {
  await app.page.evaluate(() => {
    window.openedUrl = new Promise((resolve) => (window.open = resolve));
  });
  await app.pressButton(buttonName);
  return app.page.evaluate(() => window.openedUrl);
}

test('both roles see the address as booked, on a read-only map, after it is edited and deleted', async ({
  stack,
  customer,
  openApp,
}) => {
  const driver = await stack.createDriver();
  const address = await customer.addAddress({
    label: 'Maa',
    instructions: 'Third floor',
    contactName: 'Mira Sen',
    contactPhone: '9876543210',
    ...PIN,
  });
  const booking = await stack.createBooking({ customer, address, driver, status: 'assigned' });
  await customer.editAddress(address, {
    label: 'Shop',
    line1: '9 Park Street',
    instructions: 'Back door',
    contactName: 'Bikash',
    lat: 1,
    lng: 2,
  });

  for (const user of [customer, driver]) {
    const app = await openApp(user);
    if (user === customer) await expect(getBookingCard(app, booking)).toContainText('Maa');
    await openBooking(app, booking);
    for (const text of [ADDRESS_TEXT, 'Third floor', /Mira Sen/])
      await expect(app.getText(text)).toBeVisible();
    await getPinMap(app).dragTo(getPinMap(app), { targetPosition: { x: 20, y: 20 } });
    await expect(getPinMap(app).locator('[data-center]')).toHaveAttribute('data-center', '22.51000,88.35000');
    await expect(app.getText(/Park Street|Back door|Bikash/)).toHaveCount(0);
    if (user === customer) await customer.deleteAddress(address);
    else await expect(app.getButton('Call Mira Sen')).toBeVisible();
  }
});

test('Open in maps uses the pin, or the encoded address text without one', async ({
  stack,
  customer,
  openApp,
}) => {
  const driver = await stack.createDriver();
  const app = await openApp(driver, { previewOptions: { push: 'denied' } });
  for (const [fields, expectedQuery] of [
    [{ lat: 0, lng: 32.58 }, '0,32.58'],
    [{ line1: 'Sen & Sons #4, ১৪/২ লেক রোড' }, 'Sen & Sons #4, ১৪/২ লেক রোড, Ballygunge, Kolkata 700029'],
  ]) {
    const address = await customer.addAddress(fields);
    await openBooking(app, await stack.createBooking({ customer, address, driver, status: 'assigned' }));
    const url = new URL(await captureOpenedUrl(app, 'Open in maps'));
    expect(url.origin + url.pathname).toBe('https://www.google.com/maps/search/');
    expect(Object.fromEntries(url.searchParams)).toEqual({ api: '1', query: expectedQuery });
    await app.pressButton('Back');
  }
});

test('Delete and Edit name the active bookings that keep the old address, and lead to cancelling one', async ({
  stack,
  customer,
  openAddressList,
}) => {
  const address = await customer.addAddress();
  await stack.createBooking({ customer, address, status: 'assigned', driver: await stack.createDriver() });
  await stack.createBooking({ customer, address });
  await stack.createBooking({ customer, address, status: 'cancelled' });
  await stack.createBooking({ customer, address: await customer.addAddress({ label: 'Work' }) });
  const app = await openAddressList({ previewOptions: { push: 'denied' } });

  await app.pressButton('Delete Home');
  await expect(app.getText('B-000002 and B-000001 still go to the old address')).toBeVisible();
  await app.pressButton('Open B-000001');
  await expect(app.getByRole('heading', 'B-000001')).toBeVisible();
  await app.pressButton('Back');

  await app.pressButton('Edit Home');
  await app.getField('Area').fill('Gariahat');
  await app.pressButton('Open B-000002');
  await app.pressButton('Cancel booking');
  await app.pressButton('Yes, cancel it');
  await expect(app.sheet).toBeHidden();
  await app.pressButton('Back');
  await expect(app.getByRole('status')).toContainText(
    /B-000001 still goes to the old address.*To stop that, call the office/,
  );
  await expect(app.getButton(/^Call the office/)).toBeVisible();

  await app.pressButton('Back');
  await app.pressButton('Keep editing');
  await saveAndReturn(app);
  expect((await customer.listAddresses())[0].area).toBe('Gariahat');
});
