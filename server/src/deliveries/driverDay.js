import { DRIVER_BOOKING_COLUMNS } from '../bookings/columns.js';
import { buildArraySql, buildObjectSql } from '../database/jsonSql.js';

// list_driver_stops() and summarize_driver_day() define the day. A NULL date parameter means today.

const STOPS_SQL = buildArraySql(`
  SELECT ${DRIVER_BOOKING_COLUMNS}, day_status AS "dayStatus", overdue
  FROM list_driver_stops($1, date) JOIN bookings ON id = booking_id
  WHERE NOT reassigned
  ORDER BY
    array_position('{remaining,delivered,failed}', day_status),
    (day_status = 'remaining' AND status = 'out_for_delivery') DESC,
    sequence NULLS LAST, serial_number`);

const LIST_DELIVERIES_SQL = `
  SELECT ${buildObjectSql(`date, ${STOPS_SQL} AS items`)} AS json
  FROM (SELECT coalesce($2::date, today) AS date FROM supplier_calendar) AS target_day`;

// Grouped by product, under its current name: bookings made before a rename load the same cylinders.
const REMAINING_ITEMS_SQL = buildArraySql(`
  SELECT id AS "productId", name, size_kg AS "sizeKg", qty
  FROM (
    SELECT product_id, sum(qty) AS qty FROM booking_items WHERE booking_id = ANY (remaining_booking_ids)
    GROUP BY product_id
  ) AS quantities
  JOIN products ON id = product_id
  ORDER BY name, size_kg, id`);

const SELECT_SUMMARIES_SQL = `
  SELECT ${buildObjectSql(`
    date, assigned_count AS "assignedCount", remaining_count AS "remainingCount",
    delivered_count AS "deliveredCount", failed_count AS "failedCount", overdue_count AS "overdueCount",
    reassigned_count AS "reassignedCount", cash_collected AS "cashCollected",
    empties_collected AS "emptiesCollected",
    (SELECT coalesce(sum(delivered_qty), 0) FROM booking_items WHERE booking_id = ANY (delivered_booking_ids))
      AS "cylindersDelivered",
    ${REMAINING_ITEMS_SQL} AS "remainingItems"`)} AS json
  FROM (
    SELECT driver_id, coalesce(requested_date, today) AS date, request_index
    FROM supplier_calendar,
      unnest($1::uuid[], $2::date[]) WITH ORDINALITY AS requests (driver_id, requested_date, request_index)
  ) AS target_days, summarize_driver_day(driver_id, date)
  ORDER BY request_index`;

export function listDeliveries(database, driverId, date) {
  return database.queryJson(LIST_DELIVERIES_SQL, [driverId, date]);
}

/** Returns the summary's JSON text for each `{ driverId, date }` in `requests`, in order. */
export async function listDaySummaries(database, requests) {
  const values = [requests.map(({ driverId }) => driverId), requests.map(({ date }) => date)];
  return (await database.queryRows(SELECT_SUMMARIES_SQL, values)).map((row) => row.json);
}
