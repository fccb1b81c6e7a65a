import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { findListedBooking, storeCustomerBooking } from './bookingCache';
import { useListQuery, usePagedQuery } from './listQueries';
import { queryKeys } from './queryKeys';
import { useKeyedWrite } from './useWrite';

const STALE_QUERY_KEYS_BY_CODE = {
  price_changed: queryKeys.products,
  product_unavailable: queryKeys.products,
  address_changed: queryKeys.addresses,
  address_unavailable: queryKeys.addresses,
  // The app validates all but the date, which depends on the supplier's today.
  validation_failed: queryKeys.config,
};

export function useActiveBookings() {
  return useListQuery(queryKeys.activeBookings, '/bookings', { status: 'active' });
}

export function useBookingHistory() {
  return usePagedQuery(queryKeys.bookingHistory, '/bookings', { params: { status: 'history' } });
}

/** The query options of one booking. Its data is `null` once the booking is not the user's. */
export function buildBookingQuery(apiClient, bookingId) {
  return {
    queryKey: queryKeys.booking(bookingId),
    queryFn: () =>
      apiClient.get(`/bookings/${bookingId}`).catch((error) => {
        if (error.code === 'not_found') return null;
        throw error;
      }),
  };
}

/**
 * One booking, updated from a list that is newer than its own query. A customer's lists have no `events` or `notes`,
 * so these are missing until the first fetch.
 */
export function useBooking(bookingId) {
  const { apiClient, queryClient } = useServices();
  const query = useQuery(buildBookingQuery(apiClient, bookingId));
  const listed = findListedBooking(queryClient, bookingId);
  const isListedNewer = query.data
    ? listed?.data.updatedAt > query.data.updatedAt || listed?.data.notes?.length > query.data.notes.length
    : listed?.dataUpdatedAt > query.dataUpdatedAt;
  return isListedNewer ? { ...query, ...listed, data: { ...query.data, ...listed.data } } : query;
}

function useBookingWrite(writeOptions) {
  const queryClient = useQueryClient();
  return useKeyedWrite({
    resources: ['bookings'],
    onSuccess: ({ saved }) => storeCustomerBooking(queryClient, saved),
    ...writeOptions,
  });
}

export function useCreateBooking() {
  const queryClient = useQueryClient();
  return useBookingWrite({
    buildRequest: (data) => ({ url: '/bookings', data }),
    // The write stays pending during this refetch, so Review goes straight to naming what changed.
    async onError({ code }) {
      const queryKey = STALE_QUERY_KEYS_BY_CODE[code];
      if (queryKey) await queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useCancelBooking() {
  return useBookingWrite({ buildRequest: (bookingId) => ({ url: `/bookings/${bookingId}/cancel` }) });
}
