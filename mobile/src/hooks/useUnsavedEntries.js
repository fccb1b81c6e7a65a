import { useQueries } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { buildBookingQuery } from '../services/bookings';
import { getEntryStatus, isEntryObsolete } from '../utils/entryStatus';

/**
 * The drafts of `useEntryDraft` that the driver must still retry or, if `isStale`, report to the office. Each is
 * compared with its own booking, which may be in no loaded list. Obsolete drafts are erased.
 */
export function useUnsavedEntries() {
  const { apiClient, draftStore } = useServices();
  const drafts = Object.values(useSyncExternalStore(draftStore.subscribe, draftStore.getState));
  const bookingIds = [...new Set(drafts.map(({ booking }) => booking.id))];
  const queries = useQueries({ queries: bookingIds.map((id) => buildBookingQuery(apiClient, id)) });
  const entries = drafts.map((draft) => {
    const latestBooking = queries[bookingIds.indexOf(draft.booking.id)].data;
    return {
      ...draft,
      latestBooking,
      isStale: getEntryStatus(draft, latestBooking) === 'stale',
      isObsolete: isEntryObsolete(draft, latestBooking),
    };
  });
  useEffect(() => {
    for (const { name, isObsolete } of entries) if (isObsolete) draftStore.removeDraft(name);
  });
  return entries.filter(({ body, isStale, isObsolete }) => !isObsolete && (body || isStale));
}
