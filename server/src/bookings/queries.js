import { buildObjectSql } from '../database/jsonSql.js';
import { createPageQuery } from '../database/pageSql.js';
import { ApiError, createNotFoundError } from '../http/ApiError.js';
import { BOOKING_ROW_COLUMNS, CUSTOMER_BOOKING_COLUMNS, DRIVER_BOOKING_COLUMNS } from './columns.js';

const SELECT_SQL_BY_ROLE = {
  customer: `SELECT ${buildObjectSql(CUSTOMER_BOOKING_COLUMNS)} AS json FROM bookings WHERE id = $1 AND customer_id = $2`,
  driver: `SELECT ${buildObjectSql(DRIVER_BOOKING_COLUMNS)} AS json FROM bookings WHERE id = $1 AND driver_id = $2`,
};

// The transition trigger refuses a late cancellation, but it does not fire when the status is unchanged.
const CANCEL_SQL = `
  UPDATE bookings SET status = 'cancelled' WHERE id = $1 AND customer_id = $2 AND status <> 'cancelled' RETURNING id`;

function createBookingPageQuery(condition) {
  return createPageQuery({
    table: 'bookings',
    ownerColumn: 'customer_id',
    sortColumns: ['created_at', 'serial_number'],
    columns: BOOKING_ROW_COLUMNS,
    condition,
  });
}

const PAGE_QUERIES = {
  active: createBookingPageQuery('is_active_status(status)'),
  history: createBookingPageQuery('NOT is_active_status(status)'),
  all: createBookingPageQuery(),
};

export function listBookings(database, customerId, { status = 'all', cursor }) {
  return PAGE_QUERIES[status](database, customerId, cursor);
}

export async function getBooking(database, user, bookingId) {
  const json = await database.queryJson(SELECT_SQL_BY_ROLE[user.role], [bookingId, user.id]);
  if (!json) throw createNotFoundError('booking', bookingId);
  return json;
}

export async function cancelOwnBooking(transaction, user, bookingId) {
  const cancelledRow = await transaction.queryRow(CANCEL_SQL, [bookingId, user.id]);
  const json = await getBooking(transaction, user, bookingId);
  if (!cancelledRow) throw new ApiError('booking_changed', `Booking ${bookingId} is already cancelled.`);
  return json;
}
