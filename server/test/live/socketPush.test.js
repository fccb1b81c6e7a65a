import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestStack } from '../../../dev/testing/testStack.js';
import { createSocketPushSender } from '../../src/notifications/socketPushSender.js';
import { connectDevice, flushSignals, registerDeviceToken } from './liveSupport.js';

const stack = await startTestStack();
const pushSender = createSocketPushSender(stack.office.pool);
after(() => stack.close());

const connectUser = (user) => connectDevice(stack.server.url, user);

/** Sends a notification that the dispatcher does not claim, and returns the expected socket message. */
async function sendPush(user, deviceToken) {
  const text = { title: 'Delivered', body: 'B-000124 in বালিগঞ্জ, "Gate 2"' };
  const { id } = await stack.office.insertRow('notifications', {
    user_id: user.id,
    push_pending: false,
    ...text,
  });
  const data = { notificationId: id, bookingId: null };
  await pushSender.send(deviceToken, text.title, text.body, data);
  return { type: 'push', ...text, data };
}

test('a push reaches only the socket of the sign-in that holds the token', async () => {
  const customer = await stack.createCustomer();
  const users = [customer, await stack.signInUser(customer), await stack.createCustomer()];
  const devices = await Promise.all(users.map(connectUser));

  const message = await sendPush(customer, devices[0].deviceToken);
  await sendPush(customer, 'unknown-token');
  await flushSignals(stack, devices);

  assert.deepEqual(
    devices.map((device) => device.listPushes()),
    [[message], [], []],
  );
});

test('a push whose token moved to another user after the claim reaches nobody', async () => {
  const users = [await stack.createCustomer(), await stack.createCustomer()];
  const devices = await Promise.all(users.map(connectUser));
  await registerDeviceToken(users[1], devices[0].deviceToken);

  await sendPush(users[0], devices[0].deviceToken);
  await flushSignals(stack, devices);

  assert.deepEqual(
    devices.flatMap((device) => device.listPushes()),
    [],
  );
});
