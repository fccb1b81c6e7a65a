import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import {
  assertInvalidFields,
  assertOutcome,
  assertOutcomeCounts,
  assertProperties,
  listIds,
} from '../support/assertions.js';
import { startCheckedStack, TODAY, TOMORROW, YESTERDAY } from '../support/checkedStack.js';

const stack = await startCheckedStack({ instanceCount: 3 });
const { office, clock, product, createAddress, createBooking, createCustomer, createDriver } = stack;

/** Returns a new customer with an `address`, a valid booking `request`, and `postBooking(overrides)`. */
async function prepareCustomer() {
  const customer = await createCustomer();
  const address = await createAddress(customer);
  const request = { addressId: address.id, items: [{ productId: product.id, qty: 2 }], preferredDate: TODAY };
  return {
    customer,
    api: customer.api,
    address,
    request,
    postBooking: (overrides) => customer.api.post('/bookings', { ...request, ...overrides }),
  };
}

const createProduct = (columns) =>
  office.insertRow('products', { name: 'Small refill', size_kg: 5, unit_price: 33550, ...columns });

describe('booking', () => {
  it('creates a requested booking with its total, note and first event', async () => {
    const { postBooking } = await prepareCustomer();
    const items = [
      { productId: (await createProduct()).id, qty: 1 },
      { productId: product.id.toUpperCase(), qty: 2 },
    ];
    const response = await postBooking({
      items,
      note: ' Ring twice ',
      expectedTotal: 213550,
      expectedAddressVersion: 1,
    });
    assertOutcome(response, '201');
    assertProperties(response.body, {
      status: 'requested',
      estimatedTotal: 213550,
      note: 'Ring twice',
      events: [{ from: null, to: 'requested', at: '2027-03-09T20:30:00.000Z' }],
      customer: undefined,
    });
    assert.deepEqual(
      response.body.items.map((item) => item.name),
      ['Small refill', 'Refill'],
    );
  });

  it('keeps the address, names and prices as booked', async () => {
    const { api, address, postBooking } = await prepareCustomer();
    const { id: productId } = await createProduct();
    const { body: booking } = await postBooking({ items: [{ productId, qty: 1 }] });
    assert.deepEqual(booking.addressSnapshot, address);
    await api.patch(`/addresses/${address.id}`, { line1: '9 Park Street' });
    await api.delete(`/addresses/${address.id}`);
    await office.updateRow('products', productId, { name: 'Renamed', unit_price: 1, active: false });
    assert.deepEqual((await api.get(`/bookings/${booking.id}`)).body, booking);
  });

  it("takes a date from the supplier's today to seven days ahead", async () => {
    const { postBooking } = await prepareCustomer();
    for (const preferredDate of [YESTERDAY, '2027-03-18', '2027-02-30']) {
      assertInvalidFields(await postBooking({ preferredDate }), ['preferredDate']);
    }
    assertOutcome(await postBooking({ preferredDate: '2027-03-17' }), '201');
  });

  it('names an invalid nested field by its dotted path', async () => {
    const { postBooking } = await prepareCustomer();
    const response = await postBooking({
      items: [{ productId: product.id, qty: 6, unitPrice: 1 }],
      status: 'confirmed',
    });
    assertInvalidFields(response, ['items.0.qty', 'items.0.unitPrice', 'status']);
  });

  it('totals ten cylinders at the highest price', async () => {
    const products = [await createProduct({ unit_price: 2e8 }), await createProduct({ unit_price: 2e8 })];
    const booking = await createBooking({ items: products.map(({ id }) => ({ productId: id, qty: 5 })) });
    assert.equal(booking.estimatedTotal, 2e9);
  });

  it('books nothing when the price, a product or the address is not as reviewed', async () => {
    const { customer, api, address, postBooking } = await prepareCustomer();
    const deletedAddress = await createAddress(customer);
    await api.delete(`/addresses/${deletedAddress.id}`);
    await api.patch(`/addresses/${address.id}`, { line1: '9 Park Street' });
    for (const [overrides, errorCode] of [
      [{ expectedTotal: 0 }, 'price_changed'],
      [
        { items: [{ productId: (await createProduct({ active: false })).id, qty: 1 }] },
        'product_unavailable',
      ],
      [{ items: [{ productId: randomUUID(), qty: 1 }] }, 'product_unavailable'],
      [{ expectedAddressVersion: 1 }, 'address_changed'],
      [{ addressId: deletedAddress.id }, 'address_unavailable'],
    ]) {
      assertOutcome(await postBooking(overrides), `409 ${errorCode}`);
    }
    assert.deepEqual((await api.get('/bookings')).body, { items: [], nextCursor: null });
  });

  it('allows exactly three active bookings, under parallel requests', async () => {
    const { customer, api, request } = await prepareCustomer();
    const postInParallel = () =>
      stack.sendInParallel(customer.token, 12, (client) => client.post('/bookings', request));
    assertOutcomeCounts(await postInParallel(), { 201: 3, '409 booking_limit': 9 });
    const [booking] = (await api.get('/bookings?status=active')).body.items;
    await api.post(`/bookings/${booking.id}/cancel`);
    assertOutcomeCounts(await postInParallel(), { 201: 1, '409 booking_limit': 11 });
  });
});

