import { calculateTotal } from '@fullflame/domain';
import { createBooking } from '@fullflame/server/src/bookings/createBooking.js';
import { addDeliveryNote } from '@fullflame/server/src/deliveries/notes.js';
import { transitionBooking } from '@fullflame/server/src/deliveries/transitions.js';
import { STATUS_PATHS } from '../testing/factories.js';
import { PRODUCTS } from './products.js';

const SET_STATUS_SQL = 'UPDATE bookings SET status = $2 WHERE id = $1';
const ASSIGN_SQL = "UPDATE bookings SET status = 'assigned', driver_id = $2, sequence = $3 WHERE id = $1";

function buildDelivery(booking, { deliveredQty, paymentMode }) {
  const deliveredItems = booking.items.map((item) => ({ ...item, qty: deliveredQty ?? item.qty }));
  const refillItems = deliveredItems.filter((item) => item.name !== PRODUCTS.newCylinder.name);
  return {
    to: 'delivered',
    items: deliveredItems.map(({ productId, qty }) => ({ productId, deliveredQty: qty })),
    emptiesCollected: refillItems.reduce((count, item) => count + item.qty, 0),
    paymentMode,
    collectedAmount: paymentMode === 'cash' ? calculateTotal(deliveredItems) : null,
  };
}

/**
 * The writes that take one booking to `plan.status`, each as `{ dayOffset, shiftMinute, actorId, run }`.
 * A step without `actorId` is a staff write. `planIndex` spreads the requests over the morning.
 */
export function listBookingSteps({ transaction, calendar, usersByName, productIds }, plan, planIndex) {
  const customer = usersByName[plan.customerName];
  const driver = usersByName[plan.driverName];
  let booking;

  async function requestBooking() {
    const json = await createBooking(transaction, customer, {
      addressId: customer.addressIds[plan.addressLabel],
      items: Object.entries(plan.quantities).map(([key, qty]) => ({ productId: productIds[key], qty })),
      preferredDate: calendar.getDate(plan.dayOffset),
      note: plan.note,
    });
    booking = JSON.parse(json);
  }

  const setStatus = (status) => transaction.queryRows(SET_STATUS_SQL, [booking.id, status]);
  const assignDriver = () => transaction.queryRows(ASSIGN_SQL, [booking.id, driver.id, plan.sequence]);
  const startDelivery = () => transitionBooking(transaction, driver, booking.id, { to: 'out_for_delivery' });

  async function recordOutcome() {
    const { status, failReason, driverNote } = plan;
    const outcome = status === 'failed' ? { to: status, failReason } : buildDelivery(booking, plan);
    await transitionBooking(transaction, driver, booking.id, outcome);
    if (driverNote) await addDeliveryNote(transaction, driver.id, booking.id, driverNote);
  }

  const getTimeAfterRequest = (minutes) => ({
    dayOffset: Math.min(plan.dayOffset - 1, 0),
    shiftMinute: ((planIndex * 37) % 120) + minutes,
  });
  const getTimeAfterDeparture = (minutes) => ({
    dayOffset: plan.dayOffset,
    shiftMinute: 26 + plan.sequence * 31 + minutes,
  });

  const outcomeStep = { ...getTimeAfterDeparture(23), actorId: driver.id, run: recordOutcome };
  const stepsByStatus = {
    requested: { ...getTimeAfterRequest(0), actorId: customer.id, run: requestBooking },
    cancelled: { ...getTimeAfterRequest(12), actorId: customer.id, run: () => setStatus('cancelled') },
    confirmed: { ...getTimeAfterRequest(18), run: () => setStatus('confirmed') },
    assigned: { ...getTimeAfterRequest(64), run: assignDriver },
    out_for_delivery: { ...getTimeAfterDeparture(0), actorId: driver.id, run: startDelivery },
    delivered: outcomeStep,
    failed: outcomeStep,
  };
  return ['requested', ...STATUS_PATHS[plan.status]].map((status) => stepsByStatus[status]);
}
