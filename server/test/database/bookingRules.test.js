import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertProperties, assertSqlError } from '../support/assertions.js';
import { startCheckedStack, TODAY, TOMORROW } from '../support/checkedStack.js';
import { runAndRollBack } from '../support/transactions.js';

const { office, product, createBooking, createCustomer, createDriver } = await startCheckedStack();
const driver = await createDriver();
const otherDriver = await createDriver();

function assertUpdateRefused(booking, changes, sqlState, expectedValues = []) {
  return assertSqlError(office.updateBooking(booking, changes), sqlState, [
    booking.number,
    ...expectedValues,
  ]);
}

const listRows = (tableName, booking) =>
  office.query(`SELECT * FROM ${tableName} WHERE booking_id = $1 ORDER BY id`, [booking.id]);

describe('assignment', () => {
  it('needs an active driver', async () => {
    const booking = await createBooking({ status: 'confirmed' });
    const inactiveDriver = await createDriver({ active: false });
    for (const driverId of [null, inactiveDriver.id, booking.customerId, booking.id]) {
      await assertUpdateRefused(booking, { status: 'assigned', driver_id: driverId }, 'FF001', [
        driverId ?? 'NULL',
      ]);
    }
  });

  for (const status of ['assigned', 'out_for_delivery']) {
    it(`moves to another driver while ${status}, without a status event`, async () => {
      const booking = await createBooking({ status, driver });
      const row = await office.updateBooking(booking, { driver_id: otherDriver.id });
      assertProperties(row, { status, driver_id: otherDriver.id });
      assert.equal((await listRows('status_events', booking)).length, booking.events.length);
      await assertUpdateRefused(booking, { driver_id: null }, 'FF001', [status]);
    });
  }

  for (const status of ['requested', 'confirmed', 'delivered', 'failed', 'cancelled']) {
    it(`cannot change while ${status}`, async () => {
      const booking = await createBooking({ status, driver });
      await assertUpdateRefused(booking, { driver_id: otherDriver.id }, 'FF001', [status, otherDriver.id]);
    });
  }

  it('can still be resequenced and cancelled after its driver is deactivated', async () => {
    const formerDriver = await createDriver();
    const booking = await createBooking({ status: 'assigned', driver: formerDriver });
    await office.updateRow('users', formerDriver.id, { active: false });
    await office.updateBooking(booking, { sequence: 2 });
    const row = await office.updateBooking(booking, { status: 'cancelled' });
    assertProperties(row, { sequence: 2, cancelled_by: 'staff' });
  });
});

describe('rebooking', () => {
  it('clears the failure, keeps it in the timeline, and is due today without a new date', async () => {
    const booking = await createBooking({ status: 'failed', driver, preferredDate: TOMORROW });
    const row = await office.updateBooking(booking, { status: 'assigned' });
    assertProperties(row, { fail_reason: null, scheduled_date: TODAY, preferred_date: TOMORROW });
    const events = await listRows('status_events', booking);
    assertProperties(events.at(-2), { to_status: 'failed', fail_reason: 'customer_absent' });
  });

  it('keeps an explicit date, even one equal to the previous date', async () => {
    const booking = await createBooking({ status: 'failed', driver, preferredDate: TOMORROW });
    const row = await office.updateBooking(booking, { status: 'assigned', scheduled_date: TOMORROW });
    assert.equal(row.scheduled_date, TOMORROW);
  });

  it('needs the driver to be active still', async () => {
    const formerDriver = await createDriver();
    const booking = await createBooking({ status: 'failed', driver: formerDriver });
    await office.updateRow('users', formerDriver.id, { active: false });
    await assertUpdateRefused(booking, { status: 'assigned' }, 'FF001', [formerDriver.id]);
  });

  it('is bound by the limit of three active bookings, from a stale snapshot too', async () => {
    const customer = await createCustomer();
    const booking = await createBooking({ customer, status: 'failed', driver });
    const activeNumbers = [];
    await runAndRollBack(office, async (query) => {
      await query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ; SELECT FROM bookings');
      while (activeNumbers.length < 3) activeNumbers.push((await createBooking({ customer })).number);
      await assertSqlError(
        query("UPDATE bookings SET status = 'assigned' WHERE id = $1", [booking.id]),
        '40001',
      );
    });
    await assertUpdateRefused(booking, { status: 'assigned' }, 'FF004', activeNumbers);
  });
});

