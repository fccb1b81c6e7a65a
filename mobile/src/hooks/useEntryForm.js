import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useServices } from '../context/ServicesContext';
import { useSupplier } from '../context/SupplierContext';
import { useBooking } from '../services/bookings';
import { useDeliveryWrite } from '../services/deliveries';
import { describeStaleEntry, getEntryStatus } from '../utils/entryStatus';
import { showToast } from '../utils/toast';

const isStaleError = (error) => ['booking_changed', 'not_found'].includes(error?.code);

/**
 * A driver's form for the booking in `route.params.booking`: an outcome (`delivered` or `failed`) or, without
 * `outcome`, a note. Its values are a draft that outlives the screen and a restart, until the write succeeds or
 * the driver discards it.
 */
export function useEntryForm({ outcome, schema, defaultValues, successMessage }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { name: screenName, params } = useRoute();
  const { booking } = params;
  const supplier = useSupplier();
  const { draftStore } = useServices();
  // An outcome belongs to one delivery attempt: after a rebook, the form starts empty and with a new key.
  const attemptId = `${booking.id}:${booking.events.length}`;
  const name = outcome ? `${outcome}:${attemptId}` : `note:${booking.id}`;
  const [initialDraft] = useState(() => ({ idempotencyKey: randomUUID(), ...draftStore.getState()[name] }));
  const { idempotencyKey } = initialDraft;
  const [submittedBody, setSubmittedBody] = useState(initialDraft.body);
  const form = useForm({
    defaultValues: initialDraft.values ?? defaultValues,
    resolver: zodResolver(schema),
  });
  const values = useWatch({ control: form.control });
  const { data: latestBooking, refetch: refetchBooking } = useBooking(booking.id);
  const write = useDeliveryWrite(booking.id, outcome ? 'transition' : 'notes', {
    initialKey: idempotencyKey,
    onSaved({ isEarlierAttempt }) {
      // An edited outcome remains as a stale entry, so that the driver can report the difference.
      if (!(outcome && isEarlierAttempt)) draftStore.removeDraft(name);
    },
  });

  const saveDraft = useCallback(
    (fields) => draftStore.saveDraft(name, { name, screenName, booking, outcome, ...fields }),
    [draftStore, name, screenName, booking, outcome],
  );
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: (state) => saveDraft({ values: state.values }),
      }),
    [form, saveDraft],
  );

  const entry = { booking, outcome, values, body: submittedBody };
  const isStale = getEntryStatus(entry, latestBooking) === 'stale' && isFocused && !write.isPending;

  // Once the booking is reloaded it alone decides, since the office may give it back to this driver.
  async function reloadBooking(body) {
    const { isSuccess, data } = await refetchBooking();
    if (isSuccess && getEntryStatus({ ...entry, body }, data) !== 'saved') write.reset();
  }

  function leaveSavedForm({ isEarlierAttempt }) {
    if (isEarlierAttempt) {
      showToast({
        tone: 'accent',
        title: 'Your first try was saved',
        message: 'It doesn’t have your latest changes.',
      });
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
    /** Set while the booking cannot take the entry. */
    staleMessage:
      isStale || isStaleError(write.error) ? describeStaleEntry(entry, latestBooking, supplier) : null,
    /** An attempt from before this screen was opened has not been confirmed. */
    isUnconfirmed: Boolean(initialDraft.body),
    submitEntry(body) {
      // Reporting a failure abandons a completion that was never submitted.
      const completionName = `delivered:${attemptId}`;
      if (outcome === 'failed' && !draftStore.getState()[completionName]?.body) {
        draftStore.removeDraft(completionName);
      }
      // The key is stored only with a request, so it is erased with it and no later entry inherits a used key.
      saveDraft({ values: form.getValues(), body, idempotencyKey });
      setSubmittedBody(body);
      write.submit(body, {
        onSuccess: leaveSavedForm,
        onError: (error) => isStaleError(error) && reloadBooking(body),
      });
    },
    discardEntry() {
      draftStore.removeDraft(name);
      navigation.goBack();
    },
  };
}
