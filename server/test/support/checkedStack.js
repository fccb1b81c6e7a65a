import assert from 'node:assert/strict';
import { after, afterEach, beforeEach } from 'node:test';
import { startLocalApi } from '../../../dev/localApi.js';
import { createHttpClient } from '../../../dev/testing/httpClient.js';
import { startTestStack } from '../../../dev/testing/testStack.js';
import { replyCheckPlugin } from './replyCheck.js';

export const YESTERDAY = '2027-03-09';
export const TODAY = '2027-03-10';
export const TOMORROW = '2027-03-11';

/**
 * Starts the test stack for one test file. Each test begins at 02:00 on TODAY in Kolkata, when the UTC date is
 * still YESTERDAY, and fails if a reply does not match its schema.
 */
export async function startCheckedStack({ instanceCount = 1, environmentOverrides } = {}) {
  const violations = [];
  const routeNames = new Set();
  const plugins = [[replyCheckPlugin, { violations, routeNames }]];
  const stack = await startTestStack({ plugins, environmentOverrides });
  const extraServers = [];

  /** Starts another API instance on the same database and returns its URL. */
  async function startInstance(overrides, logger = { level: 'error' }) {
    const environment = { ...stack.environment, ...overrides };
    extraServers.push(await startLocalApi({ environment, plugins, logger }));
    return extraServers.at(-1).url;
  }

  const urls = [stack.server.url];
  while (urls.length < instanceCount) urls.push(await startInstance());

  /** One process queues a user's writes, so only requests spread over instances contend for database locks. */
  function sendInParallel(token, requestCount, sendRequest) {
    return Promise.all(
      Array.from({ length: requestCount }, (_, index) =>
        sendRequest(createHttpClient(urls[index % urls.length], token), index),
      ),
    );
  }

  const resetClock = () => stack.clock.freezeAt(`${TODAY}T02:00:00+05:30`);
  await resetClock();
  beforeEach(resetClock);
  afterEach(() => assert.deepEqual(violations.splice(0), []));
  after(async () => {
    await Promise.all(extraServers.map((server) => server.close()));
    await stack.close();
  });
  return { ...stack, routeNames, startInstance, sendInParallel };
}
