import { useState } from 'react';
import { CompletionCheckSheet } from '../../components/driver/CompletionCheckSheet';
import { CompletionFields } from '../../components/driver/CompletionFields';
import { EntryFormScreen } from '../../components/driver/EntryFormScreen';
import { useSupplier } from '../../context/SupplierContext';
import { useEntryForm } from '../../hooks/useEntryForm';
import { checkCompletion, createCompletionSchema, getCompletionFormValues } from '../../utils/completionForm';

export function CompleteDeliveryScreen({ navigation, route }) {
  const { booking } = route.params;
  const { fractionDigits } = useSupplier();
  const [transitionToConfirm, setTransitionToConfirm] = useState(null);
  const entryForm = useEntryForm({
    outcome: 'delivered',
    schema: createCompletionSchema(booking, fractionDigits),
    defaultValues: getCompletionFormValues(booking),
    successMessage: `${booking.number} delivered`,
  });
  const { form, submitEntry } = entryForm;
  const closeSheet = () => setTransitionToConfirm(null);

  const checkAndSubmit = form.handleSubmit((transition) => {
    const { isNothingDelivered, cashDifference } = checkCompletion(booking, transition);
    if (isNothingDelivered || cashDifference !== 0) setTransitionToConfirm(transition);
    else submitEntry(transition);
  });

  function openFailureForm() {
    closeSheet();
    navigation.replace('FailedDelivery', { booking });
  }

  return (
    <EntryFormScreen
      title="Complete delivery"
      entryForm={entryForm}
      submitLabel="Submit"
      onSubmit={checkAndSubmit}
    >
      <CompletionFields form={form} booking={booking} onReportFailure={openFailureForm} />
      {transitionToConfirm && (
        <CompletionCheckSheet
          {...checkCompletion(booking, transitionToConfirm)}
          onConfirm={() => {
            closeSheet();
            submitEntry(transitionToConfirm);
          }}
          onReportFailure={openFailureForm}
          onClose={closeSheet}
        />
      )}
    </EntryFormScreen>
  );
}
