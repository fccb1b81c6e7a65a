import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { waitUntil } from '../../../dev/testing/waitUntil.js';
import { prepareBookingWrite } from './bookingWrite.js';
import { startProcessStack } from '../../../dev/testing/serverProcess.js';

const stack = await startProcessStack();
after(() => stack.close());

async function createOwnedBooking() {
  const customer = await stack.createCustomer();
  const { id } = await stack.createBooking({ customer });
  const postCancellation = () =>
    customer.api.post(`/bookings/${id}/cancel`, undefined, { 'idempotency-key': 'cancel' });
  return { id, customer, postCancellation };
}

/** Confirms `bookings` in an office transaction that commits only after `operation`. */
async function runDuringOfficeTransaction(bookings, operation) {
  const client = await stack.office.pool.connect();
  try {
    await client.query('BEGIN');
    await client.query("UPDATE bookings SET status = 'confirmed' WHERE id = ANY ($1)", [
      bookings.map(({ id }) => id),
    ]);
    await operation();
  } finally {
    await client.query('COMMIT');
    client.release();
  }
}

async function countBlockedSessions() {
  const sql = `
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event IN ('transactionid', 'tuple')`;
  return (await stack.office.query(sql)).length;
}

/** The highest number of sessions seen waiting for a row lock before the first of `responses` arrives. */
async function getPeakBlockedCount(responses) {
  let hasResponse = false;
  let peakCount = 0;
  Promise.race(responses).then(() => (hasResponse = true));
  await waitUntil(async () => {
    peakCount = Math.max(peakCount, await countBlockedSessions());
    return hasResponse;
  });
  return peakCount;
}

test('an owner who retries a locked booking occupies one connection, and cancels once', async () => {
  const booking = await createOwnedBooking();
  let responses;

  await runDuringOfficeTransaction([booking], async () => {
    responses = Array.from({ length: 40 }, booking.postCancellation);
    assert.equal(await getPeakBlockedCount(responses), 1);
    assert.equal((await Promise.race(responses)).body.code, 'database_unavailable');

    const driver = await stack.createDriver();
    assert.equal((await stack.createBooking({ status: 'delivered', driver })).status, 'delivered');
    assert.equal((await booking.customer.api.get(`/bookings/${booking.id}`)).body.status, 'requested');
  });

  for (const { status } of await Promise.all(responses)) assert.ok([200, 503].includes(status), `${status}`);
  const statuses = (await booking.postCancellation()).body.events.map((event) => event.to);
  assert.deepEqual(statuses, ['requested', 'confirmed', 'cancelled']);
});

test('another customer can book while more owners are blocked than the pool has connections', async () => {
  const bookings = await Promise.all(Array.from({ length: 40 }, createOwnedBooking));
  const write = await prepareBookingWrite(stack);
  let responses;

  await runDuringOfficeTransaction(bookings, async () => {
    responses = bookings.map((booking) => booking.postCancellation());
    await waitUntil(async () => (await countBlockedSessions()) > 1);
    await write.assertStoredOnce(await write.sendRequest());
  });

  await Promise.all(responses);
  for (const booking of bookings) assert.equal((await booking.postCancellation()).body.status, 'cancelled');
});
