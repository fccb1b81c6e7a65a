import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { SUPPLIER_SETTINGS } from '../../../dev/testing/factories.js';
import { assertProperties, assertSqlError } from '../support/assertions.js';
import { startCheckedStack, TODAY, TOMORROW } from '../support/checkedStack.js';

const { office, clock, product, createBooking, createCustomer, createDriver } = await startCheckedStack();

const CHECK_VIOLATION = '23514';
const UNIQUE_VIOLATION = '23505';

describe('supplier_settings', () => {
  it('takes only an IANA time zone', async () => {
    for (const timeZone of ['IST', '+05:30', 'UTC+5', 'EST', 'Asia/Kolkatta', '']) {
      const update = office.query('UPDATE supplier_settings SET time_zone = $1', [timeZone]);
      await assertSqlError(update, 'FF001', [`'${timeZone}'`]);
    }
  });

  it('refuses values that would break sign-in, prices or the map', async () => {
    for (const assignment of ["country_code = 'UK'", "currency_code = 'Rs'", "map_center_lat = 'NaN'"]) {
      await assertSqlError(office.query(`UPDATE supplier_settings SET ${assignment}`), CHECK_VIOLATION);
    }
  });

  it('has one row', () =>
    assertSqlError(office.insertRow('supplier_settings', SUPPLIER_SETTINGS), UNIQUE_VIOLATION));
});

describe('users', () => {
  it('need a unique E.164 phone, a known role and a unique external_id', async () => {
    const { phone } = await createCustomer({ external_id: 'C-1' });
    await assertSqlError(createCustomer({ phone }), UNIQUE_VIOLATION, ['phone']);
    await assertSqlError(createCustomer({ external_id: 'C-1' }), UNIQUE_VIOLATION, ['external_id']);
    await assertSqlError(createCustomer({ phone: '9876543210' }), CHECK_VIOLATION, ['e164']);
    await assertSqlError(createCustomer({ role: 'staff' }), CHECK_VIOLATION, ['role']);
    await assertSqlError(createCustomer({ name: 'A\r\n' }), CHECK_VIOLATION, ['name']);
  });

  it('are shown without the padding of an office export', async () => {
    const driver = await createDriver({ name: ' Ravi Das\u00a0\r', vehicle_number: ' ' });
    assert.equal((await createBooking({ status: 'assigned', driver })).driverName, 'Ravi Das');
    assertProperties((await driver.api.get('/me')).body, { name: 'Ravi Das', vehicleNumber: null });
  });
});

it('a blank external_id is stored as NULL, so that an import matches no other row by it', async () => {
  const customer = await createCustomer();
  for (const [table, id] of [
    ['users', customer.id],
    ['products', product.id],
  ]) {
    for (const [externalId, expected] of [
      ['', null],
      [' ', null],
      ['K-1 ', 'K-1 '],
    ]) {
      assert.equal((await office.updateRow(table, id, { external_id: externalId })).external_id, expected);
    }
  }
});

describe('addresses on file', () => {
  /** Inserts one address for each of `defaultFlags` in one statement, and returns the customer's rows. */
  async function insertAddresses(customer, defaultFlags) {
    await office.query(
      `INSERT INTO addresses (customer_id, label, line1, line2, area, city, postal_code, contact_phone, is_default)
       SELECT $1, ' Home ', '14 Lake Road', '', 'Lake', 'Kolkata', '700029', '', unnest($2::boolean[])`,
      [customer.id, defaultFlags],
    );
    return office.query('SELECT * FROM addresses WHERE customer_id = $1 ORDER BY serial_number', [
      customer.id,
    ]);
  }

  for (const [defaultFlags, expectedFlags] of [
    [
      [false, false],
      [true, false],
    ],
    [
      [false, true, false],
      [false, true, false],
    ],
    [
      [true, true],
      [false, true],
    ],
  ]) {
    it(`have one default when inserted together with is_default [${defaultFlags}]`, async () => {
      const rows = await insertAddresses(await createCustomer(), defaultFlags);
      assert.deepEqual(
        rows.map((row) => row.is_default),
        expectedFlags,
      );
    });
  }

  it('are trimmed, with blank optional text as NULL', async () => {
    const [row] = await insertAddresses(await createCustomer(), [null]);
    assertProperties(row, { label: 'Home', line2: null, contact_phone: null, version: 1 });
  });

  it('take only an E.164 contact_phone', async () => {
    const [row] = await insertAddresses(await createCustomer(), [true]);
    const update = office.updateRow('addresses', row.id, { contact_phone: '9876543210' });
    await assertSqlError(update, CHECK_VIOLATION, ['e164']);
  });

  it('cannot be left without a default by any writer', async () => {
    const customer = await createCustomer();
    const [row] = await insertAddresses(customer, [true, false]);
    for (const changes of [{ is_default: false }, { deleted: true }]) {
      await assertSqlError(office.updateRow('addresses', row.id, changes), 'FF006', [customer.id]);
    }
  });

  it('belong to customers only, up to 100 each', async () => {
    const [driver, customer] = [await createDriver(), await createCustomer()];
    await assertSqlError(insertAddresses(driver, [true]), 'FF001', [driver.id]);
    await assertSqlError(insertAddresses(customer, Array(101).fill(false)), 'FF005', [customer.id]);
  });
});

describe('open_bookings', () => {
  const findRow = async ({ id }) =>
    (await office.query('SELECT * FROM open_bookings WHERE id = $1', [id]))[0];

  it('lists the active statuses only', async () => {
    const driver = await createDriver();
    for (const status of ['requested', 'confirmed', 'assigned', 'out_for_delivery']) {
      const row = await findRow(await createBooking({ status, driver }));
      assertProperties(row, { status, area: 'Ballygunge', overdue: false, driver_inactive: false });
    }
    for (const status of ['delivered', 'failed', 'cancelled']) {
      assert.equal(await findRow(await createBooking({ status, driver })), undefined);
    }
  });

  it("flags a booking as overdue from the supplier's midnight", async () => {
    const booking = await createBooking();
    await clock.freezeAt(`${TODAY}T23:59:59+05:30`);
    assert.equal((await findRow(booking)).overdue, false);
    await clock.freezeAt(`${TOMORROW}T00:00:00+05:30`);
    assert.equal((await findRow(booking)).overdue, true);
  });

  it('flags a driver who was deactivated or is no longer a driver', async () => {
    for (const changes of [{ active: false }, { role: 'customer' }]) {
      const driver = await createDriver();
      const booking = await createBooking({ status: 'assigned', driver });
      await office.updateRow('users', driver.id, changes);
      assert.equal((await findRow(booking)).driver_inactive, true);
    }
  });
});
