import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import os from 'node:os';
import { test } from 'node:test';
import dotenv from 'dotenv';
import pg from 'pg';
import { parseConfigWith, REQUIRED_VARIABLES } from './environment.js';

const INVALID_VALUES = {
  DATABASE_URL: ['mysql://127.0.0.1/gas', '127.0.0.1:5432', 'postgres://gas:un#encoded@127.0.0.1/gas'],
  HOST: ['http://127.0.0.1', '127.0.0.1:4000'],
  PORT: ['http', '-1', '65536', '80.5'],
  SMTP_URL: ['relay.invalid', 'https://relay.invalid', 'smtp:relay', 'smtp://gas:un#encoded@relay.invalid'],
  SMS_FROM: ['Hooghly Gas', 'Hooghly Gas <gas>'],
  SMS_GATEWAY_TEMPLATE: ['gas@sms.invalid', '{phone}@sms.invalid', '{digits}.sms.invalid'],
  SMS_GATEWAY_TEMPLATE_AIRTEL: ['gas@sms.invalid'],
  SMS_MESSAGE_TEMPLATE: ['Your code is {otp}'],
  CODE_HASH_SECRET: ['x'.repeat(31)],
  AUTH_RATE_LIMIT_PER_MINUTE: ['0', '1.5', 'none'],
  TRUST_PROXY: [
    'true',
    '*',
    '1',
    '0.0.0.0/0',
    '::/0',
    'loopback,0.0.0.0/1',
    '::ffff:0:0/96',
    'proxy.invalid',
  ],
};

for (const name of Object.keys(REQUIRED_VARIABLES)) {
  test(`an unset or blank ${name} is refused with its fix`, () => {
    for (const value of [undefined, '', ' ']) {
      const message = new RegExp(`^${name} is missing\\. Set it to (?!Invalid).+$`);
      assert.throws(() => parseConfigWith({ [name]: value }), { message });
    }
  });
}

for (const [name, values] of Object.entries(INVALID_VALUES)) {
  for (const value of values) {
    test(`${name}=${value} is refused with its fix and without its value`, () => {
      const pattern = new RegExp(`^${name} is invalid\\. Set it to (?!Invalid|Too ).+$`);
      assert.throws(
        () => parseConfigWith({ [name]: value }),
        ({ message }) => pattern.test(message) && !message.includes(value),
      );
    });
  }
}

test('optional variables have their defaults when unset or blank', () => {
  const { host, port, authRateLimitPerMinute, trustedProxies, sms } = parseConfigWith({});
  assert.deepEqual(
    [host, port, authRateLimitPerMinute, trustedProxies, sms.subject, sms.carrierTemplates.size],
    ['127.0.0.1', 4000, 60, ['loopback'], '', 0],
  );
  const blankVariables = { HOST: '', PORT: ' ', TRUST_PROXY: '', SMS_GATEWAY_TEMPLATE_JIO: ' ' };
  assert.deepEqual(parseConfigWith(blankVariables), parseConfigWith({}));
});

test('the usual forms of DATABASE_URL, HOST and TRUST_PROXY are accepted', () => {
  for (const url of ['postgresql://gas:a%23b@[::1]:5433/gas', 'postgres://gas@/gas?host=/run/postgresql']) {
    assert.equal(parseConfigWith({ DATABASE_URL: url }).databaseUrl, url);
  }
  for (const host of ['0.0.0.0', '::', 'localhost']) assert.equal(parseConfigWith({ HOST: host }).host, host);
  const { trustedProxies } = parseConfigWith({ TRUST_PROXY: '10.0.0.0/8, fd00::/8, ::1' });
  assert.deepEqual(trustedProxies, ['10.0.0.0/8', 'fd00::/8', '::1']);
});

test('the database user comes from DATABASE_URL, else PGUSER, else the operating system', (context) => {
  const [initialEnvironment, initialDefaultUser] = [process.env, pg.defaults.user];
  context.after(() => ([process.env, pg.defaults.user] = [initialEnvironment, initialDefaultUser]));
  // As when USER is unset.
  pg.defaults.user = undefined;
  const { username } = os.userInfo();
  for (const [url, pgUser, expectedUser] of [
    ['postgres://gas@127.0.0.1/gas', 'other', 'gas'],
    ['postgres:///gas?host=/run/postgresql&user=gas', 'other', 'gas'],
    ['postgres://127.0.0.1/gas', 'gas office', 'gas office'],
    ['postgres://127.0.0.1/gas', undefined, username],
    ['postgres:///gas?host=/run/postgresql', undefined, username],
  ]) {
    process.env = { ...initialEnvironment, PGUSER: pgUser };
    const { user, database } = new pg.Client(parseConfigWith({ DATABASE_URL: url }).databaseUrl);
    assert.deepEqual([user, database], [expectedUser, 'gas'], url);
  }
});

test('the default message is one ASCII line under 76 characters', () => {
  assert.match(parseConfigWith({}).sms.messageTemplate.replace('{code}', '123456'), /^[ -~]{1,75}$/);
});

test('.env.example lacks only the secret, and shows the real defaults', async () => {
  const text = await readFile(new URL('../../../.env.example', import.meta.url), 'utf8');
  assert.throws(() => parseConfigWith(dotenv.parse(text)), /CODE_HASH_SECRET is missing/);

  const allVariables = dotenv.parse(text.replace(/^# (?=\w+=)/gm, ''));
  const overrides = { ...allVariables, ...REQUIRED_VARIABLES, SMS_GATEWAY_TEMPLATE_AIRTEL: '' };
  assert.deepEqual(parseConfigWith(overrides), parseConfigWith({}));
  assert.ok(parseConfigWith({ ...allVariables, CODE_HASH_SECRET: 'x'.repeat(32) }));
});
