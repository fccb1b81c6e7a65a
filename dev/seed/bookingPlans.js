import { TEST_LOGINS } from './testLogins.js';

const { regularCustomer, firstDriver, secondDriver } = TEST_LOGINS;

/**
 * `dayOffset` is the delivery date in days from today, and `status` is where the booking ends. `quantities` is keyed
 * as PRODUCTS is. `deliveredQty` makes a delivery partial, and `driverNote` is added after the outcome.
 */
const PLAN_DEFAULTS = {
  customerName: regularCustomer.name,
  addressLabel: 'Home',
  quantities: { refill: 1 },
  driverName: firstDriver.name,
  sequence: 1,
  status: 'delivered',
  paymentMode: 'cash',
};

const SHOP_ORDER = {
  addressLabel: 'Shop',
  quantities: { commercialRefill: 2 },
  driverName: secondDriver.name,
};

function repeatPlan(dayOffsets, plan) {
  return dayOffsets.map((dayOffset, index) => ({ ...plan, dayOffset, sequence: 1 + ((index * 5) % 12) }));
}

function planRoute(driver, dayOffset, stops) {
  return stops.map((stop, index) => ({ driverName: driver.name, dayOffset, sequence: index + 1, ...stop }));
}

const PAST_PLANS = [
  ...repeatPlan([-338, -301, -262, -224, -187, -149, -110, -73, -36], {}),
  ...repeatPlan([-290, -236, -181, -127, -70, -17], { addressLabel: 'Ma’s house', paymentMode: 'prepaid' }),
  ...repeatPlan([-158, -131, -104, -55, -28], SHOP_ORDER),
  { dayOffset: -190, status: 'cancelled' },
  {
    ...SHOP_ORDER,
    dayOffset: -80,
    quantities: { commercialRefill: 3 },
    deliveredQty: 2,
    driverNote: { text: 'Only two empties were ready, so I delivered two.', customerVisible: true },
  },
  {
    dayOffset: -3,
    addressLabel: 'New flat',
    quantities: { newCylinder: 1 },
    driverName: secondDriver.name,
    status: 'failed',
    failReason: 'wrong_address',
    driverNote: {
      text: 'The address has no building name. Please add it, and a pin.',
      customerVisible: true,
    },
  },
];

const YESTERDAY_PLANS = planRoute(firstDriver, -1, [
  { customerName: 'Subrata Ghosh' },
  { customerName: 'Farida Begum', quantities: { refill: 2 } },
  { customerName: 'Amit Agarwal', quantities: { refill: 1, newCylinder: 1 }, paymentMode: 'prepaid' },
  { customerName: 'Kakoli Dutta' },
  { customerName: 'Joseph Gomes', status: 'failed', failReason: 'refused' },
  { customerName: 'Priya Nair', quantities: { smallRefill: 1 } },
  // Never started, so it is overdue today.
  { customerName: 'Tapan Saha', status: 'assigned', note: 'The cylinder is almost empty.' },
]);

const TODAY_PLANS = [
  ...planRoute(firstDriver, 0, [
    { customerName: 'Moumita Roy', quantities: { refill: 2 } },
    { customerName: 'Harpreet Singh', paymentMode: 'prepaid' },
    {
      customerName: 'Debashis Pal',
      status: 'failed',
      failReason: 'customer_absent',
      driverNote: { text: 'Door locked. Called twice, no answer.', customerVisible: false },
    },
    { customerName: 'Nasreen Ali', quantities: { refill: 1, smallRefill: 1 } },
    { status: 'out_for_delivery', note: 'Please call ten minutes before you arrive.' },
    { customerName: 'Sujata Basu', status: 'assigned', quantities: { refill: 2 } },
    // The overdue stop has sequence 7.
    { customerName: 'Vikram Jain', status: 'assigned', sequence: 8, quantities: { newCylinder: 1 } },
    { customerName: 'Arpita Bose', status: 'assigned', sequence: 9 },
  ]),
  ...planRoute(secondDriver, 0, [
    { customerName: 'Manoj Shaw', status: 'assigned', quantities: { smallRefill: 2 } },
    { customerName: 'Rina Halder', status: 'assigned' },
  ]),
];

const FUTURE_PLANS = [
  { dayOffset: 1, customerName: 'Sourav Nandi', status: 'assigned' },
  { dayOffset: 1, customerName: 'Leela Menon', status: 'confirmed' },
  { ...SHOP_ORDER, dayOffset: 2, status: 'requested' },
];

export const BOOKING_PLANS = [...PAST_PLANS, ...YESTERDAY_PLANS, ...TODAY_PLANS, ...FUTURE_PLANS].map(
  (plan) => ({
    ...PLAN_DEFAULTS,
    ...plan,
  }),
);
