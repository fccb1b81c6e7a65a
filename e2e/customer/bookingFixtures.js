import { test as baseTest, expect } from '../support/fixtures.js';

export const test = baseTest.extend({
  /** A customer with a default address, on Thursday 7 January 2027. */
  async customer({ stack }, use) {
    await stack.clock.startAt('2027-01-07T10:00:00+05:30');
    const customer = await stack.createCustomer();
    await use({
      ...customer,
      address: await stack.createAddress(customer),
      listBookings: async () => (await customer.api.get('/bookings')).body.items,
    });
  },
});

export { expect };
