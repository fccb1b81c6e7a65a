import { getBookingCard, openBooking } from '../support/flows.js';
import { expect, test } from './driverFixtures.js';
import { expectCounts, expectRows, submitCashDelivery } from './driverFlows.js';

test('the profile follows the driver and the office through a whole shift', async ({
  stack: { office },
  openApp,
  driver,
  otherDriver,
  createStop,
}) => {
  const app = await openApp(driver);
  await app.selectTab('Profile');
  await expect(app.getByRole('heading', 'Today · Wed, 10 Mar')).toBeVisible();
  await expect(app.getText('No stops on this day')).toBeVisible();
  await expect(app.getValue('Vehicle number', 'WB 02 AB 1234')).toBeVisible();

  const paidStop = await createStop('out_for_delivery');
  const failedStop = await createStop('assigned');
  const cancelledStop = await createStop('assigned');
  const reassignedStop = await createStop('assigned');
  await expectCounts(app, { assigned: 4 });
  await office.updateBooking(cancelledStop, { status: 'cancelled' });
  await expectCounts(app, { assigned: 3 });
  await office.updateBooking(reassignedStop, { driver_id: otherDriver.id });
  await expect(app.getText('2 of 2 left')).toBeVisible();

  await app.selectTab('Deliveries');
  await submitCashDelivery(app, paidStop);
  await openBooking(app, failedStop);
  await app.pressButton('Start delivery');
  await app.pressButton('Could not deliver');
  await app.selectOption('Customer absent');
  await app.pressButton('Submit');
  await app.selectTab('Profile');
  await expectCounts(app, { assigned: 2, delivered: 1, failed: 1 });
  await expect(app.getText('All done: 1 delivered, 1 failed')).toBeVisible();
  await expect(app.getValue('Cash collected', '₹1,800')).toBeVisible();
  await expect(app.getText('Still to deliver')).toBeHidden();

  await office.updateBooking(failedStop, { status: 'assigned' });
  await expectCounts(app, { assigned: 2, delivered: 1 });
  await expect(app.getByRole('img', '1 delivered, 0 failed, 1 remaining')).toBeVisible();
  await office.updateBooking(paidStop, { collected_amount: 90050, empties_collected: 2 });
  await expect(app.getValue('Cash collected', '₹900.50')).toBeVisible();
  await expect(app.getValue('Empties collected', 2)).toBeVisible();

  await office.updateRow('users', driver.id, { name: 'Ravi Kumar' });
  await expect(app.getText('Ravi Kumar')).toBeVisible();
  await office.query('UPDATE driver_info SET vehicle_number = NULL');
  await expect(app.getValue('Vehicle number', 'Not assigned')).toBeVisible();
});

test('each count opens exactly its stops, and a line accounts for a reassigned failure', async ({
  stack,
  openApp,
  driver,
  otherDriver,
  createStop,
}) => {
  const remainingRows = ['To deliver · 1', await createStop('assigned')];
  const deliveredRows = ['Delivered · 1', await createStop('delivered')];
  const failedRows = ['Failed · 1', await createStop('failed')];
  const allRows = [...remainingRows, ...deliveredRows, ...failedRows];
  await stack.office.updateBooking(await createStop('failed'), {
    status: 'assigned',
    driver_id: otherDriver.id,
  });
  const app = await openApp(driver);
  const reassignedLine = app.getText(/^1 failed stop has gone to another driver/);
  async function pressCount(name) {
    await app.selectTab('Profile');
    await app.pressButton(name);
  }

  await app.pressButton('Next day');
  await pressCount('2 Failed');
  await expectRows(app, failedRows);
  await expect(reassignedLine).toBeVisible();
  await app.pressButton('Show all');
  await expectRows(app, allRows);

  await pressCount('1 Delivered');
  await expectRows(app, deliveredRows);
  await expect(reassignedLine).toBeHidden();

  await pressCount('4 Assigned');
  await expectRows(app, allRows);
  await expect(reassignedLine).toBeVisible();
});

test('To hand in adds up from its rows, and Still to deliver lists the load', async ({
  stack,
  openApp,
  driver,
  createStop,
}) => {
  const productId = stack.product.id;
  const smallProduct = await stack.office.insertRow('products', {
    name: 'Small',
    size_kg: 5,
    unit_price: 40000,
  });
  const fullStop = await createStop('delivered', { outcome: { emptiesCollected: 2 } });
  const partialStop = await createStop('delivered', {
    outcome: { items: [{ productId, deliveredQty: 1 }], collectedAmount: 90050 },
  });
  const prepaidStop = await createStop('delivered', { outcome: { paymentMode: 'prepaid' } });
  await createStop('failed');
  await createStop('out_for_delivery');
  await createStop('assigned', {
    items: [
      { productId, qty: 1 },
      { productId: smallProduct.id, qty: 4 },
    ],
  });
  const app = await openApp(driver);
  async function expectTotals() {
    await expect(app.getValue('Cash collected', '₹2,700.50')).toBeVisible();
    await expect(app.getValue('Empties collected', 4)).toBeVisible();
    await expect(app.getValue('Cylinders delivered', 5)).toBeVisible();
  }

  await expect(getBookingCard(app, partialStop)).toContainText('1 of 2 delivered');
  await app.selectTab('Profile');
  await expect(app.getValue('Refill 14.2 kg', 3)).toBeVisible();
  await expect(app.getValue('Small 5 kg', 4)).toBeVisible();
  await expect(app.getValue('Cylinders in all', 7)).toBeVisible();
  await expectTotals();

  await app.pressButton(/^To hand in/);
  await expect(getBookingCard(app, fullStop)).toContainText(/₹1,800.*2 empties collected · 2 delivered/);
  await expect(getBookingCard(app, partialStop)).toContainText(/₹900\.50.*1 empty collected · 1 delivered/);
  await expect(getBookingCard(app, prepaidStop)).toContainText(
    /₹0.*Prepaid.*1 empty collected · 2 delivered/,
  );
  await expect(app.getButton(/B-\d+/)).toHaveCount(3);
  await expectTotals();
  await openBooking(app, partialStop);
});

test('Yesterday shows the previous day’s counts, stops and cash', async ({
  stack,
  openApp,
  driver,
  createStop,
}) => {
  const deliveredStop = await createStop('delivered');
  await createStop('assigned');
  await stack.clock.startAt('2027-03-11T08:00:00+05:30');
  await createStop('assigned');
  const app = await openApp(driver);
  await app.selectTab('Profile');
  await expect(app.getText('2 of 2 left, 1 overdue')).toBeVisible();

  await app.selectTab('Yesterday');
  await expectCounts(app, { assigned: 1, delivered: 1 });
  await app.pressButton(/^To hand in/);
  await expect(getBookingCard(app, deliveredStop)).toContainText('₹1,800');
  await expect(app.getByRole('heading', 'Yesterday · Wed, 10 Mar')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('1 Delivered');
  await expectRows(app, ['Delivered · 1', deliveredStop]);
  await app.pressButton('Back to today');
  await expect(app.getByRole('heading', 'To deliver · 2')).toBeVisible();
});
