/** Maximum text lengths, in Unicode code points after trimming. */
export const MAX_LENGTHS = {
  name: 60,
  email: 254,
  phone: 40,
  label: 40,
  line1: 120,
  line2: 120,
  landmark: 120,
  area: 80,
  city: 80,
  postalCode: 10,
  instructions: 200,
  contactName: 60,
  bookingNote: 200,
  deliveryNote: 500,
  deviceToken: 512,
};

export const MIN_LENGTHS = { name: 2, postalCode: 4 };

export const MAX_ADDRESS_COUNT = 100;
export const MAX_ACTIVE_BOOKING_COUNT = 3;
export const MAX_ITEM_QUANTITY = 5;
export const MAX_TOTAL_QUANTITY = 10;
export const MAX_BOOKING_DAYS_AHEAD = 7;
export const MAX_EMPTIES_COLLECTED = 99;
export const MAX_COLLECTED_AMOUNT = 2_000_000_000;

export const SIGN_IN_CODE_LENGTH = 6;
export const PAGE_SIZE = 20;
