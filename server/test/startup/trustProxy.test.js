import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestStack } from '../../../dev/testing/testStack.js';

/** With a limit of one request a minute, returns whether each X-Forwarded-For value's request is rate limited. */
async function listRateLimitResults(context, variables, headerValues) {
  const stack = await startTestStack({
    environmentOverrides: { AUTH_RATE_LIMIT_PER_MINUTE: '1', ...variables },
  });
  context.after(() => stack.close());
  const results = [];
  for (const value of headerValues) {
    const headers = { 'x-forwarded-for': value };
    const { status } = await stack.publicApi.post('/auth/request-code', { phone: '9830000001' }, headers);
    results.push(status === 429);
  }
  return results;
}

test('by default the client is the address that a loopback proxy appended', async (context) => {
  const headerValues = ['192.0.2.1', '192.0.2.2', '192.0.2.1', '192.0.2.3, 192.0.2.2'];
  assert.deepEqual(await listRateLimitResults(context, {}, headerValues), [false, false, true, true]);
});

test('X-Forwarded-For is ignored from a peer that TRUST_PROXY does not list', async (context) => {
  const variables = { TRUST_PROXY: '198.51.100.0/24' };
  assert.deepEqual(await listRateLimitResults(context, variables, ['192.0.2.1', '192.0.2.2']), [false, true]);
});
