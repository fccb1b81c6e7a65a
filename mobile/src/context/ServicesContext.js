import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, useContext, useEffect, useState } from 'react';
import { createServices } from '../services/createServices';
import { observeDeviceState } from '../services/deviceState';

const ServicesContext = createContext(null);

export function ServicesProvider({ apiUrl, adapters, children }) {
  const [services] = useState(() => createServices(apiUrl, adapters));
  const { queryClient, persistOptions, draftStore, sessionStore } = services;
  useEffect(observeDeviceState, []);

  // The session is restored last, so that a missing token erases the cache and drafts that were just read.
  async function finishRestore() {
    queryClient.invalidateQueries();
    await draftStore.restoreDrafts().catch(draftStore.resetDrafts);
    await sessionStore.restoreSession();
  }

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={finishRestore}
      onError={finishRestore}
    >
      <ServicesContext value={services}>{children}</ServicesContext>
    </PersistQueryClientProvider>
  );
}

export function useServices() {
  return useContext(ServicesContext);
}

export function useAdapters() {
  return useServices().adapters;
}
