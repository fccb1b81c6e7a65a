import { createAddressFormSchema } from '@fullflame/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSupplier } from '../context/SupplierContext';
import { useSaveAddress } from '../services/addresses';
import { getAddressFormValues, hasStalePin, hasSameValues } from '../utils/addressForm';

const CONFLICT_ERROR_CODES = ['address_changed', 'not_found'];

/**
 * The state of Add and Edit address. `initialAddress` fills the form once, and is edited if it is in `addresses`;
 * later refetches never touch what was typed. `failedAddress` is a booking's copy that a driver could not find.
 * `prompt` is the open question: `pin`, `uncorrected`, `conflict` or `earlierAttempt`.
 */
export function useAddressForm({ initialAddress, failedAddress, addresses, onSaved }) {
  const { countryCode } = useSupplier();
  const resolver = useMemo(() => zodResolver(createAddressFormSchema(countryCode)), [countryCode]);
  const form = useForm({
    defaultValues: { ...getAddressFormValues(initialAddress), isDefault: addresses.length === 0 },
    resolver,
  });
  const write = useSaveAddress();
  const findAddress = (address) => addresses.find(({ id }) => id === address?.id);

  const [baseAddress, setBaseAddress] = useState(() => findAddress(initialAddress));
  const [prompt, setPrompt] = useState(null);
  const askedPrompts = useRef(new Set());

  const latestAddress = findAddress(baseAddress);
  // While a save is unanswered, a newer version may be that save itself; the server decides on Retry.
  const isSaveUnanswered = write.isPending || write.error?.isRetryable;
  const hasConflict =
    Boolean(baseAddress) && !isSaveUnanswered && !(latestAddress?.version <= baseAddress.version);

  /** Returns the question to ask, once, before `fields` are saved. */
  function findPrompt(fields) {
    if (hasStalePin(form.formState.defaultValues, fields)) return 'pin';
    const isUncorrected =
      failedAddress && hasSameValues(getAddressFormValues(failedAddress), getAddressFormValues(fields));
    return isUncorrected ? 'uncorrected' : null;
  }

  function handleError({ code, fields = {} }) {
    if (CONFLICT_ERROR_CODES.includes(code)) setPrompt('conflict');
    Object.entries(fields).forEach(([name, message], index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
  }

  /** Updates `targetAddress` or, without one, creates an address. */
  function submitFields(targetAddress, { isDefault, ...fields }) {
    setBaseAddress(targetAddress);
    const nextPrompt = findPrompt(fields);
    if (nextPrompt && !askedPrompts.current.has(nextPrompt)) {
      askedPrompts.current.add(nextPrompt);
      setPrompt(nextPrompt);
      return;
    }
    const submittedValues = form.getValues();
    write.submit(
      { baseAddress: targetAddress, fields: isDefault ? { ...fields, isDefault } : fields },
      {
        onSuccess({ saved, isEarlierAttempt }) {
          setBaseAddress(saved);
          // Text may be typed, or a location fix may arrive, while the request is running.
          if (isEarlierAttempt || !hasSameValues(submittedValues, form.getValues()))
            setPrompt('earlierAttempt');
          else onSaved(saved);
        },
        onError: handleError,
      },
    );
  }

  function saveAddress() {
    setPrompt(null);
    form.handleSubmit((fields) =>
      hasConflict ? setPrompt('conflict') : submitFields(baseAddress, fields),
    )();
  }

  function closeConflict() {
    write.reset();
    setBaseAddress(latestAddress);
    setPrompt(null);
  }

  return {
    form,
    write,
    baseAddress,
    latestAddress,
    hasConflict,
    // A conflict that the server reported is shown once the refetch has brought the other version.
    prompt: prompt === 'conflict' && !hasConflict ? null : prompt,
    closePrompt: () => setPrompt(null),
    saveAddress,
    saveOverLatestAddress() {
      closeConflict();
      form.handleSubmit((fields) => submitFields(latestAddress, fields))();
    },
    loadLatestAddress() {
      closeConflict();
      askedPrompts.current.clear();
      form.reset(getAddressFormValues(latestAddress), { keepFieldsRef: true });
    },
  };
}
