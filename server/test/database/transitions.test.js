import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { BOOKING_STATUSES } from '@fullflame/domain';
import { assertSqlError } from '../support/assertions.js';
import { startCheckedStack } from '../support/checkedStack.js';
import { runAndRollBack, setActor } from '../support/transactions.js';
import { listExpectedTransitions } from '../support/transitions.js';

const { office, createBooking, createDriver } = await startCheckedStack();
const driver = await createDriver();

// The other columns that each status needs, so that only the transition itself can be refused.
const ASSIGNMENTS_BY_STATUS = {
  assigned: `, driver_id = '${driver.id}'`,
  delivered: ", payment_mode = 'cash', collected_amount = 180000, empties_collected = 1",
  failed: ", fail_reason = 'customer_absent'",
};
const SELECT_EVENTS_SQL = `
  SELECT from_status, to_status, by_user_id, actor_type FROM status_events WHERE booking_id = $1 ORDER BY id OFFSET $2`;

/** Returns the status events that the update adds. */
function attemptTransition(booking, to, actorId) {
  return runAndRollBack(office, async (query) => {
    if (actorId) await setActor(query, actorId);
    await query(`UPDATE bookings SET status = $2 ${ASSIGNMENTS_BY_STATUS[to] ?? ''} WHERE number = $1`, [
      booking.number,
      to,
    ]);
    return query(SELECT_EVENTS_SQL, [booking.id, booking.events.length]);
  });
}

for (const from of BOOKING_STATUSES) {
  describe(`from ${from}`, () => {
    let booking;
    before(async () => (booking = await createBooking({ status: from, driver })));

    for (const actorType of ['customer', 'driver', 'staff']) {
      const allowedStatuses = listExpectedTransitions(actorType, from);

      it(`${actorType} can change the status only to [${allowedStatuses}]`, async () => {
        const actorId = { customer: booking.customerId, driver: driver.id, staff: null }[actorType];
        for (const to of [...BOOKING_STATUSES, 'Confirmed']) {
          const eventsPromise = attemptTransition(booking, to, actorId);
          if (to === from) {
            assert.deepEqual(await eventsPromise, []);
          } else if (allowedStatuses.includes(to)) {
            assert.deepEqual(await eventsPromise, [
              { from_status: from, to_status: to, by_user_id: actorId, actor_type: actorType },
            ]);
          } else {
            await assertSqlError(eventsPromise, 'FF002', [booking.number, actorType, `${from} to ${to}`]);
          }
        }
      });
    }
  });
}

it('records creation as an event by the customer', async () => {
  const booking = await createBooking();
  assert.deepEqual(await office.query(SELECT_EVENTS_SQL, [booking.id, 0]), [
    { from_status: null, to_status: 'requested', by_user_id: booking.customerId, actor_type: 'customer' },
  ]);
});

it('refuses a booking inserted with a later status', async () => {
  const { customerId } = await createBooking();
  const row = { customer_id: customerId, status: 'delivered' };
  await assertSqlError(office.insertRow('bookings', row), 'FF002', ['delivered']);
});
