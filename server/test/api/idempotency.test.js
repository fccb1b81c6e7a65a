import assert from 'node:assert/strict';
import { it } from 'node:test';
import { ADDRESS_FIELDS } from '../../../dev/testing/factories.js';
import { assertInvalidFields, assertOutcome, assertProperties } from '../support/assertions.js';
import { startCheckedStack, TOMORROW } from '../support/checkedStack.js';
import {
  buildRequest,
  createRouteFixture,
  readFixtureState,
  ROUTES,
  sendRequest,
} from '../support/routeTable.js';

const stack = await startCheckedStack({ instanceCount: 3 });
const { office, clock, createAddress, createCustomer, sendInParallel } = stack;

const headers = { 'Idempotency-Key': 'form-1' };
const postAddress = (api, fields) => api.post('/addresses', { ...ADDRESS_FIELDS, ...fields }, headers);
const countAddresses = async (api) => (await api.get('/addresses')).body.items.length;

for (const routeName of Object.keys(ROUTES).filter((name) => /^(POST|PATCH) (?!\/auth)/.test(name))) {
  it(`${routeName} repeats its first reply and writes nothing, after midnight too`, async () => {
    const fixture = await createRouteFixture(stack);
    const request = { ...buildRequest(routeName, fixture), headers };
    const { status, body } = await sendRequest(request.owner.api, request);
    assert.ok(status < 300, `The first status is ${status}.`);
    const savedState = await readFixtureState(fixture);

    await clock.freezeAt(`${TOMORROW}T00:01:00+05:30`);
    assertProperties(await sendRequest(request.owner.api, request), { status, body });
    assert.deepEqual(await readFixtureState(fixture), savedState);
  });
}

it('parallel repeats of the third active booking all return that one booking', async () => {
  const request = { ...buildRequest('POST /bookings', await createRouteFixture(stack)), headers };
  const responses = await sendInParallel(request.owner.token, 9, (api) => sendRequest(api, request));
  for (const response of responses) assertProperties(response, { status: 201, body: responses[0].body });
});

it('treats reordered fields as the same request', async () => {
  const { api } = await createCustomer();
  const { body } = await postAddress(api);
  const reorderedFields = Object.fromEntries(Object.entries(ADDRESS_FIELDS).reverse());
  assertProperties(await api.post('/addresses', reorderedFields, headers), { status: 201, body });
});

it('answers another request with the same key with savedResult, and writes nothing', async () => {
  const { api } = await createCustomer();
  const { body: savedResult } = await postAddress(api);
  for (const response of [await postAddress(api, { label: 'Shop' }), await api.patch('/me', {}, headers)]) {
    assertOutcome(response, '422 idempotency_key_reused');
    assertProperties(response.body, { savedResult });
  }
  assert.equal(await countAddresses(api), 1);
});

it('keeps keys per user', async () => {
  for (const { id, api } of [await createCustomer(), await createCustomer()]) {
    assert.equal((await postAddress(api)).body.customerId, id);
  }
});

it('does not use up the key of a write refused by validation or at commit', async () => {
  const customer = await createCustomer();
  const { id } = await createAddress(customer);
  assertInvalidFields(await postAddress(customer.api, { contactPhone: '1' }), ['contactPhone']);
  const response = await customer.api.patch(`/addresses/${id}`, { isDefault: false }, headers);
  assertOutcome(response, '409 default_address_required');
  assertOutcome(await postAddress(customer.api), '201');
});

it('forgets a key after 24 hours', async () => {
  const { id, api } = await createCustomer();
  await postAddress(api);
  for (const [interval, expectedCount] of [
    ['23 hours', 1],
    ['1 hour', 2],
    ['23 hours', 2],
  ]) {
    await office.query(
      'UPDATE idempotency_keys SET expires_at = expires_at - $2::interval WHERE user_id = $1',
      [id, interval],
    );
    await postAddress(api);
    assert.equal(await countAddresses(api), expectedCount);
  }
});

it('refuses a key of more than 255 characters', async () => {
  const { api } = await createCustomer();
  assertInvalidFields(await api.patch('/me', {}, { 'Idempotency-Key': 'k'.repeat(256) }), [
    'idempotency-key',
  ]);
});
