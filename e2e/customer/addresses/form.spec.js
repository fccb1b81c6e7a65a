import { ADDRESS_INPUT, ADDRESS_TEXT } from '../../support/flows.js';
import { dropReplies, failRequests, holdRequests } from '../../support/network.js';
import {
  expect,
  expectCardOrder,
  expectFieldValues,
  getAddressCard,
  saveAndReturn,
  test,
  UNREACHABLE_TEXT,
} from './addressFlows.js';

const PHONE_LABEL = 'Their phone number (optional)';

async function fillNewAddress(app, valuesByLabel) {
  await app.pressButton('Add address');
  await app.fillFields({ ...ADDRESS_INPUT, ...valuesByLabel });
}

async function expectFocusedError(app, label, message) {
  await expect(app.getField(label)).toBeFocused();
  await expect(app.getText(message)).toBeInViewport();
}

test('errors show at their fields, the server’s too, and Save goes to the first', async ({
  customer,
  openAddressList,
}) => {
  const app = await openAddressList({ viewport: { width: 320, height: 568 } });
  await app.pressButton('Add address');
  await app.selectOption('Work');
  await app.getField(PHONE_LABEL).fill('98765');
  await app.pressButton('Save address');
  await expect(app.getByRole('alert')).toHaveText([
    'Enter the house or flat and the street.',
    'Enter the area.',
    'Enter the city.',
    'Enter the postal code.',
    'Enter one complete phone number. Check the digits.',
  ]);
  await expectFocusedError(app, 'Address line 1', 'Enter the house or flat and the street.');

  for (const [label, input, message] of [
    ['Address line 1', '   ', 'Enter the house or flat and the street.'],
    ['Postal code', ' 123 ', 'Use at least 4 characters.'],
    ['Address line 1', 'Lake\u0000Road', /hidden character/],
    ['Label', 'x'.repeat(41), 'Use 40 characters or fewer.'],
  ]) {
    await app.fillFields({ ...ADDRESS_INPUT, [label]: input, [PHONE_LABEL]: '' });
    await app.pressButton('Save address');
    await expectFocusedError(app, label, message);
  }
  expect(await customer.listAddresses()).toEqual([]);

  // Only a server that is newer than the app refuses what the shared schema accepts.
  await app.page.route(`${app.apiUrl}/addresses`, (route, request) =>
    route.fallback(request.method() === 'POST' ? { postData: { ...request.postDataJSON(), city: '' } } : {}),
  );
  await app.fillFields(ADDRESS_INPUT);
  await app.pressButton('Save address');
  await expectFocusedError(app, 'City', 'Enter the city.');
});

test('padded, pasted, Bengali and punctuated text is stored and shown as typed', async ({
  customer,
  openAddressList,
}) => {
  const app = await openAddressList();
  const inputCases = [
    {
      input: {
        Label: 'Maa 🏠',
        'Address line 1': '  Flat 3B, 14/2 Lake Road ',
        'Postal code': '700 029',
        'Landmark (optional)': ' ',
      },
      expected: { label: 'Maa 🏠', line1: 'Flat 3B, 14/2 Lake Road', postalCode: '700 029', landmark: null },
    },
    {
      input: {
        'Address line 1': 'Flat 3B\n14/2 Lake Road',
        'Postal code': '01234',
        [PHONE_LABEL]: '\u202a+91 98765 43210\u202c',
      },
      expected: {
        label: 'Home',
        line1: 'Flat 3B 14/2 Lake Road',
        postalCode: '01234',
        contactPhone: '+919876543210',
      },
    },
    {
      input: { Label: 'বাড়ি', 'Address line 1': '১৪/২ লেক রোড', [PHONE_LABEL]: '098765-43210' },
      expected: { label: 'বাড়ি', line1: '১৪/২ লেক রোড', contactPhone: '+919876543210' },
    },
    {
      input: {
        Label: 'Shop',
        'Address line 1': "St. Mary's <Annexe> & Sons #4",
        'Instructions (optional)': 'Third floor\nNo lift',
        'Who to call at the door (optional)': " Anne-Marie D'Souza ",
      },
      expected: {
        label: 'Shop',
        line1: "St. Mary's <Annexe> & Sons #4",
        instructions: 'Third floor\nNo lift',
        contactName: "Anne-Marie D'Souza",
      },
    },
  ];
  for (const { input, expected } of inputCases) {
    await fillNewAddress(app, input);
    await saveAndReturn(app);
    await expect(getAddressCard(app, expected.label)).toContainText(expected.line1);
  }
  expect(await customer.listAddresses()).toMatchObject(inputCases.map(({ expected }) => expected));
});

