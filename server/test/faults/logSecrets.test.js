import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createHttpClient } from '../../../dev/testing/httpClient.js';
import { connectLiveClient } from '../../../dev/testing/liveClient.js';
import { readSignInCode, startScriptedSmtpServer } from '../support/scriptedSmtpServer.js';
import { startProcessStack } from '../../../dev/testing/serverProcess.js';

test('the log reports failures without any token, code or secret', async (context) => {
  const smtp = await startScriptedSmtpServer();
  const stack = await startProcessStack({
    SMTP_URL: `smtp://gateway:smtp-password@${smtp.host}?logger=true&debug=true`,
    SMS_SUBJECT: 'subject-password',
  });
  context.after(() => Promise.all([stack.close(), smtp.close()]));
  const { publicApi, server } = stack;
  const { phone } = await stack.createCustomer();

  await publicApi.post('/auth/request-code', { phone });
  const code = readSignInCode(smtp.acceptedMessages[0]);
  await publicApi.post('/auth/verify', { phone, code, unknownField: code });
  const { token } = (await publicApi.post('/auth/verify', { phone, code })).body;
  const api = createHttpClient(server.url, token);
  await api.get(`/missing?token=${token}`);
  await connectLiveClient(server.url, token);

  let refusedCode;
  smtp.handlers.onMessage = (source) => {
    refusedCode = readSignInCode(source);
    throw new Error(`Refused subject-password ${refusedCode}`);
  };
  await publicApi.post('/auth/request-code', { phone });

  // PostgreSQL quotes the failing row in the error's detail.
  await stack.office.query('ALTER TABLE device_tokens ADD CHECK (false)');
  await api.put('/device-token', { token: 'device-token-value', platform: 'ios' });

  server.proxy.startOutage();
  await api.get('/me');
  server.child.kill('SIGTERM');
  assert.equal(await server.exitCode, 0);

  // These fields can contain any six digits.
  const log = server.getOutput().replace(/"(time|pid|hostname)":[^,]+/g, '');
  for (const errorCode of ['sms_unavailable', 'internal_error', 'database_unavailable']) {
    assert.ok(log.includes(errorCode), `The log lacks ${errorCode}`);
  }
  const passwords = ['smtp-password', 'subject-password', stack.environment.CODE_HASH_SECRET];
  for (const secret of [token, code, refusedCode, 'device-token-value', ...passwords]) {
    assert.ok(!log.includes(secret), `The log contains ${secret}`);
  }
});
