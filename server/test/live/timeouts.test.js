import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';
import { LIVE_RESOURCES } from '@fullflame/domain';
import { startLocalApi } from '../../../dev/localApi.js';
import { connectLiveClient, openLiveSocket } from '../../../dev/testing/liveClient.js';
import { startTestStack } from '../../../dev/testing/testStack.js';
import { addDatabaseProxy } from '../../../dev/testing/databaseProxy.js';
import { exchangePing } from './liveSupport.js';

const HEALTH_CHECK_INTERVAL_MS = 10_000;
const QUERY_TIMEOUT_MS = 9000;
const RECONNECT_DELAY_MS = 500;

// Enabled before the stack starts: the mock cannot clear a real timer, which would keep the process alive.
mock.timers.enable({ apis: ['setTimeout'] });
const stack = await startTestStack({ startApi: addDatabaseProxy(startLocalApi) });
const { url, proxy } = stack.server;
const { token } = await stack.createCustomer();
after(() => stack.close());

test('only a socket that has not authenticated after 5 s is closed with 4401', async () => {
  const silentClient = await openLiveSocket(url);
  const lateClient = await openLiveSocket(url);

  mock.timers.tick(4999);
  await exchangePing(silentClient);
  lateClient.socket.send(JSON.stringify({ type: 'authenticate', token }));
  await lateClient.waitForMessage(({ type }) => type === 'ready');
  mock.timers.tick(1);

  assert.equal(await silentClient.closeCode, 4401);
  await exchangePing(lateClient);
});

test('a subscription that stops answering is replaced, and everything is invalidated', async () => {
  const client = await connectLiveClient(url, token);
  const heldReply = proxy.holdReply('LISTEN');

  mock.timers.tick(HEALTH_CHECK_INTERVAL_MS);
  await heldReply;
  mock.timers.tick(QUERY_TIMEOUT_MS);
  await new Promise(setImmediate);
  mock.timers.tick(RECONNECT_DELAY_MS);

  const message = await client.waitForMessage(({ type }) => type === 'invalidate');
  assert.deepEqual(message.resources, LIVE_RESOURCES);
});
