import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import pg from 'pg';
import { assertSqlError } from '../support/assertions.js';
import { startCheckedStack } from '../support/checkedStack.js';
import { applyOfficeGrants, OFFICE_ROLE, runAsOfficeRole } from '../support/officeRole.js';
import { setActor } from '../support/transactions.js';

const { office, database, createBooking, createDriver } = await startCheckedStack();
const driver = await createDriver();
// The script must also remove access that the role had before.
await office.query(
  `GRANT ALL ON sign_ins, bookings TO ${OFFICE_ROLE}; GRANT UPDATE (email) ON users TO ${OFFICE_ROLE}`,
);
await applyOfficeGrants(office);

const INSUFFICIENT_PRIVILEGE = '42501';

const EDITABLE_COLUMNS = {
  supplier_settings: 'country_code currency_code map_center_lat map_center_lng name office_phone time_zone',
  users: 'active carrier external_id name phone role',
  driver_info: 'employee_code user_id vehicle_number',
  products: 'active external_id name size_kg unit_price',
};

/** Maps each table or view to the columns on which the office's role has `privilege`. */
async function getGrantedColumns(privilege) {
  const rows = await office.query(
    `SELECT relname, string_agg(attname, ' ' ORDER BY attname) AS columns
     FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid AND attnum > 0
     WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'v')
       AND has_column_privilege($1, pg_class.oid, attnum, $2)
     GROUP BY relname ORDER BY relname`,
    [OFFICE_ROLE, privilege],
  );
  return Object.fromEntries(rows.map((row) => [row.relname, row.columns]));
}

async function assertCannotActAsDriver(query) {
  const booking = await createBooking({ status: 'assigned', driver });
  await setActor(query, driver.id);
  const update = query("UPDATE bookings SET status = 'out_for_delivery' WHERE id = $1", [booking.id]);
  await assertSqlError(update, 'FF002', ['staff']);
}

describe("the office's role", () => {
  it('reads exactly the business tables and views', async () => {
    const expectedNames = `addresses booking_corrections booking_items bookings delivery_notes driver_daily_totals
      driver_info notifications open_bookings products status_events supplier_calendar supplier_settings users`;
    const names = Object.keys(await getGrantedColumns('SELECT'));
    assert.deepEqual(names, expectedNames.split(/\s+/));
    await createBooking({ status: 'delivered', driver });
    for (const name of names) {
      const rows = await runAsOfficeRole(office, (query) => query(`SELECT * FROM ${name}`));
      assert.equal(rows.length, (await office.query(`SELECT FROM ${name}`)).length);
    }
  });

  it('writes exactly the documented columns', async () => {
    assert.deepEqual(await getGrantedColumns('INSERT'), {
      ...EDITABLE_COLUMNS,
      addresses:
        'area city contact_name contact_phone customer_id instructions is_default label landmark lat line1 line2 lng postal_code',
    });
    assert.deepEqual(await getGrantedColumns('UPDATE'), {
      ...EDITABLE_COLUMNS,
      bookings: 'collected_amount driver_id empties_collected payment_mode scheduled_date sequence status',
    });
  });

  it('has no other privilege on any table', async () => {
    const rows = await office.query(
      `SELECT relname FROM pg_class WHERE relnamespace = 'public'::regnamespace
       AND has_table_privilege($1, oid, 'DELETE, TRUNCATE, REFERENCES, TRIGGER')`,
      [OFFICE_ROLE],
    );
    assert.deepEqual(rows, []);
  });

  it('is refused codes and tokens', async () => {
    for (const name of ['sign_in_codes', 'sign_ins', 'device_tokens', 'idempotency_keys']) {
      const select = runAsOfficeRole(office, (query) => query(`SELECT FROM ${name}`));
      await assertSqlError(select, INSUFFICIENT_PRIVILEGE);
    }
  });

  it('cannot act as a driver by setting fullflame.actor_id', () =>
    runAsOfficeRole(office, assertCannotActAsDriver));

  it('cannot act as a driver when it may also read every table for backups', async (testContext) => {
    testContext.after(() => applyOfficeGrants(office));
    await office.query(`GRANT SELECT ON ALL TABLES IN SCHEMA public TO ${OFFICE_ROLE}`);
    await runAsOfficeRole(office, assertCannotActAsDriver);
  });

  it('cannot act as a driver from a login of its own', async (testContext) => {
    const [{ canCreateRole }] = await office.query(
      'SELECT rolcreaterole OR rolsuper AS "canCreateRole" FROM pg_roles WHERE rolname = current_user',
    );
    if (!canCreateRole) return testContext.skip('The current role lacks CREATEROLE.');

    const url = Object.assign(new URL(database.url), {
      username: `${database.name}_office`,
      password: randomUUID(),
    });
    // A Unix socket usually has peer authentication, which takes no password.
    url.searchParams.delete('host');
    const client = new pg.Client({ connectionString: url.href });
    await office.query(`CREATE ROLE ${url.username} LOGIN PASSWORD '${url.password}' ROLE CURRENT_USER`);
    testContext.after(async () => {
      await client.end();
      await office.query(`DROP OWNED BY ${url.username}; DROP ROLE ${url.username}`);
    });
    await applyOfficeGrants(office, url.username);
    try {
      await client.connect();
    } catch (error) {
      return testContext.skip(`The server takes no password login for a new role: ${error.message}`);
    }
    await client.query('BEGIN');
    await assertCannotActAsDriver((text, values) => client.query(text, values));
  });
});

it('every SECURITY DEFINER function pins search_path and is not executable by PUBLIC', async () => {
  const functions = await office.query(
    `SELECT proname, proconfig, has_function_privilege('public', oid, 'EXECUTE') AS is_public
     FROM pg_proc WHERE prosecdef AND pronamespace = 'public'::regnamespace`,
  );
  assert.notEqual(functions.length, 0);
  for (const row of functions) {
    assert.deepEqual(row, {
      proname: row.proname,
      proconfig: ['search_path=public, pg_temp'],
      is_public: false,
    });
  }
});
