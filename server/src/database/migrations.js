import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');
const MIGRATIONS_TABLE = 'schema_migrations';
const UNDEFINED_TABLE = '42P01';

/** Applies the pending migrations in one transaction and returns their names. */
export async function applyMigrations(databaseUrl) {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: MIGRATIONS_TABLE,
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return migrations.map((migration) => migration.name);
}

export async function listPendingMigrations(pool) {
  const { rows } = await pool.query(`SELECT name FROM ${MIGRATIONS_TABLE}`).catch((error) => {
    if (error.code === UNDEFINED_TABLE) return { rows: [] };
    throw error;
  });
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  return fileNames
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => path.basename(fileName, '.sql'))
    .filter((name) => !rows.some((row) => row.name === name));
}
