import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, useRoute } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useServices } from '../context/ServicesContext';
import { useBooking } from '../services/bookings';
import { useDeliveryWrite } from '../services/deliveries';
import { showToast } from '../utils/toast';

/**
 * A driver's form for the booking in `route.params.booking`: an outcome (`delivered` or `failed`) or, without
 * `outcome`, a note. Its values and idempotency key are a draft that outlives the screen and a restart, until the
 * write succeeds or the driver discards it.
 */
export function useEntryForm({ outcome, schema, defaultValues, successMessage }) {
  const navigation = useNavigation();
  const {
    name: screenName,
    params: { booking },
  } = useRoute();
  const { draftStore } = useServices();
  // An outcome belongs to one delivery attempt: after a rebook, the form starts empty and with a new key.
  const name = outcome ? `${outcome}:${booking.id}:${booking.events.length}` : `note:${booking.id}`;
  const [draft] = useState(
    () => draftStore.getState()[name] ?? { name, screenName, booking, outcome, idempotencyKey: randomUUID() },
  );
  const form = useForm({ defaultValues: draft.values ?? defaultValues, resolver: zodResolver(schema) });
  const latestBooking = useBooking(booking.id).data;
  const write = useDeliveryWrite(booking.id, outcome ? 'transition' : 'notes', {
    initialKey: draft.idempotencyKey,
    onSaved: () => draftStore.removeDraft(name),
  });

  useEffect(() => {
    const subscription = form.watch((values) => draftStore.saveDraft(name, { ...draft, values }));
    return () => subscription.unsubscribe();
  }, [form, draftStore, name, draft]);

  function leaveSavedForm({ isEarlierAttempt }) {
    if (isEarlierAttempt) {
      const message = `It doesn’t have your latest changes.${outcome ? ' The office can correct it.' : ''}`;
      showToast({ tone: 'accent', title: 'Your first try was saved', message });
    } else {
      showToast({ title: successMessage });
    }
    if (outcome && !isEarlierAttempt) navigation.popToTop();
    else navigation.popTo('Booking', { bookingId: booking.id });
  }

  return {
    booking,
    form,
    write,
    isStale: latestBooking === null || ['booking_changed', 'not_found'].includes(write.error?.code),
    /** An attempt from before this screen was opened has not been confirmed. */
    isUnconfirmed: Boolean(draft.isSubmitted),
    submitEntry(body) {
      draftStore.saveDraft(name, { ...draft, values: form.getValues(), isSubmitted: true });
      write.submit(body, { onSuccess: leaveSavedForm });
    },
    discardEntry() {
      draftStore.removeDraft(name);
      navigation.goBack();
    },
  };
}
