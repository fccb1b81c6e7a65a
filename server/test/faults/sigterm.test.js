import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { test } from 'node:test';
import { connectLiveClient, openLiveSocket } from '../../../dev/testing/liveClient.js';
import { startTestStack } from '../../../dev/testing/testStack.js';
import { waitUntil } from '../../../dev/testing/waitUntil.js';
import { prepareBookingWrite } from './bookingWrite.js';
import { addDatabaseProxy } from '../../../dev/testing/databaseProxy.js';
import { spawnNpmScript, startProcessStack, waitForListenUrl } from '../../../dev/testing/serverProcess.js';

// A shutdown that exceeds its timeout exits with status 1, so status 0 shows that nothing delayed it.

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
