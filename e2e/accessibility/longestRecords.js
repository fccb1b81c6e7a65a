import { MAX_LENGTHS } from '@fullflame/domain';

/** Text at the length limit of `fieldName`, starting with a word that is wider than most of a small screen. */
export function buildLongestText(fieldName) {
  return 'Venkatanarasimharajuvaripeta Chattopadhyay '.repeat(12).slice(0, MAX_LENGTHS[fieldName]);
}

const ADDRESS_FIELD_NAMES = [
  'label',
  'line1',
  'line2',
  'landmark',
  'area',
  'city',
  'instructions',
  'contactName',
];

/** A customer, a driver and a pinned address whose texts are all at their limits, and a factory for their bookings. */
export async function createLongestRecords(stack) {
  const name = buildLongestText('name');
  const email = '@example.com'.padStart(MAX_LENGTHS.email, 'a');
  const customer = await stack.createCustomer({ name, email, alt_phone: '+919876543210' });
  const driver = await stack.createDriver({ name });
  const address = await stack.createAddress(customer, {
    ...Object.fromEntries(ADDRESS_FIELD_NAMES.map((fieldName) => [fieldName, buildLongestText(fieldName)])),
    contactPhone: '9876543210',
    lat: 22.51,
    lng: 88.36,
  });
  const largeProduct = await stack.office.insertRow('products', {
    name: 'New commercial cylinder with regulator',
    size_kg: 47.5,
    unit_price: 2469130,
  });
  const items = [stack.product, largeProduct].map(({ id }) => ({ productId: id, qty: 5 }));

  async function createBooking(status, outcome) {
    const note = buildLongestText('bookingNote');
    const booking = await stack.createBooking({ customer, driver, address, items, note, status, outcome });
    if (booking.driverId) {
      const text = buildLongestText('deliveryNote');
      await driver.api.post(`/bookings/${booking.id}/notes`, { text, customerVisible: true });
    }
    return booking;
  }

  return { customer, driver, address, createBooking };
}
