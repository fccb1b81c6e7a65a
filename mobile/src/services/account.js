import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { queryKeys } from './queryKeys';
import { useWrite } from './useWrite';

export function useAccount() {
  const { apiClient } = useServices();
  return useQuery({ queryKey: queryKeys.account, queryFn: () => apiClient.get('/me') });
}

/** Needs no idempotency key: repeating the update stores the same values. */
export function useUpdateAccount() {
  const { queryClient } = useServices();
  return useWrite({
    send: (apiClient, changes) => apiClient.patch('/me', changes),
    resources: ['me'],
    onSuccess: (account) => queryClient.setQueryData(queryKeys.account, account),
  });
}
