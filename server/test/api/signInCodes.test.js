import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { describe, it } from 'node:test';
import { createHttpClient } from '../../../dev/testing/httpClient.js';
import {
  assertInvalidFields,
  assertOutcome,
  assertOutcomeCounts,
  assertProperties,
} from '../support/assertions.js';
import { startCheckedStack } from '../support/checkedStack.js';
import { createSignInClient, getIncorrectCode } from '../support/signInClient.js';

const stack = await startCheckedStack({ instanceCount: 3 });
const { office, smsGateway, createCustomer, sendInParallel, startInstance } = stack;
const { requestCode, verifyCode, receiveCode } = createSignInClient(stack);

function backdateCodes(phone, interval) {
  return office.query(
    `UPDATE sign_in_codes SET created_at = created_at - $2::interval, expires_at = expires_at - $2::interval
     WHERE phone = $1`,
    [phone, interval],
  );
}

describe('requesting a code', () => {
  it('sends nothing for an unregistered, inactive or incomplete number', async () => {
    const messageCount = smsGateway.messages.length;
    assertOutcome(await requestCode('90000 00000'), '404 not_registered');
    assertOutcome(await requestCode((await createCustomer({ active: false })).phone), '404 not_registered');
    assertInvalidFields(await requestCode('98765'), ['phone']);
    assert.equal(smsGateway.messages.length, messageCount);
  });

  it('sends one short ASCII line and stores only a keyed hash', async () => {
    const { phone } = await createCustomer();
    const code = await receiveCode(phone);
    assert.match(smsGateway.listMessages(phone)[0].text, /^[ -~]{6,75}$/);
    const [row] = await office.query('SELECT * FROM sign_in_codes WHERE phone = $1', [phone]);
    const hmac = createHmac('sha256', stack.environment.CODE_HASH_SECRET).update(`${phone}:${code}`);
    assert.deepEqual(row.code_hash, hmac.digest());
    assert.ok(!Object.values(row).map(String).includes(code));
  });

  it("follows the carrier's gateway template, ignoring case, and the message settings", async () => {
    const api = createHttpClient(
      await startInstance({
        SMS_GATEWAY_TEMPLATE_AIRTEL: '{national}@airtel.test',
        SMS_GATEWAY_TEMPLATE_T_MOBILE: '{e164}@tmobile.test',
        SMS_MESSAGE_TEMPLATE: 'OTP {code} - HGAS',
        SMS_SUBJECT: 'Code',
      }),
    );
    for (const [phone, carrier, to] of [
      ['+919000000001', 'AirTel', '9000000001@airtel.test'],
      ['+919000000002', 'T-Mobile', '+919000000002@tmobile.test'],
      ['+919000000003', '', '919000000003@sms.fullflame.test'],
    ]) {
      await createCustomer({ phone, carrier });
      assertOutcome(await requestCode(phone, api), '204');
      const message = smsGateway.messages.at(-1);
      assertProperties(message, { to, subject: 'Code', text: `OTP ${message.code} - HGAS` });
    }
  });

  it('allows exactly five an hour, under parallel requests', async () => {
    const { phone } = await createCustomer();
    const responses = await sendInParallel(null, 12, (api) => requestCode(phone, api));
    assertOutcomeCounts(responses, { 204: 5, '429 rate_limited': 7 });
    assert.equal(smsGateway.listMessages(phone).length, 5);

    await backdateCodes(phone, '50 minutes');
    const retryAfterSeconds = Number((await requestCode(phone)).headers.get('retry-after'));
    assert.ok(retryAfterSeconds > 0 && retryAfterSeconds <= 600, `Retry-After is ${retryAfterSeconds}.`);
    await backdateCodes(phone, '10 minutes');
    assertOutcome(await requestCode(phone), '204');
  });

  it('uses no request and voids nothing when the send fails', async () => {
    const api = createHttpClient(await startInstance({}, { level: 'silent' }));
    const { id, phone } = await createCustomer();
    const code = await receiveCode(phone);
    await office.updateRow('users', id, { carrier: 'unconfigured' });
    for (let index = 0; index < 6; index += 1)
      assertOutcome(await requestCode(phone, api), '503 sms_unavailable');
    assertOutcome(await verifyCode(phone, code), '200');

    await office.updateRow('users', id, { carrier: null });
    const responses = await sendInParallel(null, 5, (client) => requestCode(phone, client));
    assertOutcomeCounts(responses, { 204: 4, '429 rate_limited': 1 });
  });
});

