import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { BOOKING_STATUSES } from '@fullflame/domain';
import { buildTransition } from '../../../dev/testing/factories.js';
import {
  assertInvalidFields,
  assertOutcome,
  assertOutcomeCounts,
  assertProperties,
} from '../support/assertions.js';
import { startCheckedStack } from '../support/checkedStack.js';
import { listExpectedTransitions } from '../support/transitions.js';

const stack = await startCheckedStack({ instanceCount: 3 });
const { office, product, createBooking, createCustomer, createDriver } = stack;
const driver = await createDriver();

const DRIVER_STATUSES = ['out_for_delivery', 'delivered', 'failed'];

const getBooking = async (user, { id }) => (await user.api.get(`/bookings/${id}`)).body;

function postTransition(booking, to, overrides, api = driver.api) {
  return api.post(`/bookings/${booking.id}/transition`, buildTransition(booking, to, overrides));
}

for (const from of BOOKING_STATUSES) {
  describe(`from ${from}`, () => {
    const customerStatuses = listExpectedTransitions('customer', from);
    const driverStatuses = listExpectedTransitions('driver', from);

    it(`the customer ${customerStatuses.length ? 'can' : 'cannot'} cancel`, async () => {
      const customer = await createCustomer();
      const booking = await createBooking({ customer, driver, status: from });
      assert.deepEqual(booking.allowedTransitions, customerStatuses);
      const response = await customer.api.post(`/bookings/${booking.id}/cancel`);
      if (customerStatuses.length) {
        assertProperties(response.body, { status: 'cancelled', cancelledBy: 'customer' });
      } else {
        assertOutcome(response, '409 booking_changed');
        assert.deepEqual(await getBooking(customer, booking), booking);
      }
    });

    it(`the driver can change the status only to [${driverStatuses}]`, async () => {
      const customer = await createCustomer();
      const booking = await createBooking({ customer, driver, status: from });
      const staleOutcome = booking.driverId ? '409 booking_changed' : '404 not_found';
      for (const to of BOOKING_STATUSES.filter((status) => !driverStatuses.includes(status))) {
        assertOutcome(
          await postTransition(booking, to),
          DRIVER_STATUSES.includes(to) ? staleOutcome : '400 validation_failed',
        );
      }
      assert.deepEqual(await getBooking(customer, booking), booking);

      for (const to of driverStatuses) {
        const ownBooking = await getBooking(driver, await createBooking({ driver, status: from }));
        assert.deepEqual(ownBooking.allowedTransitions, driverStatuses);
        const { body } = await postTransition(ownBooking, to);
        assertProperties(body, {
          status: to,
          events: [...ownBooking.events, { from, to, at: body.updatedAt }],
        });
      }
    });
  });
}

describe('completing a delivery', () => {
  it("records the quantities, empties and payment, and gives the driver the customer's phones", async () => {
    const customer = await createCustomer({ alt_phone: '+919876543210' });
    const booking = await createBooking({ customer, driver, status: 'out_for_delivery' });
    const collection = { paymentMode: 'cash', collectedAmount: 90050, emptiesCollected: 0 };
    const { body } = await postTransition(booking, 'delivered', {
      ...collection,
      items: [{ productId: product.id, deliveredQty: 1 }],
    });
    assert.deepEqual(body.customer, { name: 'Asha Sen', phone: customer.phone, altPhone: '+919876543210' });
    assertProperties(await getBooking(customer, booking), {
      ...collection,
      items: [{ ...booking.items[0], deliveredQty: 1 }],
    });
  });

  it('needs every booked item once, within its quantity, and otherwise changes nothing', async () => {
    const otherProduct = await office.insertRow('products', { name: 'Small', size_kg: 5, unit_price: 1 });
    const items = [product, otherProduct].map(({ id }) => ({ productId: id, qty: 2 }));
    const booking = await getBooking(
      driver,
      await createBooking({ driver, status: 'out_for_delivery', items }),
    );
    const [firstItem, secondItem] = buildTransition(booking, 'delivered').items;
    for (const [overrides, expectedPath] of [
      [{ items: [firstItem] }, 'items'],
      [{ items: [firstItem, firstItem] }, 'items'],
      [{ items: [firstItem, { ...secondItem, productId: randomUUID() }] }, 'items.1.productId'],
      [{ items: [firstItem, { ...secondItem, deliveredQty: 3 }] }, 'items.1.deliveredQty'],
      [{ collectedAmount: null }, 'collectedAmount'],
      [{ paymentMode: 'none' }, 'collectedAmount'],
    ]) {
      assertInvalidFields(await postTransition(booking, 'delivered', { note: 'Paid', ...overrides }), [
        expectedPath,
      ]);
    }
    assert.deepEqual(await getBooking(driver, booking), booking);
  });
});

describe('a stale transition', () => {
  it('is booking_changed after a staff cancellation or a reassignment', async () => {
    for (const changes of [{ status: 'cancelled' }, { driver_id: (await createDriver()).id }]) {
      const booking = await createBooking({ driver, status: 'assigned' });
      await office.updateBooking(booking, changes);
      assertOutcome(await postTransition(booking, 'out_for_delivery'), '409 booking_changed');
    }
  });

  it('loses to exactly one of several parallel outcomes', async () => {
    const booking = await createBooking({ driver, status: 'out_for_delivery' });
    const responses = await stack.sendInParallel(driver.token, 6, (api, index) =>
      postTransition(booking, index % 2 ? 'delivered' : 'failed', { note: 'At the door' }, api),
    );
    assertOutcomeCounts(responses, { 200: 1, '409 booking_changed': 5 });
    const { events, notes } = await getBooking(driver, booking);
    assert.deepEqual([events.length, notes.length], [booking.events.length + 1, 1]);
  });
});
