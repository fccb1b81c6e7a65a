import { ACTIVE_STATUSES } from '@fullflame/domain';
import { useState } from 'react';
import { useCancelBooking } from '../../services/bookings';
import { layout } from '../../styles/layout';
import { getErrorMessage } from '../../utils/errorMessages';
import { showToast } from '../../utils/toast';
import { SecondaryText } from '../base/AppText';
import { Button } from '../base/Button';
import { CallOfficeButton } from '../base/CallOfficeButton';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { BookGasButton } from './BookGasButton';

export function hasCustomerActions({ status }) {
  return status === 'failed' || ACTIVE_STATUSES.includes(status);
}

function FailureActions({ booking: { failReason, addressSnapshot, items } }) {
  return (
    <>
      {failReason === 'wrong_address' ? (
        <BookGasButton
          label="Fix address and book again"
          icon={null}
          screenName="AddressForm"
          params={{ address: addressSnapshot, rebookItems: items }}
        />
      ) : (
        <SecondaryText style={layout.centeredText}>The office can send it out again.</SecondaryText>
      )}
      <CallOfficeButton />
    </>
  );
}

export function CustomerBookingActions({ booking }) {
  const cancellation = useCancelBooking();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet() {
    setIsConfirming(false);
    cancellation.reset();
  }

  // The refetch may unmount this component, so the error is shown in a toast.
  function reportStaleBooking(error) {
    if (error.code !== 'booking_changed') return;
    closeSheet();
    showToast({ tone: 'danger', title: getErrorMessage(error) });
  }

  if (booking.status === 'failed') return <FailureActions booking={booking} />;
  if (!booking.allowedTransitions.includes('cancelled')) {
    return (
      <>
        <SecondaryText style={layout.centeredText}>It’s too late to cancel in the app.</SecondaryText>
        <CallOfficeButton />
      </>
    );
  }
  return (
    <>
      <Button needsConnection label="Cancel booking" variant="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={`Cancel ${booking.number}?`}
          message="This gas won’t be delivered. You can book again at any time."
          confirmLabel="Yes, cancel it"
          cancelLabel="Keep booking"
          write={cancellation}
          onConfirm={() => cancellation.submit(booking.id, { onError: reportStaleBooking })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
