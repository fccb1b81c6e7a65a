import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createHttpClient } from '../../../dev/testing/httpClient.js';

/** PostgreSQL's reply to a commit. */
export const COMMIT_REPLY = 'COMMIT\0';

/**
 * A new customer's booking request with one Idempotency-Key. The first database reply that contains `note` comes
 * after the insert and before the commit.
 */
export async function prepareBookingWrite(stack) {
  const customer = await stack.createCustomer();
  const note = randomUUID();
  const body = {
    addressId: (await stack.createAddress(customer)).id,
    items: [{ productId: stack.product.id, qty: 2 }],
    preferredDate: await stack.office.getDate(),
    note,
  };
  const listStoredBookings = () =>
    stack.office.query(
      `SELECT id,
        (SELECT count(*)::integer FROM booking_items WHERE booking_id = bookings.id) AS "itemCount",
        (SELECT count(*)::integer FROM status_events WHERE booking_id = bookings.id) AS "eventCount"
      FROM bookings WHERE customer_id = $1`,
      [customer.id],
    );
  return {
    note,
    listStoredBookings,
    sendRequest: (apiUrl = stack.server.url) =>
      createHttpClient(apiUrl, customer.token).post('/bookings', body, { 'idempotency-key': 'booking-form' }),
    async assertStoredOnce(response) {
      assert.equal(response.status, 201);
      assert.deepEqual(await listStoredBookings(), [{ id: response.body.id, itemCount: 1, eventCount: 1 }]);
    },
  };
}
