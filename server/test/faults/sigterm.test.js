import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { test } from 'node:test';
import { connectLiveClient, openLiveSocket } from '../../../dev/testing/liveClient.js';
import { startTestStack } from '../../../dev/testing/testStack.js';
import { waitUntil } from '../../../dev/testing/waitUntil.js';
import { addDatabaseProxy } from '../../../dev/testing/databaseProxy.js';
import { spawnNpmScript, startProcessStack, waitForListenUrl } from '../../../dev/testing/serverProcess.js';
import { startScriptedSmtpServer } from '../support/scriptedSmtpServer.js';
import { prepareBookingWrite } from './bookingWrite.js';

// A shutdown that exceeds its timeout exits with status 1, so status 0 shows that nothing delayed it.

const ERROR_LOG_LINE = /"level":50/;
// The signal subscription is the last thing that closes before the pool.
const SELECT_SUBSCRIPTIONS_SQL =
  "SELECT FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'";

function connectTcp(url) {
  return net.connect(new URL(url).port, '127.0.0.1');
}

function waitUntilPortCloses(url) {
  return waitUntil(async () => {
    const socket = connectTcp(url);
    const [error] = await once(socket, 'connect').catch((cause) => [cause]);
    socket.destroy();
    return error;
  });
}

async function startThroughNpm({ environment }) {
  const npmProcess = spawnNpmScript('start', { ...environment, HOST: '127.0.0.1' });
  return {
    ...npmProcess,
    url: await waitForListenUrl(npmProcess),
    async close() {
      if (!npmProcess.child.stdout.closed) process.kill(-npmProcess.child.pid, 'SIGKILL');
      await npmProcess.exitCode;
    },
  };
}

// npm forwards a signal, so the server receives one that is sent to the process group twice.
for (const { target, signal, getTargetIds } of [
  { target: 'npm start', signal: 'SIGTERM', getTargetIds: (pid) => [pid] },
  { target: 'npm start and its process group', signal: 'SIGTERM', getTargetIds: (pid) => [pid, -pid] },
  { target: 'npm start and its process group', signal: 'SIGINT', getTargetIds: (pid) => [pid, -pid] },
]) {
  test(`${signal} to ${target} completes the booking in flight and exits with 0`, async (context) => {
    const stack = await startTestStack({ startApi: addDatabaseProxy(startThroughNpm) });
    context.after(() => stack.close());
    const { child, proxy, url, exitCode } = stack.server;
    const write = await prepareBookingWrite(stack);
    const heldReply = proxy.holdReply(write.note);
    const response = write.sendRequest();
    const forwardReply = await heldReply;

    for (const targetId of getTargetIds(child.pid)) {
      process.kill(targetId, signal);
      await waitUntilPortCloses(url);
    }
    forwardReply();

    await write.assertStoredOnce(await response);
    assert.equal(await exitCode, 0);
  });
}

test('keep-alive connections, unused connections and WebSockets do not delay the exit', async (context) => {
  const stack = await startProcessStack();
  const { child, proxy, url, exitCode } = stack.server;
  const { token } = await stack.createCustomer();
  const client = await connectLiveClient(url, token);
  const unresponsiveClient = await connectLiveClient(url, token);
  unresponsiveClient.socket.pause();
  context.after(() => unresponsiveClient.socket.terminate());
  context.after(() => stack.close());
  await once(connectTcp(url), 'connect');
  await stack.publicApi.get('/health');
  await openLiveSocket(url);

  const heldReply = proxy.holdReply('supplierName');
  const request = http.get(`${url}/config`, { agent: new http.Agent({ keepAlive: true }) });
  const forwardReply = await heldReply;
  child.kill('SIGTERM');
  await waitUntilPortCloses(url);
  forwardReply();

  const [response] = await once(request, 'response');
  response.resume();
  assert.equal(await exitCode, 0);
  assert.deepEqual([response.statusCode, response.headers.connection], [200, 'close']);
  assert.notEqual(await client.closeCode, 4401);
});

test('a code request whose client has disconnected is completed before the exit', async (context) => {
  const smtp = await startScriptedSmtpServer();
  const stack = await startProcessStack({ SMTP_URL: `smtp://${smtp.host}` });
  context.after(() => Promise.all([stack.close(), smtp.close()]));
  const { child, url, exitCode, getOutput } = stack.server;
  const { phone } = await stack.createCustomer();
  let acceptRecipient;
  smtp.handlers = { onRcptTo: () => new Promise((resolve) => (acceptRecipient = resolve)) };
  const headers = { 'content-type': 'application/json' };
  const request = http.request(`${url}/auth/request-code`, { method: 'POST', headers });
  request.end(JSON.stringify({ phone }));
  await waitUntil(() => acceptRecipient);

  await once(request.destroy(), 'error');
  child.kill('SIGTERM');
  await waitUntilPortCloses(url);
  acceptRecipient();

  assert.equal(await exitCode, 0);
  assert.equal(smtp.acceptedMessages.length, 1);
  assert.deepEqual(await stack.office.query('SELECT phone FROM sign_in_codes WHERE sent_at IS NOT NULL'), [
    { phone },
  ]);
  assert.doesNotMatch(getOutput(), ERROR_LOG_LINE);
});

test('a request whose client disconnects during authentication logs no error', async (context) => {
  const stack = await startProcessStack();
  context.after(() => stack.close());
  const { child, proxy, url, exitCode, getOutput } = stack.server;
  const { token } = await stack.createCustomer();
  const heldReply = proxy.holdReply('rejectionCode');
  const request = http.get(`${url}/me`, { headers: { authorization: `Bearer ${token}` } });
  const forwardReply = await heldReply;

  await once(request.destroy(), 'error');
  child.kill('SIGTERM');
  await waitUntil(async () => (await stack.office.query(SELECT_SUBSCRIPTIONS_SQL)).length === 0);
  forwardReply();

  assert.equal(await exitCode, 0);
  assert.doesNotMatch(getOutput(), ERROR_LOG_LINE);
});
