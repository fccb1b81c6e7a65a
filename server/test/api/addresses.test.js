import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MAX_LENGTHS } from '@fullflame/domain';
import { ADDRESS_FIELDS } from '../../../dev/testing/factories.js';
import {
  assertInvalidFields,
  assertOutcome,
  assertOutcomeCounts,
  assertProperties,
  listIds,
} from '../support/assertions.js';
import { startCheckedStack } from '../support/checkedStack.js';

const { office, createCustomer, createAddress, sendInParallel } = await startCheckedStack({
  instanceCount: 3,
});

/** Returns a new customer with `addresses` and their `paths`. The first address is the default. */
async function createAddressBook(addressCount, fields) {
  const customer = await createCustomer();
  const addresses = [];
  while (addresses.length < addressCount) addresses.push(await createAddress(customer, fields));
  return { ...customer, addresses, paths: addresses.map(({ id }) => `/addresses/${id}`) };
}

const listAddresses = async (api) => (await api.get('/addresses')).body.items;

/** Asserts the list's order, and that its first address is the only default. */
async function assertList(api, expectedAddresses) {
  const items = await listAddresses(api);
  assert.deepEqual(listIds(items), listIds(expectedAddresses));
  assert.deepEqual(
    items.filter((item) => item.isDefault),
    items.slice(0, 1),
  );
}

describe('adding', () => {
  it('stores any script as typed, and normalises whitespace and the phone', async () => {
    const unchangedFields = {
      label: 'Maa 🏠',
      line2: "St. Mary's <Annexe> & Sons #4",
      area: '১৪/২ লেক রোড',
      postalCode: '01234',
      instructions: 'Third floor\n"No lift" \\ 100%',
      lat: 0,
      lng: 32.58,
    };
    const typedFields = { line1: ' Flat 3B\n14/2 Lake Road', landmark: ' ', contactPhone: '98765 43210' };
    const { api } = await createAddressBook(1, { ...unchangedFields, ...typedFields });
    assertProperties((await listAddresses(api))[0], {
      ...unchangedFields,
      line1: 'Flat 3B 14/2 Lake Road',
      landmark: null,
      contactPhone: '+919876543210',
      version: 1,
    });
  });

  it('stores every field at its limit in code points', async () => {
    const fieldNames = [...Object.keys(ADDRESS_FIELDS), 'line2', 'landmark', 'instructions', 'contactName'];
    const fields = Object.fromEntries(fieldNames.map((name) => [name, '🏠'.repeat(MAX_LENGTHS[name])]));
    assertProperties((await createAddressBook(1, fields)).addresses[0], fields);
  });

  it('makes the first address the default, and lists the default and then the oldest', async () => {
    const customer = await createAddressBook(2, { isDefault: false });
    await assertList(customer.api, customer.addresses);
    const newDefault = await createAddress(customer, { isDefault: true });
    await assertList(customer.api, [newDefault, ...customer.addresses]);
  });

  it('leaves one default after parallel first addresses', async () => {
    const { api, token } = await createCustomer();
    const responses = await sendInParallel(token, 9, (client, index) =>
      client.post('/addresses', { ...ADDRESS_FIELDS, isDefault: index % 2 === 0 }),
    );
    assertOutcomeCounts(responses, { 201: 9 });
    assert.equal((await listAddresses(api)).filter((item) => item.isDefault).length, 1);
  });

  it('stops at 100 live addresses, for parallel requests and a restore too', async () => {
    const { id, api, token, paths } = await createAddressBook(1);
    await api.delete(paths[0]);
    await office.query(
      `INSERT INTO addresses (customer_id, label, line1, area, city, postal_code)
       SELECT $1, 'Shop', generate_series(1, 99), 'Lake', 'Kolkata', '700029'`,
      [id],
    );
    const responses = await sendInParallel(token, 6, (client) => client.post('/addresses', ADDRESS_FIELDS));
    assertOutcomeCounts(responses, { 201: 1, '409 address_limit': 5 });
    assertOutcome(await api.post(`${paths[0]}/restore`), '409 address_limit');
  });
});

