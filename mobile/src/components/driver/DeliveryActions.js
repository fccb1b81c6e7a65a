import { useState } from 'react';
import { useSupplier } from '../../context/SupplierContext';
import { Button, CompactButton } from '../base/Button';
import { WriteErrorNotice } from '../feedback/WriteErrorNotice';
import { SubmitButton } from '../form/SubmitButton';
import { ConfirmSheet } from '../layout/ConfirmSheet';

/** A start cannot be undone and makes the stop due today, so a stop of a later day asks first. */
function StartButton({ scheduledDate, write }) {
  const { today, formatDate } = useSupplier();
  const [isConfirming, setIsConfirming] = useState(false);
  const startDelivery = () => write.submit({ to: 'out_for_delivery' });
  return (
    <>
      <SubmitButton
        write={write}
        label="Start delivery"
        icon="navigate"
        onPress={scheduledDate > today ? () => setIsConfirming(true) : startDelivery}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Start this stop early?"
          message={`It’s due on ${formatDate(scheduledDate)}. Starting moves it to today and tells the customer that you’re on the way.`}
          confirmLabel="Start it today"
          confirmVariant="primary"
          cancelLabel="Not now"
          write={write}
          onConfirm={startDelivery}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** The status actions that `booking` allows. It is `null` once it is another driver's. */
export function DeliveryActions({ booking, startWrite, openForm }) {
  const isAllowed = (status) => booking?.allowedTransitions.includes(status);
  if (isAllowed('out_for_delivery'))
    return <StartButton scheduledDate={booking.scheduledDate} write={startWrite} />;
  return (
    <>
      {!startWrite.error?.isRetryable && <WriteErrorNotice error={startWrite.error} />}
      {isAllowed('failed') && (
        <CompactButton
          needsConnection
          label="Could not deliver"
          variant="danger"
          onPress={() => openForm('FailedDelivery')}
        />
      )}
      {isAllowed('delivered') && (
        <Button
          needsConnection
          label="Mark delivered"
          icon="checkmark-circle"
          onPress={() => openForm('CompleteDelivery')}
        />
      )}
    </>
  );
}
