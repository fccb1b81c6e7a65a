import { useEffect, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { findListedBooking } from '../services/bookingCache';

/** Whether the driver's cached stops show that the entry was saved, or that its attempt has another outcome. */
function isEntrySettled(queryClient, { booking, outcome, values }) {
  const stop = findListedBooking(queryClient, booking.id)?.data;
  if (outcome) return stop?.events.length > booking.events.length;
  return stop?.notes.slice(booking.notes.length).some((note) => note.text === values.text.trim());
}

/** The drafts of `useEntryForm` that were submitted but never confirmed by the server. */
export function useUnsavedEntries() {
  const { draftStore, queryClient } = useServices();
  const drafts = useSyncExternalStore(draftStore.subscribe, draftStore.getState);
  const submittedEntries = Object.values(drafts).filter((draft) => draft.isSubmitted);
  const settledEntries = submittedEntries.filter((entry) => isEntrySettled(queryClient, entry));
  useEffect(() => settledEntries.forEach((entry) => draftStore.removeDraft(entry.name)));
  return submittedEntries.filter((entry) => !settledEntries.includes(entry));
}
