import { deliveryNoteSchema, MAX_LENGTHS } from '@fullflame/domain';
import { EntryFormScreen } from '../../components/driver/EntryFormScreen';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useEntryForm } from '../../hooks/useEntryForm';

export function AddNoteScreen() {
  const entryForm = useEntryForm({
    schema: deliveryNoteSchema,
    defaultValues: { text: '', customerVisible: false },
    successMessage: 'Note added',
  });
  const { form, submitEntry } = entryForm;

  return (
    <EntryFormScreen
      title="Add note"
      entryForm={entryForm}
      submitLabel="Save note"
      onSubmit={form.handleSubmit(submitEntry)}
    >
      <TextField
        form={form}
        name="text"
        label="Note"
        multiline
        autoFocus
        lengthLimit={MAX_LENGTHS.deliveryNote}
      />
      <SwitchField
        form={form}
        name="customerVisible"
        label="Show to the customer"
        hint="The office sees it either way."
      />
    </EntryFormScreen>
  );
}
