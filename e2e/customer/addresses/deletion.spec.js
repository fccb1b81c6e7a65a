import { dropReplies, failRequests } from '../../support/network.js';
import { expect, expectCardOrder, test, UNREACHABLE_TEXT } from './addressFlows.js';

test('Delete asks first, keeps the row, and can be undone', async ({ stack, customer, openAddressList }) => {
  const home = await customer.addAddress();
  const app = await openAddressList();
  await app.pressButton('Delete Home');
  await app.pressButton('Keep it');
  expect(await customer.listAddresses()).toHaveLength(1);

  await app.pressButton('Delete Home');
  await app.pressButton('Delete address');
  await expect(app.getText('Add an address to book.')).toBeVisible();
  expect(await stack.office.query('SELECT deleted FROM addresses')).toEqual([{ deleted: true }]);

  await app.pressButton('Undo');
  await expectCardOrder(app, ['Home']);
  await expect(app.getButton('Undo')).toBeHidden();
  expect(await customer.listAddresses()).toMatchObject([{ id: home.id, isDefault: true }]);
});

test('deleting the default takes the new default in the same sheet, and a half-finished Undo can be retried', async ({
  customer,
  openAddressList,
}) => {
  for (const label of ['Home', 'Work', 'Shop']) await customer.addAddress({ label });
  const app = await openAddressList();
  await app.pressButton('Delete Home');
  await expect(app.sheet.getByRole('radio')).toHaveText([/Work/, /Shop/]);
  await app.selectOption(/^Shop/);
  await app.pressButton('Delete address');
  await expect(app.getText('Shop is now your default')).toBeVisible();
  await expectCardOrder(app, ['Shop', 'Work']);

  const endReplyLoss = await dropReplies(app, /restore$/);
  await app.pressButton('Undo');
  await expect(app.getText('It isn’t your default yet')).toBeVisible();
  endReplyLoss();
  await app.pressButton('Retry');
  await expectCardOrder(app, ['Home', 'Work', 'Shop']);
  await expect(app.getText('Home is back')).toBeHidden();
});

test('a failed deletion offers Retry, and Delete and Undo both finish although their replies are lost', async ({
  customer,
  openAddressList,
}) => {
  for (const label of ['Home', 'Work']) await customer.addAddress({ label });
  const app = await openAddressList();
  const endFailure = await failRequests(app, /^DELETE/);
  await app.pressButton('Delete Home');
  await app.pressButton('Delete address');
  await expect(app.sheet).toContainText(UNREACHABLE_TEXT);
  endFailure();

  const endReplyLoss = await dropReplies(app, /^(DELETE|PATCH)/);
  await app.pressButton('Retry');
  await expect(app.sheet).toBeHidden();
  await expectCardOrder(app, ['Work']);
  await app.pressButton('Undo');
  await expectCardOrder(app, ['Home', 'Work']);
  endReplyLoss();

  await app.pressButton('Set as default: Work');
  await expectCardOrder(app, ['Work', 'Home']);
  await expect(app.getButton(/Undo|Retry/)).toBeHidden();
});
