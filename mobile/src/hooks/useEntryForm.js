import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useSupplier } from '../context/SupplierContext';
import { useBooking } from '../services/bookings';
import { useDeliveryWrite } from '../services/deliveries';
import { describeStaleEntry, getEntryStatus } from '../utils/entryStatus';
import { showToast } from '../utils/toast';
import { useEntryDraft } from './useEntryDraft';

const EARLIER_ATTEMPT_TOAST = {
  tone: 'accent',
  title: 'Your first try was saved',
  message: 'It doesn’t have your latest changes.',
};

const isStaleError = (error) => ['booking_changed', 'not_found'].includes(error?.code);

/**
 * A driver's form for the booking in `route.params.booking`: an outcome (`delivered` or `failed`) or, without
 * `outcome`, a note. Its draft remains until the write succeeds or the driver discards it.
 */
export function useEntryForm({ outcome, schema, defaultValues, successMessage }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { booking } = useRoute().params;
  const supplier = useSupplier();
  const { form, entry, idempotencyKey, isUnconfirmed, recordSubmission, removeDraft } = useEntryDraft({
    booking,
    outcome,
    schema,
    defaultValues,
  });
  const { data: latestBooking, refetch: refetchBooking } = useBooking(booking.id);
  const write = useDeliveryWrite(booking.id, outcome ? 'transition' : 'notes', {
    initialKey: idempotencyKey,
    onSaved({ isEarlierAttempt }) {
      // An edited outcome remains as a stale entry, so that the driver can report the difference.
      if (!(outcome && isEarlierAttempt)) removeDraft();
    },
  });
  const isStale = getEntryStatus(entry, latestBooking) === 'stale' && isFocused && !write.isPending;

  // Once the booking is reloaded it alone decides, since the office may give it back to this driver.
  async function reloadBooking(body) {
    const { isSuccess, data } = await refetchBooking();
    if (isSuccess && getEntryStatus({ ...entry, body }, data) !== 'saved') write.reset();
  }

  function leaveSavedForm({ isEarlierAttempt }) {
    showToast(isEarlierAttempt ? EARLIER_ATTEMPT_TOAST : { title: successMessage });
    if (outcome && !isEarlierAttempt) navigation.popToTop();
    else navigation.popTo('Booking', { bookingId: booking.id });
  }

  return {
    booking,
    form,
    write,
    isUnconfirmed,
    /** Set while the booking cannot accept the entry. */
    staleMessage:
      isStale || isStaleError(write.error) ? describeStaleEntry(entry, latestBooking, supplier) : null,
    submitEntry(body) {
      recordSubmission(body);
      write.submit(body, {
        onSuccess: leaveSavedForm,
        onError: (error) => isStaleError(error) && reloadBooking(body),
      });
    },
    discardEntry() {
      removeDraft();
      navigation.goBack();
    },
  };
}
