import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { test } from 'node:test';
import { createTemporaryDatabase } from '../../../dev/database/postgres.js';
import { SUPPLIER_SETTINGS } from '../../../dev/testing/factories.js';
import { createOffice } from '../../../dev/testing/office.js';
import { startDatabaseProxy } from '../../../dev/testing/databaseProxy.js';
import { spawnNpmScript, spawnServer } from '../../../dev/testing/serverProcess.js';
import { REQUIRED_VARIABLES } from './environment.js';

async function createTestDatabase(context, options) {
  const { url, drop } = await createTemporaryDatabase(options);
  const office = createOffice(url);
  context.after(() => office.close().then(drop));
  return { url, office };
}

const runStart = (url, variables) =>
  spawnServer({ ...REQUIRED_VARIABLES, DATABASE_URL: url, PORT: 0, ...variables });
const runMigrate = (url) => spawnNpmScript('migrate', { DATABASE_URL: url });

async function assertOneLine({ exitCode, getOutput }, expectedExitCode, pattern) {
  assert.equal(await exitCode, expectedExitCode, getOutput());
  assert.match(getOutput(), /^.+\n$/);
  assert.match(getOutput(), pattern);
}

test('both commands refuse a missing variable', async () => {
  await assertOneLine(runStart(''), 1, /^Fullflame cannot start: DATABASE_URL is missing\. Set it to/);
  await assertOneLine(runMigrate(''), 1, /^Fullflame cannot migrate: DATABASE_URL is missing\. Set it to/);
});

test('start refuses an unreachable database without printing its password', async (context) => {
  const proxy = await startDatabaseProxy('postgres://gas:database-password@127.0.0.1/unused');
  context.after(() => proxy.close());
  proxy.startOutage();
  const command = runStart(proxy.url);
  await assertOneLine(command, 1, /no connection to DATABASE_URL .+ correct DATABASE_URL/);
  assert.doesNotMatch(command.getOutput(), /database-password/);
});

test('start refuses a missing settings row, a port in use and a pending migration', async (context) => {
  const { url, office } = await createTestDatabase(context);
  await assertOneLine(runStart(url), 1, /supplier_settings has no row\. Insert it/);

  await office.insertRow('supplier_settings', SUPPLIER_SETTINGS);
  const listener = net.createServer().listen(0, '127.0.0.1');
  context.after(() => listener.close());
  await once(listener, 'listening');
  await assertOneLine(runStart(url, { PORT: listener.address().port }), 1, /EADDRINUSE.+Set HOST and PORT/);

  await office.query("DELETE FROM schema_migrations WHERE name = '0002_users'");
  await assertOneLine(runStart(url), 1, /migration 0002_users is pending\. Run "npm run migrate"/);
});

test('migrate applies the schema once, also when run concurrently, and inserts no data', async (context) => {
  const { url, office } = await createTestDatabase(context, { isMigrated: false });
  await assertOneLine(runStart(url), 1, /migration 0001_\w+ is pending/);

  const commands = [runMigrate(url), runMigrate(url)];
  for (const command of commands) await assertOneLine(command, 0, /^(Applied 0001_|No migration is pending)/);
  assert.notEqual(commands[0].getOutput(), commands[1].getOutput());
  await assertOneLine(runMigrate(url), 0, /^No migration is pending/);

  const tables = await office.query("SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'");
  const populatedNames = [];
  for (const { name } of tables)
    if ((await office.query(`TABLE ${name}`)).length > 0) populatedNames.push(name);
  assert.deepEqual(populatedNames, ['schema_migrations']);
});

test('a migration that fails applies nothing and says so', async (context) => {
  const { url, office } = await createTestDatabase(context, { isMigrated: false });
  await office.query('CREATE TABLE products ()');

  await assertOneLine(runMigrate(url), 1, /"products" already exists\. No migration was applied/);

  assert.deepEqual(await office.query("SELECT FROM pg_tables WHERE tablename = 'supplier_settings'"), []);
});
