import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { startCheckedStack } from '../support/checkedStack.js';
import { readDriverDay } from '../support/driverDay.js';

const { office, clock, product, createBooking, createDriver, recordTransition } = await startCheckedStack();

const DAY_COUNT = 3;
const formatDate = (dayIndex) => `2027-03-${10 + dayIndex}`;
const sumBy = (items, getValue) => items.reduce((total, item) => total + getValue(item), 0);

function getModelDayStatus({ status, driver, scheduledDay, outcomes }, targetDriver, day, today) {
  const dueDay = { out_for_delivery: today, assigned: Math.max(scheduledDay, today) }[status];
  if (driver === targetDriver && dueDay === day) return 'remaining';
  return outcomes.findLast((outcome) => outcome.driver === targetDriver && outcome.day === day)?.status;
}

/** The expected list and summary. `bookings` is in booking number order. */
function computeModelDay(bookings, driver, day, today) {
  const stops = bookings
    .map((booking) => ({ ...booking, dayStatus: getModelDayStatus(booking, driver, day, today) }))
    .filter((stop) => stop.dayStatus)
    .map((stop) => ({ ...stop, overdue: stop.dayStatus === 'remaining' && stop.scheduledDay < today }))
    .sort((first, second) => (first.sequence ?? 99) - (second.sequence ?? 99));
  const [remaining, delivered, failed] = ['remaining', 'delivered', 'failed'].map((dayStatus) =>
    stops.filter((stop) => stop.dayStatus === dayStatus),
  );
  const listedStops = [
    ...remaining.filter((stop) => stop.status === 'out_for_delivery'),
    ...remaining.filter((stop) => stop.status === 'assigned'),
    ...delivered,
    ...failed.filter((stop) => stop.driver === driver),
  ];
  const qty = sumBy(remaining, (stop) => stop.items[0].qty);
  return {
    stops: listedStops,
    summary: {
      date: formatDate(day),
      assignedCount: stops.length,
      remainingCount: remaining.length,
      deliveredCount: delivered.length,
      failedCount: failed.length,
      overdueCount: remaining.filter((stop) => stop.overdue).length,
      reassignedCount: stops.length - listedStops.length,
      cashCollected: sumBy(delivered, (stop) => (stop.paymentMode === 'cash' ? stop.collectedAmount : 0)),
      emptiesCollected: sumBy(delivered, (stop) => stop.emptiesCollected),
      cylindersDelivered: sumBy(delivered, (stop) => stop.deliveredQty),
      remainingItems: qty ? [{ productId: product.id, name: 'Refill', sizeKg: 14.2, qty }] : [],
    },
  };
}

async function recordOutcome(booking, status, today, fields) {
  await recordTransition(booking.driver, booking, status, fields);
  return { status, outcomes: [...booking.outcomes, { status, driver: booking.driver, day: today }] };
}

