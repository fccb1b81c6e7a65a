import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import AxeBuilder from '@axe-core/playwright';
import { chromium, expect as baseExpect } from '@playwright/test';
import { findChromiumPath } from '../chromium.js';
import { TEST_LOGINS } from '../seed/testLogins.js';
import { PREVIEW_URL, startConsoleStack } from './consoleStack.js';

const expect = baseExpect.configure({ timeout: 30_000 });

let stack, browser, page;

before(async () => {
  stack = await startConsoleStack();
  browser = await chromium.launch({ executablePath: findChromiumPath() });
  page = await (await browser.newContext()).newPage();
  await page.goto(stack.consoleUrl);
});

after(async () => {
  await browser?.close();
  await stack.close();
});

const getBookingItem = ({ number }) => page.locator('#bookings li', { hasText: number });

test('a test login links to the app in a new tab, and its code appears without a reload', async () => {
  const { phone, name } = TEST_LOGINS.newCustomer;
  await stack.createCustomer({ phone, name });
  const link = page.locator('#logins li', { hasText: name }).getByRole('link');
  await expect(link).toHaveAttribute('href', PREVIEW_URL);
  await expect(link).toHaveAttribute('target', '_blank');
  await expect(link).toHaveAttribute('rel', 'noopener');

  await stack.publicApi.post('/auth/request-code', { phone });
  const [{ code }] = stack.smsGateway.listMessages(phone);
  await expect(page.locator('#codes li', { hasText: name })).toContainText(code);
});

test('an update keeps the values and focus of a half-filled assignment', async () => {
  const driver = await stack.createDriver();
  const booking = await stack.createBooking();
  const item = getBookingItem(booking);
  await item.getByRole('button', { name: 'Confirm' }).click();
  await item.getByLabel('Driver').selectOption(driver.id);
  await item.getByLabel('Stop').pressSequentially('1');

  const scheduledDate = await stack.office.getDate(3);
  await stack.createDriver({ name: 'Abir Pal' });
  await stack.createBooking();
  await stack.office.updateBooking(booking, { scheduled_date: scheduledDate });
  await expect(item.getByLabel('Date')).toHaveValue(scheduledDate);

  await page.keyboard.type('2');
  await item.getByRole('button', { name: 'Assign' }).click();
  await expect(item).toContainText('Assigned');
  const rows = await stack.office.query('SELECT driver_id, sequence FROM bookings WHERE id = $1', [
    booking.id,
  ]);
  assert.deepEqual(rows, [{ driver_id: driver.id, sequence: 12 }]);
});

test("the database's refusal is shown at its booking", async () => {
  const item = getBookingItem(await stack.createBooking({ status: 'confirmed' }));
  await item.getByRole('button', { name: 'Assign' }).click();
  await expect(item.getByRole('alert')).toContainText('status assigned needs an active driver');
});

test("markup in a user's text is shown as text", async () => {
  const customer = await stack.createCustomer({ name: '<i>Asha</i>' });
  const address = await stack.createAddress(customer, { line1: '<i>Flat 3B</i>' });
  const item = getBookingItem(await stack.createBooking({ customer, address, note: '<i>Ring</i>' }));
  await expect(item).toContainText(/<i>Asha<\/i>.*<i>Flat 3B<\/i>.*<i>Ring<\/i>/s);
});

test('the page has no accessibility violation', async () => {
  const booking = await stack.createBooking({ status: 'failed', driver: await stack.createDriver() });
  await expect(getBookingItem(booking)).toContainText('Customer absent');
  assert.deepEqual((await new AxeBuilder({ page }).analyze()).violations, []);
});
