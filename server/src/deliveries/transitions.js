import { getBooking } from '../bookings/queries.js';
import { ApiError, createNotFoundError, createValidationError } from '../http/ApiError.js';
import { addDeliveryNote } from './notes.js';

// The transition trigger refuses a stale transition, but it does not fire when the status is unchanged.
const UPDATE_STATUS_SQL = `
  UPDATE bookings
  SET status = $3, payment_mode = $4, collected_amount = $5, empties_collected = $6, fail_reason = $7
  WHERE id = $1 AND driver_id = $2 AND status <> $3 RETURNING id`;

const SELECT_ASSIGNMENT_SQL = 'SELECT FROM booking_assignments WHERE booking_id = $1 AND driver_id = $2';

const SELECT_ITEMS_SQL = 'SELECT product_id AS "productId", qty FROM booking_items WHERE booking_id = $1';

const UPDATE_ITEMS_SQL = `
  UPDATE booking_items SET delivered_qty = "deliveredQty"
  FROM json_to_recordset($2) AS items ("productId" uuid, "deliveredQty" integer)
  WHERE booking_id = $1 AND product_id = "productId"`;

function assertItemsMatchBooking(items, bookedItems) {
  const fields = {};
  if (items.length !== bookedItems.length) fields.items = 'List every booked product once.';
  items.forEach(({ productId, deliveredQty }, index) => {
    const bookedItem = bookedItems.find((item) => item.productId === productId);
    if (!bookedItem) {
      fields[`items.${index}.productId`] = 'This product is not in the booking.';
    } else if (deliveredQty > bookedItem.qty) {
      fields[`items.${index}.deliveredQty`] = `Enter from 0 up to the ordered quantity, ${bookedItem.qty}.`;
    }
  });
  if (Object.keys(fields).length > 0) throw createValidationError(fields);
}

export async function transitionBooking(transaction, driver, bookingId, transition) {
  const { to, paymentMode, collectedAmount, emptiesCollected, failReason, items, note } = transition;
  const values = [bookingId, driver.id, to, paymentMode, collectedAmount, emptiesCollected, failReason];
  if (!(await transaction.queryRow(UPDATE_STATUS_SQL, values))) {
    const assignment = await transaction.queryRow(SELECT_ASSIGNMENT_SQL, [bookingId, driver.id]);
    if (!assignment) throw createNotFoundError('booking', bookingId);
    throw new ApiError('booking_changed', `Booking ${bookingId} is already ${to} or has another driver.`);
  }
  if (items) {
    assertItemsMatchBooking(items, await transaction.queryRows(SELECT_ITEMS_SQL, [bookingId]));
    await transaction.queryRows(UPDATE_ITEMS_SQL, [bookingId, JSON.stringify(items)]);
  }
  if (note) await addDeliveryNote(transaction, driver.id, bookingId, { text: note, customerVisible: false });
  return getBooking(transaction, driver, bookingId);
}
