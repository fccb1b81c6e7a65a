import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { queryKeys } from './queryKeys';
import { useWrite } from './useWrite';

export function useSession() {
  const { sessionStore } = useServices();
  return useSyncExternalStore(sessionStore.subscribe, sessionStore.getState);
}

export function useRequestCode() {
  return useWrite({ send: (apiClient, phone) => apiClient.post('/auth/request-code', { phone }) });
}

export function useVerifyCode() {
  const { queryClient, sessionStore } = useServices();
  return useWrite({
    send: (apiClient, credentials) => apiClient.post('/auth/verify', credentials),
    async onSuccess({ token, user }) {
      await sessionStore.startSession(token, user.role);
      queryClient.setQueryData(queryKeys.account, user);
    },
  });
}

export function useSignOut() {
  const { apiClient, sessionStore } = useServices();
  return () => {
    // Signing out never waits for the server. If the call fails, the only copy of the token is still erased.
    apiClient.post('/auth/sign-out', {}).catch(() => {});
    sessionStore.endSession();
  };
}
