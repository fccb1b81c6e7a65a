import { expect, test } from './driverFixtures.js';
import { expectRows, openCompletionForm } from './driverFlows.js';

const PARSED_AMOUNTS = [
  ['1800', '₹1,800'],
  ['1,800', '₹1,800'],
  ['₹ 1,800.50', '₹1,800.50'],
  ['1800,50', '₹1,800.50'],
  ['0', '₹0'],
  ['1140.10', '₹1,140.10'],
];

const REFUSED_AMOUNTS = [
  ['1.800', 'Use at most 2 digits after the decimal point.'],
  ['-5', 'The amount can’t be less than 0.'],
  ['', 'Enter the amount collected.'],
];

test('the cash amount follows the quantities until it is edited, and a difference is confirmed', async ({
  openApp,
  driver,
  createStop,
}) => {
  const stop = await createStop('out_for_delivery');
  const app = await openApp(driver, { viewport: { width: 320, height: 568 } });
  const amountField = app.getField('Cash collected');
  await openCompletionForm(app, stop);
  await expect(app.page.getByTestId('stepper-value')).toHaveText(['2', '0']);
  await expect(app.getButton('Increase Refill 14.2 kg')).toBeDisabled();
  await app.pressButton('Submit');
  await expect(app.getText('Choose how the customer paid.')).toBeInViewport();

  await app.selectOption('Cash');
  await expect(amountField).toHaveValue('1800');
  await expect(amountField).toBeInViewport({ ratio: 1 });
  await app.pressButton('Decrease Refill 14.2 kg');
  await expect(amountField).toHaveValue('900');
  await amountField.fill('1000');
  await app.pressButton('Increase Refill 14.2 kg');
  await app.pressButton('Increase Empties collected');
  await app.pressButton('Submit');
  await expect(app.getValue('Short by', '₹800')).toBeVisible();
  await app.pressButton('Change amount');
  await app.pressButton('Decrease Refill 14.2 kg');
  await app.pressButton('Submit');
  await expect(app.getValue('Over by', '₹100')).toBeVisible();
  await app.pressButton('Yes, record ₹1,000');

  await expectRows(app, ['Delivered · 1', stop]);
  expect((await driver.api.get(`/bookings/${stop.id}`)).body).toMatchObject({
    paymentMode: 'cash',
    collectedAmount: 100000,
    emptiesCollected: 1,
    items: [{ deliveredQty: 1 }],
  });
});

test('the cash amount is read as people type it, or refused with the cause', async ({
  openApp,
  driver,
  createStop,
}) => {
  const stop = await createStop('out_for_delivery');
  const app = await openApp(driver);
  async function submitAmount(text) {
    await app.getField('Cash collected').fill(text);
    await app.pressButton('Submit');
  }
  await openCompletionForm(app, stop);
  // With ₹900 due every case differs, so the confirmation shows the parsed amount.
  await app.pressButton('Decrease Refill 14.2 kg');
  await app.selectOption('Cash');

  for (const [text, expectedMessage] of REFUSED_AMOUNTS) {
    await submitAmount(text);
    await expect(app.getText(expectedMessage)).toBeVisible();
  }
  for (const [text, expectedAmount] of PARSED_AMOUNTS) {
    await submitAmount(text);
    await expect(app.getValue('You entered', expectedAmount)).toBeVisible();
    await app.pressButton('Change amount');
  }

  await app.pressButton('Submit');
  await app.pressButton('Yes, record ₹1,140.10');
  await expectRows(app, ['Delivered · 1', stop]);
  expect((await driver.api.get(`/bookings/${stop.id}`)).body.collectedAmount).toBe(114010);
});

test('delivering nothing suggests a failure, and the attempt after a rebook starts empty', async ({
  stack,
  openApp,
  driver,
  createStop,
}) => {
  const stop = await createStop('out_for_delivery');
  const app = await openApp(driver);
  await openCompletionForm(app, stop);
  await app.pressButton('Decrease Refill 14.2 kg');
  await app.pressButton('Decrease Refill 14.2 kg');
  await expect(app.getButton('Could not deliver')).toBeVisible();
  await app.selectOption('None');
  await app.pressButton('Submit');
  await expect(app.sheet).toContainText('No cylinders delivered?');
  await app.pressButton('Could not deliver');
  await app.selectOption('Other');
  await app.pressButton('Submit');
  const noteError = app.getText('Add a note that says what happened.');
  await expect(noteError).toBeVisible();
  await app.selectOption('Refused');
  await expect(noteError).toBeHidden();
  await app.pressButton('Submit');
  await expectRows(app, ['Failed · 1', stop]);
  await expect(app.getButton('Review entry')).toBeHidden();

  await stack.office.updateBooking(stop, { status: 'assigned' });
  await stack.recordTransition(driver, stop, 'out_for_delivery');
  await expectRows(app, ['Out for delivery · 1', stop]);
  await openCompletionForm(app, stop);
  await expect(app.getValue('Amount due', '₹1,800')).toBeVisible();
  await expect(app.getByRole('radio', 'None')).not.toBeChecked();
  await app.selectOption('Cash');
  await app.selectOption('Prepaid / online');
  await app.pressButton('Submit');
  await expectRows(app, ['Delivered · 1', stop]);
  expect((await driver.api.get(`/bookings/${stop.id}`)).body).toMatchObject({
    paymentMode: 'prepaid',
    collectedAmount: null,
  });
});
