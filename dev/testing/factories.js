import { createSignIn } from '@fullflame/server/src/auth/signIns.js';
import { createHttpClient, readSuccessBody } from './httpClient.js';

export const SUPPLIER_SETTINGS = {
  name: 'Hooghly Gas Service',
  country_code: 'IN',
  time_zone: 'Asia/Kolkata',
  currency_code: 'INR',
  office_phone: '+913324000000',
  map_center_lat: 22.5726,
  map_center_lng: 88.3639,
};

export const ADDRESS_FIELDS = {
  label: 'Home',
  line1: 'Flat 3B, 14/2 Lake Road',
  area: 'Ballygunge',
  city: 'Kolkata',
  postalCode: '700029',
};

/** For each status, the transitions that take a booking from `requested` to it. */
export const STATUS_PATHS = {
  requested: [],
  cancelled: ['cancelled'],
  confirmed: ['confirmed'],
  assigned: ['confirmed', 'assigned'],
  out_for_delivery: ['confirmed', 'assigned', 'out_for_delivery'],
  delivered: ['confirmed', 'assigned', 'out_for_delivery', 'delivered'],
  failed: ['confirmed', 'assigned', 'out_for_delivery', 'failed'],
};

/** A valid transition body: a delivery is complete, paid in cash, with one empty collected. */
export function buildTransition(booking, to, overrides) {
  const fieldsByStatus = {
    delivered: {
      items: booking.items.map(({ productId, qty }) => ({ productId, deliveredQty: qty })),
      emptiesCollected: 1,
      paymentMode: 'cash',
      collectedAmount: booking.estimatedTotal,
    },
    failed: { failReason: 'customer_absent' },
  };
  return { to, ...fieldsByStatus[to], ...overrides };
}

/** Creates records as their real writers do: the office by SQL, customers and drivers through the API. */
export function createFactories({ office, apiUrl, product }) {
  let userCount = 0;

  /** Returns the user's row with a new sign-in's `token` and an HTTP client, `api`. No code is sent. */
  async function signInUser(user) {
    const token = await createSignIn({ queryRows: office.query }, user.id);
    return { ...user, token, api: createHttpClient(apiUrl, token) };
  }

  async function createUser(columns) {
    userCount += 1;
    const phone = `+9198300${String(userCount).padStart(5, '0')}`;
    return signInUser(await office.insertRow('users', { phone, ...columns }));
  }

  const createCustomer = (columns) => createUser({ role: 'customer', name: 'Asha Sen', ...columns });

  async function createDriver({
    employee_code = 'D-014',
    vehicle_number = 'WB 02 AB 1234',
    ...columns
  } = {}) {
    const driver = await createUser({ role: 'driver', name: 'Ravi Das', ...columns });
    await office.insertRow('driver_info', { user_id: driver.id, employee_code, vehicle_number });
    return driver;
  }

  function createAddress(customer, fields) {
    return readSuccessBody(customer.api.post('/addresses', { ...ADDRESS_FIELDS, ...fields }));
  }

  function recordTransition(driver, booking, to, overrides) {
    const body = buildTransition(booking, to, overrides);
    return readSuccessBody(driver.api.post(`/bookings/${booking.id}/transition`, body));
  }

  /**
   * Books 2 of the default product for today, takes the booking to `status`, and returns it as its customer reads
   * it. A missing `customer` or `address` is created. `driver` is required from `assigned` on. `outcome`
   * overrides the last transition's body, and `requestFields` the booking request.
   */
  async function createBooking({
    customer,
    address,
    status = 'requested',
    driver,
    sequence,
    outcome,
    ...requestFields
  } = {}) {
    const owner = customer ?? (await createCustomer());
    const booking = await readSuccessBody(
      owner.api.post('/bookings', {
        addressId: (address ?? (await createAddress(owner))).id,
        items: [{ productId: product.id, qty: 2 }],
        preferredDate: await office.getDate(),
        ...requestFields,
      }),
    );
    for (const to of STATUS_PATHS[status]) {
      if (to === 'confirmed' || to === 'cancelled') await office.updateBooking(booking, { status: to });
      else if (to === 'assigned')
        await office.updateBooking(booking, { status: to, driver_id: driver.id, sequence });
      else await recordTransition(driver, booking, to, to === status ? outcome : undefined);
    }
    return readSuccessBody(owner.api.get(`/bookings/${booking.id}`));
  }

  return { signInUser, createCustomer, createDriver, createAddress, createBooking, recordTransition };
}
