import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { readSuccessBody } from '../../../dev/testing/httpClient.js';
import { connectLiveClient } from '../../../dev/testing/liveClient.js';
import { startTestStack } from '../../../dev/testing/testStack.js';
import { flushSignals } from './liveSupport.js';

const stack = await startTestStack();
const { office } = stack;
after(() => stack.close());

const BOOKING = ['bookings'];
const NOTIFIED_BOOKING = ['bookings', 'notifications'];
const STOP = ['bookings', 'deliveries'];
const NOTIFIED_STOP = ['bookings', 'deliveries', 'notifications'];

function mapToAllUsers(resources) {
  return { customer: resources, otherCustomer: resources, driver: resources, otherDriver: resources };
}

function addNote({ driver, booking }, customerVisible) {
  return readSuccessBody(driver.api.post(`/bookings/${booking.id}/notes`, { text: 'Gate', customerVisible }));
}

// `expected` lists every user who receives anything. The booking is `assigned` unless `status` says otherwise.
const CASES = {
  'a supplier setting': {
    applyChange: () => office.query("UPDATE supplier_settings SET name = 'Howrah Gas'"),
    expected: mapToAllUsers(['config', 'deliveries']),
  },
  'a price': {
    applyChange: () => office.updateRow('products', stack.product.id, { unit_price: 95000 }),
    expected: mapToAllUsers(['products']),
  },
  "a customer's email": {
    applyChange: ({ customer }) => customer.api.patch('/me', { email: 'asha@example.com' }),
    expected: { customer: ['me'] },
  },
  "a customer's name": {
    applyChange: ({ customer }) => customer.api.patch('/me', { name: 'Asha Roy' }),
    expected: { customer: ['bookings', 'me'], driver: STOP },
  },
  "a driver's vehicle": {
    applyChange: ({ driver }) =>
      office.query("UPDATE driver_info SET vehicle_number = 'WB 01' WHERE user_id = $1", [driver.id]),
    expected: { driver: ['me'] },
  },
  'an edit of a booked address': {
    applyChange: ({ customer, booking }) =>
      customer.api.patch(`/addresses/${booking.addressSnapshot.id}`, { label: 'Shop' }),
    expected: { customer: ['addresses'] },
  },
  'a new booking': {
    applyChange: ({ customer, booking }) =>
      stack.createBooking({ customer, address: booking.addressSnapshot }),
    expected: { customer: BOOKING },
  },
  'a confirmation': {
    status: 'requested',
    applyChange: ({ booking }) => office.updateBooking(booking, { status: 'confirmed' }),
    expected: { customer: NOTIFIED_BOOKING },
  },
  'an assignment': {
    status: 'confirmed',
    applyChange: ({ booking, driver }) =>
      office.updateBooking(booking, { status: 'assigned', driver_id: driver.id }),
    expected: { customer: NOTIFIED_BOOKING, driver: NOTIFIED_STOP },
  },
  'a reassignment': {
    applyChange: ({ booking, otherDriver }) => office.updateBooking(booking, { driver_id: otherDriver.id }),
    expected: { customer: BOOKING, driver: NOTIFIED_STOP, otherDriver: NOTIFIED_STOP },
  },
  'a cancellation by the office': {
    applyChange: ({ booking }) => office.updateBooking(booking, { status: 'cancelled' }),
    expected: { customer: NOTIFIED_BOOKING, driver: NOTIFIED_STOP },
  },
  'a delivery': {
    status: 'out_for_delivery',
    applyChange: ({ booking, driver }) => stack.recordTransition(driver, booking, 'delivered'),
    expected: { customer: NOTIFIED_BOOKING, driver: STOP },
  },
  'a corrected amount': {
    status: 'delivered',
    applyChange: ({ booking }) => office.updateBooking(booking, { collected_amount: 100 }),
    expected: { customer: BOOKING, driver: STOP },
  },
  'a visible note': {
    applyChange: (records) => addNote(records, true),
    expected: { customer: BOOKING, driver: STOP },
  },
  'a private note': { applyChange: (records) => addNote(records, false), expected: { driver: STOP } },
  'a refused cancellation': {
    applyChange: ({ customer, booking }) => customer.api.post(`/bookings/${booking.id}/cancel`),
    expected: {},
  },
  'a malformed signal': {
    applyChange: () =>
      office.query("SELECT pg_notify('fullflame_signals', unnest($1::text[]))", [
        ['{', 'null', '{"type":"error"}'],
      ]),
    expected: {},
  },
};

for (const [description, { status = 'assigned', applyChange, expected }] of Object.entries(CASES)) {
  test(`${description} invalidates data of ${Object.keys(expected).join(', ') || 'no user'}`, async () => {
    const users = {
      customer: await stack.createCustomer(),
      otherCustomer: await stack.createCustomer(),
      driver: await stack.createDriver(),
      otherDriver: await stack.createDriver(),
    };
    const booking = await stack.createBooking({ customer: users.customer, driver: users.driver, status });
    const clients = await Promise.all(
      Object.entries(users).map(async ([name, { token }]) => ({
        name,
        ...(await connectLiveClient(stack.server.url, token)),
      })),
    );
    await flushSignals(stack, clients);
    for (const { messages } of clients) messages.length = 0;

    await applyChange({ ...users, booking });
    await flushSignals(stack, clients);

    const entries = clients
      .filter(({ messages }) => messages.length > 0)
      .map(({ name, messages }) => [
        name,
        [...new Set(messages.flatMap(({ resources }) => resources))].sort(),
      ]);
    assert.deepEqual(Object.fromEntries(entries), expected);
  });
}
