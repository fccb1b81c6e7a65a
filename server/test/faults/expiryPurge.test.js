import assert from 'node:assert/strict';
import { after, beforeEach, mock, test } from 'node:test';
import { startTestStack } from '../../../dev/testing/testStack.js';
import { waitUntil } from '../../../dev/testing/waitUntil.js';
import { startServerProcess } from '../../../dev/testing/serverProcess.js';

mock.timers.enable({ apis: ['setInterval'] });
const stack = await startTestStack();
await stack.createCustomer();
after(() => stack.close());

// An expired code is retained while it counts toward the hourly request limit.
const RETAINED_NAMES = ['counted code', 'valid key'];

beforeEach(() =>
  stack.office.pool.query(`
    TRUNCATE sign_in_codes, idempotency_keys;
    INSERT INTO sign_in_codes (phone, code_hash, created_at, expires_at)
    SELECT phone, label::bytea, now() - age, now() - age + interval '10 minutes'
    FROM users, (VALUES ('counted code', interval '30 minutes'), ('old code', '61 minutes')) AS codes (label, age);
    INSERT INTO idempotency_keys (user_id, key, request_hash, expires_at)
    SELECT id, label, '', now() + lifetime
    FROM users, (VALUES ('valid key', interval '1 hour'), ('expired key', '-1 second')) AS keys (label, lifetime)`),
);

async function listStoredNames() {
  const rows = await stack.office.query(
    "SELECT encode(code_hash, 'escape') AS name FROM sign_in_codes UNION SELECT key FROM idempotency_keys ORDER BY 1",
  );
  return rows.map((row) => row.name);
}

test('start-up purges old codes and expired idempotency keys', async (context) => {
  const server = await startServerProcess(stack);
  context.after(() => server.close());
  assert.deepEqual(await listStoredNames(), RETAINED_NAMES);
});

test('a running server purges them every 10 minutes', async () => {
  mock.timers.tick(10 * 60 * 1000);
  await waitUntil(async () => (await listStoredNames()).length < 4);
  assert.deepEqual(await listStoredNames(), RETAINED_NAMES);
});
