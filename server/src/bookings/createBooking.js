import { calculateTotal, MAX_BOOKING_DAYS_AHEAD } from '@fullflame/domain';
import { lockUser } from '../account/queries.js';
import { assertAddressVersion, getLiveAddress } from '../addresses/queries.js';
import { ApiError, createValidationError } from '../http/ApiError.js';
import { getBooking } from './queries.js';

const SELECT_DATE_RANGE_SQL = `SELECT today, today + ${MAX_BOOKING_DAYS_AHEAD} AS "lastDate" FROM supplier_calendar`;

const SELECT_PRODUCTS_SQL = `
  SELECT id, name, size_kg AS "sizeKg", unit_price AS "unitPrice" FROM products WHERE id = ANY ($1) AND active`;

const INSERT_BOOKING_SQL = `
  WITH booking AS (
    INSERT INTO bookings (customer_id, address_snapshot, note, preferred_date, estimated_total)
    VALUES ($1, $2, $3, $4, $5) RETURNING id
  )
  INSERT INTO booking_items (booking_id, line_number, product_id, name, size_kg, qty, unit_price)
  SELECT booking.id, "lineNumber", items.id, name, "sizeKg", qty, "unitPrice"
  FROM booking, json_to_recordset($6)
    AS items ("lineNumber" integer, id uuid, name text, "sizeKg" numeric, qty integer, "unitPrice" integer)
  RETURNING booking_id AS "bookingId"`;

async function assertBookableDate(transaction, preferredDate) {
  const { today, lastDate } = await transaction.queryRow(SELECT_DATE_RANGE_SQL);
  if (preferredDate < today || preferredDate > lastDate) {
    throw createValidationError({ preferredDate: `Choose a date from ${today} to ${lastDate}.` });
  }
}

/** Returns `items` with each product's current name, size and price. */
async function priceItems(transaction, items) {
  const products = await transaction.queryRows(SELECT_PRODUCTS_SQL, [items.map((item) => item.productId)]);
  return items.map(({ productId, qty }, index) => {
    const product = products.find(({ id }) => id === productId);
    if (!product) throw new ApiError('product_unavailable', `Product ${productId} is unknown or inactive.`);
    return { ...product, qty, lineNumber: index + 1 };
  });
}

export async function createBooking(transaction, user, request) {
  await assertBookableDate(transaction, request.preferredDate);
  // The lock keeps the address unchanged until its copy is committed.
  await lockUser(transaction, user.id);
  const address = await getLiveAddress(transaction, user.id, request.addressId);
  assertAddressVersion(address, request.expectedAddressVersion);

  const items = await priceItems(transaction, request.items);
  const total = calculateTotal(items);
  if ((request.expectedTotal ?? total) !== total) {
    throw new ApiError('price_changed', `The total is ${total}; expectedTotal is ${request.expectedTotal}.`);
  }

  const { bookingId } = await transaction.queryRow(INSERT_BOOKING_SQL, [
    user.id,
    address,
    request.note,
    request.preferredDate,
    total,
    JSON.stringify(items),
  ]);
  return getBooking(transaction, user, bookingId);
}
