import { test as baseTest, expect } from '@playwright/test';
import { installPreview } from '../../dev/testing/previewBundle.js';
import { startTestStack } from '../../dev/testing/testStack.js';
import { AppPage } from './AppPage.js';

// Chromium itself logs every refused or failed request.
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

export const test = baseTest.extend({
  /** A new database, SMTP server and API for each test. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async stack({}, use) {
    const stack = await startTestStack();
    await use(stack);
    await stack.close();
  },

  /**
   * `openApp(user, options)` opens the app on a new phone, signed in as `user` if given. `beforeLoad(page)` runs
   * before the first load; other options are `previewOptions` and those of a browser context.
   * A console error or an uncaught exception fails the test.
   */
  async openApp({ browser, stack }, use) {
    const contexts = [];
    const errors = [];
    await use(async (user, { previewOptions, beforeLoad, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const url = await installPreview(context, { apiUrl: stack.server.url, user, previewOptions });
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG.test(message.text())) errors.push(message.text());
      });
      await beforeLoad?.(page);
      await page.goto(url);
      return new AppPage(page, stack.server.url);
    });
    for (const context of contexts) {
      // An intercepted request that is still in flight would otherwise fail the test as the context closes.
      await context.pages()[0]?.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
    expect(errors, 'console errors').toEqual([]);
  },
});

export { expect };
