import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { ADDRESS_FIELDS } from '../../../dev/testing/factories.js';
import { formatOutcome } from '../support/assertions.js';
import { startCheckedStack, TODAY } from '../support/checkedStack.js';

const { product, createCustomer, createAddress, sendInParallel } = await startCheckedStack({
  instanceCount: 3,
});

const STEPS = {
  add: (api, { isDefault }) => api.post('/addresses', { ...ADDRESS_FIELDS, isDefault }),
  edit: (api, { id, houseNumber }) => api.patch(`/addresses/${id}`, { line1: `${houseNumber} Lake Road` }),
  setDefault: (api, { id, isDefault }) => api.patch(`/addresses/${id}`, { isDefault }),
  delete: (api, { id }) => api.delete(`/addresses/${id}`),
  replaceDefault: (api, { id, otherId }) => api.delete(`/addresses/${id}?newDefaultId=${otherId}`),
  restore: (api, { id }) => api.post(`/addresses/${id}/restore`),
  book: (api, { id }) =>
    api.post('/bookings', {
      addressId: id,
      items: [{ productId: product.id, qty: 1 }],
      preferredDate: TODAY,
    }),
};
const EXPECTED_OUTCOME =
  /^(20[014]|404 not_found|409 (default_address_required|address_unavailable|booking_limit))$/;

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS)),
  addressIndex: fc.nat(),
  otherIndex: fc.nat(),
  houseNumber: fc.nat(),
  isDefault: fc.boolean(),
});
// The steps of one batch run in parallel.
const batchesArbitrary = fc.array(fc.array(stepArbitrary, { minLength: 1, maxLength: 4 }), {
  minLength: 8,
  maxLength: 12,
});

it('random address and booking steps keep one default and every snapshot, with no 5xx', async () => {
  const successfulStepNames = new Set();
  const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
    const customer = await createCustomer();
    const addressIds = [(await createAddress(customer)).id];
    const getAddressId = (index) => addressIds[index % addressIds.length];
    const snapshots = new Map();

    for (const batch of batches) {
      const steps = batch.map((step) => ({
        ...step,
        id: getAddressId(step.addressIndex),
        otherId: getAddressId(step.otherIndex),
      }));
      const responses = await sendInParallel(customer.token, steps.length, (api, index) =>
        STEPS[steps[index].name](api, steps[index]),
      );
      for (const [index, { status, body }] of responses.entries()) {
        const { name } = steps[index];
        assert.match(formatOutcome({ status, body }), EXPECTED_OUTCOME);
        if (status >= 400) continue;
        successfulStepNames.add(name);
        if (name === 'add') addressIds.push(body.id);
        if (name === 'book') snapshots.set(body.id, { ...body.addressSnapshot, deleted: false });
      }

      const addresses = (await customer.api.get('/addresses')).body.items;
      assert.deepEqual(
        addresses.filter((address) => address.isDefault),
        addresses.slice(0, 1),
      );
      const bookings = (await customer.api.get('/bookings')).body.items;
      assert.deepEqual(new Map(bookings.map((booking) => [booking.id, booking.addressSnapshot])), snapshots);
    }
  });
  await fc.assert(property, { seed: 3, numRuns: 15, endOnFailure: true });
  assert.deepEqual(successfulStepNames, new Set(Object.keys(STEPS)));
});
