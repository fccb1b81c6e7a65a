import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { waitUntil } from '../../../dev/testing/waitUntil.js';
import { readSignInCode, startScriptedSmtpServer } from '../support/scriptedSmtpServer.js';
import { startProcessStack } from '../../../dev/testing/serverProcess.js';

const smtp = await startScriptedSmtpServer();
const stack = await startProcessStack({ SMTP_URL: `smtp://${smtp.host}` });
after(() => Promise.all([stack.close(), smtp.close()]));
afterEach(() => (smtp.handlers = {}));

const requestCode = ({ phone }) => stack.publicApi.post('/auth/request-code', { phone });
const refuseStep = () => Promise.reject(new Error('Refused'));

function assertSmsUnavailable({ status, body }) {
  assert.deepEqual([status, body.code], [503, 'sms_unavailable']);
}

for (const handlerName of ['onConnect', 'onRcptTo', 'onMessage']) {
  test(`a refusal at ${handlerName} answers 503, uses no request and voids no code`, async () => {
    const customer = await stack.createCustomer();
    await requestCode(customer);
    const code = readSignInCode(smtp.acceptedMessages.at(-1));

    smtp.handlers = { [handlerName]: refuseStep };
    for (let index = 0; index < 5; index += 1) assertSmsUnavailable(await requestCode(customer));
    smtp.handlers = {};

    assert.equal((await stack.publicApi.post('/auth/verify', { phone: customer.phone, code })).status, 200);
    assert.equal((await requestCode(customer)).status, 204);
  });
}

test('more hanging sends than database connections end in 503 while other requests are served', async () => {
  const customers = await Promise.all(Array.from({ length: 12 }, () => stack.createCustomer()));
  let hangingCount = 0;
  smtp.handlers = { onRcptTo: () => new Promise(() => (hangingCount += 1)) };
  const codeResponses = customers.map(requestCode);
  await waitUntil(() => hangingCount === customers.length);

  const writeResponse = customers[0].api.patch('/me', { name: 'Asha Roy' });

  assert.equal((await Promise.race([writeResponse, ...codeResponses])).status, 200);
  (await Promise.all(codeResponses)).forEach(assertSmsUnavailable);
});

test('a gateway that is not listening answers 503', async () => {
  await smtp.close();
  assertSmsUnavailable(await requestCode(await stack.createCustomer()));
});
