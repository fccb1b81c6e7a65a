import { disableLiveUpdates, failRequests } from '../support/network.js';
import { expect, test } from './driverFixtures.js';
import { DAY_REQUEST, expectCounts, expectRows, submitCashDelivery } from './driverFlows.js';

const LONGEST_NAME = 'Venkatanarasimharajuvaripeta Subramaniam Chandrasekhar Mohan';

async function pullToRefresh({ page: { mouse } }) {
  await mouse.move(8, 100);
  await mouse.down();
  await mouse.move(8, 300, { steps: 4 });
  await mouse.up();
}

test('a failed load shows no counts, and a failed pull to refresh keeps the last ones', async ({
  openApp,
  driver,
  createStop,
}) => {
  await createStop('delivered');
  const app = await openApp(driver, {
    async beforeLoad(page) {
      await disableLiveUpdates(page);
      await page.route('**/driver/*', (route) => route.abort());
    },
  });
  await app.selectTab('Profile');
  await expect(app.getText(/couldn’t reach the supplier/)).toBeVisible();
  await expect(app.getButton(/^\d+ (Assigned|Delivered|Failed)$|To hand in/)).toHaveCount(0);
  await app.page.unroute('**/driver/*');
  await pullToRefresh(app);
  await expectCounts(app, { assigned: 1, delivered: 1 });

  await createStop('assigned');
  await pullToRefresh(app);
  await expectCounts(app, { assigned: 2, delivered: 1 });

  await failRequests(app, DAY_REQUEST);
  await pullToRefresh(app);
  await expect(app.getText('Couldn’t refresh')).toBeVisible();
  await expect(app.getButton('Retry')).toBeVisible();
  await expectCounts(app, { assigned: 2, delivered: 1 });
});

test('an offline restart shows the last counts unscrolled at 320 × 568, under a 60-character name', async ({
  stack,
  openApp,
  driver,
  createStop,
}) => {
  await stack.office.updateRow('users', driver.id, { name: LONGEST_NAME });
  await createStop('delivered');
  await createStop('failed');
  const app = await openApp(driver, { viewport: { width: 320, height: 568 } });
  await app.selectTab('Profile');
  await expectCounts(app, { assigned: 2, delivered: 1, failed: 1 });
  await expect(app.getText(LONGEST_NAME)).toBeVisible();

  await app.setOffline(true);
  await app.restartApp('"assignedCount":2', 'employeeCode');
  await app.selectTab('Profile');
  await expect(app.offlineBanner).toBeVisible();
  await expect(app.getText(LONGEST_NAME)).toBeInViewport({ ratio: 1 });
  await expect(app.getByRole('heading', 'Today · Wed, 10 Mar')).toBeInViewport({ ratio: 1 });
  for (const name of ['2 Assigned', '1 Delivered', '1 Failed']) {
    await expect(app.getButton(name)).toBeInViewport({ ratio: 1 });
  }
  await expect(app.getText(/^Updated 14:0\d$/)).toBeVisible();
  await expect(app.getButton('Call the office')).toBeEnabled();
});

test('the list and the counts show a saved delivery even if no refetch succeeds', async ({
  stack,
  openApp,
  driver,
  createStop,
}) => {
  const overdueStop = await createStop('out_for_delivery', { sequence: 2 });
  await stack.clock.startAt('2027-03-11T08:00:00+05:30');
  const deliveredStop = await createStop('delivered', { sequence: 1 });
  const remainingStop = await createStop('assigned');
  const app = await openApp(driver);
  await app.selectTab('Profile');
  await expect(app.getText('2 of 3 left, 1 overdue')).toBeVisible();
  await app.selectTab('Deliveries');
  await expect(app.getByRole('heading', 'Out for delivery · 1')).toBeVisible();

  await failRequests(app, DAY_REQUEST);
  await submitCashDelivery(app, overdueStop);
  await expectRows(app, ['To deliver · 1', remainingStop, 'Delivered · 2', deliveredStop, overdueStop]);
  await app.selectTab('Profile');
  await expectCounts(app, { assigned: 3, delivered: 2 });
  await expect(app.getText('1 of 3 left')).toBeVisible();
  await expect(app.getValue('Cash collected', '₹3,600')).toBeVisible();
  await expect(app.getValue('Refill 14.2 kg', 2)).toBeVisible();
});
