import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { DAY_MS, shiftDate } from '../utils/dates';
import { queryKeys } from './queryKeys';

// Increase when a cached reply's shape changes: older caches are then discarded and fetched again.
const CACHE_VERSION = '1';
const ERROR_REFETCH_INTERVAL_MS = 15_000;
const MAX_PERSISTED_PAGES = 3;
const MAX_PERSISTED_DETAILS = 30;
const MAX_AGE_MS_BY_KIND = { detail: 2 * DAY_MS, summary: 30 * DAY_MS };

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        // Garbage collection would also remove a query from the persisted cache.
        gcTime: Infinity,
        retry: false,
        refetchInterval: ({ state }) => (state.error?.isRetryable ? ERROR_REFETCH_INTERVAL_MS : false),
      },
      // The default mode would queue an offline write and send it later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Removes every query except the supplier's public settings. */
export function removeUserQueries(queryClient) {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'config' });
}

/** Keeps the cache small: Android cannot read an AsyncStorage value above 2 MB. */
function shouldPersistQuery({ queryKey, state }, today) {
  const [, kind, date] = queryKey;
  // Tests the data, not the status: a query keeps its data when a refetch fails.
  if (state.data === undefined) return false;
  if (kind === 'stops') return date >= shiftDate(today, -1) && date <= shiftDate(today, 1);
  return Date.now() - state.dataUpdatedAt < (MAX_AGE_MS_BY_KIND[kind] ?? Infinity);
}

/** Keeps only the latest booking details. A driver opens one for each stop, and the stop lists hold the same fields. */
function serializeClient({ clientState, ...metadata }) {
  const excessDetails = clientState.queries
    .filter(({ queryKey: [, kind] }) => kind === 'detail')
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(MAX_PERSISTED_DETAILS);
  const queries = clientState.queries.filter((query) => !excessDetails.includes(query));
  return JSON.stringify({ ...metadata, clientState: { ...clientState, queries } });
}

export function truncatePages({ pages, pageParams }, pageCount) {
  return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
}

export function createPersistOptions(queryClient, storage) {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: 'query-cache',
      throttleTime: 500,
      serialize: serializeClient,
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        shouldPersistQuery(query, queryClient.getQueryData(queryKeys.config)?.today),
      serializeData: (data) => (data?.pages ? truncatePages(data, MAX_PERSISTED_PAGES) : data),
    },
  };
}
