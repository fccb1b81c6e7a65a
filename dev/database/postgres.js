import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { applyMigrations } from '@fullflame/server/src/database/migrations.js';
import dotenv from 'dotenv';
import pg from 'pg';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const DATABASE_NAME_IN_URL = /^(postgres(?:ql)?:\/\/[^/?]*)(?:\/[^?]*)?/;

/** The URL of `databaseName` on the local server, as the OS user. */
export function buildLocalDatabaseUrl(databaseName) {
  // Debian's server requires a password over TCP. pg cannot find the user name when $USER is unset.
  const query = existsSync(DEBIAN_SOCKET_DIRECTORY) ? `?host=${DEBIAN_SOCKET_DIRECTORY}` : '';
  return `postgres://${encodeURIComponent(os.userInfo().username)}@127.0.0.1/${databaseName}${query}`;
}

/** `DATABASE_URL` from the environment or `.env`, else the local `fullflame_dev`. */
export function getDevDatabaseUrl() {
  dotenv.config({ path: path.join(import.meta.dirname, '../../.env'), quiet: true });
  return process.env.DATABASE_URL || buildLocalDatabaseUrl('fullflame_dev');
}

/** The URL of `databaseName` on the same server as the dev database. */
function getSiblingDatabaseUrl(databaseName) {
  return getDevDatabaseUrl().replace(DATABASE_NAME_IN_URL, `$1/${databaseName}`);
}

/** Runs one statement on the server's `postgres` database and returns its rows. */
export async function runMaintenanceQuery(text, values) {
  const client = new pg.Client({
    connectionString: getSiblingDatabaseUrl('postgres'),
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createEmptyDatabase(databaseName) {
  await runMaintenanceQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

/** WITH (FORCE) is not used: it fails when it meets an autovacuum worker, which only a superuser may terminate. */
async function dropDatabase(databaseName) {
  await runMaintenanceQuery(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [databaseName],
  );
  await runMaintenanceQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`);
}

/** Creates a database with a unique name. The caller must call `drop()`. */
export async function createTemporaryDatabase({ isMigrated = true } = {}) {
  const name = `fullflame_test_${randomBytes(6).toString('hex')}`;
  const url = getSiblingDatabaseUrl(name);
  await createEmptyDatabase(name);
  if (isMigrated) await applyMigrations(url);
  return { name, url, drop: () => dropDatabase(name) };
}
