// API replies. The fake network checks each one against docs/openapi.json.

const createId = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

export const NOW = '2027-01-07T06:30:00.000Z';
export const TODAY = '2027-01-07';
export const TOKEN = 'secret-sign-in-token';

export const config = {
  supplierName: 'Hooghly Gas Service',
  countryCode: 'IN',
  currencyCode: 'INR',
  timeZone: 'Asia/Kolkata',
  officePhone: '+913324000000',
  mapCenter: { lat: 22.5726, lng: 88.3639 },
  today: TODAY,
  todayEndsAt: '2027-01-07T18:30:00.000Z',
  serverTime: NOW,
  utcOffsetMinutes: 330,
};

export const customer = {
  id: createId(1),
  phone: '+919830011111',
  role: 'customer',
  name: 'Asha Sen',
  altPhone: null,
  email: null,
  active: true,
  pushEnabled: true,
  createdAt: NOW,
};

export const driver = {
  ...customer,
  id: createId(2),
  phone: '+919830033333',
  role: 'driver',
  name: 'Ravi Das',
  employeeCode: 'D-014',
  vehicleNumber: null,
};

export const product = { id: createId(3), name: 'Refill', sizeKg: 14.2, unitPrice: 90000, active: true };

// Numbers are 0 wherever they can be, since `{count && …}` renders a bare 0.
export const homeAddress = {
  id: createId(4),
  customerId: customer.id,
  label: 'Home',
  line1: '14/2 Lake Road',
  line2: null,
  area: 'Ballygunge',
  city: 'Kolkata',
  postalCode: '700029',
  landmark: null,
  lat: 0,
  lng: 0,
  instructions: null,
  contactName: null,
  contactPhone: null,
  isDefault: true,
  deleted: false,
  version: 1,
  updatedAt: NOW,
};

export const shopAddress = {
  ...homeAddress,
  id: createId(5),
  label: 'Shop',
  line2: 'Block C',
  landmark: 'Opposite the post office',
  lat: null,
  lng: null,
  instructions: 'Use the side gate',
  contactName: 'Mita',
  contactPhone: '+919830055555',
  isDefault: false,
};

const STATUS_PATH = ['requested', 'confirmed', 'assigned', 'out_for_delivery'];

function createBooking(index, statuses, fields) {
  const status = statuses.at(-1);
  const hasDriver = statuses.includes('assigned');
  const { id: productId, name, sizeKg, unitPrice } = product;
  return {
    id: createId(100 + index),
    number: `B-00000${index}`,
    customerId: customer.id,
    addressSnapshot: homeAddress,
    items: [{ productId, name, sizeKg, unitPrice, qty: 2, deliveredQty: status === 'delivered' ? 0 : null }],
    note: null,
    preferredDate: TODAY,
    scheduledDate: TODAY,
    status,
    driverId: hasDriver ? driver.id : null,
    driverName: hasDriver ? driver.name : null,
    sequence: hasDriver ? 0 : null,
    estimatedTotal: 2 * unitPrice,
    collectedAmount: null,
    paymentMode: null,
    emptiesCollected: null,
    failReason: null,
    cancelledBy: null,
    closedDate: null,
    allowedTransitions: [],
    createdAt: NOW,
    updatedAt: NOW,
    events: statuses.map((to, eventIndex) => ({ from: statuses[eventIndex - 1] ?? null, to, at: NOW })),
    notes: [],
    ...fields,
  };
}

export const requestedBooking = createBooking(1, ['requested'], { allowedTransitions: ['cancelled'] });
export const startedBooking = createBooking(2, STATUS_PATH, {
  addressSnapshot: shopAddress,
  note: 'Ring twice',
  notes: [
    {
      id: createId(6),
      bookingId: createId(102),
      driverId: driver.id,
      text: 'Running late',
      customerVisible: true,
      at: NOW,
    },
  ],
});
export const deliveredBooking = createBooking(3, [...STATUS_PATH, 'delivered'], {
  paymentMode: 'cash',
  collectedAmount: 0,
  emptiesCollected: 0,
});
export const failedBooking = createBooking(4, [...STATUS_PATH, 'failed'], { failReason: 'wrong_address' });

export function createStop(booking) {
  const isRemaining = booking.status === 'out_for_delivery';
  return {
    ...booking,
    customer: { name: customer.name, phone: customer.phone, altPhone: null },
    allowedTransitions: isRemaining ? ['delivered', 'failed'] : [],
  };
}

export const daySummary = {
  date: TODAY,
  assignedCount: 3,
  remainingCount: 1,
  deliveredCount: 1,
  failedCount: 1,
  overdueCount: 0,
  reassignedCount: 0,
  cashCollected: 0,
  emptiesCollected: 0,
  cylindersDelivered: 0,
  remainingItems: [{ productId: product.id, name: product.name, sizeKg: product.sizeKg, qty: 2 }],
};

export const notification = {
  id: createId(7),
  userId: customer.id,
  bookingId: startedBooking.id,
  title: 'Your gas is on its way',
  body: 'Ravi has left the depot.',
  read: false,
  at: NOW,
};
