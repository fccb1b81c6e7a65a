import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { connectLiveClient } from '../../../dev/testing/liveClient.js';
import { waitUntil } from '../../../dev/testing/waitUntil.js';
import { connectDevice, flushSignals } from '../live/liveSupport.js';
import { prepareBookingWrite } from './bookingWrite.js';
import { startProcessStack, startServerProcess } from '../../../dev/testing/serverProcess.js';

const stack = await startProcessStack();
const secondServer = await startServerProcess(stack);
const apiUrls = [stack.server.url, secondServer.url];
after(async () => {
  await secondServer.close();
  await stack.close();
});

test('a write and a sign-out through one instance reach a socket on the other', async () => {
  const customer = await stack.createCustomer();
  const client = await connectLiveClient(secondServer.url, customer.token);

  await stack.createAddress(customer);
  await client.waitForMessage(({ resources }) => resources?.includes('addresses'));

  await customer.api.post('/auth/sign-out');
  assert.equal(await client.closeCode, 4401);
});

test('each push reaches each device once, whichever instance holds its socket', async () => {
  const customer = await stack.createCustomer();
  const booking = await stack.createBooking({ customer });
  const devices = await Promise.all(
    apiUrls.map(async (url) => connectDevice(url, await stack.signInUser(customer))),
  );
  const dates = [await stack.office.getDate(2), await stack.office.getDate(3)];

  for (let index = 0; index < 30; index += 1) {
    await stack.office.updateBooking(booking, { scheduled_date: dates[index % 2] });
  }
  await waitUntil(() => devices.every((device) => device.listPushes().length >= 30));
  await flushSignals(stack, devices);

  const rows = await stack.office.query('SELECT id FROM notifications WHERE user_id = $1', [customer.id]);
  for (const device of devices) {
    const notificationIds = device.listPushes().map((push) => push.data.notificationId);
    assert.deepEqual(notificationIds.sort(), rows.map((row) => row.id).sort());
  }
});

test('a request repeated on both instances at once is stored once', async () => {
  const write = await prepareBookingWrite(stack);
  const responses = await Promise.all([...apiUrls, ...apiUrls].map((url) => write.sendRequest(url)));
  for (const response of responses) await write.assertStoredOnce(response);
});
