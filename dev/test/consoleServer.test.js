import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { after, before, test } from 'node:test';
import { readSuccessBody } from '../testing/httpClient.js';
import { waitUntil } from '../testing/waitUntil.js';
import { startConsoleStack } from './consoleStack.js';

let stack;
before(async () => (stack = await startConsoleStack()));
after(() => stack.close());

const getState = () => readSuccessBody(stack.consoleApi.get('/state'));
const findListedBooking = async ({ id }) => (await getState()).bookings.find((booking) => booking.id === id);
const sendAction = ({ number }, actionName, fields = {}) =>
  stack.consoleApi.post(`/bookings/${number}/${actionName}`, fields);

async function assertListedBooking(booking, expectedFields) {
  const listedBooking = await findListedBooking(booking);
  assert.deepEqual(listedBooking, { ...listedBooking, ...expectedFields });
}

/** fetch does not send a caller's Host header. */
async function getResponseStatus(method, path, headers) {
  const [response] = await once(
    http.request(`${stack.consoleUrl}${path}`, { method, headers }).end(),
    'response',
  );
  return response.resume().statusCode;
}

test('a booking is confirmed, assigned, reassigned and cancelled, offering only the actions that apply', async () => {
  const booking = await stack.createBooking();
  await assertListedBooking(booking, { items: ['2 × Refill 14.2 kg'], actionNames: ['confirm', 'cancel'] });

  await sendAction(booking, 'confirm');
  await assertListedBooking(booking, { status: 'confirmed', actionNames: ['assign', 'cancel'] });

  const assignment = {
    driverId: (await stack.createDriver()).id,
    sequence: 3,
    scheduledDate: await stack.office.getDate(1),
  };
  await sendAction(booking, 'assign', assignment);
  await assertListedBooking(booking, {
    ...assignment,
    status: 'assigned',
    actionNames: ['reassign', 'cancel'],
  });

  const driverId = (await stack.createDriver()).id;
  await sendAction(booking, 'reassign', { ...assignment, driverId, sequence: '' });
  await assertListedBooking(booking, { status: 'assigned', driverId, sequence: null });

  await sendAction(booking, 'cancel');
  assert.equal(await findListedBooking(booking), undefined);
});

test('a failed booking is listed with its reason and can be rebooked', async () => {
  const driver = await stack.createDriver();
  const booking = await stack.createBooking({ status: 'failed', driver });
  await assertListedBooking(booking, { failReason: 'customer_absent', actionNames: ['rebook'] });

  const scheduledDate = await stack.office.getDate(2);
  await sendAction(booking, 'rebook', { driverId: driver.id, sequence: '1', scheduledDate });
  await assertListedBooking(booking, { status: 'assigned', failReason: null, scheduledDate });
});

test("a refused write returns the database's message and changes nothing", async () => {
  const booking = await stack.createBooking({
    status: 'out_for_delivery',
    driver: await stack.createDriver(),
  });
  const { status, body } = await sendAction(booking, 'cancel');
  assert.equal(status, 409);
  assert.match(body.message, new RegExp(`${booking.number}: staff cannot change status`));
  await assertListedBooking(booking, { status: 'out_for_delivery', actionNames: ['reassign'] });
});

test('an unknown booking or action is refused', async () => {
  assert.equal((await sendAction({ number: "' OR true --" }, 'cancel')).status, 404);
  assert.equal((await sendAction({ number: 'B-000001' }, 'deliver')).status, 400);
});

test('a push is listed with its recipient', async () => {
  const customer = await stack.createCustomer({ name: 'Mitali Sen' });
  await readSuccessBody(
    customer.api.put('/device-token', { token: 'device-token-of-mitali', platform: 'android' }),
  );
  await stack.createBooking({ customer, status: 'confirmed' });
  const { name, title } = await waitUntil(async () => (await getState()).pushes[0]);
  assert.deepEqual({ name, title }, { name: 'Mitali Sen', title: 'Booking confirmed' });
});

test('a request from another site or for another host is refused', async () => {
  const { port } = new URL(stack.consoleUrl);
  const foreignHeaderSets = [
    { host: `other.test:${port}` },
    { origin: 'http://other.test' },
    { origin: 'null' },
    { origin: stack.server.url },
    { 'sec-fetch-site': 'cross-site' },
    { 'sec-fetch-site': 'same-site' },
  ];
  for (const headers of foreignHeaderSets) {
    assert.equal(await getResponseStatus('GET', '/state', headers), 403);
    assert.equal(await getResponseStatus('POST', '/bookings/B-000001/cancel', headers), 403);
  }
});

test('localhost is accepted as the host, and a link on another site opens the page', async () => {
  const host = `localhost:${new URL(stack.consoleUrl).port}`;
  assert.equal(await getResponseStatus('GET', '/state', { host }), 200);
  assert.equal(await getResponseStatus('GET', '/', { 'sec-fetch-site': 'cross-site' }), 200);
});
