import { test as appTest } from '../support/fixtures.js';

export const test = appTest.extend({
  /** Ravi Das, at 14:05 on Wed, 10 Mar 2027 by the supplier's clock, so that no test crosses midnight by chance. */
  async driver({ stack }, use) {
    await stack.clock.startAt('2027-03-10T14:05:00+05:30');
    await use(await stack.createDriver());
  },

  async otherDriver({ stack }, use) {
    await use(await stack.createDriver({ name: 'Imran Ali', employee_code: 'D-015' }));
  },

  /** `createStop(status, options)` creates a booking of `driver`, by default for 2 refills at ₹900. */
  async createStop({ stack, driver }, use) {
    await use((status, options) => stack.createBooking({ driver, status, ...options }));
  },
});

export { expect } from '../support/fixtures.js';
