import { parseAmountText } from '@fullflame/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { CompletionCheckSheet } from '../../components/driver/CompletionCheckSheet';
import { CompletionFields } from '../../components/driver/CompletionFields';
import { EntryFormScreen } from '../../components/driver/EntryFormScreen';
import { useSupplier } from '../../context/SupplierContext';
import { useEntryForm } from '../../hooks/useEntryForm';
import { checkCompletion, createCompletionSchema, getCompletionFormValues } from '../../utils/completionForm';

export function CompleteDeliveryScreen({ navigation, route }) {
  const { booking } = route.params;
  const { formatMoney, fractionDigits } = useSupplier();
  const [transitionToConfirm, setTransitionToConfirm] = useState(null);
  const entry = useEntryForm({
    outcome: 'delivered',
    schema: createCompletionSchema(booking, fractionDigits),
    defaultValues: getCompletionFormValues(booking),
    successMessage: `${booking.number} delivered`,
  });
  const { form, submitEntry } = entry;
  const [paymentMode, amountText] = useWatch({
    control: form.control,
    name: ['paymentMode', 'collectedAmount'],
  });
  const cashAmount = paymentMode === 'cash' && parseAmountText(amountText, fractionDigits).amount;
  const closeSheet = () => setTransitionToConfirm(null);

  const checkAndSubmit = form.handleSubmit((transition) => {
    const { isNothingDelivered, cashDifference } = checkCompletion(booking, transition);
    if (isNothingDelivered || cashDifference !== 0) setTransitionToConfirm(transition);
    else submitEntry(transition);
  });

  return (
    <EntryFormScreen
      title="Complete delivery"
      entry={entry}
      submitLabel="Submit"
      staleMessage={
        cashAmount ? `${formatMoney(cashAmount)} in cash wasn’t recorded. Tell the office.` : undefined
      }
      onSubmit={checkAndSubmit}
    >
      <CompletionFields form={form} booking={booking} />
      {transitionToConfirm && (
        <CompletionCheckSheet
          {...checkCompletion(booking, transitionToConfirm)}
          onConfirm={() => {
            closeSheet();
            submitEntry(transitionToConfirm);
          }}
          onReportFailure={() => {
            closeSheet();
            navigation.replace('FailedDelivery', { booking });
          }}
          onClose={closeSheet}
        />
      )}
    </EntryFormScreen>
  );
}
