import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertOutcomeCounts, assertProperties } from '../support/assertions.js';
import { startCheckedStack } from '../support/checkedStack.js';

const { office, createBooking, createCustomer, createDriver } = await startCheckedStack();

it('pages by 20, newest first, with the total unread count on each page', async () => {
  const customer = await createCustomer();
  const booking = await createBooking({ customer });
  const days = Array.from({ length: 21 }, (_, index) => index + 1);
  for (const day of days) await office.updateBooking(booking, { scheduled_date: `2027-04-${day}` });

  const { body: firstPage } = await customer.api.get('/notifications');
  const { body: secondPage } = await customer.api.get(`/notifications?cursor=${firstPage.nextCursor}`);
  const listDays = ({ items }) => items.map(({ body }) => Number(/(\d+) Apr/.exec(body)[1]));
  assert.deepEqual(listDays(firstPage), days.slice(1).reverse());
  assert.deepEqual(listDays(secondPage), [1]);
  assertProperties(secondPage, { nextCursor: null, unreadCount: 21 });
});

it('marks one notification as read, twice without error', async () => {
  const customer = await createCustomer();
  await createBooking({ customer, driver: await createDriver(), status: 'assigned' });
  const [newest, oldest] = (await customer.api.get('/notifications')).body.items;
  const markRead = () => customer.api.post(`/notifications/${oldest.id}/read`);
  assertOutcomeCounts([await markRead(), await markRead()], { 204: 2 });
  assertProperties((await customer.api.get('/notifications')).body, {
    items: [newest, { ...oldest, read: true }],
    unreadCount: 1,
  });
});

it('with includesOlder, marks the older notifications of the caller only', async () => {
  const [otherCustomer, customer] = [await createCustomer(), await createCustomer()];
  await createBooking({ customer: otherCustomer, status: 'confirmed' });
  await createBooking({ customer, driver: await createDriver(), status: 'out_for_delivery' });
  const listReadFlags = async ({ api }) =>
    (await api.get('/notifications')).body.items.map(({ read }) => read);
  const { items } = (await customer.api.get('/notifications')).body;
  await customer.api.post(`/notifications/${items[1].id}/read`, { includesOlder: true });
  assert.deepEqual(await listReadFlags(customer), [false, true, true]);
  assert.deepEqual(await listReadFlags(otherCustomer), [false]);
});

it('lists notifications when push is turned off', async () => {
  const customer = await createCustomer({ push_enabled: false });
  const booking = await createBooking({ customer, status: 'confirmed' });
  const { items } = (await customer.api.get('/notifications')).body;
  assertProperties(items[0], { bookingId: booking.id, title: 'Booking confirmed', read: false });
});
