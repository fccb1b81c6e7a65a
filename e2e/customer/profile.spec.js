import { expect, test } from '../support/fixtures.js';
import { failRequests } from '../support/network.js';

test('Profile validates, keeps and saves a customer’s details and notification setting', async ({
  stack,
  openApp,
}) => {
  const customer = await stack.createCustomer();
  const readAccount = async () => (await customer.api.get('/me')).body;
  const app = await openApp(customer);
  await app.selectTab('Profile');
  const restoreRequests = await failRequests(app, /^PATCH \/me$/);
  const pushSwitch = app.getByRole('switch', 'Booking alerts');
  await pushSwitch.click();
  await expect(app.getText(/^We couldn’t reach the supplier/)).toBeVisible();
  await expect(pushSwitch).toBeChecked();

  await app.pressButton('Name: Asha Sen');
  await expect(app.getValue('Registered mobile', '+91 98300 00001')).toBeVisible();
  const saveDetails = async (name, altPhone, email) => {
    await app.fillFields({ Name: name, 'Alternate phone (optional)': altPhone, 'Email (optional)': email });
    await app.pressButton('Save');
  };
  await saveDetails('A ', '98765', 'asha@example');
  await expect(app.getByRole('alert')).toHaveText([
    /at least 2 characters/,
    /complete phone number/,
    /full email address/,
  ]);
  await saveDetails(" Anne-Marie D'Souza ", '098765-43210', ' asha+gas@example.com ');
  await expect(app.getButton('Retry')).toBeVisible();
  restoreRequests();
  await app.pressButton('Retry');
  await expect(app.getButton('Alternate phone: +91 98765 43210')).toBeVisible();
  expect(await readAccount()).toMatchObject({
    name: "Anne-Marie D'Souza",
    altPhone: '+919876543210',
    email: 'asha+gas@example.com',
  });

  await app.pressButton('Email: asha+gas@example.com');
  await saveDetails('Asha', '', '');
  await expect(app.getButton('Email: Not added')).toBeVisible();
  await pushSwitch.click();
  await expect.poll(readAccount).toMatchObject({ altPhone: null, email: null, pushEnabled: false });
  await expect(pushSwitch).not.toBeChecked();
});
