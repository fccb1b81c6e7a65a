import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useServices } from '../context/ServicesContext';
import { useIsOnline } from './deviceState';

/**
 * A write to the API. `submit(variables, { onSuccess, onError })` does nothing offline or while a previous call is
 * running. `resources` are refetched after a failure too: the write may have been saved, or refused as stale.
 */
export function useWrite({ send, resources = [], onSuccess, onError }) {
  const { apiClient, invalidateResources, queryClient } = useServices();
  const isOnline = useIsOnline();
  // `isPending` changes only with the next render, which a fast second tap can precede.
  const isRunning = useRef(false);
  const { mutate, isPending, error, variables, reset } = useMutation({
    mutationFn: (input) => send(apiClient, input),
    async onSuccess(reply, input) {
      // A read in flight may predate the write, and its reply would overwrite what `onSuccess` caches.
      await Promise.all(resources.map((resource) => queryClient.cancelQueries({ queryKey: [resource] })));
      await onSuccess?.(reply, input);
    },
    onError,
    onSettled() {
      isRunning.current = false;
      invalidateResources(resources);
    },
  });

  function submit(input, callbacks) {
    if (isRunning.current || !isOnline) return;
    isRunning.current = true;
    mutate(input, callbacks);
  }

  return { submit, isPending, error, variables, reset };
}

/**
 * As `useWrite`, with one Idempotency-Key until the write succeeds. `buildRequest(variables)` returns an axios
 * config. The result is `{ saved, isEarlierAttempt }`: the flag means that an attempt with other values had been
 * saved although its reply was lost, and `saved` is that attempt's record.
 */
export function useKeyedWrite({ buildRequest, initialKey, ...writeOptions }) {
  const idempotencyKey = useRef(initialKey);
  return useWrite({
    ...writeOptions,
    async send(apiClient, variables) {
      idempotencyKey.current ??= randomUUID();
      const headers = { 'Idempotency-Key': idempotencyKey.current };
      const result = await apiClient
        .request({ method: 'post', data: {}, headers, ...buildRequest(variables) })
        .then(
          (saved) => ({ saved, isEarlierAttempt: false }),
          (error) => {
            if (error.code !== 'idempotency_key_reused') throw error;
            return { saved: error.savedResult, isEarlierAttempt: true };
          },
        );
      idempotencyKey.current = null;
      return result;
    },
  });
}
