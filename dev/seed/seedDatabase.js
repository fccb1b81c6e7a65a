import { createAddress } from '@fullflame/server/src/addresses/queries.js';
import { createDatabase } from '@fullflame/server/src/database/database.js';
import { createClock } from '../testing/clock.js';
import { SUPPLIER_SETTINGS } from '../testing/factories.js';
import { BOOKING_PLANS } from './bookingPlans.js';
import { listBookingSteps } from './bookingSteps.js';
import { loadCalendar } from './calendar.js';
import { CUSTOMERS } from './customers.js';
import { PRODUCTS } from './products.js';
import { TEST_LOGINS } from './testLogins.js';

/** Exists only in a seeded database. The seed creates it in its own transaction; no migration does. */
export const SEED_MARKER_TABLE = 'dev_seed_marker';

const REGISTRATION_TIME = { dayOffset: -365, shiftMinute: 0 };

const SUPPLIER_COLUMNS = Object.keys(SUPPLIER_SETTINGS).join(', ');
const INSERT_SUPPLIER_SQL = `
  INSERT INTO supplier_settings (${SUPPLIER_COLUMNS})
  SELECT ${SUPPLIER_COLUMNS} FROM json_populate_record(NULL::supplier_settings, $1)`;
const INSERT_PRODUCT_SQL =
  'INSERT INTO products (name, size_kg, unit_price) VALUES ($1, $2, $3) RETURNING id';
const INSERT_USER_SQL = 'INSERT INTO users (phone, role, name) VALUES ($1, $2, $3) RETURNING id';
const INSERT_DRIVER_SQL =
  'INSERT INTO driver_info (user_id, employee_code, vehicle_number) VALUES ($1, $2, $3)';
const SET_ACTOR_SQL = "SELECT set_config('fullflame.actor_id', $1, true)";
const UPDATE_NOTIFICATIONS_SQL = `
  UPDATE notifications SET push_pending = false, read = created_at < get_day_start(today, time_zone)
  FROM supplier_calendar`;

async function insertProducts(transaction) {
  const productIds = {};
  for (const [key, { name, sizeKg, unitPrice }] of Object.entries(PRODUCTS)) {
    productIds[key] = (await transaction.queryRow(INSERT_PRODUCT_SQL, [name, sizeKg, unitPrice])).id;
  }
  return productIds;
}

async function insertUser(transaction, { phone, role, name, employeeCode, vehicleNumber, addresses = [] }) {
  const { id } = await transaction.queryRow(INSERT_USER_SQL, [phone, role, name]);
  if (role === 'driver') await transaction.queryRows(INSERT_DRIVER_SQL, [id, employeeCode, vehicleNumber]);
  const addressIds = {};
  for (const fields of addresses) {
    addressIds[fields.label] = JSON.parse(await createAddress(transaction, id, fields)).id;
  }
  return { id, role, addressIds };
}

async function insertSeedData(transaction, clock) {
  await transaction.queryRows(INSERT_SUPPLIER_SQL, [SUPPLIER_SETTINGS]);
  const calendar = await loadCalendar(transaction);

  await clock.freezeAt(calendar.getInstant(REGISTRATION_TIME));
  const productIds = await insertProducts(transaction);
  const usersByName = {};
  for (const user of [...CUSTOMERS, TEST_LOGINS.firstDriver, TEST_LOGINS.secondDriver]) {
    usersByName[user.name] = await insertUser(transaction, user);
  }

  // Booking numbers and notifications are ordered by insertion, so the steps run in chronological order.
  const context = { transaction, calendar, usersByName, productIds };
  const steps = BOOKING_PLANS.flatMap((plan, index) => listBookingSteps(context, plan, index));
  steps.sort((left, right) => left.dayOffset - right.dayOffset || left.shiftMinute - right.shiftMinute);
  for (const step of steps) {
    await clock.freezeAt(calendar.getInstant(step));
    await transaction.queryRows(SET_ACTOR_SQL, [step.actorId ?? '']);
    await step.run();
  }
  await transaction.queryRows(UPDATE_NOTIFICATIONS_SQL);
  await clock.reset();
}

/**
 * Fills a migrated, empty database in one transaction. It replays each write through the server's own functions
 * with the database clock set back, so the triggers produce the timelines and notifications.
 */
export async function seedDatabase(pool) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    await client.query(`CREATE TABLE ${SEED_MARKER_TABLE} AS SELECT now() AS seeded_at`);
    await insertSeedData(createDatabase(client), createClock(client));
    await client.query('COMMIT');
  } finally {
    // Closing the connection rolls back a transaction that failed.
    client.release(true);
  }
}
