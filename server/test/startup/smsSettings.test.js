import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import nodemailer from 'nodemailer';
import { startSmsGateway } from '../../../dev/fakes/smsGateway.js';
import { buildTransportUrl, createSmsSender } from '../../src/auth/smsSender.js';
import { readSignInCode, startScriptedSmtpServer } from '../support/scriptedSmtpServer.js';
import { parseConfigWith } from './environment.js';

const gateway = await startSmsGateway();
after(() => gateway.close());

/** Creating a transport opens no connection. */
function getTlsOptions(smtpUrl) {
  const { requireTLS, ignoreTLS, opportunisticTLS, tls } = nodemailer.createTransport(
    buildTransportUrl(smtpUrl),
  ).options;
  return { requireTLS, ignoreTLS, opportunisticTLS, tls };
}

async function sendCode(variables, carrier) {
  const { sms } = parseConfigWith({ SMTP_URL: gateway.url, ...variables });
  await createSmsSender(sms).sendCode({ phone: '+919876543210', carrier, code: '012345' });
  return gateway.messages.at(-1);
}

test('TLS is required off loopback, whatever SMTP_URL says, with the default certificate check', () => {
  for (const url of [
    'smtp://relay.invalid:587',
    'smtps://relay.invalid?secure=false',
    'smtp://relay.invalid?requireTLS=false&ignoreTLS=true&opportunisticTLS=true',
    'smtp://127.0.0.1.relay.invalid',
    'smtp://localhost:password@relay.invalid',
  ]) {
    assert.deepEqual(
      getTlsOptions(url),
      { requireTLS: true, ignoreTLS: false, opportunisticTLS: false, tls: undefined },
      url,
    );
  }
});

test('TLS is not required on loopback', () => {
  for (const host of ['127.0.0.1:25', 'localhost', '[::1]']) {
    assert.equal(getTlsOptions(`smtp://${host}`).requireTLS, false, host);
  }
});

test('a loopback relay that takes a password only over TLS is reached, whatever its certificate', async (context) => {
  for (const scheme of ['smtp', 'smtps']) {
    const relay = await startScriptedSmtpServer({
      secure: scheme === 'smtps',
      authOptional: false,
      allowInsecureAuth: false,
      disabledCommands: [],
    });
    context.after(() => relay.close());
    await sendCode({ SMTP_URL: `${scheme}://gas:password@${relay.host}` });
    assert.deepEqual(relay.acceptedMessages.map(readSignInCode), ['012345']);
  }
});

test('each placeholder of the gateway template gives its form of the phone number', async () => {
  const localParts = { national: '9876543210', digits: '919876543210', e164: '+919876543210' };
  for (const [placeholder, localPart] of Object.entries(localParts)) {
    const message = await sendCode({ SMS_GATEWAY_TEMPLATE: `{${placeholder}}@sms.test` });
    assert.equal(message.to, `${localPart}@sms.test`);
  }
});

test('the sender, subject and message follow their variables', async () => {
  const { from, subject, text } = await sendCode({
    SMS_FROM: 'Hooghly Gas <codes@gas.test>',
    SMS_SUBJECT: 'gateway-password',
    SMS_MESSAGE_TEMPLATE: 'OTP {code} - HGS',
  });
  assert.deepEqual([from, subject, text], ['codes@gas.test', 'gateway-password', 'OTP 012345 - HGS']);
});

test('a carrier selects its template in any letter case, and fails without one', async () => {
  const variables = { SMS_GATEWAY_TEMPLATE_Vodafone_Idea: '{national}@vi.test' };
  assert.equal((await sendCode(variables, ' vodafone IDEA')).to, '9876543210@vi.test');
  await assert.rejects(sendCode(variables, 'Jio'), /SMS_GATEWAY_TEMPLATE_JIO is not set/);
});
