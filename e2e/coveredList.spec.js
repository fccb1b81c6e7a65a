import { expect, test } from './support/fixtures.js';

const ADDRESS_COUNT = 60;

test('a long list under another screen keeps only a screenful of rows mounted', async ({
  stack,
  openApp,
}) => {
  const customer = await stack.createCustomer();
  for (let index = 0; index < ADDRESS_COUNT; index += 1) {
    await stack.createAddress(customer, { label: `Branch ${index}` });
  }
  const app = await openApp(customer);
  await app.selectTab('Addresses');
  await app.pressButton('Edit Branch 0');
  await app.pressButton('Choose on map');
  await expect(app.getButton('Confirm pin')).toBeVisible();

  const rowCount = await app.page.locator('[aria-label^="Edit Branch"]').count();
  expect(rowCount).toBeGreaterThan(0);
  expect(rowCount).toBeLessThan(ADDRESS_COUNT / 3);
});
