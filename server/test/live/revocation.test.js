import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startLocalApi } from '../../../dev/localApi.js';
import { connectLiveClient, openLiveSocket } from '../../../dev/testing/liveClient.js';
import { startTestStack } from '../../../dev/testing/testStack.js';
import { waitUntil } from '../../../dev/testing/waitUntil.js';
import { addDatabaseProxy } from '../../../dev/testing/databaseProxy.js';
import { exchangePing, flushSignals } from './liveSupport.js';

const stack = await startTestStack({ startApi: addDatabaseProxy(startLocalApi) });
const { url, proxy } = stack.server;
after(() => stack.close());

const connectUser = (user) => connectLiveClient(url, user.token);
const deactivateUser = (user) => stack.office.updateRow('users', user.id, { active: false });

async function sendToken({ token }) {
  const client = await openLiveSocket(url);
  client.socket.send(JSON.stringify({ type: 'authenticate', token }));
  return client;
}

async function deactivateDuringSubscriptionGap(user) {
  await stack.office.pool.query(`
    BEGIN;
    UPDATE users SET active = false WHERE id = '${user.id}';
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN %';
    COMMIT`);
}

for (const changes of [{ active: false }, { role: 'driver' }, { phone: '+919830099999' }]) {
  test(`a change of ${Object.keys(changes)} closes that user's sockets with 4401`, async () => {
    const customer = await stack.createCustomer();
    const clients = [await connectUser(customer), await connectUser(await stack.signInUser(customer))];
    const otherClient = await connectUser(await stack.createCustomer());

    await stack.office.updateRow('users', customer.id, changes);

    for (const client of [...clients, await sendToken(customer)]) assert.equal(await client.closeCode, 4401);
    await exchangePing(otherClient);
  });
}

test("signing out closes that sign-in's socket and not the user's other ones", async () => {
  const customer = await stack.createCustomer();
  const client = await connectUser(customer);
  const otherClient = await connectUser(await stack.signInUser(customer));

  await customer.api.post('/auth/sign-out');

  assert.equal(await client.closeCode, 4401);
  await exchangePing(otherClient);
});

test('a revocation during an outage closes the socket when the subscription resumes', async () => {
  const customer = await stack.createCustomer();
  const client = await connectUser(customer);
  const otherClient = await connectUser(await stack.createCustomer());

  proxy.startOutage();
  await deactivateUser(customer);
  proxy.endOutage();

  assert.equal(await client.closeCode, 4401);
  await flushSignals(stack, [otherClient]);
});

for (const [description, revokeUser] of [
  ['a revocation', deactivateUser],
  ['a revocation whose signal is lost', deactivateDuringSubscriptionGap],
]) {
  test(`${description} between the token check and the registration closes with 4401`, async () => {
    const customer = await stack.createCustomer();
    const registeredClient = await connectUser(customer);
    const [signIn] = await stack.office.query('SELECT token_hash FROM sign_ins WHERE user_id = $1', [
      customer.id,
    ]);
    const heldReply = proxy.holdReply(signIn.token_hash);
    const { socket, messages, closeCode } = await sendToken(customer);
    const forwardReply = await heldReply;

    await revokeUser(customer);
    await registeredClient.closeCode;
    forwardReply();

    await waitUntil(() => messages.length > 0 || socket.readyState === socket.CLOSED);
    assert.deepEqual(messages, []);
    assert.equal(await closeCode, 4401);
  });
}
