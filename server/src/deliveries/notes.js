import { NOTE_COLUMNS } from '../bookings/columns.js';
import { buildObjectSql } from '../database/jsonSql.js';
import { createNotFoundError } from '../http/ApiError.js';

const INSERT_NOTE_SQL = `
  INSERT INTO delivery_notes (booking_id, driver_id, text, customer_visible)
  SELECT id, driver_id, $3, $4 FROM bookings WHERE id = $1 AND driver_id = $2
  RETURNING ${buildObjectSql(NOTE_COLUMNS)} AS json`;

export async function addDeliveryNote(transaction, driverId, bookingId, { text, customerVisible }) {
  const json = await transaction.queryJson(INSERT_NOTE_SQL, [bookingId, driverId, text, customerVisible]);
  if (!json) throw createNotFoundError('booking', bookingId);
  return json;
}