describe('the list', () => {
  it('separates active bookings from history, newest first', async () => {
    const { customer, api, address } = await prepareCustomer();
    const driver = await createDriver();
    for (const status of ['cancelled', 'failed', 'delivered', 'out_for_delivery', 'assigned', 'confirmed']) {
      await createBooking({ customer, address, driver, status });
    }
    const listStatuses = async (segment) =>
      (await api.get(`/bookings?status=${segment}`)).body.items.map((item) => item.status);
    assert.deepEqual(await listStatuses('active'), ['confirmed', 'assigned', 'out_for_delivery']);
    assert.deepEqual(await listStatuses('history'), ['delivered', 'failed', 'cancelled']);
  });

  it("dates a closed booking by the supplier's day of its outcome, until it is rebooked", async () => {
    const { customer, api, address } = await prepareCustomer();
    const driver = await createDriver();
    const bookings = {};
    for (const status of ['delivered', 'failed', 'confirmed']) {
      bookings[status] = await createBooking({ customer, address, driver, status });
    }
    const listClosedDates = async () =>
      (await api.get('/bookings')).body.items.map((item) => item.closedDate);
    assert.deepEqual(await listClosedDates(), [null, TODAY, TODAY]);

    await clock.freezeAt(`${TOMORROW}T00:00:00+05:30`);
    await office.updateBooking(bookings.confirmed, { status: 'cancelled' });
    await office.updateBooking(bookings.failed, { status: 'assigned' });
    await office.updateBooking(bookings.delivered, { empties_collected: 7 });
    assert.deepEqual(await listClosedDates(), [TOMORROW, null, TODAY]);
  });

  it('pages by 20 through equal and microsecond-apart timestamps, while bookings are added', async () => {
    const { api, postBooking } = await prepareCustomer();
    const addCancelledBooking = async () =>
      office.updateBooking((await postBooking()).body, { status: 'cancelled' });
    const bookings = [];
    for (let index = 0; index < 40; index += 1) {
      if (index % 8 === 0) await clock.freezeAt(`${TODAY}T09:00:00.00000${index / 8}Z`);
      bookings.unshift(await addCancelledBooking());
    }
    const { body: firstPage } = await api.get('/bookings?status=history&cursor=');
    await addCancelledBooking();
    const { body: secondPage } = await api.get(`/bookings?status=history&cursor=${firstPage.nextCursor}`);
    assert.deepEqual(listIds(firstPage.items), listIds(bookings.slice(0, 20)));
    assert.deepEqual(listIds(secondPage.items), listIds(bookings.slice(20)));
    assert.equal(secondPage.nextCursor, null);
  });
});
