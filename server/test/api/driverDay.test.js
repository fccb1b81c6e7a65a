import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { connectLiveClient } from '../../../dev/testing/liveClient.js';
import { assertOutcome, assertProperties, listIds } from '../support/assertions.js';
import { startCheckedStack, TODAY, TOMORROW, YESTERDAY } from '../support/checkedStack.js';
import { readDriverDay } from '../support/driverDay.js';
import { overrideSupplierSetting } from '../support/supplierSettings.js';

const { office, server, clock, product, createBooking, createDriver, recordTransition } =
  await startCheckedStack();

let driver;
beforeEach(async () => (driver = await createDriver()));

const createStop = (status, options) => createBooking({ driver, status, ...options });
const getSummary = async (date) => (await readDriverDay(office, driver, date)).summary;
const advanceToTomorrow = () => clock.freezeAt(`${TOMORROW}T00:00:00+05:30`);

/** Asserts each stop's dayStatus, or "overdue", on YESTERDAY, TODAY and TOMORROW. An omitted date has no stops. */
async function assertDays(expectedByDate, targetDriver = driver) {
  for (const date of [YESTERDAY, TODAY, TOMORROW]) {
    const { stops } = await readDriverDay(office, targetDriver, date);
    const labels = stops.map(({ dayStatus, overdue }) => (overdue ? 'overdue' : dayStatus));
    assert.deepEqual({ date, labels }, { date, labels: expectedByDate[date] ?? [] });
  }
}

describe('the due date', () => {
  it('is the scheduled date while assigned, and today once out for delivery', async () => {
    const booking = await createStop('assigned', { preferredDate: TOMORROW });
    await assertDays({ [TOMORROW]: ['remaining'] });
    await recordTransition(driver, booking, 'out_for_delivery');
    await assertDays({ [TODAY]: ['remaining'] });
  });

  it("moves to the new day, as overdue, at the supplier's midnight", async () => {
    await createStop('assigned');
    await createStop('out_for_delivery');
    await clock.freezeAt(`${TODAY}T23:59:59.999999+05:30`);
    await assertDays({ [TODAY]: ['remaining', 'remaining'] });
    await advanceToTomorrow();
    await assertDays({ [TOMORROW]: ['overdue', 'overdue'] });
    assertProperties(await getSummary(), { date: TOMORROW, remainingCount: 2, overdueCount: 2 });
  });
});

describe('an outcome', () => {
  it('counts on the date it was recorded, not the scheduled date', async () => {
    const booking = await createStop('out_for_delivery');
    await advanceToTomorrow();
    await recordTransition(driver, booking, 'delivered');
    await assertDays({ [TOMORROW]: ['delivered'] });
  });

  for (const [description, timeZone, date, dayStart, dayEnd] of [
    ['an ordinary day', 'Asia/Kolkata', TODAY, '2027-03-09T18:30Z', '2027-03-10T18:30Z'],
    ['a 23-hour day', 'America/New_York', '2022-03-13', '2022-03-13T05:00Z', '2022-03-14T04:00Z'],
    ['a 25-hour day', 'America/New_York', '2022-11-06', '2022-11-06T04:00Z', '2022-11-07T05:00Z'],
    ['a day with two midnights', 'America/Havana', '2022-11-06', '2022-11-06T04:00Z', '2022-11-07T05:00Z'],
  ]) {
    it(`counts from 00:00 to 23:59 on ${description}`, async (testContext) => {
      await overrideSupplierSetting(testContext, office, 'time_zone', timeZone);
      const instants = [dayStart, dayEnd].flatMap((text) => [Date.parse(text) - 1, Date.parse(text)]);
      const bookings = [];
      for (const instant of instants) {
        await clock.freezeAt(new Date(instant).toISOString());
        bookings.push(await createStop('delivered'));
      }
      const { stops } = await readDriverDay(office, driver, date);
      assert.deepEqual(listIds(stops), listIds(bookings.slice(1, 3)));
    });
  }
});

