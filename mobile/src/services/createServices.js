import { LIVE_RESOURCES } from '@fullflame/domain';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { hideToast } from '../utils/toast';
import { createApiClient } from './apiClient';
import { createDraftStore } from './draftStore';
import { createInvalidator } from './invalidation';
import { createLiveConnection } from './liveConnection';
import { createPersistOptions, createQueryClient, removeUserQueries } from './queryCache';
import { createSessionStore } from './sessionStore';

/** Creates and connects the app's long-lived objects. */
export function createServices(apiUrl, adapters) {
  const { secureStore, storage } = adapters;
  const queryClient = createQueryClient();
  const draftStore = createDraftStore(storage);
  const invalidateResources = createInvalidator(queryClient);
  const persistOptions = createPersistOptions(queryClient, storage);

  async function clearUserData() {
    removeUserQueries(queryClient);
    draftStore.resetDrafts();
    hideToast();
    await Promise.all((await storage.getAllKeys()).map((key) => storage.removeItem(key)));
    // The supplier's public settings are written back, so that Phone entry opens without the network.
    await persistQueryClientSave({ queryClient, ...persistOptions });
  }

  const sessionStore = createSessionStore({ secureStore, storage, clearUserData });
  const apiClient = createApiClient({
    apiUrl,
    getToken: sessionStore.getToken,
    onUnauthenticated: (code) => sessionStore.getToken() && sessionStore.endSession(code),
  });

  const liveConnection = createLiveConnection(apiUrl);
  liveConnection.subscribe('invalidate', ({ resources }) => invalidateResources(resources));
  // Anything may have changed while there was no socket.
  liveConnection.subscribe('ready', () => invalidateResources(LIVE_RESOURCES));
  // The refetch gets the 401, whose code explains the sign-out.
  liveConnection.subscribe('rejected', () => invalidateResources(LIVE_RESOURCES));

  return {
    adapters,
    apiClient,
    draftStore,
    invalidateResources,
    liveConnection,
    persistOptions,
    pushRegistrar: adapters.createPushRegistrar({ liveConnection, storage }),
    queryClient,
    sessionStore,
  };
}
