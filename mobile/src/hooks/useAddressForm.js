import { createAddressFormSchema } from '@fullflame/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSupplier } from '../context/SupplierContext';
import { useSaveAddress } from '../services/addresses';
import { getAddressFormValues, hasMovedUnderPin } from '../utils/addressForm';

const isConflictError = (error) => ['address_changed', 'not_found'].includes(error?.code);

/**
 * The state of Add and Edit address. `initialAddress` fills the form once, and is edited if it is in `addresses`;
 * later refetches never touch what was typed. `prompt` is the open question: `pin`, `conflict` or `earlierAttempt`.
 */
export function useAddressForm({ initialAddress, addresses, onSaved }) {
  const { countryCode } = useSupplier();
  const resolver = useMemo(() => zodResolver(createAddressFormSchema(countryCode)), [countryCode]);
  const form = useForm({ defaultValues: getAddressFormValues(initialAddress), resolver });
  const write = useSaveAddress();
  const findAddress = (address) => addresses.find(({ id }) => id === address?.id);

  const [baseAddress, setBaseAddress] = useState(() => findAddress(initialAddress));
  const [prompt, setPrompt] = useState(null);
  const hasAskedAboutPin = useRef(false);

  const latestAddress = findAddress(baseAddress);
  // While a save is unanswered, a newer version may be that save itself; the server decides on Retry.
  const isSaveUnanswered = write.isPending || write.error?.isRetryable;
  const hasConflict =
    Boolean(baseAddress) && !isSaveUnanswered && !(latestAddress?.version <= baseAddress.version);

  function handleSuccess({ saved, isEarlierAttempt }) {
    setBaseAddress(saved);
    if (isEarlierAttempt) setPrompt('earlierAttempt');
    else onSaved(saved);
  }

  /** Validates the form, then updates `targetAddress` or, without one, creates an address. */
  function saveOver(targetAddress) {
    setPrompt(null);
    setBaseAddress(targetAddress);
    return form.handleSubmit(({ isDefault, ...fields }) => {
      if (!hasAskedAboutPin.current && hasMovedUnderPin(form.formState.defaultValues, fields)) {
        hasAskedAboutPin.current = true;
        setPrompt('pin');
        return;
      }
      write.submit(
        { baseAddress: targetAddress, fields: isDefault ? { ...fields, isDefault } : fields },
        { onSuccess: handleSuccess, onError: (error) => isConflictError(error) && setPrompt('conflict') },
      );
    })();
  }

  function loadLatestAddress() {
    form.reset(getAddressFormValues(latestAddress));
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
    saveAddress: () => (hasConflict ? setPrompt('conflict') : saveOver(baseAddress)),
    saveOverLatestAddress: () => saveOver(latestAddress),
    loadLatestAddress,
  };
}