describe('a code', () => {
  it('expires after ten minutes', async () => {
    const { phone } = await createCustomer();
    const code = await receiveCode(phone);
    await backdateCodes(phone, '8 minutes');
    assertOutcome(await verifyCode(phone, getIncorrectCode(code)), '400 code_incorrect');
    await backdateCodes(phone, '2 minutes');
    assertOutcome(await verifyCode(phone, code), '400 code_void');
  });

  it('works once, under parallel requests', async () => {
    const { phone } = await createCustomer();
    const code = await receiveCode(phone);
    const responses = await sendInParallel(null, 6, (api) => verifyCode(phone, code, api));
    assertOutcomeCounts(responses, { 200: 1, '400 code_void': 5 });
  });

  it('is void after exactly five incorrect attempts, under parallel requests', async () => {
    const { phone } = await createCustomer();
    const code = await receiveCode(phone);
    const responses = await sendInParallel(null, 12, (api) => verifyCode(phone, getIncorrectCode(code), api));
    assertOutcomeCounts(responses, { '400 code_incorrect': 5, '400 code_void': 7 });
    assert.deepEqual(responses.flatMap(({ body }) => body.attemptsRemaining ?? []).sort(), [0, 1, 2, 3, 4]);
    assertOutcome(await verifyCode(phone, code), '400 code_void');
    assertOutcome(await verifyCode(phone, await receiveCode(phone)), '200');
  });

  it('works on the fifth attempt, and a malformed code is not an attempt', async () => {
    const { phone } = await createCustomer();
    const code = await receiveCode(phone);
    await sendInParallel(null, 4, (api) => verifyCode(phone, getIncorrectCode(code), api));
    assertInvalidFields(await verifyCode(phone, '123'), ['code']);
    assertOutcome(await verifyCode(phone, code), '200');
  });

  it('is replaced by a new code, and stays void after that one is used', async () => {
    const { phone } = await createCustomer();
    const oldCode = await receiveCode(phone);
    let newCode = oldCode;
    while (newCode === oldCode) newCode = await receiveCode(phone);
    assertOutcome(await verifyCode(phone, oldCode), '400 code_incorrect');
    assertOutcome(await verifyCode(phone, newCode), '200');
    assertOutcome(await verifyCode(phone, oldCode), '400 code_void');
  });

  it('does not work for another number', async () => {
    const code = await receiveCode((await createCustomer()).phone);
    assertOutcome(await verifyCode((await createCustomer()).phone, code), '400 code_void');
    assertOutcome(await verifyCode('90000 00000', code), '400 code_void');
  });
});

describe('the limit for each client address', () => {
  const sendFrom = (api, path, clientAddress) => api.post(path, {}, { 'x-forwarded-for': clientAddress });

  it('covers both sign-in calls and no other address or route', async () => {
    const api = createHttpClient(await startInstance({ AUTH_RATE_LIMIT_PER_MINUTE: '1' }));
    assertOutcome(await sendFrom(api, '/auth/request-code', '192.0.2.1'), '400 validation_failed');
    for (const path of ['/auth/request-code', '/auth/verify']) {
      const response = await sendFrom(api, path, '192.0.2.1');
      assertOutcome(response, '429 rate_limited');
      assert.match(response.headers.get('retry-after'), /^\d+$/);
    }
    assertOutcome(await sendFrom(api, '/auth/verify', '192.0.2.2'), '400 validation_failed');
    assertOutcome(await sendFrom(api, '/auth/sign-out', '192.0.2.1'), '401 unauthenticated');
  });

  it('ignores X-Forwarded-For from an untrusted peer', async () => {
    const api = createHttpClient(
      await startInstance({ AUTH_RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: '192.0.2.9' }),
    );
    await sendFrom(api, '/auth/verify', '192.0.2.1');
    assertOutcome(await sendFrom(api, '/auth/verify', '192.0.2.2'), '429 rate_limited');
  });
});
