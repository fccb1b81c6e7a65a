import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../../../dev/testing/waitUntil.js';
import { createSmsSender } from '../../src/auth/smsSender.js';
import { parseConfigWith } from '../startup/environment.js';
import { startScriptedSmtpServer } from '../support/scriptedSmtpServer.js';

test('a send fails before 10 s, and its message is not delivered when the gateway resumes', async (context) => {
  const smtp = await startScriptedSmtpServer();
  context.after(() => smtp.close());
  const smsSender = createSmsSender(parseConfigWith({ SMTP_URL: `smtp://${smtp.host}` }).sms);
  const heldStep = new Promise((resolve) => (smtp.handlers.onRcptTo = () => new Promise(resolve)));

  const timeout = new AbortController();
  const timeoutSpy = context.mock.method(AbortSignal, 'timeout', () => timeout.signal);

  const sendResult = smsSender.sendCode({ phone: '+919830000001', code: '123456' });
  const resumeGateway = await heldStep;
  timeout.abort();

  assert.ok(timeoutSpy.mock.calls[0].arguments[0] < 10_000);
  await assert.rejects(sendResult, /SMTP send failed/);
  resumeGateway();
  await waitUntil(() => smtp.countConnections() === 0);
  assert.deepEqual(smtp.acceptedMessages, []);
});