describe('a failed booking', () => {
  it('counts once a day, by its latest state, when rebooked to the same driver', async () => {
    const booking = await createStop('failed');
    for (const outcome of ['failed', 'delivered']) {
      await office.updateBooking(booking, { status: 'assigned' });
      await assertDays({ [TODAY]: ['remaining'] });
      await recordTransition(driver, booking, 'out_for_delivery');
      await recordTransition(driver, booking, outcome);
      await assertDays({ [TODAY]: [outcome] });
    }
  });

  it("is failed today and remaining tomorrow when rebooked for tomorrow, and adds only to tomorrow's cash", async () => {
    const booking = await createStop('failed');
    await office.updateBooking(booking, { status: 'assigned', scheduled_date: TOMORROW });
    await assertDays({ [TODAY]: ['failed'], [TOMORROW]: ['remaining'] });
    await advanceToTomorrow();
    await recordTransition(driver, booking, 'out_for_delivery');
    await recordTransition(driver, booking, 'delivered');
    assertProperties(await getSummary(TODAY), { failedCount: 1, cashCollected: 0, cylindersDelivered: 0 });
    assertProperties(await getSummary(TOMORROW), {
      failedCount: 0,
      cashCollected: 180000,
      cylindersDelivered: 2,
    });
  });

  it("stays in the first driver's failedCount but leaves their list when rebooked to another", async () => {
    const booking = await createStop('failed');
    const nextDriver = await createDriver();
    await office.updateBooking(booking, { status: 'assigned', driver_id: nextDriver.id });
    await assertDays({ [TODAY]: ['remaining'] }, nextDriver);
    await recordTransition(nextDriver, booking, 'out_for_delivery');
    await recordTransition(nextDriver, booking, 'delivered');
    await assertDays({});
    assertProperties(await getSummary(), {
      assignedCount: 1,
      failedCount: 1,
      reassignedCount: 1,
      cashCollected: 0,
    });
    assertOutcome(await driver.api.get(`/bookings/${booking.id}`), '404 not_found');
  });
});

it('a booking cancelled or reassigned before any outcome counts nowhere', async () => {
  await office.updateBooking(await createStop('assigned'), { status: 'cancelled' });
  await office.updateBooking(await createStop('out_for_delivery'), { driver_id: (await createDriver()).id });
  const { date, remainingItems, ...totals } = await getSummary();
  assert.deepEqual([date, remainingItems, new Set(Object.values(totals))], [TODAY, [], new Set([0])]);
});

describe('the totals', () => {
  it('sum cash only, and count delivered rather than booked quantities', async () => {
    const items = [{ productId: product.id, deliveredQty: 1 }];
    await createStop('delivered', { outcome: { items, collectedAmount: 90050, emptiesCollected: 3 } });
    await createStop('delivered', { outcome: { paymentMode: 'prepaid' } });
    await createStop('delivered', { outcome: { paymentMode: 'none', collectedAmount: null } });
    assertProperties(await getSummary(), {
      cashCollected: 90050,
      emptiesCollected: 5,
      cylindersDelivered: 5,
    });
  });

  it("follow the office's corrections, on the day of the delivery", async () => {
    const [firstBooking, secondBooking] = [await createStop('delivered'), await createStop('delivered')];
    await advanceToTomorrow();
    await office.updateBooking(firstBooking, { collected_amount: 170000, empties_collected: 2 });
    await office.updateBooking(secondBooking, { payment_mode: 'prepaid' });
    assertProperties(await getSummary(TODAY), { cashCollected: 170000, emptiesCollected: 3 });
  });

  it('exceed a 32-bit integer', async () => {
    for (const collectedAmount of [2e9, 2e9]) await createStop('delivered', { outcome: { collectedAmount } });
    assertProperties(await getSummary(), { cashCollected: 4e9 });
  });

  it('list the remaining cylinders by product', async () => {
    const smallProduct = await office.insertRow('products', { name: 'Small', size_kg: 5, unit_price: 1 });
    await createStop('assigned', {
      items: [smallProduct, product].map(({ id }) => ({ productId: id, qty: 1 })),
    });
    for (const status of ['out_for_delivery', 'failed', 'delivered']) await createStop(status);
    assert.deepEqual((await getSummary()).remainingItems, [
      { productId: product.id, name: 'Refill', sizeKg: 14.2, qty: 3 },
      { productId: smallProduct.id, name: 'Small', sizeKg: 5, qty: 1 },
    ]);
  });
});

it('orders the list by group, then by sequence with none last, then by booking number', async () => {
  const failed = await createStop('failed', { sequence: 1 });
  const delivered = await createStop('delivered', { sequence: 2 });
  await office.query('ALTER TABLE bookings ALTER serial_number RESTART 999999');
  const unsequenced = [await createStop('assigned'), await createStop('assigned')];
  const tenth = await createStop('assigned', { sequence: 10 });
  const ninth = await createStop('assigned', { sequence: 9 });
  const started = await createStop('out_for_delivery');
  const { stops } = await readDriverDay(office, driver);
  assert.deepEqual(listIds(stops), listIds([started, ninth, tenth, ...unsequenced, delivered, failed]));
});

it('tells an open app to refetch the summary when a remaining product is renamed', async (testContext) => {
  const { id: productId } = await office.insertRow('products', { name: 'Large', size_kg: 19, unit_price: 1 });
  await createStop('assigned', { items: [{ productId, qty: 1 }] });
  const client = await connectLiveClient(server.url, driver.token);
  testContext.after(() => client.socket.close());
  await office.updateRow('products', productId, { name: 'Commercial' });
  await client.waitForMessage(({ resources }) => String(resources) === 'deliveries');
  assert.equal((await getSummary()).remainingItems[0].name, 'Commercial');
});
