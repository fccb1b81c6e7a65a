import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { findListedBooking, storeCustomerBooking } from './bookingCache';
import { useListQuery, usePagedQuery } from './listQueries';
import { queryKeys } from './queryKeys';
import { useKeyedWrite } from './useWrite';

export function useActiveBookings() {
  return useListQuery(queryKeys.activeBookings, '/bookings', { status: 'active' });
}

export function useBookingHistory() {
  return usePagedQuery(queryKeys.bookingHistory, '/bookings', { params: { status: 'history' } });
}

/**
 * One booking, from its own query or from a list that is newer. `data` is `null` once the booking is not the
 * user's. A copy from a customer's list has no `events` or `notes`.
 */
export function useBooking(bookingId) {
  const { apiClient, queryClient } = useServices();
  const query = useQuery({
    queryKey: queryKeys.booking(bookingId),
    queryFn: () =>
      apiClient.get(`/bookings/${bookingId}`).catch((error) => {
        if (error.code === 'not_found') return null;
        throw error;
      }),
  });
  const listed = findListedBooking(queryClient, bookingId);
  const isListedNewer = query.data
    ? listed?.data.updatedAt > query.data.updatedAt || listed?.data.notes?.length > query.data.notes.length
    : listed?.dataUpdatedAt > query.dataUpdatedAt;
  return isListedNewer ? { ...query, ...listed } : query;
}

function useBookingWrite(buildRequest, resources) {
  const queryClient = useQueryClient();
  return useKeyedWrite({
    buildRequest,
    resources,
    onSuccess: ({ saved }) => storeCustomerBooking(queryClient, saved),
  });
}

export function useCreateBooking() {
  // A refusal can mean that a price, the address or the date is stale.
  return useBookingWrite(
    (data) => ({ url: '/bookings', data }),
    ['bookings', 'products', 'addresses', 'config'],
  );
}

export function useBookingCancellation() {
  return useBookingWrite((bookingId) => ({ url: `/bookings/${bookingId}/cancel` }), ['bookings']);
}
