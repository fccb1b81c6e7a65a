import { failedTransitionSchema, MAX_LENGTHS } from '@fullflame/domain';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { EntryFormScreen } from '../../components/driver/EntryFormScreen';
import { RadioField } from '../../components/form/RadioField';
import { TextField } from '../../components/form/TextField';
import { FAIL_REASON_LABELS } from '../../config/labels';
import { useEntryForm } from '../../hooks/useEntryForm';

export function FailedDeliveryScreen({ route }) {
  const entryForm = useEntryForm({
    outcome: 'failed',
    schema: failedTransitionSchema,
    defaultValues: { to: 'failed', failReason: null, note: '' },
    successMessage: `${route.params.booking.number} marked as failed`,
  });
  const { form, submitEntry } = entryForm;
  const failReason = useWatch({ control: form.control, name: 'failReason' });
  // The reason decides whether the note is required, and the form revalidates only the field that changed.
  useEffect(() => {
    if (form.getFieldState('note').invalid) form.trigger('note');
  }, [form, failReason]);

  return (
    <EntryFormScreen
      title="Failed delivery"
      entryForm={entryForm}
      submitLabel="Submit"
      onSubmit={form.handleSubmit(submitEntry)}
    >
      <RadioField
        form={form}
        name="failReason"
        label="Why couldn’t you deliver?"
        labelsByValue={FAIL_REASON_LABELS}
      />
      <TextField
        form={form}
        name="note"
        label="Note"
        isOptional={failReason !== 'other'}
        multiline
        hint="The customer sees the reason, but not this note."
        lengthLimit={MAX_LENGTHS.deliveryNote}
      />
    </EntryFormScreen>
  );
}
