import { zodResolver } from '@hookform/resolvers/zod';
import { useRoute } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useServices } from '../context/ServicesContext';

/** An outcome belongs to one delivery attempt: after a rebook, the form starts empty and with a new key. */
function getDraftName(booking, outcome) {
  return outcome ? `${outcome}:${booking.id}:${booking.events.length}` : `note:${booking.id}`;
}

/** A form whose values are stored as a draft, which outlives the screen and a restart until `removeDraft()`. */
export function useEntryDraft({ booking, outcome, schema, defaultValues }) {
  const { name: screenName } = useRoute();
  const { draftStore } = useServices();
  const name = getDraftName(booking, outcome);
  const [initialDraft] = useState(() => ({ idempotencyKey: randomUUID(), ...draftStore.getState()[name] }));
  const { idempotencyKey } = initialDraft;
  const [submittedBody, setSubmittedBody] = useState(initialDraft.body);
  const form = useForm({
    defaultValues: initialDraft.values ?? defaultValues,
    resolver: zodResolver(schema),
  });
  const values = useWatch({ control: form.control });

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

  function recordSubmission(body) {
    // Reporting a failure abandons a completion that was never submitted.
    const completionName = getDraftName(booking, 'delivered');
    if (outcome === 'failed' && !draftStore.getState()[completionName]?.body) {
      draftStore.removeDraft(completionName);
    }
    // The key is stored only with a request, so it is erased with it and no later entry inherits a used key.
    saveDraft({ values: form.getValues(), body, idempotencyKey });
    setSubmittedBody(body);
  }

  return {
    form,
    entry: { booking, outcome, values, body: submittedBody },
    idempotencyKey,
    /** An attempt from before this screen was opened has not been confirmed. */
    isUnconfirmed: Boolean(initialDraft.body),
    recordSubmission,
    removeDraft: () => draftStore.removeDraft(name),
  };
}
