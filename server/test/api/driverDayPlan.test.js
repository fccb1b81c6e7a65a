import assert from 'node:assert/strict';
import { it } from 'node:test';
import { recordStatement } from '../../../dev/testing/recordStatement.js';
import { listDaySummaries, listDeliveries } from '../../src/deliveries/driverDay.js';
import { startCheckedStack } from '../support/checkedStack.js';

const { office, server, createBooking, createDriver } = await startCheckedStack();

const HISTORY_BOOKING_COUNT = 3000;
const MAX_ROWS_READ = 60;

const driver = await createDriver();
const booking = await createBooking({ driver, status: 'delivered' });
for (const status of ['assigned', 'failed']) await createBooking({ driver, status });

// Copies the delivered booking ten times into each earlier day. The triggers would refuse such an insert.
await office.query(`
  ALTER TABLE bookings DISABLE TRIGGER USER;
  WITH copies AS (
    INSERT INTO bookings (customer_id, driver_id, status, address_snapshot, estimated_total, preferred_date, scheduled_date, created_at)
    SELECT customer_id, driver_id, status, address_snapshot, estimated_total, past_date, past_date, past_date
    FROM bookings, LATERAL (
      SELECT scheduled_date - 2 - generate_series(1, ${HISTORY_BOOKING_COUNT}) / 10 AS past_date
    ) AS past_dates
    WHERE id = '${booking.id}' RETURNING *
  ), events AS (
    INSERT INTO status_events (booking_id, to_status, by_user_id, actor_type, created_at)
    SELECT id, status, driver_id, 'driver', created_at FROM copies
  )
  INSERT INTO booking_items
  SELECT copies.id, line_number, product_id, name, size_kg, qty, unit_price, delivered_qty
  FROM copies, booking_items WHERE booking_id = '${booking.id}';
  ALTER TABLE bookings ENABLE TRIGGER USER;
  ANALYZE bookings, booking_items, status_events, users, products`);

/** Counts the table rows that a plan node and its children read, including those that a filter discarded. */
function countRowsRead({ Plans: children = [], ...node }) {
  const rowsPerLoop = node['Relation Name'] ? node['Actual Rows'] + (node['Rows Removed by Filter'] ?? 0) : 0;
  return children.reduce((total, child) => total + countRowsRead(child), rowsPerLoop * node['Actual Loops']);
}

const QUERIES = {
  summary: (database) => listDaySummaries(database, [{ driverId: driver.id, date: booking.scheduledDate }]),
  deliveries: (database) => listDeliveries(database, driver.id, booking.scheduledDate),
};

for (const [name, runQuery] of Object.entries(QUERIES)) {
  it(`the ${name} query reads that day's rows, not the driver's history`, async () => {
    const { text, values } = await recordStatement(runQuery);
    const literals = values.map((value) => (Array.isArray(value) ? `'{${value}}'` : `'${value}'`));
    // The API's own connection has the planner settings, and so the generic plan, that production uses.
    const row = await server.app.database.runTransaction(driver.id, async (transaction) => {
      await transaction.queryRows(`PREPARE ${name} AS ${text}`);
      return transaction.queryRow(`EXPLAIN (ANALYZE, FORMAT JSON) EXECUTE ${name}(${literals})`);
    });
    const rowCount = countRowsRead(JSON.parse(row['QUERY PLAN'])[0].Plan);
    assert.ok(rowCount >= 3 && rowCount <= MAX_ROWS_READ, `The plan read ${rowCount} rows for 3 stops.`);
  });
}
