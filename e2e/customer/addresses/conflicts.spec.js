import { disableLiveUpdates } from '../../support/network.js';
import { expect, expectFieldValues, saveAndReturn, test } from './addressFlows.js';

for (const { source, isLive } of [
  { source: 'a live update', isLive: true },
  { source: 'the reply to Save', isLive: false },
]) {
  test.describe(`detected from ${source}`, () => {
    let app;
    let home;

    test.beforeEach(async ({ customer, openAddressList }) => {
      home = await customer.addAddress();
      app = await openAddressList({ beforeLoad: isLive ? undefined : disableLiveUpdates });
      await app.pressButton('Edit Home');
      await app.getField('Area').fill('Gariahat');
    });

    async function openConflictSheet(title) {
      await expect(app.getText(`${title} somewhere else.`)).toBeVisible({ visible: isLive });
      await app.pressButton('Save address');
      await expect(app.getByRole('heading', title)).toBeVisible();
    }

    test('a change made elsewhere keeps the typed text, and either version can be chosen', async ({
      customer,
    }) => {
      await customer.editAddress(home, { city: 'Howrah' });
      await openConflictSheet('This address was changed');
      await expect(app.sheet).toContainText('Ballygunge, Howrah');
      await app.pressButton('Close');
      await expectFieldValues(app, { Area: 'Gariahat', City: 'Kolkata' });

      await app.pressButton('Save address');
      await app.pressButton('Use this version');
      await expectFieldValues(app, { Area: 'Ballygunge', City: 'Howrah' });
      await app.getField('Area').clear();
      await app.pressButton('Save address');
      await expect(app.getField('Area')).toBeFocused();

      await app.getField('Area').fill('Shibpur');
      await customer.editAddress(home, { area: 'Salkia' });
      await openConflictSheet('This address was changed');
      await saveAndReturn(app, 'Save mine instead');
      expect(await customer.listAddresses()).toMatchObject([
        { id: home.id, area: 'Shibpur', city: 'Howrah' },
      ]);
    });

    test('after a deletion elsewhere, the typed text can be saved as a new address', async ({ customer }) => {
      await customer.deleteAddress(home);
      await openConflictSheet('This address was deleted');
      await saveAndReturn(app, 'Save as a new address');
      expect(await customer.listAddresses()).toMatchObject([
        { area: 'Gariahat', isDefault: true, version: 1 },
      ]);
    });
  });
}
