import { getBookingCard, openBooking } from '../support/flows.js';
import { expect, test } from './driverFixtures.js';
import { expectCounts, expectRows } from './driverFlows.js';

const NEXT_MORNING = '2027-03-11T08:00:00+05:30';
const MS_UNTIL_NEXT_MORNING = 18 * 3_600_000;

test('yesterday can be settled offline although the driver never opened it online', async ({
  stack,
  openApp,
  driver,
  createStop,
}) => {
  const deliveredStop = await createStop('delivered');
  await createStop('assigned');
  await stack.clock.startAt(NEXT_MORNING);
  const app = await openApp(driver);
  await app.restartApp('"cashCollected":180000', '"dayStatus":"delivered"');
  await app.selectTab('Profile');
  await app.setOffline(true);

  await app.selectTab('Yesterday');
  await expectCounts(app, { assigned: 1, delivered: 1 });
  await app.pressButton(/^To hand in/);
  await expect(getBookingCard(app, deliveredStop)).toContainText('₹1,800');
  await expect(app.getText(/^Updated 08:0\d$/)).toBeVisible();
});

test('lists that were cached before midnight show their age, and give today no counts', async ({
  stack,
  openApp,
  driver,
  createStop,
}) => {
  const stop = await createStop('assigned');
  const app = await openApp(driver, { beforeLoad: (page) => page.clock.install() });
  const updateTime = app.getText(/^Updated Wed, 10 Mar, 14:0\d$/);
  await expectRows(app, ['To deliver · 1', stop]);
  await app.pressButton('Next day');
  await expect(app.getText('No deliveries assigned.')).toBeVisible();
  await app.restartApp('"assignedCount":1', '"stops","2027-03-11"');
  await expectRows(app, ['To deliver · 1', stop]);

  await app.setOffline(true);
  await stack.clock.startAt(NEXT_MORNING);
  await app.page.clock.fastForward(MS_UNTIL_NEXT_MORNING);
  await expect(app.getButton('Today · Thu, 11 Mar, choose a date')).toBeVisible();
  await expect(updateTime).toBeVisible();
  await app.pressButton('Previous day');
  await expectRows(app, ['To deliver · 1', stop]);
  await expect(updateTime).toBeVisible();
  await app.selectTab('Profile');
  await expect(app.getText('Today hasn’t loaded yet.')).toBeVisible();
  await expect(app.getButton('0 Assigned')).toBeHidden();

  await app.setOffline(false);
  await expect(app.getText('1 of 1 left, 1 overdue')).toBeVisible();
  await app.pressButton('1 Assigned');
  await expect(getBookingCard(app, stop)).toContainText('Overdue');
  await expect(app.getText(/^Updated/)).toBeHidden();
  await openBooking(app, stop);
  await expect(app.getText('Today · delayed from Wed, 10 Mar')).toBeVisible();
});
