import { ADDRESS_INPUT, openBooking } from '../../support/flows.js';
import { disableToastTimeout } from '../../support/disableToastTimeout.js';
import {
  expect,
  expectFieldValues,
  getPickerMap,
  getPinMap,
  panMapEast,
  PIN,
  saveAndReturn,
  test,
} from './addressFlows.js';

const POSITION = { latitude: 22.6, longitude: 88.4 };

/** For `beforeLoad`: location is allowed, and each fix waits in `pendingFixes` until the test delivers it. */
async function installDeferredFixes(page) {
  await page.context().grantPermissions(['geolocation']);
  await page.addInitScript(() => {
    window.pendingFixes = [];
    navigator.geolocation.getCurrentPosition = (onPosition) => window.pendingFixes.push(onPosition);
  });
}

async function requestFix(app) {
  await app.pressButton('Use my location');
  await expect.poll(() => app.page.evaluate(() => window.pendingFixes.length)).toBe(1);
}

function deliverFix(app, accuracy) {
  return app.page.evaluate((coords) => window.pendingFixes.pop()({ coords }), { ...POSITION, accuracy });
}

test('Use my location asks at that moment, fills only the pin, and asks for an adjustment above 100 m', async ({
  openAddressList,
}) => {
  const app = await openAddressList({ beforeLoad: installDeferredFixes });
  await app.pressButton('Add address');
  await app.pressButton('Choose on map');
  await expect(getPickerMap(app)).toBeVisible();
  expect(await app.page.evaluate(() => window.pendingFixes.length)).toBe(0);

  await requestFix(app);
  await deliverFix(app, 100.4);
  await expect(getPickerMap(app)).toHaveAttribute('data-center', '22.60000,88.40000');
  await expect(app.getByRole('status')).toContainText(/Only accurate to about 101 m.*Adjust the pin/);
  await panMapEast(app);
  await expect(app.getText(/accurate/)).toBeHidden();
  await app.pressButton('Confirm pin');
  await expect(getPinMap(app)).toHaveAccessibleName(/22.60000, 88.40075/);

  await requestFix(app);
  await deliverFix(app, 100);
  await expect(app.getText('Accurate to about 100 m')).toBeVisible();
  await expect(getPinMap(app)).toHaveAccessibleName(/22.60000, 88.40000/);
  await expectFieldValues(app, { 'Address line 1': '', Area: '', City: '', 'Postal code': '' });
});

test('denied, blocked and disabled location each have a message, and manual entry still works', async ({
  customer,
  openAddressList,
}) => {
  const messagesByStatus = {
    denied: /You didn’t allow location/,
    blocked: /Allow it in Settings/,
    disabled: /Location is turned off/,
  };
  for (const [status, message] of Object.entries(messagesByStatus)) {
    const app = await openAddressList({ previewOptions: { location: status } });
    await app.pressButton('Add address');
    await app.pressButton('Use my location');
    await expect(app.getText(message)).toBeInViewport();
    await expect(app.getButton('Open Settings')).toBeVisible({ visible: status === 'blocked' });
    if (status === 'blocked') {
      await disableToastTimeout(app);
      await app.pressButton('Open Settings');
      await expect(app.toast).toContainText('this opens Settings');
      await app.toast.click();
    }
    await app.fillFields(ADDRESS_INPUT);
    await saveAndReturn(app);
    await app.page.close();
  }
  expect(await customer.listAddresses()).toMatchObject(Array(3).fill({ lat: null }));
});

test('a fix that arrives after the 15 s timeout, a removal or a pan never moves the pin', async ({
  customer,
  openAddressList,
}) => {
  await customer.addAddress(PIN);
  const app = await openAddressList({
    beforeLoad: (page) => Promise.all([installDeferredFixes(page), page.clock.install()]),
  });
  await app.pressButton('Edit Home');
  await requestFix(app);
  await app.page.clock.fastForward(15_000);
  await expect(app.getText(/We couldn’t find your location/)).toBeVisible();
  await deliverFix(app, 10);

  await requestFix(app);
  await expect(getPinMap(app)).toHaveAccessibleName(/22.51000, 88.35000/);
  await app.pressButton('Remove pin');
  await deliverFix(app, 10);

  await requestFix(app);
  await app.pressButton('Choose on map');
  await panMapEast(app);
  await app.pressButton('Confirm pin');
  await expect(getPickerMap(app)).toHaveCount(0);
  await deliverFix(app, 10);

  await app.pressButton('Move pin');
  await expect(getPickerMap(app)).toBeVisible();
  await requestFix(app);
  await panMapEast(app);
  await deliverFix(app, 10);
  await app.pressButton('Confirm pin');
  await saveAndReturn(app);
  expect(await customer.listAddresses()).toMatchObject([{ lat: 22.51, lng: 88.35575 }]);
});

test('a build with no Maps key mounts no map, and Use my location still sets a pin', async ({
  stack,
  customer,
  openAddressList,
}) => {
  const address = await customer.addAddress();
  const app = await openAddressList({
    previewOptions: { maps: 'off' },
    permissions: ['geolocation'],
    geolocation: { ...POSITION, accuracy: 250 },
  });
  const mountedMaps = app.page.locator('[data-center]');
  await app.pressButton('Edit Home');
  await app.pressButton('Use my location');
  await expect(app.getText('Try again outdoors, or remove the pin.')).toBeVisible();
  await expect(app.getButton(/Choose on map|Move pin/)).toHaveCount(0);
  await expect(mountedMaps).toHaveCount(0);
  await saveAndReturn(app);

  const booking = await stack.createBooking({ customer, address });
  expect(booking.addressSnapshot).toMatchObject({ lat: 22.6, lng: 88.4 });
  await app.selectTab('Bookings');
  await openBooking(app, booking);
  await expect(mountedMaps).toHaveCount(0);
});
