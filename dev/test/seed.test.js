import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { createPhoneSchema, getNationalNumber } from '@fullflame/domain';
import { prepareDevDatabase } from '../database/devDatabase.js';
import { createTemporaryDatabase } from '../database/postgres.js';
import { CUSTOMERS } from '../seed/customers.js';
import { TEST_LOGINS } from '../seed/testLogins.js';
import { createClock } from '../testing/clock.js';
import { createOffice } from '../testing/office.js';

const { newCustomer, regularCustomer, firstDriver, secondDriver } = TEST_LOGINS;

const SELECT_DRIVER_DAY_SQL = `
  SELECT delivered_count AS delivered, failed_count AS failed, remaining_count AS remaining,
    overdue_count AS overdue, cash_collected::integer AS cash
  FROM users, summarize_driver_day(id, $2) WHERE phone = $1`;

const SELECT_CUSTOMER_COUNTS_SQL = `
  SELECT (SELECT count(*)::integer FROM addresses WHERE customer_id = users.id) AS addresses,
    count(*) FILTER (WHERE is_active_status(status))::integer AS active,
    count(*) FILTER (WHERE NOT is_active_status(status))::integer AS past,
    count(*) FILTER (WHERE fail_reason = 'wrong_address')::integer AS "wrongAddress"
  FROM users LEFT JOIN bookings ON customer_id = users.id WHERE phone = $1 GROUP BY users.id`;

test('every seeded phone number is valid when typed without the country code', () => {
  const contactPhones = CUSTOMERS.flatMap(({ addresses }) =>
    addresses.flatMap((address) => address.contactPhone ?? []),
  );
  const userPhones = [...CUSTOMERS, firstDriver, secondDriver].map((user) => user.phone);
  for (const phone of [...userPhones, ...contactPhones]) {
    assert.equal(createPhoneSchema('IN').parse(getNationalNumber(phone)), phone);
  }
});

for (const localTime of ['00:00:00.000', '00:00:20.000', '11:30:00.000', '23:59:59.999']) {
  describe(`seeded at ${localTime} in the supplier's time zone`, () => {
    const seedInstant = `2027-03-01T${localTime}+05:30`;
    let database, office, isClockRestored;

    const queryRow = async (sql, ...values) => (await office.query(sql, values))[0];
    const getDriverDay = (driver, date) => queryRow(SELECT_DRIVER_DAY_SQL, driver.phone, date);

    before(async () => {
      database = await createTemporaryDatabase();
      office = createOffice(database.url);
      await createClock(office).freezeAt(seedInstant);
      await prepareDevDatabase(database.url);
      ({ isClockRestored } = await queryRow('SELECT get_current_time() = now() AS "isClockRestored"'));
      await createClock(office).freezeAt(seedInstant);
    });

    after(async () => {
      await office.close();
      await database.drop();
    });

    test('the database is back on real time', () => assert.equal(isClockRestored, true));

    test('the first driver has worked yesterday and is part-way through today; the second has not started', async () => {
      const driverDays = [
        await getDriverDay(firstDriver, '2027-02-28'),
        await getDriverDay(firstDriver, '2027-03-01'),
        await getDriverDay(secondDriver, '2027-03-01'),
      ];
      assert.deepEqual(driverDays, [
        { delivered: 5, failed: 1, remaining: 0, overdue: 0, cash: 394_000 },
        { delivered: 3, failed: 1, remaining: 5, overdue: 1, cash: 304_000 },
        { delivered: 0, failed: 0, remaining: 2, overdue: 0, cash: 0 },
      ]);
    });

    test('one customer has nothing, and the other has two pages of history and room for a booking', async () => {
      const customerCounts = [
        await queryRow(SELECT_CUSTOMER_COUNTS_SQL, newCustomer.phone),
        await queryRow(SELECT_CUSTOMER_COUNTS_SQL, regularCustomer.phone),
      ];
      assert.deepEqual(customerCounts, [
        { addresses: 0, active: 0, past: 0, wrongAddress: 0 },
        { addresses: 4, active: 2, past: 23, wrongAddress: 1 },
      ]);
    });

    test('status events are in chronological order, and none is in the future', async () => {
      const events = await office.query('SELECT created_at FROM status_events ORDER BY id');
      const instants = [...events.map((event) => event.created_at), new Date(seedInstant)];
      assert.deepEqual(
        instants,
        instants.toSorted((left, right) => left - right),
      );
    });

    test("only today's notifications are unread, and none awaits a push", async () => {
      const groups = await office.query(`
        SELECT DISTINCT created_at >= '2027-03-01T00:00+05:30' AS is_today, read, push_pending
        FROM notifications ORDER BY 1`);
      assert.deepEqual(groups, [
        { is_today: false, read: true, push_pending: false },
        { is_today: true, read: false, push_pending: false },
      ]);
    });
  });
}
