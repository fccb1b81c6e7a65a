import { applyMigrations } from '@fullflame/server/src/database/migrations.js';
import { createPool } from '@fullflame/server/src/database/pool.js';
import { assertDatabaseSupported } from '@fullflame/server/src/startupChecks.js';
import pg from 'pg';
import { SEED_MARKER_TABLE, seedDatabase } from '../seed/seedDatabase.js';
import { buildLocalDatabaseUrl, createEmptyDatabase } from './postgres.js';

const INVALID_CATALOG_NAME = '3D000';
const INVALID_AUTHORIZATION_CLASS = '28';

// Fullflame's own migration log is not data: "npm run migrate" or an interrupted seed leaves only that.
const SELECT_DATA_TABLES_SQL = `
  SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
  WHERE schemaname !~ '^(pg_|information_schema$)'
    AND NOT (tablename = 'schema_migrations' AND to_regclass('supplier_settings') IS NOT NULL)`;

const SELECT_ACCESS_SQL = `
  SELECT has_schema_privilege('public', 'CREATE') AS "canCreateTables", pg_get_userbyid(datdba) AS "ownerName"
  FROM pg_database WHERE datname = current_database()`;

function describeConnectionError(error, { host, port, user }) {
  // pg reports a missing password itself, with no SQLSTATE.
  if (error.code?.startsWith(INVALID_AUTHORIZATION_CLASS) || error.message.startsWith('SASL')) {
    return (
      `PostgreSQL refused the role "${user}" (${error.message}).\n` +
      `Run "sudo -u postgres createuser --createdb ${user}", or set DATABASE_URL in .env.`
    );
  }
  return (
    `no PostgreSQL server is available at ${host}, port ${port} (${error.message || error.code}).\n` +
    'Start it ("sudo service postgresql start" or "brew services start postgresql"), or set DATABASE_URL in .env.'
  );
}

async function createDatabaseIfMissing(pool, connectionParameters) {
  const { database, user } = connectionParameters;
  try {
    await pool.query('SELECT');
  } catch (error) {
    if (error.code !== INVALID_CATALOG_NAME) {
      throw new Error(describeConnectionError(error, connectionParameters), { cause: error });
    }
    await createEmptyDatabase(database).catch((cause) => {
      throw new Error(
        `database "${database}" could not be created (${cause.message}).\n` +
          `Run "sudo -u postgres createdb --owner ${user} ${database}".`,
        { cause },
      );
    });
  }
}

/** All OS users of a machine have the same default database name, and the first to run owns that database. */
async function assertDatabaseWritable(pool, { database, user }) {
  const [{ canCreateTables, ownerName }] = (await pool.query(SELECT_ACCESS_SQL)).rows;
  if (canCreateTables) return;
  throw new Error(
    `the role "${user}" cannot create tables in database "${database}", whose owner is "${ownerName}".\n` +
      `Use another database by adding this line to .env: DATABASE_URL=${buildLocalDatabaseUrl(`${database}_${user}`)}`,
  );
}

async function assertDatabaseEmpty(pool, databaseName) {
  for (const table of (await pool.query(SELECT_DATA_TABLES_SQL)).rows) {
    const { rowCount } = await pool.query(`SELECT FROM ${table.name} LIMIT 1`);
    if (rowCount > 0) {
      throw new Error(
        `database "${databaseName}" holds data (in ${table.name}) that "npm run dev" did not seed.\n` +
          'Set DATABASE_URL to a new or empty database, so that test logins never reach a real one.',
      );
    }
  }
}

/** Creates, migrates and seeds the database as needed. Throws, before any write, if it holds other data. */
export async function prepareDevDatabase(databaseUrl) {
  // A client resolves the URL and the PG* variables without connecting.
  const connectionParameters = new pg.Client(databaseUrl);
  const pool = createPool(databaseUrl);
  try {
    await createDatabaseIfMissing(pool, connectionParameters);
    await assertDatabaseSupported(pool);
    await assertDatabaseWritable(pool, connectionParameters);
    const { rows } = await pool.query('SELECT to_regclass($1) IS NOT NULL AS "isSeeded"', [
      SEED_MARKER_TABLE,
    ]);
    const [{ isSeeded }] = rows;
    if (!isSeeded) await assertDatabaseEmpty(pool, connectionParameters.database);
    await applyMigrations(databaseUrl);
    if (!isSeeded) await seedDatabase(pool);
  } finally {
    await pool.end();
  }
}
