import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LIVE_RESOURCES } from '@fullflame/domain';
import { connectLiveClient, openLiveSocket } from '../../../dev/testing/liveClient.js';
import { waitUntil } from '../../../dev/testing/waitUntil.js';
import { COMMIT_REPLY, prepareBookingWrite } from './bookingWrite.js';
import { startProcessStack } from '../../../dev/testing/serverProcess.js';

const stack = await startProcessStack();
const { proxy } = stack.server;
after(() => stack.close());

function assertUnavailable({ status, body }) {
  assert.deepEqual([status, body.code], [503, 'database_unavailable']);
}

const countLogLines = (text) => stack.server.getOutput().split(text).length - 1;

async function runDuringOutage(operation) {
  const restoreCount = countLogLines('subscription restored');
  proxy.startOutage();
  try {
    await operation();
  } finally {
    proxy.endOutage();
  }
  await waitUntil(() => countLogLines('subscription restored') > restoreCount);
}

test('reads, writes and sign-in answer 503 during an outage, and recover without a restart', async () => {
  const customer = await stack.createCustomer();
  const sendRequests = () =>
    Promise.all([
      stack.publicApi.get('/health'),
      stack.publicApi.post('/auth/request-code', { phone: customer.phone }),
      customer.api.get('/addresses'),
      customer.api.patch('/me', { name: 'Asha Roy' }),
    ]);

  await runDuringOutage(async () => (await sendRequests()).forEach(assertUnavailable));

  const statuses = (await sendRequests()).map((response) => response.status);
  assert.deepEqual(statuses, [204, 204, 200, 200]);
  assert.equal(stack.smsGateway.listMessages(customer.phone).length, 1);
});

for (const { moment, getReplyText, storedCount } of [
  { moment: 'before the commit', getReplyText: (write) => write.note, storedCount: 0 },
  { moment: 'after the commit', getReplyText: () => COMMIT_REPLY, storedCount: 1 },
]) {
  test(`a booking whose connection is reset ${moment} is stored once after a retry`, async () => {
    const write = await prepareBookingWrite(stack);
    const heldReply = proxy.holdReply(getReplyText(write));
    const response = write.sendRequest();
    await heldReply;

    await runDuringOutage(async () => assertUnavailable(await response));

    assert.equal((await write.listStoredBookings()).length, storedCount);
    await write.assertStoredOnce(await write.sendRequest());
  });
}

test('a socket stays open through an outage, then gets what it missed and later changes', async () => {
  const customer = await stack.createCustomer();
  const booking = await stack.createBooking({ customer });
  await customer.api.put('/device-token', { token: 'outage-device', platform: 'android' });
  const client = await connectLiveClient(stack.server.url, customer.token);

  await runDuringOutage(() => stack.office.updateBooking(booking, { status: 'confirmed' }));

  await client.waitForMessage(({ resources }) => resources?.length === LIVE_RESOURCES.length);
  const push = await client.waitForMessage(({ type }) => type === 'push');
  assert.equal(push.data.bookingId, booking.id);
  await stack.office.updateRow('users', customer.id, { name: 'Asha Roy' });
  await client.waitForMessage(({ resources }) => resources?.join() === 'me');
});

test('a handshake during an outage is told to try again, not that its sign-in ended', async () => {
  const { token } = await stack.createCustomer();
  await runDuringOutage(async () => {
    const client = await openLiveSocket(stack.server.url);
    client.socket.send(JSON.stringify({ type: 'authenticate', token }));
    assert.equal(await client.closeCode, 1013);
  });
});

test('the process survives PostgreSQL terminating its sessions, one of them mid-transaction', async () => {
  const write = await prepareBookingWrite(stack);
  const heldReply = proxy.holdReply(write.note);
  const response = write.sendRequest();
  const forwardReply = await heldReply;

  await stack.office.query(`
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'fullflame'`);
  forwardReply();

  assertUnavailable(await response);
  await waitUntil(async () => (await stack.publicApi.get('/health')).status === 204);
  await write.assertStoredOnce(await write.sendRequest());
});
