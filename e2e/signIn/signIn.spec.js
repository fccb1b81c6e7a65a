import { createHmac } from 'node:crypto';
import { expect, test } from '../support/fixtures.js';
import { requestCode } from '../support/flows.js';
import { failRequests, holdRequests } from '../support/network.js';

const UNREACHABLE_MESSAGE = /^We couldn’t reach the supplier/;

/** Replaces the random code that was sent to `user`. */
async function replaceCode(stack, { phone }, code) {
  const codeHash = createHmac('sha256', stack.environment.CODE_HASH_SECRET)
    .update(`${phone}:${code}`)
    .digest();
  await stack.office.query('UPDATE sign_in_codes SET code_hash = $2 WHERE phone = $1', [phone, codeHash]);
}

test('a number reaches the same phone however it is typed, five times an hour', async ({
  stack,
  openApp,
}) => {
  const customer = await stack.createCustomer({ phone: '+919876543210' });
  const otherCustomer = await stack.createCustomer({ phone: '+919198765432' });
  const app = await openApp();
  async function sendCode(input) {
    await app.getField('Mobile number').fill(input);
    await app.pressButton('Send code');
  }

  await sendCode('98765');
  await expect(app.getText('Enter one complete phone number. Check the digits.')).toBeVisible();
  const inputs = [
    '98765 43210',
    '098765-43210',
    '+91 98765 43210',
    '91 9876543210',
    '\u202a+91 98765 43210\u202c',
  ];
  for (const input of inputs) {
    await sendCode(input);
    await expect(app.getText('+91 98765 43210')).toBeVisible();
    await app.pressButton('Change number');
    await expect(app.getField('Mobile number')).toHaveValue(input);
  }

  await app.pressButton('Send code');
  const limitMessage = app.getText(/^Too many tries. Try again in (5\d|60) minutes.$/);
  await expect(limitMessage).toBeVisible();
  expect(stack.smsGateway.listMessages(customer.phone)).toHaveLength(5);

  await app.getField('Mobile number').fill('9198765432');
  await expect(limitMessage).toBeHidden();
  await app.getField('Mobile number').press('Enter');
  await expect(app.getText('+91 91987 65432')).toBeVisible();
  expect(stack.smsGateway.listMessages(otherCustomer.phone)).toHaveLength(1);
});

test('a code signs in on its sixth digit, typed or pasted', async ({ stack, openApp }) => {
  const cases = [
    { code: '012345', typedText: '01234', insertedText: '5' },
    { code: '123456', typedText: '', insertedText: '123 456' },
    { code: '654321', typedText: '', insertedText: 'Valid for 10 minutes: 654321 is your Fullflame code.' },
    { code: '654321', typedText: '65', insertedText: '654321' },
  ];
  const app = await openApp();
  for (const { code, typedText, insertedText } of cases) {
    const customer = await stack.createCustomer();
    await requestCode(app, stack, customer);
    await replaceCode(stack, customer, code);
    await expect(app.getField('Sign-in code')).toBeFocused();
    await app.page.keyboard.type(typedText);
    await expect(app.getButton('Sign in')).toBeDisabled();
    await app.page.keyboard.insertText(insertedText);
    await expect(app.getText('No active bookings.')).toBeVisible();

    await app.selectTab('Profile');
    await app.pressButton('Sign out');
    await app.pressButton('Yes, sign out');
  }
});

test('a code that is corrected during a slow verification is kept', async ({ stack, openApp }) => {
  const customer = await stack.createCustomer();
  const app = await openApp();
  await requestCode(app, stack, customer);
  await replaceCode(stack, customer, '123456');
  const releaseRequests = await holdRequests(app, /verify$/);
  await app.getField('Sign-in code').fill('123459');
  await expect(app.getButton('Sign in')).toHaveAttribute('aria-busy', 'true');
  await app.page.keyboard.press('Backspace');
  await app.page.keyboard.type('6');
  releaseRequests();

  await expect(app.getButton('Sign in')).not.toHaveAttribute('aria-busy', 'true');
  await expect(app.getField('Sign-in code')).toHaveValue('123456');
  await expect(app.getByRole('alert')).toBeHidden();
  await app.pressButton('Sign in');
  await expect(app.getText('No active bookings.')).toBeVisible();
});

