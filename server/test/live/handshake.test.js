import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { after, test } from 'node:test';
import { connectLiveClient, openLiveSocket } from '../../../dev/testing/liveClient.js';
import { startTestStack } from '../../../dev/testing/testStack.js';
import { waitUntil } from '../../../dev/testing/waitUntil.js';
import { exchangePing, flushSignals } from './liveSupport.js';

const stack = await startTestStack();
const { url } = stack.server;
const { token } = await stack.createCustomer();
after(() => stack.close());

async function waitForCloseCode({ socket, closeCode }) {
  await waitUntil(() => socket.readyState === socket.CLOSED);
  return closeCode;
}

test('a valid token is answered with ready', async () => {
  assert.deepEqual((await connectLiveClient(url, token)).messages, [{ type: 'ready' }]);
});

test('a socket receives nothing before it authenticates, even with an Authorization header', async () => {
  const authenticatedClient = await connectLiveClient(url, token);
  const client = await openLiveSocket(url, { headers: { authorization: `Bearer ${token}` } });
  await flushSignals(stack, [authenticatedClient]);
  client.socket.close();
  await client.closeCode;
  assert.deepEqual(client.messages, []);
});

const INVALID_FRAMES = {
  'an unknown token': JSON.stringify({ type: 'authenticate', token: 'unknown' }),
  'a token with NUL and a lone surrogate': JSON.stringify({ type: 'authenticate', token: '\0\ud800' }),
  'a token that is not a string': JSON.stringify({ type: 'authenticate', token: [token] }),
  'another message type': JSON.stringify({ type: 'subscribe', token }),
  'truncated JSON': '{"type":',
  'JSON null': 'null',
  'no content': '',
  'deeply nested JSON': '['.repeat(500) + ']'.repeat(500),
  'binary data': Buffer.from([0xff, 0x00, 0xfe]),
};

for (const [description, frame] of Object.entries(INVALID_FRAMES)) {
  test(`a first frame with ${description} is closed with 4401`, async () => {
    const client = await openLiveSocket(url);
    client.socket.send(frame);
    assert.equal(await waitForCloseCode(client), 4401);
    assert.deepEqual(client.messages, []);
  });
}

test('an oversized frame is closed with 1009, before or after authentication', async () => {
  for (const connect of [openLiveSocket, (apiUrl) => connectLiveClient(apiUrl, token)]) {
    const client = await connect(url);
    client.socket.send('x'.repeat(20_000));
    assert.equal(await waitForCloseCode(client), 1009);
  }
});

test('a text frame with invalid UTF-8 is closed with 1007', async () => {
  const client = await openLiveSocket(url);
  client.socket.send(Buffer.from([0xff]), { binary: false });
  assert.equal(await waitForCloseCode(client), 1007);
});

test('after the handshake a ping is accepted, and any other message is closed with 1008', async () => {
  const client = await connectLiveClient(url, token);
  client.socket.send(JSON.stringify({ type: 'ping' }));
  client.socket.ping();
  assert.equal(
    await Promise.race([once(client.socket, 'pong').then(() => 'open'), client.closeCode]),
    'open',
  );
  client.socket.send('{"type":');
  assert.equal(await waitForCloseCode(client), 1008);
});

test('an invalid upgrade request for any path is answered, and only its connection is closed', async (context) => {
  const upgradedClient = await connectLiveClient(url, token);
  async function requestUpgrade(path) {
    const socket = net.connect(new URL(url).port, '127.0.0.1');
    context.after(() => socket.destroy());
    let response = '';
    socket.on('data', (chunk) => (response += chunk));
    socket.write(
      `GET ${path} HTTP/1.1\r\nHost: localhost\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n`,
    );
    await waitUntil(() => socket.closed);
    return response.split(' ')[1];
  }
  const statuses = await Promise.all(['/live', '/me', '/missing', '/%zz'].map(requestUpgrade));
  assert.deepEqual(statuses, ['400', '401', '404', '400']);
  await exchangePing(upgradedClient);
});
