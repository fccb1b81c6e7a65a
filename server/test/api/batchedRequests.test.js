import assert from 'node:assert/strict';
import { it } from 'node:test';
import { startCheckedStack } from '../support/checkedStack.js';

const { office, server, createBooking, createDriver } = await startCheckedStack();

it('gives each of the requests that share a statement its own user, date and counts', async () => {
  const [today, yesterday] = [await office.getDate(), await office.getDate(-1)];
  const cases = [{ token: 'unknown', query: '', expected: [401, undefined, undefined] }];
  for (const stopCount of [2, 0, 3, 1]) {
    const driver = await createDriver();
    for (let index = 0; index < stopCount; index += 1) await createBooking({ driver, status: 'assigned' });
    cases.push({ token: driver.token, query: '', expected: [200, today, stopCount] });
    cases.push({ token: driver.token, query: `?date=${yesterday}`, expected: [200, yesterday, 0] });
  }

  // Injected requests start in one event loop iteration, so they form one batch.
  const replies = await Promise.all(
    cases.map(({ token, query }) =>
      server.app.inject({ url: `/driver/summary${query}`, headers: { authorization: `Bearer ${token}` } }),
    ),
  );
  assert.deepEqual(
    replies.map((reply) => [reply.statusCode, reply.json().date, reply.json().assignedCount]),
    cases.map(({ expected }) => expected),
  );
});