test('the first address is the default, and later ones only with Make default', async ({
  openAddressList,
}) => {
  const app = await openAddressList();
  const defaultSwitch = app.getByRole('switch', 'Make default');
  await fillNewAddress(app);
  await expect(defaultSwitch).toBeChecked();
  await expect(defaultSwitch).toBeDisabled();
  await saveAndReturn(app);

  await fillNewAddress(app);
  await app.selectOption('Shop');
  await saveAndReturn(app);
  await expectCardOrder(app, ['Home', 'Shop']);

  await app.pressButton('Edit Shop');
  await defaultSwitch.check();
  await saveAndReturn(app);
  await expectCardOrder(app, ['Shop', 'Home']);
  await expect(getAddressCard(app, 'Shop')).toContainText(/Saved.*Default/);

  await app.selectTab('Profile');
  await expect(app.getByRole('heading', 'Profile')).toBeVisible();
  await app.selectTab('Addresses');
  await expect(getAddressCard(app, 'Shop')).not.toContainText('Saved');
});

test('Retry after a failed save and a lost reply keeps the entries and creates one address', async ({
  customer,
  openAddressList,
}) => {
  const app = await openAddressList();
  await fillNewAddress(app);
  const endFailure = await failRequests(app, /^POST \/addresses/);
  await app.pressButton('Save address');
  await expect(app.getText(UNREACHABLE_TEXT)).toBeVisible();
  await expectFieldValues(app, ADDRESS_INPUT);
  endFailure();

  const endReplyLoss = await dropReplies(app, /^POST \/addresses/);
  await app.pressButton('Retry');
  await expect(app.page.getByText(ADDRESS_TEXT)).toBeAttached();
  await expect(app.getByRole('switch', 'Make default')).toBeChecked();
  endReplyLoss();
  await saveAndReturn(app, 'Retry');
  expect(await customer.listAddresses()).toHaveLength(1);
});

test('an edit after a lost reply updates the saved address, and is no conflict with itself', async ({
  customer,
  openAddressList,
}) => {
  const app = await openAddressList();
  await fillNewAddress(app);
  const endCreationLoss = await dropReplies(app, /^POST \/addresses/);
  await app.pressButton('Save address');
  await expect(app.getButton('Retry')).toBeVisible();
  endCreationLoss();
  await app.getField('Area').fill('Gariahat');
  await app.pressButton('Retry');
  await expect(app.sheet).toContainText(/Your first try was saved.*Ballygunge/);

  const endUpdateLoss = await dropReplies(app, /^PATCH/);
  await app.pressButton('Save my latest changes');
  await expect(app.page.getByText(/Gariahat, Kolkata/)).toBeAttached();
  endUpdateLoss();
  await saveAndReturn(app, 'Retry');
  expect(await customer.listAddresses()).toMatchObject([{ area: 'Gariahat', version: 2 }]);
});

test('text typed during a slow save is not lost', async ({ customer, openAddressList }) => {
  const app = await openAddressList();
  await fillNewAddress(app);
  const releaseRequests = await holdRequests(app, /^POST \/addresses/);
  await app.getButton('Save address').dblclick();
  await expect(app.getButton('Save address')).toHaveAttribute('aria-busy', 'true');
  await app.getField('Landmark (optional)').fill('Blue gate');
  await releaseRequests();
  await saveAndReturn(app, 'Save my latest changes');
  expect(await customer.listAddresses()).toMatchObject([{ landmark: 'Blue gate' }]);
});

test('typed text survives a refetch, a lost connection and Back, which asks only after a change', async ({
  customer,
  openAddressList,
}) => {
  await customer.addAddress();
  const app = await openAddressList();
  await app.pressButton('Edit Home');
  await app.pressButton('Back');
  await app.pressButton('Edit Home');
  await app.getField('Area').fill('Gariahat');

  await app.setOffline(true);
  await expect(app.getButton('Save address')).toBeDisabled();
  await app.setOffline(false);
  await customer.addAddress({ label: 'Work', isDefault: true });
  await expect(app.getByRole('switch', 'Make default')).toBeEnabled();
  await expect(app.getText(/somewhere else/)).toBeHidden();

  await app.pressButton('Back');
  await app.pressButton('Keep editing');
  await expectFieldValues(app, { ...ADDRESS_INPUT, Area: 'Gariahat' });
  await app.pressButton('Back');
  await app.pressButton('Discard');
  await expect(getAddressCard(app, 'Home')).toContainText('Ballygunge');
});
