import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertInvalidFields, assertProperties } from '../support/assertions.js';
import { startCheckedStack } from '../support/checkedStack.js';

const { createCustomer, createDriver, sendInParallel } = await startCheckedStack({ instanceCount: 3 });

it('stores typed values normalised, leaves omitted fields, and clears blank ones', async () => {
  const { api } = await createCustomer();
  await api.patch('/me', {
    name: " Anne-Marie D'Souza ",
    altPhone: '098765-43210',
    email: ' asha+gas@example.com ',
  });
  assertProperties((await api.patch('/me', { pushEnabled: false })).body, {
    name: "Anne-Marie D'Souza",
    altPhone: '+919876543210',
    email: 'asha+gas@example.com',
  });
  await api.patch('/me', { altPhone: null, email: '' });
  assertProperties((await api.get('/me')).body, { altPhone: null, email: null, pushEnabled: false });
});

it('refuses invalid and read-only fields, and changes nothing', async () => {
  const { api } = await createCustomer();
  const { body: account } = await api.get('/me');
  for (const fields of [
    { name: 'A ', email: 'asha@example' },
    { name: null },
    { altPhone: '98765' },
    { phone: '+919876543210', role: 'driver', active: true },
  ]) {
    assertInvalidFields(await api.patch('/me', { pushEnabled: false, ...fields }), Object.keys(fields));
  }
  assert.deepEqual((await api.get('/me')).body, account);
});

it('keeps every parallel update of a different field', async () => {
  const { api, token } = await createCustomer();
  const updates = [{ name: 'Asha Roy' }, { email: 'asha@example.com' }, { pushEnabled: false }];
  await sendInParallel(token, updates.length, (client, index) => client.patch('/me', updates[index]));
  assertProperties((await api.get('/me')).body, Object.assign({}, ...updates));
});

it("adds a driver's employee code and vehicle, which are null until the office enters them", async () => {
  const [driver, newDriver] = [await createDriver(), await createCustomer({ role: 'driver' })];
  assertProperties((await driver.api.get('/me')).body, {
    employeeCode: 'D-014',
    vehicleNumber: 'WB 02 AB 1234',
  });
  assertProperties((await newDriver.api.get('/me')).body, { employeeCode: null, vehicleNumber: null });
});
