import { ACTIVE_STATUSES } from '@fullflame/domain';
import { flattenPages } from './listQueries';
import { queryKeys } from './queryKeys';

const LIST_KEYS = [queryKeys.allStops, queryKeys.activeBookings, queryKeys.bookingHistory];

/** The most recently fetched copy of a booking in any cached list, as `{ data, dataUpdatedAt }`. */
export function findListedBooking(queryClient, bookingId) {
  return LIST_KEYS.flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }))
    .map(({ state: { data, dataUpdatedAt } }) => ({
      data: (data?.pages ? flattenPages(data) : data)?.find(({ id }) => id === bookingId),
      dataUpdatedAt,
    }))
    .filter(({ data }) => data)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)[0];
}

/** Applies a customer's new or cancelled booking to the cache, ahead of the refetch. */
export function storeCustomerBooking(queryClient, booking) {
  queryClient.setQueryData(queryKeys.activeBookings, (bookings) => {
    const otherBookings = bookings?.filter(({ id }) => id !== booking.id);
    return otherBookings && ACTIVE_STATUSES.includes(booking.status)
      ? [booking, ...otherBookings]
      : otherBookings;
  });
  queryClient.setQueryData(queryKeys.booking(booking.id), booking);
}
