import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestStack } from '../../../dev/testing/testStack.js';
import { waitUntil } from '../../../dev/testing/waitUntil.js';
import { buildApp } from '../../src/app.js';
import { parseServerConfig } from '../../src/config.js';
import { createPool } from '../../src/database/pool.js';
import { registerDeviceToken } from './liveSupport.js';

const pushes = [];
const logLines = [];
const sendOverridesByToken = new Map();

const pushSender = {
  send(token, title, body, data) {
    pushes.push({ token, title, body, data });
    return sendOverridesByToken.get(token)?.();
  },
};

async function startApi({ environment }) {
  const config = parseServerConfig(environment);
  const pool = createPool(config.databaseUrl);
  const logger = { level: 'warn', stream: { write: (line) => logLines.push(line) } };
  const app = await buildApp({ pool, config, pushSender, logger });
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    close: () => app.close().then(() => pool.end()),
  };
}

const stack = await startTestStack({ startApi });
after(() => stack.close());

const listPushes = (token) => pushes.filter((push) => push.token === token);

async function createRecipient() {
  const customer = await stack.createCustomer();
  return { customer, token: await registerDeviceToken(customer) };
}

function insertNotifications(user, count) {
  return stack.office.query(
    "INSERT INTO notifications (user_id, title, body) SELECT $1, generate_series(1, $2)::text, ''",
    [user.id, count],
  );
}

/** Notifications are claimed in order, so a later one's push shows that the earlier ones were dispatched. */
async function flushPushes() {
  const { customer, token } = await createRecipient();
  await insertNotifications(customer, 1);
  await waitUntil(() => listPushes(token).length > 0);
}

async function confirmBooking(customer) {
  await stack.createBooking({ customer, status: 'confirmed' });
  await flushPushes();
}

test("a notification is sent once to each of its user's tokens, and to no other", async () => {
  const { customer, token } = await createRecipient();
  await registerDeviceToken(customer, token);
  const secondToken = await registerDeviceToken(await stack.signInUser(customer));
  const otherRecipient = await createRecipient();

  await confirmBooking(customer);

  const [{ id, bookingId, title, body }] = (await customer.api.get('/notifications')).body.items;
  const expected = { title, body, data: { notificationId: id, bookingId } };
  assert.deepEqual(listPushes(token), [{ token, ...expected }]);
  assert.deepEqual(listPushes(secondToken), [{ token: secondToken, ...expected }]);
  assert.deepEqual(listPushes(otherRecipient.token), []);
});

test('with pushEnabled off a notification is listed, and is not sent then or later', async () => {
  const { customer, token } = await createRecipient();
  await customer.api.patch('/me', { pushEnabled: false });
  await confirmBooking(customer);
  assert.deepEqual(listPushes(token), []);

  await customer.api.patch('/me', { pushEnabled: true });
  await confirmBooking(customer);

  assert.equal(listPushes(token).length, 1);
  assert.equal((await customer.api.get('/notifications')).body.items.length, 2);
});

test('a token belongs to the latest sign-in that sent it', async () => {
  const { customer: previousOwner, token } = await createRecipient();
  const owner = await stack.createCustomer();
  await registerDeviceToken(owner, token);

  await confirmBooking(previousOwner);
  assert.deepEqual(listPushes(token), []);

  await previousOwner.api.post('/auth/sign-out');
  await confirmBooking(owner);
  assert.equal(listPushes(token).length, 1);
});

for (const [description, removeToken] of Object.entries({
  'sign-out': (customer) => customer.api.post('/auth/sign-out'),
  'its replacement': (customer) => registerDeviceToken(customer),
  deactivation: (customer) => stack.office.updateRow('users', customer.id, { active: false }),
})) {
  test(`a token gets nothing after ${description}`, async () => {
    const { customer, token } = await createRecipient();
    await removeToken(customer);
    await insertNotifications(customer, 1);
    await flushPushes();
    assert.deepEqual(listPushes(token), []);
  });
}

test('250 notifications from one statement are all sent, in order', async () => {
  const { customer, token } = await createRecipient();
  await insertNotifications(customer, 250);
  await waitUntil(() => listPushes(token).length >= 250);
  const numbers = listPushes(token).map((push) => Number(push.title));
  assert.deepEqual(
    numbers,
    Array.from({ length: 250 }, (value, index) => index + 1),
  );
});

test('a send that throws is logged without its token, is not repeated and stops no other', async () => {
  const { customer, token } = await createRecipient();
  sendOverridesByToken.set(token, () => {
    throw new Error(`Device ${token} is not registered`);
  });

  await insertNotifications(customer, 2);
  await flushPushes();

  assert.equal(listPushes(token).length, 2);
  assert.equal(logLines.filter((line) => line.includes('is not registered')).length, 2);
  assert.ok(!logLines.join().includes(token));
});

test("a send that hangs delays no other token, and its token's next push follows the timeout", async () => {
  const { customer, token } = await createRecipient();
  sendOverridesByToken.set(token, () => new Promise(() => sendOverridesByToken.delete(token)));
  const otherRecipient = await createRecipient();

  await stack.office.query(
    "INSERT INTO notifications (user_id, title, body) SELECT unnest($1::uuid[]), '', ''",
    [[customer.id, customer.id, otherRecipient.customer.id]],
  );
  await waitUntil(() => listPushes(token).length === 2);

  const tokens = pushes.slice(-3).map((push) => push.token);
  assert.deepEqual(tokens, [token, otherRecipient.token, token]);
  assert.ok(!logLines.join().includes(token));
});
