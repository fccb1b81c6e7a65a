import { expect, test } from '../support/fixtures.js';
import { getBookingCard, requestCode, signInWithCode } from '../support/flows.js';
import { disableLiveUpdates, holdReplies } from '../support/network.js';

async function signOut(app) {
  await app.selectTab('Profile');
  await app.pressButton('Sign out');
  await app.pressButton('Yes, sign out');
  await expect(app.getField('Mobile number')).toBeVisible();
}

const readStorageText = async (app) => JSON.stringify(await app.readStorage());

test('the token is only in the secure store, survives a restart and ends with sign-out', async ({
  stack,
  openApp,
}) => {
  const customer = await stack.createCustomer();
  const app = await openApp();
  const code = await requestCode(app, stack, customer);
  await app.getField('Sign-in code').fill(code);
  await app.restartApp(customer.name);
  await expect(app.getText('No active bookings.')).toBeVisible();

  const { 'secure:session-token': token, ...plainStorage } = await app.readStorage();
  expect(token).toHaveLength(43);
  expect(JSON.stringify(plainStorage)).not.toContain(token);
  expect(JSON.stringify(plainStorage)).not.toMatch(new RegExp(`\\b${code}\\b`));

  await signOut(app);
  const getAccountStatus = async () =>
    (await stack.publicApi.send('GET', '/me', undefined, { authorization: `Bearer ${token}` })).status;
  await expect.poll(getAccountStatus).toBe(401);
});

test('signing out offline leaves nothing of the user on the phone', async ({ stack, openApp }) => {
  const customer = await stack.createCustomer();
  const booking = await stack.createBooking({ customer });
  const app = await openApp(customer);
  await expect.poll(() => readStorageText(app)).toContain(booking.number);

  await app.setOffline(true);
  await signOut(app);
  await app.restartApp('Hooghly Gas Service');
  await expect(app.getButton('Send code')).toBeDisabled();

  const storageText = await readStorageText(app);
  for (const text of [customer.token, customer.id, customer.name, booking.number, 'Lake Road']) {
    expect(storageText).not.toContain(text);
  }
});

test('a reply that arrives after sign-out does not reach the next user', async ({ stack, openApp }) => {
  const firstCustomer = await stack.createCustomer();
  const nextCustomer = await stack.createCustomer({ name: 'Bimal Ghosh' });
  const app = await openApp(firstCustomer, { beforeLoad: disableLiveUpdates });
  await app.selectTab('Profile');
  const releaseReplies = await holdReplies(app, /^PATCH \/me/);
  await app.getByRole('switch', 'Booking alerts').click();
  await expect.poll(async () => (await firstCustomer.api.get('/me')).body.pushEnabled).toBe(false);
  await signOut(app);
  await signInWithCode(app, stack, nextCustomer);
  await expect(app.getText(/Hello, Bimal/)).toBeVisible();

  // The refetch that follows the late reply is held, so that it cannot repair a wrong cache.
  await holdReplies(app, /^GET \/me/);
  const refetch = app.page.waitForRequest(
    (request) => request.url().endsWith('/me') && request.method() === 'GET',
  );
  await releaseReplies();
  await refetch;
  await expect(app.getText(/Hello, Bimal/)).toBeVisible();
  expect(await readStorageText(app)).not.toContain(firstCustomer.name);
});

test('deactivation signs an open app out with the explanation', async ({ stack, openApp }) => {
  const customer = await stack.createCustomer();
  const app = await openApp(customer);
  await expect(app.getText('No active bookings.')).toBeVisible();

  await stack.office.updateRow('users', customer.id, { active: false });
  await expect(app.getText(/The office deactivated your account/)).toBeVisible();
  await expect(app.getButton('Call the office')).toBeVisible();
  await expect.poll(() => readStorageText(app)).not.toContain(customer.id);
});

test('a role change signs the user out at the next open, and the new role signs in', async ({
  stack,
  openApp,
}) => {
  const driver = await stack.createDriver();
  const booking = await stack.createBooking({ driver, status: 'assigned' });
  const app = await openApp(driver, { beforeLoad: disableLiveUpdates });
  await expect(getBookingCard(app, booking)).toBeVisible();
  await expect.poll(() => readStorageText(app)).toContain(booking.number);

  await stack.office.updateRow('users', driver.id, { role: 'customer' });
  await app.restartApp();
  await expect(app.getText(/changed your account’s role/)).toBeVisible();

  await signInWithCode(app, stack, driver);
  await expect(app.getText('No active bookings.')).toBeVisible();
  expect(await readStorageText(app)).not.toContain(booking.addressSnapshot.line1);
});
