import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { useSupplier } from '../context/SupplierContext';
import { shiftDate } from '../utils/dates';
import { playErrorHaptic, playSuccessHaptic } from '../utils/haptics';
import { useListQuery } from './listQueries';
import { queryKeys } from './queryKeys';
import { useKeyedWrite } from './useWrite';

export function useStops(date, queryOptions) {
  return useListQuery(queryKeys.stops(date), '/driver/deliveries', { date }, queryOptions);
}

export function useDaySummary(date, queryOptions) {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: queryKeys.summary(date),
    queryFn: () => apiClient.get('/driver/summary', { params: { date } }),
    ...queryOptions,
  });
}

/** Loads yesterday's final figures once a day, so that the driver can settle them offline. */
export function useYesterdayPrefetch() {
  const { today, isUpdatedToday } = useSupplier();
  const yesterday = shiftDate(today, -1);
  const queryOptions = { enabled: ({ state }) => !isUpdatedToday(state.dataUpdatedAt) };
  useStops(yesterday, queryOptions);
  useDaySummary(yesterday, queryOptions);
}

/** The cached summary with the latest date before `date`, as `{ data, dataUpdatedAt }`. */
export function useEarlierSummary(date) {
  return useQueryClient()
    .getQueryCache()
    .findAll({ queryKey: queryKeys.allSummaries })
    .map((query) => query.state)
    .filter(({ data }) => data?.date < date)
    .sort((first, second) => (first.data.date < second.data.date ? 1 : -1))[0];
}

/** The reply to a retry describes the booking at the first attempt, so the cached copy can be newer. */
function storeTransition(queryClient, booking) {
  queryClient.setQueryData(queryKeys.booking(booking.id), (cached) =>
    cached?.events.length >= booking.events.length ? cached : booking,
  );
}

/** Posts to a booking's `transition` or `notes`. `onSaved` runs even if the screen has been left meanwhile. */
export function useDeliveryWrite(bookingId, subresource, { initialKey, onSaved } = {}) {
  const queryClient = useQueryClient();
  return useKeyedWrite({
    buildRequest: (data) => ({ url: `/bookings/${bookingId}/${subresource}`, data }),
    initialKey,
    resources: ['bookings', 'deliveries'],
    onSuccess(result) {
      playSuccessHaptic();
      if (subresource === 'transition') storeTransition(queryClient, result.saved);
      onSaved?.(result);
    },
    onError: playErrorHaptic,
  });
}