test('five incorrect attempts or expiry void a code, and a new one can be requested at once', async ({
  stack,
  openApp,
}) => {
  const customer = await stack.createCustomer();
  const app = await openApp();
  const codeField = app.getField('Sign-in code');
  const getLastCode = () => stack.smsGateway.messages.at(-1).code;
  await requestCode(app, stack, customer);
  await replaceCode(stack, customer, '123456');
  for (const remainingAttemptsText of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await codeField.fill('000000');
    await expect(app.getText(`That code isn’t right. ${remainingAttemptsText} left.`)).toBeVisible();
    await expect(codeField).toBeEmpty();
  }
  await codeField.fill('000000');
  await expect(app.getText('Too many wrong tries. Request a new code.')).toBeVisible();
  await expect(codeField).not.toBeEditable();

  await app.pressButton('Resend code');
  await expect(codeField).toBeEditable();
  await stack.office.query('UPDATE sign_in_codes SET expires_at = now()');
  await codeField.fill(getLastCode());
  await expect(app.getText('This code can’t be used any more. Request a new one.')).toBeVisible();

  await app.pressButton('Resend code');
  await expect(codeField).toBeEditable();
  await codeField.fill(getLastCode());
  await expect(app.getText('No active bookings.')).toBeVisible();
});

test('a code can be resent 60 seconds after the previous one, and a failed resend can be retried', async ({
  stack,
  openApp,
}) => {
  const startTime = Date.now();
  const app = await openApp(null, { beforeLoad: (page) => page.clock.setFixedTime(startTime) });
  await requestCode(app, stack, await stack.createCustomer());
  await expect(app.getText('Resend in 60 s')).toBeVisible();
  await app.page.clock.setFixedTime(startTime + 59_999);
  await expect(app.getText('Resend in 1 s')).toBeVisible();
  await expect(app.getButton('Resend code')).toBeHidden();
  await app.page.clock.setFixedTime(startTime + 60_000);
  const restoreRequests = await failRequests(app, /^POST/);
  await app.pressButton('Resend code');
  await expect(app.getText(UNREACHABLE_MESSAGE)).toBeVisible();
  await app.getField('Sign-in code').fill('000000');
  await expect(app.getButton(/^Retry/)).toHaveText(['Retry sending', 'Retry']);

  restoreRequests();
  await app.pressButton('Retry sending');
  await expect(app.getText('Resend in 60 s')).toBeVisible();
  await expect(app.getText(UNREACHABLE_MESSAGE)).toHaveCount(0);
  expect(stack.smsGateway.messages).toHaveLength(2);
});

test('an unreachable server keeps the number and the code, with Retry', async ({ stack, openApp }) => {
  await stack.createCustomer({ phone: '+919876543210' });
  const app = await openApp();
  const restoreCodeRequests = await failRequests(app, /request-code$/);
  const restoreVerifications = await failRequests(app, /verify$/);
  await app.getField('Mobile number').fill('98765 43210');
  await app.pressButton('Send code');
  await expect(app.getText(UNREACHABLE_MESSAGE)).toBeVisible();
  restoreCodeRequests();
  await app.pressButton('Retry');

  await expect(app.getField('Sign-in code')).toBeVisible();
  await app.getField('Sign-in code').fill(stack.smsGateway.messages[0].code);
  await expect(app.getText(UNREACHABLE_MESSAGE)).toBeVisible();
  restoreVerifications();
  await app.pressButton('Retry');
  await expect(app.getText('No active bookings.')).toBeVisible();
});
