import { expect, test } from './driverFixtures.js';
import { expectCounts } from './driverFlows.js';

const EVENING = '2027-03-10T23:05:00+05:30';
const MIDNIGHT = '2027-03-11T00:00:00+05:30';
const MS_UNTIL_MIDNIGHT = Date.parse(MIDNIGHT) - Date.parse(EVENING);

test.beforeEach(async ({ stack, createStop }) => {
  await createStop('delivered');
  await createStop('assigned');
  await stack.clock.freezeAt(EVENING);
});

async function openEveningProfile(openApp, driver, { phoneTime = EVENING, ...contextOptions } = {}) {
  const app = await openApp(driver, {
    ...contextOptions,
    beforeLoad: (page) => page.clock.install({ time: phoneTime }),
  });
  await app.selectTab('Profile');
  await expect(app.getByRole('heading', 'Today · Wed, 10 Mar')).toBeVisible();
  await expectCounts(app, { assigned: 2, delivered: 1 });
  await expect(app.getText(/^Updated 23:0\d$/)).toBeVisible();
  return app;
}

async function expectNextDay(app) {
  await expect(app.getByRole('heading', 'Today · Thu, 11 Mar')).toBeVisible();
  await expectCounts(app, { assigned: 1 });
  await expect(app.getText('1 of 1 left, 1 overdue')).toBeVisible();
}

function setVisibilityState({ page }, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('the open app turns the day at the supplier’s midnight, in another zone and with a wrong clock', async ({
  stack,
  openApp,
  driver,
}) => {
  const app = await openEveningProfile(openApp, driver, {
    timezoneId: 'America/Los_Angeles',
    phoneTime: '2027-03-13T04:00:00-08:00',
  });
  await app.pressButton('1 Delivered');
  await app.selectTab('Profile');

  await stack.clock.freezeAt(MIDNIGHT);
  await app.page.clock.fastForward(MS_UNTIL_MIDNIGHT);
  await expectNextDay(app);
  await app.selectTab('Yesterday');
  await expectCounts(app, { assigned: 1, delivered: 1 });
  await app.selectTab('Deliveries');
  await expect(app.getButton('Today · Thu, 11 Mar, choose a date')).toBeVisible();
  await expect(app.getText('Overdue')).toBeVisible();
});

test('the day turns on return from a night in the background, where no timer fired', async ({
  stack,
  openApp,
  driver,
}) => {
  const morning = '2027-03-11T07:00:00+05:30';
  const app = await openEveningProfile(openApp, driver);
  await setVisibilityState(app, 'hidden');
  await stack.clock.freezeAt(morning);
  await app.page.clock.setSystemTime(morning);
  await setVisibilityState(app, 'visible');
  await expectNextDay(app);
});

test('offline past midnight, the last figures are labelled yesterday, after a restart too', async ({
  stack,
  openApp,
  driver,
}) => {
  const app = await openEveningProfile(openApp, driver, { timezoneId: 'Pacific/Kiritimati' });
  async function expectLastFigures() {
    await expect(app.getByRole('heading', 'Yesterday · Wed, 10 Mar')).toBeVisible();
    await expect(app.getText('Today hasn’t loaded yet.')).toBeVisible();
    await expect(app.getText(/^Updated Wed, 10 Mar, 23:0\d$/)).toBeVisible();
    await expectCounts(app, { assigned: 2, delivered: 1 });
  }

  await app.setOffline(true);
  await stack.clock.freezeAt(MIDNIGHT);
  await app.page.clock.fastForward(MS_UNTIL_MIDNIGHT);
  await expectLastFigures();
  await app.restartApp('"assignedCount":2');
  await app.selectTab('Profile');
  await expectLastFigures();

  await app.setOffline(false);
  await expectNextDay(app);
});
