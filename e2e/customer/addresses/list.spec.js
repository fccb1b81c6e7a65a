import { ADDRESS_INPUT, chooseRefills } from '../../support/flows.js';
import { failRequests, holdRequests } from '../../support/network.js';
import { disableToastTimeout } from '../../support/disableToastTimeout.js';
import {
  expect,
  expectCardOrder,
  getAddressCard,
  PIN,
  saveAndReturn,
  test,
  UNREACHABLE_TEXT,
} from './addressFlows.js';

/** Inserts the addresses "Shop 1" to "Shop `addressCount`". */
function insertShops(stack, customer, addressCount) {
  return stack.office.query(
    `INSERT INTO addresses (customer_id, label, line1, area, city, postal_code)
     SELECT $1, 'Shop ' || index, 'Market Road', 'Gariahat', 'Kolkata', '700019'
     FROM generate_series(1, $2::integer) AS index`,
    [customer.id, addressCount],
  );
}

test('the list follows another phone’s additions, edits, default and deletions', async ({
  customer,
  openAddressList,
}) => {
  const app = await openAddressList();
  await expect(app.getText('Add an address to book.')).toBeVisible();

  const home = await customer.addAddress({ line2: 'Block C', landmark: 'Opposite the post office', ...PIN });
  const work = await customer.addAddress({ label: 'Work' });
  await expectCardOrder(app, ['Home', 'Work']);
  await expect(getAddressCard(app, 'Home')).toContainText(
    /Default.*Flat 3B, 14\/2 Lake Road, Block C, Ballygunge, Kolkata 700029.*Opposite the post office.*Pinned on the map/,
  );
  await expect(getAddressCard(app, 'Work')).toContainText('No map pin');

  await customer.editAddress(work, { line1: '9 Park Street', isDefault: true });
  await expectCardOrder(app, ['Work', 'Home']);
  await expect(getAddressCard(app, 'Work')).toContainText(/Default.*9 Park Street/);
  await expect(app.getText('Default')).toHaveCount(1);

  await customer.deleteAddress(home);
  await expectCardOrder(app, ['Work']);
});

test('the list is readable offline after a restart, with writes disabled until the connection returns', async ({
  customer,
  openAddressList,
}) => {
  await customer.addAddress();
  const work = await customer.addAddress({ label: 'Work', line1: '9 Park Street' });
  const app = await openAddressList();
  await expectCardOrder(app, ['Home', 'Work']);
  await app.setOffline(true);
  await app.restartApp('9 Park Street');
  await app.selectTab('Addresses');

  await expect(getAddressCard(app, 'Work')).toContainText('9 Park Street');
  const writeButtons = ['Add address', 'Edit Work', 'Set as default: Work', 'Delete Work'].map((name) =>
    app.getButton(name),
  );
  for (const button of writeButtons) await expect(button).toBeDisabled();

  await customer.editAddress(work, { line1: '11 Camac Street' });
  await app.setOffline(false);
  await expect(getAddressCard(app, 'Work')).toContainText('11 Camac Street');
  for (const button of writeButtons) await expect(button).toBeEnabled();
});

test('Set as default reports a failure, and disables the other cards’ buttons while it runs', async ({
  customer,
  openAddressList,
}) => {
  for (const label of ['Home', 'Work', 'Shop']) await customer.addAddress({ label });
  const app = await openAddressList();
  await disableToastTimeout(app);
  const endFailure = await failRequests(app, /^PATCH/);
  await app.pressButton('Set as default: Shop');
  await expect(app.toast).toContainText(UNREACHABLE_TEXT);
  await app.toast.click();
  await expectCardOrder(app, ['Home', 'Work', 'Shop']);
  endFailure();

  const releaseRequests = await holdRequests(app, /^PATCH/);
  await app.pressButton('Set as default: Shop');
  await expect(app.getButton('Set as default: Shop')).toHaveAttribute('aria-busy', 'true');
  await expect(app.getButton('Set as default: Work')).toBeDisabled();
  await releaseRequests();
  await expectCardOrder(app, ['Shop', 'Home', 'Work']);
  await expect(app.getButton('Set as default: Work')).toBeEnabled();
});

test('a long list scrolls to the card that changed, can be searched, and refuses the 101st address', async ({
  stack,
  customer,
  openAddressList,
}) => {
  await insertShops(stack, customer, 99);
  const app = await openAddressList();
  await app.pressButton('Add address');
  await app.fillFields(ADDRESS_INPUT);
  const competingAddress = await customer.addAddress({ label: 'Work' });
  await app.pressButton('Save address');
  await expect(app.getText(/You can save up to 100 addresses/)).toBeVisible();
  await customer.deleteAddress(competingAddress);
  await saveAndReturn(app);
  await expect(getAddressCard(app, 'Home')).toBeInViewport({ ratio: 0.9 });
  await expect(getAddressCard(app, 'Home')).toContainText('Saved');

  await app.pressButton('Set as default: Home');
  await expect(getAddressCard(app, 'Home').getByText('Default', { exact: true })).toBeInViewport();

  await app.getField('Search your addresses').fill(' gariahat  SHOP 42');
  await expectCardOrder(app, ['Shop 42']);
  await app.getField('Search your addresses').fill('Howrah');
  await app.pressButton('Clear search');
  await expect(getAddressCard(app, 'Home')).toBeInViewport();

  await disableToastTimeout(app);
  await app.pressButton('Add address');
  await expect(app.toast).toContainText('You can save up to 100 addresses. Delete one to add another.');
  await app.toast.click();
  await app.pressButton('Delete Home');
  await expect(app.sheet.getByRole('radio')).toHaveCount(5);
  await app.pressButton('Delete address');
  await expect(app.sheet).toBeHidden();
  await expect(getAddressCard(app, 'Shop 1').getByText('Default', { exact: true })).toBeInViewport();
});

test('New booking shows a few of many addresses, and the rest by Show more or search', async ({
  stack,
  customer,
  openApp,
}) => {
  await insertShops(stack, customer, 99);
  const app = await openApp(customer);
  await chooseRefills(app, 1);
  await expect(app.getByRole('radio')).toHaveCount(5);
  await app.pressButton('Show more addresses');
  await expect(app.getByRole('radio')).toHaveCount(25);

  await app.pressButton('Add address');
  await app.fillFields(ADDRESS_INPUT);
  await app.pressButton('Save address');
  await expect(app.getByRole('radio', /^Home Flat/)).toBeChecked();
  await expect(app.getByRole('radio', /^Home Flat/)).toBeInViewport();

  await app.getField('Search your addresses').fill('shop 87');
  await app.selectOption(/^Shop 87/);
  await app.pressButton('Continue');
  await expect(app.getButton('Confirm')).toBeVisible();
  await expect(app.getText('Shop 87')).toBeVisible();
});
