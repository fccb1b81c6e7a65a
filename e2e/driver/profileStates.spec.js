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

test('when the refetch after a saved delivery fails, the list and the counts say that they are old', async ({
  openApp,
  driver,
  createStop,
}) => {
  const stop = await createStop('out_for_delivery');
  const app = await openApp(driver);
  await app.selectTab('Profile');
  await expect(app.getText('1 of 1 left')).toBeVisible();
  await app.selectTab('Deliveries');
  await expect(app.getByRole('heading', 'Out for delivery · 1')).toBeVisible();

  const restoreRequests = await failRequests(app, DAY_REQUEST);
  await submitCashDelivery(app, stop);
  await expect(app.getText('Couldn’t refresh')).toBeVisible();
  await app.selectTab('Profile');
  await expect(app.getText('Couldn’t refresh')).toBeVisible();

  restoreRequests();
  await app.pressButton('Retry');
  await expectCounts(app, { assigned: 1, delivered: 1 });
  await expect(app.getValue('Cash collected', '₹1,800')).toBeVisible();
  await app.selectTab('Deliveries');
  await expectRows(app, ['Delivered · 1', stop]);
});

test('a failed load of the driver’s details offers Retry and a call to the office', async ({
  openApp,
  driver,
}) => {
  const app = await openApp(driver, { beforeLoad: disableLiveUpdates });
  const restoreRequests = await failRequests(app, /^GET \/me$/);
  await app.selectTab('Profile');
  await expect(app.getText(/couldn’t reach the supplier/)).toBeVisible();
  await expect(app.getButton('Call the office')).toBeVisible();

  restoreRequests();
  await app.pressButton('Retry');
  await expect(app.getText(driver.name)).toBeVisible();
  await expect(app.getValue('Employee code', 'D-014')).toBeVisible();
});
