import { buildArraySql, buildInstantSql, buildObjectSql } from '../database/jsonSql.js';

// Select lists that present a row of `bookings` to one role.

export const NOTE_COLUMNS = `
  id, booking_id AS "bookingId", driver_id AS "driverId", text, customer_visible AS "customerVisible",
  ${buildInstantSql('created_at')} AS at`;

const ITEMS_SQL = buildArraySql(`
  SELECT product_id AS "productId", name, size_kg AS "sizeKg", qty, unit_price AS "unitPrice",
    delivered_qty AS "deliveredQty"
  FROM booking_items WHERE booking_id = bookings.id ORDER BY line_number`);

const EVENTS_SQL = buildArraySql(`
  SELECT from_status AS "from", to_status AS "to", ${buildInstantSql('created_at')} AS at
  FROM status_events WHERE booking_id = bookings.id ORDER BY id`);

const CUSTOMER_SQL = `(
  SELECT ${buildObjectSql('name, phone, alt_phone AS "altPhone"')} FROM users WHERE id = bookings.customer_id
)`;

function buildNotesSql(condition) {
  return buildArraySql(`
    SELECT ${NOTE_COLUMNS} FROM delivery_notes WHERE booking_id = bookings.id AND ${condition}
    ORDER BY serial_number`);
}

function buildRowColumns(role) {
  return `
    id, number, customer_id AS "customerId", address_snapshot AS "addressSnapshot", ${ITEMS_SQL} AS items, note,
    preferred_date AS "preferredDate", scheduled_date AS "scheduledDate", status, driver_id AS "driverId",
    (SELECT name FROM users WHERE id = bookings.driver_id) AS "driverName", sequence,
    estimated_total AS "estimatedTotal", collected_amount AS "collectedAmount", payment_mode AS "paymentMode",
    bookings.empties_collected AS "emptiesCollected", fail_reason AS "failReason", cancelled_by AS "cancelledBy",
    timezone((SELECT time_zone FROM supplier_calendar), closed_at)::date AS "closedDate",
    list_allowed_transitions(status, '${role}') AS "allowedTransitions",
    ${buildInstantSql('created_at')} AS "createdAt", ${buildInstantSql('updated_at')} AS "updatedAt"`;
}

export const BOOKING_ROW_COLUMNS = buildRowColumns('customer');

export const CUSTOMER_BOOKING_COLUMNS = `
  ${BOOKING_ROW_COLUMNS}, ${EVENTS_SQL} AS events, ${buildNotesSql('customer_visible')} AS notes`;

export const DRIVER_BOOKING_COLUMNS = `
  ${buildRowColumns('driver')}, ${EVENTS_SQL} AS events, ${buildNotesSql('true')} AS notes,
  ${CUSTOMER_SQL} AS customer`;
