import { ADDRESS_INPUT } from '../../support/flows.js';
import {
  expect,
  expectFieldValues,
  getAddressCard,
  getPickerMap,
  getPinMap,
  panMapEast,
  PIN,
  saveAndReturn,
  test,
} from './addressFlows.js';

async function zoomMapIn(app) {
  await getPickerMap(app).dispatchEvent('wheel', { deltaY: -400 });
}

test('the supplier’s centre is never saved, even after a zoom, but a pan sets the pin and keeps the text', async ({
  customer,
  openAddressList,
}) => {
  const app = await openAddressList();
  await app.pressButton('Add address');
  await app.fillFields(ADDRESS_INPUT);
  await app.pressButton('Choose on map');
  await expect(getPickerMap(app)).toHaveAttribute('data-center', '22.57260,88.36390');
  await zoomMapIn(app);
  await expect(getPickerMap(app)).toHaveAttribute('data-span', '0.03');
  await expect(app.getButton('Confirm pin')).toBeDisabled();
  await app.pressButton('Back');
  await saveAndReturn(app);
  expect(await customer.listAddresses()).toMatchObject([{ area: 'Ballygunge', lat: null, lng: null }]);

  await app.pressButton('Edit Home');
  await app.getField('Area').fill('Sealdah');
  await app.pressButton('Choose on map');
  await zoomMapIn(app);
  await panMapEast(app);
  await expect(app.getText(/^Zoom in/)).toBeVisible();
  await zoomMapIn(app);
  await expect(app.getText(/^Zoom in/)).toBeHidden();
  await app.pressButton('Confirm pin');
  await expect(getPinMap(app)).toHaveAccessibleName(/22.57260, 88.37140/);
  await expectFieldValues(app, { ...ADDRESS_INPUT, Area: 'Sealdah' });
  await saveAndReturn(app);
  expect(await customer.listAddresses()).toMatchObject([{ area: 'Sealdah', lat: 22.5726, lng: 88.3714 }]);
});

test('the picker opens near another pin or on the saved one, which can be moved and removed', async ({
  customer,
  openAddressList,
}) => {
  await customer.addAddress(PIN);
  await customer.addAddress({ label: 'Equator', lat: 0, lng: 32.58 });
  const app = await openAddressList();
  await app.pressButton('Add address');
  await app.pressButton('Choose on map');
  await expect(getPickerMap(app)).toHaveAttribute('data-center', '22.51000,88.35000');
  await expect(app.getButton('Confirm pin')).toBeDisabled();
  await panMapEast(app);
  await app.pressButton('Back');
  await expect(app.getButton('Choose on map')).toBeVisible();
  await app.pressButton('Back');

  await app.pressButton('Edit Equator');
  await app.pressButton('Move pin');
  await expect(getPickerMap(app)).toHaveAttribute('data-center', '0.00000,32.58000');
  await panMapEast(app);
  await app.pressButton('Confirm pin');
  await saveAndReturn(app);
  expect(await customer.listAddresses()).toMatchObject([PIN, { lat: 0, lng: 32.58075 }]);

  await app.pressButton('Edit Equator');
  await app.pressButton('Remove pin');
  await expect(getPinMap(app)).toBeHidden();
  await saveAndReturn(app);
  await expect(getAddressCard(app, 'Equator')).toContainText('No map pin');
});

test('a change of street, area, city or postal code under the same pin asks about the pin once', async ({
  customer,
  openAddressList,
}) => {
  await customer.addAddress(PIN);
  const app = await openAddressList();
  async function saveEdit(valuesByLabel) {
    await app.pressButton('Edit Home');
    await app.fillFields(valuesByLabel);
    await app.pressButton('Save address');
  }

  await saveEdit({ 'Landmark (optional)': 'Blue gate', City: 'Kolkata ' });
  await expect(getAddressCard(app, 'Home')).toContainText('Blue gate');

  await saveEdit({ 'Address line 1': '9 Park Street' });
  await expect(app.getByRole('heading', 'Is the pin still right?')).toBeVisible();
  await saveAndReturn(app, 'Yes, keep the pin');

  await saveEdit({ 'Postal code': '700016' });
  await app.pressButton('Close');
  await saveAndReturn(app);
  expect(await customer.listAddresses()).toMatchObject([
    { line1: '9 Park Street', postalCode: '700016', ...PIN },
  ]);

  await saveEdit({ Area: 'Taltala' });
  await app.pressButton('Move the pin');
  await panMapEast(app);
  await app.pressButton('Confirm pin');
  await saveAndReturn(app);
  expect(await customer.listAddresses()).toMatchObject([{ area: 'Taltala', lng: 88.35075 }]);

  await saveEdit({ City: 'Howrah' });
  await saveAndReturn(app, 'Remove the pin and save');
  expect(await customer.listAddresses()).toMatchObject([{ city: 'Howrah', lat: null, lng: null }]);
});