describe('editing', () => {
  it('changes only the fields sent', async () => {
    const { api, addresses, paths } = await createAddressBook(1, {
      landmark: 'Temple',
      contactPhone: '9876543210',
      lat: 1,
      lng: 2,
    });
    assert.deepEqual((await api.patch(paths[0], { city: 'Howrah' })).body, {
      ...addresses[0],
      city: 'Howrah',
      version: 2,
    });
    const clearedFields = { landmark: null, contactPhone: null, lat: null, lng: null };
    assertProperties((await api.patch(paths[0], clearedFields)).body, clearedFields);
  });

  it('refuses the same invalid fields as adding, and changes nothing', async () => {
    const { api, addresses, paths } = await createAddressBook(1, { lat: 1, lng: 2 });
    for (const [fields, expectedPaths] of [
      [{ line1: '   ', postalCode: ' 123 ', city: null }, ['line1', 'postalCode', 'city']],
      [{ line1: 'Lake\u0000Road', label: 'a'.repeat(41) }, ['line1', 'label']],
      [{ lat: 22.51 }, ['lng']],
      [{ lat: 122.5, lng: 88.3 }, ['lat']],
      [{ contactPhone: '98765' }, ['contactPhone']],
      [{ version: 9, deleted: true }, ['version', 'deleted']],
    ]) {
      assertInvalidFields(await api.post('/addresses', { ...ADDRESS_FIELDS, ...fields }), expectedPaths);
      assertInvalidFields(await api.patch(paths[0], fields), expectedPaths);
    }
    assert.deepEqual(await listAddresses(api), addresses);
  });

  it('raises version only when the content changes', async () => {
    const { api, paths } = await createAddressBook(2);
    await api.patch(paths[1], { label: ' Home ', expectedVersion: null });
    await api.delete(paths[1]);
    await api.post(`${paths[1]}/restore`);
    await api.patch(paths[1], { isDefault: true });
    assert.deepEqual(
      (await listAddresses(api)).map((item) => item.version),
      [1, 1],
    );
    assert.equal((await api.patch(paths[1], { lat: 1, lng: 2, expectedVersion: null })).body.version, 2);
  });

  it('accepts one of several parallel edits of the same version', async () => {
    const { token, paths } = await createAddressBook(1);
    const responses = await sendInParallel(token, 6, (client, index) =>
      client.patch(paths[0], { label: `Shop ${index}`, expectedVersion: 1 }),
    );
    assertOutcomeCounts(responses, { 200: 1, '409 address_changed': 5 });
  });

  it('moves the default, but cannot unset it', async () => {
    const { api, addresses, paths } = await createAddressBook(2);
    assertOutcome(
      await api.patch(paths[0], { isDefault: false, label: 'Shop' }),
      '409 default_address_required',
    );
    assert.deepEqual(await listAddresses(api), addresses);
    assertOutcome(await api.patch(paths[1], { isDefault: false }), '200');
    assertOutcome(await api.patch(paths[1], { isDefault: true }), '200');
    await assertList(api, addresses.toReversed());
  });
});

describe('deleting and restoring', () => {
  it('each succeed twice, and a restored address returns to its position', async () => {
    const { api, addresses, paths } = await createAddressBook(3);
    assertOutcomeCounts([await api.delete(paths[1]), await api.delete(paths[1])], { 204: 2 });
    await assertList(api, [addresses[0], addresses[2]]);
    assertOutcome(await api.patch(paths[1], { label: 'Shop' }), '404 not_found');
    assertOutcomeCounts([await api.post(`${paths[1]}/restore`), await api.post(`${paths[1]}/restore`)], {
      200: 2,
    });
    assert.deepEqual(await listAddresses(api), addresses);
  });

  it("the default needs another of the caller's live addresses as newDefaultId", async () => {
    const { api, addresses, paths } = await createAddressBook(3);
    const [foreignAddress] = (await createAddressBook(1)).addresses;
    await api.delete(paths[2]);
    assertOutcome(await api.delete(paths[0]), '409 default_address_required');
    for (const { id } of [addresses[0], addresses[2], foreignAddress]) {
      assertOutcome(await api.delete(`${paths[0]}?newDefaultId=${id}`), '409 address_unavailable');
    }
    await assertList(api, addresses.slice(0, 2));
  });

  it('the default moves in the same step, and a restore does not take it back', async () => {
    const { api, addresses, paths } = await createAddressBook(3);
    const path = `${paths[0]}?newDefaultId=${addresses[2].id}`;
    assertOutcomeCounts([await api.delete(path), await api.delete(path)], { 204: 2 });
    await api.post(`${paths[0]}/restore`);
    await assertList(api, [addresses[2], addresses[0], addresses[1]]);
  });

  it('the only address can be deleted, and is the default when restored', async () => {
    const { api, addresses, paths } = await createAddressBook(1);
    assertOutcome(await api.delete(paths[0]), '204');
    await assertList(api, []);
    assert.deepEqual((await api.post(`${paths[0]}/restore`)).body, addresses[0]);
  });
});
