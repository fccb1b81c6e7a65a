import assert from 'node:assert/strict';
import { test } from 'node:test';
import { prepareDevDatabase } from '../database/devDatabase.js';
import { createTemporaryDatabase } from '../database/postgres.js';
import { BOOKING_PLANS } from '../seed/bookingPlans.js';
import { SUPPLIER_SETTINGS } from '../testing/factories.js';
import { createOffice } from '../testing/office.js';

async function openDatabase(context, options) {
  const database = await createTemporaryDatabase(options);
  const office = createOffice(database.url);
  context.after(async () => {
    await office.close();
    await database.drop();
  });
  const countRows = async (tableName) => (await office.query(`SELECT FROM ${tableName}`)).length;
  return { database, office, countRows };
}

test('a missing database is created, migrated and seeded', async (context) => {
  const { database, countRows } = await openDatabase(context, { isMigrated: false });
  await database.drop();
  await prepareDevDatabase(database.url);
  assert.equal(await countRows('bookings'), BOOKING_PLANS.length);
});

test('a second run keeps changed data and seeds nothing', async (context) => {
  const { database, office } = await openDatabase(context);
  await prepareDevDatabase(database.url);
  await office.query("UPDATE bookings SET status = 'cancelled' WHERE status = 'requested'");
  const expectedBookings = await office.query('SELECT * FROM bookings ORDER BY number');
  await prepareDevDatabase(database.url);
  assert.deepEqual(await office.query('SELECT * FROM bookings ORDER BY number'), expectedBookings);
});

test("a supplier's own database is refused and gains no test login", async (context) => {
  const { database, office, countRows } = await openDatabase(context);
  await office.insertRow('supplier_settings', SUPPLIER_SETTINGS);
  await assert.rejects(prepareDevDatabase(database.url), /holds data \(in public\.supplier_settings\)/);
  assert.equal(await countRows('users'), 0);
});

for (const tableName of ['accounts."Sales ledger"', 'public.schema_migrations']) {
  test(`another application's database, with rows in ${tableName}, is refused before any migration`, async (context) => {
    const { database, office, countRows } = await openDatabase(context, { isMigrated: false });
    await office.query('CREATE SCHEMA accounts');
    await office.query(`CREATE TABLE ${tableName} AS SELECT 1 AS id`);
    const expectedTableCount = await countRows('pg_tables');
    await assert.rejects(prepareDevDatabase(database.url), /holds data/);
    assert.equal(await countRows('pg_tables'), expectedTableCount);
  });
}

test('a database in which the role cannot create tables is reported with its fix', async (context) => {
  const { database, office } = await openDatabase(context, { isMigrated: false });
  // Sessions assume this predefined role, because the test's own role may be a superuser.
  await office.query('REVOKE CREATE ON SCHEMA public FROM pg_database_owner');
  await office.query(`ALTER DATABASE ${database.name} SET role = pg_database_owner`);
  await assert.rejects(
    prepareDevDatabase(database.url),
    new RegExp(`cannot create tables in database "${database.name}".*\n.*DATABASE_URL=.*/${database.name}_`),
  );
});

test('a seed that fails part-way leaves nothing, and the next run completes it', async (context) => {
  const { database, office, countRows } = await openDatabase(context);
  await office.query('ALTER TABLE delivery_notes ADD CONSTRAINT injected_failure CHECK (false)');
  await assert.rejects(prepareDevDatabase(database.url), /injected_failure/);
  assert.equal(await countRows('users'), 0);

  await office.query('ALTER TABLE delivery_notes DROP CONSTRAINT injected_failure');
  await prepareDevDatabase(database.url);
  assert.equal(await countRows('bookings'), BOOKING_PLANS.length);
});
