import { getBookingCard, openBooking } from '../support/flows.js';
import { expect, test } from './driverFixtures.js';
import { expectCounts, expectRows } from './driverFlows.js';

test('Deliveries groups and orders the stops of the selected date', async ({
  stack,
  openApp,
  driver,
  createStop,
}) => {
  const unsequencedStop = await createStop('assigned');
  const tenthStop = await createStop('assigned', { sequence: 10 });
  const secondStop = await createStop('assigned', { sequence: 2 });
  const startedStop = await createStop('out_for_delivery', { sequence: 11 });
  const laterStop = await createStop('assigned', { preferredDate: await stack.office.getDate(5) });
  const app = await openApp(driver);
  const todayRows = [
    'Out for delivery · 1',
    startedStop,
    'To deliver · 3',
    secondStop,
    tenthStop,
    unsequencedStop,
  ];
  await expectRows(app, todayRows);
  await expect(getBookingCard(app, secondStop)).toContainText(/Asha Sen.*Ballygunge.*Refill/);

  await app.pressButton('Previous day');
  await expect(app.getText('No deliveries assigned.')).toBeVisible();
  await app.pressButton('Yesterday · Tue, 9 Mar, choose a date');
  await app.getField('Date').fill('2027-03-15');
  await app.pressButton('Done');
  await expectRows(app, ['To deliver · 1', laterStop]);
  await app.pressButton('Back to today');
  await expectRows(app, todayRows);
});

test('a failure rebooked for tomorrow stays failed today, and asks before an early start', async ({
  stack,
  openApp,
  driver,
  createStop,
}) => {
  const stop = await createStop('failed');
  await stack.office.updateBooking(stop, { status: 'assigned', scheduled_date: '2027-03-11' });
  const app = await openApp(driver);
  await expectRows(app, ['Failed · 1', stop]);
  await expect(getBookingCard(app, stop)).toContainText('Rebooked: Thu, 11 Mar');
  await app.pressButton('Next day');
  await expectRows(app, ['To deliver · 1', stop]);

  await openBooking(app, stop);
  await app.pressButton('Start delivery');
  await expect(app.sheet).toContainText('It’s due on Thu, 11 Mar.');
  await app.pressButton('Start it today');
  await expect(app.getButton('Mark delivered')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getText('No deliveries assigned.')).toBeVisible();
  await app.selectTab('Profile');
  await expectCounts(app, { assigned: 1, failed: 0 });
});

test('after an offline restart each of today’s stops opens, and its call buttons dial', async ({
  stack,
  openApp,
  driver,
  createStop,
}) => {
  const customer = await stack.createCustomer({ alt_phone: '+919830077777' });
  const address = await stack.createAddress(customer, {
    contactName: 'Mira Sen',
    contactPhone: '98300 88888',
  });
  const contactStop = await createStop('assigned', { customer, address });
  const otherStops = [
    await createStop('out_for_delivery'),
    await createStop('delivered'),
    await createStop('failed'),
  ];
  const app = await openApp(driver);
  await expect(getBookingCard(app, contactStop)).toBeVisible();
  await app.setOffline(true);
  await app.restartApp('"dayStatus"');

  for (const stop of otherStops) {
    await openBooking(app, stop);
    await expect(app.getValue('Estimated total', '₹1,800')).toBeVisible();
    await expect(app.getButton('Open in maps')).toBeEnabled();
    await expect(app.getButton('Add note')).toBeDisabled();
    await app.pressButton('Back');
  }

  const dialledUrls = await app.page.evaluateHandle(() => {
    const urls = [];
    window.navigation.addEventListener('navigate', (event) => {
      urls.push(event.destination.url);
      event.preventDefault();
    });
    return urls;
  });
  await openBooking(app, contactStop);
  for (const name of ['Call Asha Sen', 'Call Mira Sen', 'Call alternate phone']) await app.pressButton(name);
  await expect
    .poll(() => dialledUrls.jsonValue())
    .toEqual([`tel:${customer.phone}`, 'tel:+919830088888', 'tel:+919830077777']);
});

test('assigning 50 stops at once refetches the list at most twice', async ({
  stack,
  openApp,
  driver,
  createStop,
}) => {
  for (let count = 0; count < 50; count += 1) await createStop('confirmed');
  const app = await openApp(driver);
  await expect(app.getText('No deliveries assigned.')).toBeVisible();
  // Once this stop shows, the socket is open and its initial refetch is over.
  await expect(getBookingCard(app, await createStop('assigned'))).toBeVisible();
  let refetchCount = 0;
  app.page.on('request', (request) => {
    if (request.url().includes('/driver/deliveries')) refetchCount += 1;
  });

  await stack.office.query(
    "UPDATE bookings SET status = 'assigned', driver_id = $1 WHERE status = 'confirmed'",
    [driver.id],
  );
  await expect(app.getByRole('heading', 'To deliver · 51')).toBeVisible();
  await expect(app.getButton('Notifications, 51 unread')).toBeVisible();
  expect([1, 2]).toContain(refetchCount);
});