// Each action takes a booking in one of its `statuses`, writes to the real system, and returns the model's changes.
const ACTIONS = {
  start: {
    statuses: ['assigned'],
    weight: 6,
    async run(booking) {
      await recordTransition(booking.driver, booking, 'out_for_delivery');
      return { status: 'out_for_delivery' };
    },
  },
  deliver: {
    statuses: ['out_for_delivery'],
    weight: 2,
    async run(booking, { today, paymentMode, amount, quantity }) {
      const deliveredQty = Math.min(quantity - 1, booking.items[0].qty);
      const fields = {
        paymentMode,
        collectedAmount: paymentMode === 'none' ? 0 : amount,
        emptiesCollected: quantity,
      };
      const items = [{ productId: product.id, deliveredQty }];
      return {
        ...(await recordOutcome(booking, 'delivered', today, { ...fields, items })),
        ...fields,
        deliveredQty,
      };
    },
  },
  fail: {
    statuses: ['out_for_delivery'],
    weight: 4,
    run: (booking, { today }) => recordOutcome(booking, 'failed', today),
  },
  rebook: {
    statuses: ['failed'],
    weight: 4,
    async run(booking, { today, driver, dayOffset }) {
      const dateChange = dayOffset ? { scheduled_date: formatDate(today + dayOffset) } : {};
      await office.updateBooking(booking, { status: 'assigned', driver_id: driver.id, ...dateChange });
      return { status: 'assigned', driver, scheduledDay: today + dayOffset };
    },
  },
  reassign: {
    statuses: ['assigned', 'out_for_delivery'],
    async run(booking, { driver }) {
      await office.updateBooking(booking, { driver_id: driver.id });
      return { driver };
    },
  },
  reschedule: {
    statuses: ['assigned', 'out_for_delivery'],
    async run(booking, { today, dayOffset }) {
      await office.updateBooking(booking, { scheduled_date: formatDate(today + dayOffset) });
      return { scheduledDay: today + dayOffset };
    },
  },
  cancel: {
    statuses: ['assigned'],
    async run(booking) {
      await office.updateBooking(booking, { status: 'cancelled' });
      return { status: 'cancelled' };
    },
  },
};

async function assignNewBooking({ today, driver, dayOffset, sequence, quantity }) {
  const scheduledDay = today + Math.max(dayOffset, 0);
  const items = [{ productId: product.id, qty: quantity }];
  const preferredDate = formatDate(scheduledDay);
  const { id, status } = await createBooking({ status: 'assigned', driver, sequence, items, preferredDate });
  return { id, status, driver, sequence, items, scheduledDay, outcomes: [] };
}

/** Runs the step's action, or assigns a new booking if the action applies to none. Returns the name of what ran. */
async function runStep(bookings, step) {
  const { statuses, run } = ACTIONS[step.actionName];
  const candidates = bookings.filter((booking) => statuses.includes(booking.status));
  const booking = candidates[step.bookingIndex % candidates.length];
  if (booking) Object.assign(booking, await run(booking, step));
  else bookings.push(await assignNewBooking(step));
  return booking ? step.actionName : 'assign';
}

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, { weight = 1 }]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  bookingIndex: fc.nat(),
  driverIndex: fc.nat(2),
  dayOffset: fc.constantFrom(0, 0, 1, -1),
  sequence: fc.option(fc.nat(3)),
  quantity: fc.integer({ min: 1, max: 5 }),
  paymentMode: fc.constantFrom('cash', 'prepaid', 'none'),
  amount: fc.nat(500_000),
});
const daysArbitrary = fc.tuple(
  ...Array(DAY_COUNT).fill(fc.array(stepArbitrary, { minLength: 20, maxLength: 30 })),
);

function pickComparedFields({ summary, stops }) {
  return {
    summary,
    stops: stops.map(({ id, status, dayStatus, overdue }) => ({ id, status, dayStatus, overdue })),
  };
}

it("the summary, the list and the office's view agree with a model over random days", async () => {
  const executedActionNames = new Set();
  const property = fc.asyncProperty(daysArbitrary, async (days) => {
    const drivers = [await createDriver(), await createDriver(), await createDriver()];
    const bookings = [];
    for (const [today, steps] of days.entries()) {
      await clock.freezeAt(`${formatDate(today)}T${today % 2 ? '00:00' : '23:59'}:00+05:30`);
      for (const step of steps) {
        executedActionNames.add(
          await runStep(bookings, { ...step, today, driver: drivers[step.driverIndex] }),
        );
      }
      for (const driver of drivers) {
        for (let day = 0; day <= today + 1; day += 1) {
          assert.deepEqual(
            pickComparedFields(await readDriverDay(office, driver, formatDate(day))),
            pickComparedFields(computeModelDay(bookings, driver, day, today)),
          );
        }
      }
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 6, unbiased: true, endOnFailure: true });
  assert.deepEqual(executedActionNames, new Set(['assign', ...Object.keys(ACTIONS)]));
});
