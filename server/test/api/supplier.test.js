import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertOutcome, assertProperties } from '../support/assertions.js';
import { startCheckedStack, TODAY } from '../support/checkedStack.js';
import { overrideSupplierSetting } from '../support/supplierSettings.js';

const { office, clock, product, publicApi, createCustomer } = await startCheckedStack();

it('answers GET and HEAD on /health with 204', async () => {
  for (const method of ['GET', 'HEAD']) assertOutcome(await publicApi.send(method, '/health'), '204');
});

it("returns the supplier's settings and local date", async () => {
  assert.deepEqual((await publicApi.get('/config')).body, {
    supplierName: 'Hooghly Gas Service',
    countryCode: 'IN',
    currencyCode: 'INR',
    timeZone: 'Asia/Kolkata',
    officePhone: '+913324000000',
    mapCenter: { lat: 22.5726, lng: 88.3639 },
    today: TODAY,
    todayEndsAt: '2027-03-10T18:30:00.000Z',
    serverTime: '2027-03-09T20:30:00.000Z',
    utcOffsetMinutes: 330,
  });
});

for (const [description, timeZone, today, todayEndsAt] of [
  ['of 23 hours', 'Europe/London', '2022-03-27', '2022-03-27T23:00:00.000Z'],
  ['of 25 hours', 'Europe/London', '2022-10-30', '2022-10-31T00:00:00.000Z'],
  ['before a skipped midnight', 'America/Havana', '2022-03-12', '2022-03-13T05:00:00.000Z'],
  ['before a repeated midnight', 'America/Havana', '2022-11-05', '2022-11-06T04:00:00.000Z'],
  ['whose last hour repeats', 'America/Santiago', '2022-04-02', '2022-04-03T04:00:00.000Z'],
]) {
  it(`finds the end of a day ${description}`, async (testContext) => {
    await overrideSupplierSetting(testContext, office, 'time_zone', timeZone);
    await clock.freezeAt(`${today}T12:00:00Z`);
    assertProperties((await publicApi.get('/config')).body, { timeZone, today, todayEndsAt });
  });
}

it('lists active products only', async () => {
  await office.insertRow('products', { name: 'Withdrawn', size_kg: 5, unit_price: 1, active: false });
  const { api } = await createCustomer();
  assert.deepEqual((await api.get('/products')).body.items, [
    { id: product.id, name: 'Refill', sizeKg: 14.2, unitPrice: 90000, active: true },
  ]);
});
