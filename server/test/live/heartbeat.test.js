import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, mock, test } from 'node:test';
import { connectLiveClient, openLiveSocket } from '../../../dev/testing/liveClient.js';
import { startTestStack } from '../../../dev/testing/testStack.js';
import { exchangePing } from './liveSupport.js';

mock.timers.enable({ apis: ['setInterval'] });
const stack = await startTestStack();
const { url } = stack.server;
const { token } = await stack.createCustomer();
after(() => stack.close());

test('a socket that misses a ping is dropped at the next one, and one that answers stays', async () => {
  const responsiveClient = await connectLiveClient(url, token);
  const deadClient = await openLiveSocket(url, { autoPong: false });
  deadClient.socket.send(JSON.stringify({ type: 'authenticate', token }));
  await deadClient.waitForMessage(({ type }) => type === 'ready');

  mock.timers.tick(25_000);
  await once(responsiveClient.socket, 'ping');
  await Promise.all([responsiveClient, deadClient].map(exchangePing));
  mock.timers.tick(25_000);

  assert.equal(await deadClient.closeCode, 1006);
  await exchangePing(responsiveClient);
});