describe('scheduled_date', () => {
  it('starts as the preferred date and takes only a plausible date', async () => {
    const booking = await createBooking({ preferredDate: TOMORROW });
    assert.equal(booking.scheduledDate, TOMORROW);
    for (const date of ['0027-03-11', 'infinity', null]) {
      await assertUpdateRefused(booking, { scheduled_date: date }, 'FF001', [date ?? 'NULL']);
    }
  });

  it('cannot change once the booking has ended', async () => {
    const booking = await createBooking({ status: 'failed', driver });
    await assertUpdateRefused(booking, { scheduled_date: TOMORROW }, 'FF001', [TOMORROW, 'failed']);
  });
});

describe('corrections', () => {
  it('are each logged with the old values, unless nothing changed', async () => {
    const booking = await createBooking({ status: 'delivered', driver });
    await office.updateBooking(booking, { collected_amount: 180000 });
    await office.updateBooking(booking, { collected_amount: 90000, empties_collected: 2 });
    await office.updateBooking(booking, { payment_mode: 'prepaid' });
    const corrections = await listRows('booking_corrections', booking);
    assert.deepEqual(
      corrections.map((row) => [row.old_payment_mode, row.old_collected_amount, row.old_empties_collected]),
      [
        ['cash', 180000, 1],
        ['cash', 90000, 2],
      ],
    );
  });

  it("obey the same rules as the driver's entry", async () => {
    const booking = await createBooking({ status: 'delivered', driver });
    const invalidValuesByColumn = {
      payment_mode: ['none', 'card', null],
      collected_amount: [-1, 2_000_000_001, null],
      empties_collected: [-1, 100, null],
    };
    for (const [column, values] of Object.entries(invalidValuesByColumn)) {
      for (const value of values) {
        await assertUpdateRefused(booking, { [column]: value }, 'FF001', [`${column} ${value ?? '<NULL>'}`]);
      }
    }
    assert.deepEqual(await listRows('booking_corrections', booking), []);
  });

  it('are refused before delivery', async () => {
    const booking = await createBooking({ status: 'assigned', driver });
    await assertUpdateRefused(booking, { payment_mode: 'prepaid' }, 'FF001', ['assigned', 'prepaid']);
  });
});

describe('what was booked', () => {
  it('cannot be changed by the owner of the tables', async () => {
    const booking = await createBooking();
    for (const sql of [
      `UPDATE bookings SET address_snapshot = address_snapshot || '{"city": "Howrah"}' WHERE id = $1`,
      'UPDATE bookings SET estimated_total = 1 WHERE id = $1',
      `UPDATE bookings SET customer_id = '${driver.id}' WHERE id = $1`,
      "UPDATE booking_items SET name = 'Other' WHERE booking_id = $1",
      'UPDATE booking_items SET qty = 1 WHERE booking_id = $1',
      'UPDATE booking_items SET unit_price = 1 WHERE booking_id = $1',
      'DELETE FROM booking_items WHERE booking_id = $1',
      `INSERT INTO booking_items VALUES ($1, 2, '${product.id}', 'Extra', 5, 1, 1)`,
    ]) {
      await assertSqlError(office.query(sql, [booking.id]), 'FF003', [booking.number]);
    }
  });
});

it('numbers bookings with six digits, and with more from 1000000 on', async () => {
  assert.match((await createBooking()).number, /^B-0000\d\d$/);
  await office.query('ALTER TABLE bookings ALTER serial_number RESTART 999999');
  assert.equal((await createBooking()).number, 'B-999999');
  assert.equal((await createBooking()).number, 'B-1000000');
});
