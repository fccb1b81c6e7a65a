/** The first element of each key is the resource that the server's `invalidate` messages name. */
export const queryKeys = {
  config: ['config'],
  account: ['me'],
  products: ['products'],
  addresses: ['addresses'],
  activeBookings: ['bookings', 'active'],
  bookingHistory: ['bookings', 'history'],
  booking: (bookingId) => ['bookings', 'detail', bookingId],
  allStops: ['deliveries', 'stops'],
  stops: (date) => ['deliveries', 'stops', date],
  allSummaries: ['deliveries', 'summary'],
  summary: (date) => ['deliveries', 'summary', date],
  notifications: ['notifications'],
};
