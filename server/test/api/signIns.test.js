import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createHttpClient } from '../../../dev/testing/httpClient.js';
import { assertOutcome, formatOutcome } from '../support/assertions.js';
import { startCheckedStack } from '../support/checkedStack.js';
import { createSignInClient } from '../support/signInClient.js';
import { overrideSupplierSetting } from '../support/supplierSettings.js';

const stack = await startCheckedStack({ instanceCount: 2 });
const { office, createCustomer, signInUser } = stack;
const { verifyCode, receiveCode } = createSignInClient(stack);

const saveDeviceToken = ({ api }, token) => api.put('/device-token', { token, platform: 'android' });

async function listDeviceTokens({ id }) {
  const rows = await office.query('SELECT token FROM device_tokens WHERE user_id = $1 ORDER BY token', [id]);
  return rows.map((row) => row.token);
}

it('signs in with a phone and code as typed, and stores only a hash of the token', async () => {
  const { id } = await createCustomer({ phone: '+919876543210' });
  const code = await receiveCode('098765-43210');
  const { body } = await verifyCode('\u202a+91 98765 43210\u202c', `${code.slice(0, 3)} ${code.slice(3)}`);
  assert.equal(body.user.id, id);
  assert.deepEqual((await createHttpClient(stack.server.url, body.token).get('/me')).body, body.user);
  assert.ok(!JSON.stringify(await office.query('SELECT * FROM sign_ins')).includes(body.token));
});

it("reads a national number with the supplier's current country", async (testContext) => {
  await overrideSupplierSetting(testContext, office, 'country_code', 'KE');
  const { phone } = await createCustomer({ phone: '+254712345678' });
  assertOutcome(await verifyCode(phone, await receiveCode('0712 345678')), '200');
});

for (const [column, value, errorCode] of [
  ['active', false, 'account_deactivated'],
  ['role', 'driver', 'role_changed'],
  ['phone', '+919000000009', 'unauthenticated'],
]) {
  it(`changing ${column} ends sign-ins, codes and device tokens, even if undone`, async () => {
    const customer = await createCustomer();
    await saveDeviceToken(customer, column);
    const code = await receiveCode(customer.phone);

    for (const columnValue of [value, customer[column]]) {
      await office.updateRow('users', customer.id, { [column]: columnValue });
      assertOutcome(await customer.api.get('/me'), `401 ${errorCode}`);
      assertOutcome(await verifyCode(customer.phone, code), '400 code_void');
    }
    assert.deepEqual(await listDeviceTokens(customer), []);
    assertOutcome(await verifyCode(customer.phone, await receiveCode(customer.phone)), '200');
  });
}

it('keeps a sign-in when an office import writes the same phone, role and active flag', async () => {
  const { id, phone, role, api } = await createCustomer();
  await office.updateRow('users', id, { phone, role, active: true, name: 'Asha Roy' });
  assert.equal((await api.get('/me')).body.name, 'Asha Roy');
});

it('signing out drops this sign-in and its device token only', async () => {
  const firstSignIn = await createCustomer();
  const secondSignIn = await signInUser(firstSignIn);
  await saveDeviceToken(firstSignIn, 'first');
  await saveDeviceToken(secondSignIn, 'second');
  assertOutcome(await firstSignIn.api.post('/auth/sign-out'), '204');
  assertOutcome(await firstSignIn.api.get('/me'), '401 unauthenticated');
  assertOutcome(await secondSignIn.api.get('/me'), '200');
  assert.deepEqual(await listDeviceTokens(firstSignIn), ['second']);
});

it('a device token belongs to the latest sign-in that sent it, and replaces its previous one', async () => {
  const [previousOwner, newOwner] = [await createCustomer(), await createCustomer()];
  await saveDeviceToken(previousOwner, 'shared');
  await saveDeviceToken(newOwner, 'outdated');
  assertOutcome(await saveDeviceToken(newOwner, 'shared'), '204');
  await previousOwner.api.post('/auth/sign-out');
  assert.deepEqual(await listDeviceTokens(newOwner), ['shared']);
});

it('signing out while the device token is being replaced leaves no token, without a deadlock', async () => {
  for (let index = 0; index < 30; index += 1) {
    const customer = await createCustomer();
    await saveDeviceToken(customer, 'previous');
    const [tokenResponse, signOutResponse] = await stack.sendInParallel(
      customer.token,
      2,
      (api, requestIndex) =>
        requestIndex === 0 ? saveDeviceToken({ api }, 'replacement') : api.post('/auth/sign-out'),
    );
    assert.match(formatOutcome(tokenResponse), /^(204|401)/);
    assertOutcome(signOutResponse, '204');
    assert.deepEqual(await listDeviceTokens(customer), []);
  }
});
