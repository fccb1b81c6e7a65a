import { ADDRESS_FIELDS, buildTransition } from '../../../dev/testing/factories.js';
import { TODAY } from './checkedStack.js';
import { createSignInClient } from './signInClient.js';

/** A customer and a driver with one record of each kind, on which every request of ROUTES succeeds. */
export async function createRouteFixture(stack) {
  const [customer, driver] = [await stack.createCustomer(), await stack.createDriver()];
  const address = await stack.createAddress(customer);
  const booking = await stack.createBooking({ customer, address });
  const delivery = await stack.createBooking({ customer, address, driver, status: 'out_for_delivery' });
  const [notification] = (await customer.api.get('/notifications')).body.items;
  const code = await createSignInClient(stack).receiveCode(customer.phone);
  return { customer, driver, address, booking, delivery, notification, code };
}

const buildAddressBody = () => ({
  ...ADDRESS_FIELDS,
  line2: 'Block C',
  landmark: 'Temple',
  lat: 22.5,
  lng: 88.3,
  instructions: 'Third floor',
  contactName: 'Maa',
  contactPhone: '98765 43210',
  isDefault: true,
});

/**
 * Every HTTP route. `access` is "public", "user" (either role) or a role. `recordName` is the fixture record that
 * `:id` refers to. `otherUserOutcome` is given where another user's request is neither not_found nor a success.
 */
export const ROUTES = {
  'GET /health': { access: 'public' },
  'GET /config': { access: 'public' },
  'POST /auth/request-code': { access: 'public', buildBody: ({ customer }) => ({ phone: customer.phone }) },
  'POST /auth/verify': {
    access: 'public',
    buildBody: ({ customer, code }) => ({ phone: customer.phone, code }),
  },
  'POST /auth/sign-out': { access: 'user' },
  'GET /me': { access: 'user' },
  'PATCH /me': {
    access: 'customer',
    buildBody: () => ({
      name: 'Asha Roy',
      altPhone: '9876543210',
      email: 'asha@example.com',
      pushEnabled: false,
    }),
  },
  'GET /products': { access: 'user' },
  'GET /addresses': { access: 'customer' },
  'POST /addresses': { access: 'customer', buildBody: buildAddressBody },
  'PATCH /addresses/:id': {
    access: 'customer',
    recordName: 'address',
    buildBody: () => ({ ...buildAddressBody(), expectedVersion: null }),
  },
  'DELETE /addresses/:id': { access: 'customer', recordName: 'address', query: { newDefaultId: '' } },
  'POST /addresses/:id/restore': { access: 'customer', recordName: 'address' },
  'POST /bookings': {
    access: 'customer',
    otherUserOutcome: '409 address_unavailable',
    buildBody: ({ address, booking }) => ({
      addressId: address.id,
      items: [{ productId: booking.items[0].productId, qty: 1 }],
      preferredDate: TODAY,
      note: 'Ring twice',
      expectedTotal: 90000,
      expectedAddressVersion: 1,
    }),
  },
  'GET /bookings': { access: 'customer', query: { status: 'active', cursor: '' } },
  'GET /bookings/:id': { access: 'user', recordName: 'delivery' },
  'POST /bookings/:id/cancel': { access: 'customer', recordName: 'booking' },
  'POST /bookings/:id/transition': {
    access: 'driver',
    recordName: 'delivery',
    buildBody: ({ delivery }) => buildTransition(delivery, 'delivered', { note: 'Paid' }),
  },
  'POST /bookings/:id/notes': {
    access: 'driver',
    recordName: 'delivery',
    buildBody: () => ({ text: 'Side gate', customerVisible: true }),
  },
  'GET /driver/deliveries': { access: 'driver', query: { date: TODAY } },
  'GET /driver/summary': { access: 'driver', query: { date: TODAY } },
  'GET /notifications': { access: 'user', query: { cursor: '' } },
  'POST /notifications/:id/read': { access: 'user', recordName: 'notification' },
  'PUT /device-token': { access: 'user', buildBody: () => ({ token: 'device-1', platform: 'ios' }) },
};

/** Returns a valid request for `routeName`, and the `owner` who may send it. */
export function buildRequest(routeName, fixture) {
  const { access, recordName, query, buildBody } = ROUTES[routeName];
  const [method, pathTemplate] = routeName.split(' ');
  const owner = access === 'driver' ? fixture.driver : fixture.customer;
  return { owner, method, pathTemplate, id: fixture[recordName]?.id, query, body: buildBody?.(fixture) };
}

export function sendRequest(api, { method, pathTemplate, id = '', query, body, headers }) {
  const path = pathTemplate.replace(':id', encodeURIComponent(id.toWellFormed()));
  return api.send(method, `${path}?${new URLSearchParams(query)}`, body, headers);
}

/** Returns everything that the fixture's customer can read, for comparison before and after a request. */
export async function readFixtureState({ customer, delivery }) {
  const state = {};
  for (const path of ['/me', '/addresses', '/bookings', `/bookings/${delivery.id}`, '/notifications']) {
    state[path] = (await customer.api.get(path)).body;
  }
  return state;
}
