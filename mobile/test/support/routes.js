import * as records from './records';

const { requestedBooking, startedBooking, deliveredBooking, failedBooking, createStop } = records;
const activeBookings = [requestedBooking, startedBooking];
const pastBookings = [deliveredBooking, failedBooking];
const bookingsByDayStatus = { remaining: startedBooking, delivered: deliveredBooking, failed: failedBooking };

/** The API's replies to `user`, by OpenAPI operation. Each handler gets `{ path, query, body }`. */
export function createRoutes(user) {
  const stops = Object.entries(bookingsByDayStatus).map(([dayStatus, booking]) => ({
    ...createStop(booking),
    dayStatus,
    overdue: false,
  }));
  return {
    'GET /config': () => records.config,
    'POST /auth/request-code': () => undefined,
    'POST /auth/verify': () => ({ token: records.TOKEN, user }),
    'POST /auth/sign-out': () => undefined,
    'PUT /device-token': () => undefined,
    'GET /me': () => user,
    'GET /products': () => ({ items: [records.product] }),
    'GET /addresses': () => ({ items: [records.homeAddress, records.shopAddress] }),
    'GET /bookings': ({ query }) => ({
      items: (query.status === 'active' ? activeBookings : pastBookings).map(
        ({ events, notes, ...row }) => row,
      ),
      nextCursor: null,
    }),
    'GET /bookings/{id}': ({ path }) => {
      const booking = [...activeBookings, ...pastBookings].find(({ id }) => path.endsWith(id));
      return user.role === 'driver' ? createStop(booking) : booking;
    },
    'GET /driver/deliveries': ({ query: { date } }) => ({ date, items: date === records.TODAY ? stops : [] }),
    'GET /driver/summary': ({ query: { date } }) => ({ ...records.daySummary, date }),
    'GET /notifications': () => ({ items: [records.notification], nextCursor: null, unreadCount: 1 }),
    'POST /notifications/{id}/read': () => undefined,
  };
}
