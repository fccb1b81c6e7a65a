import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ADDRESS_FIELDS } from '../../../dev/testing/factories.js';
import { createHttpClient } from '../../../dev/testing/httpClient.js';
import { COMMIT_REPLY, prepareBookingWrite } from './bookingWrite.js';
import { startProcessStack, startServerProcess } from '../../../dev/testing/serverProcess.js';

/** Sends SIGKILL and returns the URL of a new process. */
async function restartServer(stack, context) {
  stack.server.child.kill('SIGKILL');
  await stack.server.exitCode;
  stack.server.proxy.close();
  const server = await startServerProcess(stack);
  context.after(() => server.close());
  return server.url;
}

test('bookings killed before and after their commits are each stored once after a retry', async (context) => {
  const stack = await startProcessStack();
  context.after(() => stack.close());
  const uncommittedWrite = await prepareBookingWrite(stack);
  const committedWrite = await prepareBookingWrite(stack);
  const failures = [];
  for (const [write, replyText] of [
    [uncommittedWrite, uncommittedWrite.note],
    [committedWrite, COMMIT_REPLY],
  ]) {
    const heldReply = stack.server.proxy.holdReply(replyText);
    failures.push(assert.rejects(write.sendRequest(), /fetch failed/));
    await heldReply;
  }

  const apiUrl = await restartServer(stack, context);

  await Promise.all(failures);
  assert.equal((await uncommittedWrite.listStoredBookings()).length, 0);
  assert.equal((await committedWrite.listStoredBookings()).length, 1);
  for (const write of [uncommittedWrite, committedWrite]) {
    await write.assertStoredOnce(await write.sendRequest(apiUrl));
  }
});

test('concurrent writers that retry through a SIGKILL store exactly what was acknowledged', async (context) => {
  const stack = await startProcessStack();
  context.after(() => stack.close());
  const customers = await Promise.all(Array.from({ length: 6 }, () => stack.createCustomer()));
  const acknowledgedIds = [];
  let restartedUrl;

  async function createAddresses(customer) {
    for (let index = 0; index < 15; index += 1) {
      const postAddress = (api) =>
        api.post('/addresses', ADDRESS_FIELDS, { 'idempotency-key': `form-${index}` });
      const { status, body } = await postAddress(customer.api).catch(async () =>
        postAddress(createHttpClient(await restartedUrl, customer.token)),
      );
      assert.equal(status, 201);
      if (acknowledgedIds.push(body.id) === 30) restartedUrl = restartServer(stack, context);
    }
  }
  await Promise.all(customers.map(createAddresses));

  const rows = await stack.office.query('SELECT id, is_default FROM addresses');
  assert.deepEqual(rows.map((row) => row.id).sort(), acknowledgedIds.sort());
  assert.equal(rows.filter((row) => row.is_default).length, customers.length);
});
