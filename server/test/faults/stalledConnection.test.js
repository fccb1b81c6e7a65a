import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTemporaryDatabase } from '../../../dev/database/postgres.js';
import { createDatabase } from '../../src/database/database.js';
import { createPool } from '../../src/database/pool.js';
import { startDatabaseProxy } from '../../../dev/testing/databaseProxy.js';

test('a transaction whose connection stops answering fails after one query timeout', async (context) => {
  const temporaryDatabase = await createTemporaryDatabase({ isMigrated: false });
  const proxy = await startDatabaseProxy(temporaryDatabase.url);
  const pool = createPool(proxy.url);
  context.after(async () => {
    proxy.close();
    await pool.end();
    await temporaryDatabase.drop();
  });
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const database = createDatabase(pool);
  const selectMarker = () =>
    database.runTransaction('caller', (transaction) => transaction.queryRow("SELECT 'marker' AS text"));

  const heldReply = proxy.holdReply('marker');
  const result = selectMarker().catch((error) => error);
  await heldReply;
  context.mock.timers.tick(pool.options.query_timeout);
  await new Promise(setImmediate);

  assert.equal(pool.totalCount, 0);
  assert.equal((await result).code, 'database_unavailable');
  assert.deepEqual(await selectMarker(), { text: 'marker' });
});
