import { DRIVER_BOOKING_COLUMNS } from '../bookings/columns.js';
import { buildArraySql, buildObjectSql } from '../database/jsonSql.js';

// list_driver_stops() and summarize_driver_day() define the day. $1 is the driver, $2 the date or NULL for today.
const TARGET_DAY = '(SELECT coalesce($2::date, today) AS date FROM supplier_calendar) AS target_day';

const STOPS_SQL = buildArraySql(`
  SELECT ${DRIVER_BOOKING_COLUMNS}, day_status AS "dayStatus", overdue
  FROM list_driver_stops($1, date) JOIN bookings ON id = booking_id
  WHERE NOT reassigned
  ORDER BY
    array_position('{remaining,delivered,failed}', day_status),
    (day_status = 'remaining' AND status = 'out_for_delivery') DESC,
    sequence NULLS LAST, serial_number`);

const LIST_DELIVERIES_SQL = `SELECT ${buildObjectSql(`date, ${STOPS_SQL} AS items`)} AS json FROM ${TARGET_DAY}`;

// Grouped by product, under its current name: bookings made before a rename load the same cylinders.
const REMAINING_ITEMS_SQL = buildArraySql(`
  SELECT id AS "productId", name, size_kg AS "sizeKg", qty
  FROM (
    SELECT product_id, sum(qty) AS qty FROM booking_items WHERE booking_id = ANY (remaining_booking_ids)
    GROUP BY product_id
  ) AS quantities
  JOIN products ON id = product_id
  ORDER BY name, size_kg, id`);

const SELECT_SUMMARY_SQL = `
  SELECT ${buildObjectSql(`
    date, assigned_count AS "assignedCount", remaining_count AS "remainingCount",
    delivered_count AS "deliveredCount", failed_count AS "failedCount", overdue_count AS "overdueCount",
    reassigned_count AS "reassignedCount", cash_collected AS "cashCollected",
    empties_collected AS "emptiesCollected",
    (SELECT coalesce(sum(delivered_qty), 0) FROM booking_items WHERE booking_id = ANY (delivered_booking_ids))
      AS "cylindersDelivered",
    ${REMAINING_ITEMS_SQL} AS "remainingItems"`)} AS json
  FROM ${TARGET_DAY}, summarize_driver_day($1, date)`;

export function listDeliveries(database, driverId, date) {
  return database.queryJson(LIST_DELIVERIES_SQL, [driverId, date]);
}

export function getDaySummary(database, driverId, date) {
  return database.queryJson(SELECT_SUMMARY_SQL, [driverId, date]);
}
