import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { sortByName } from '../helpers/text.js';
import { chunkedStorage } from '../stores/chunkedStorage.js';
import { readConnectionStatus } from '../stores/connection.js';

const CACHE_LIFETIME_MS = 21 * 24 * 60 * 60 * 1000;
const MAX_RETRY_COUNT = 1;

/** The first elements of the query keys that hold server data. */
const SERVER_RESOURCES = [
  'account',
  'devices',
  'environments',
  'installations',
  'schedules',
  'statistics',
  'warranties',
  'zones',
];

export function isServerQuery(query) {
  return SERVER_RESOURCES.includes(query.queryKey[0]);
}

function shouldRetryQuery(failureCount, error) {
  return (
    failureCount < MAX_RETRY_COUNT &&
    error.code === 'network_error' &&
    readConnectionStatus() !== 'offline'
  );
}

// Polling and retries pause while the app is in the background or behind a system prompt.
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (appState) =>
    setFocused(appState === 'active'),
  );
  return () => subscription.remove();
});

// With `networkMode: 'always'` a request made offline fails with a message instead of pausing.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: 60_000,
      gcTime: Infinity,
      retry: shouldRetryQuery,
      // The socket reconnects when the app resumes, and that refetches everything.
      refetchOnWindowFocus: false,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Options for storing and restoring the cache. Mutations hold passwords, so none is stored. */
export const persistOptions = {
  queryClient,
  persister: createAsyncStoragePersister({ storage: chunkedStorage, key: 'tepore.queries' }),
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: (query) =>
      isServerQuery(query) && Date.now() - query.state.dataUpdatedAt < CACHE_LIFETIME_MS,
  },
};

/** Refetches `resources`, and discards responses to earlier requests, which can be outdated. */
export async function refetchResources(resources = SERVER_RESOURCES) {
  const filters = { predicate: (query) => resources.includes(query.queryKey[0]) };
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** Applies `updateRecords` to the cached list of `resource`, if that list has been loaded. */
export function updateCachedList(resource, updateRecords) {
  queryClient.setQueryData([resource], (records) => records && updateRecords(records));
}

/** Inserts or replaces `savedRecords` in the cached list of `resource`, keeping name order. */
export function upsertCachedRecords(resource, savedRecords) {
  const savedIds = new Set(savedRecords.map((record) => record.id));
  updateCachedList(resource, (records) =>
    sortByName([...records.filter((record) => !savedIds.has(record.id)), ...savedRecords]),
  );
}

export function removeCachedRecord(resource, id) {
  updateCachedList(resource, (records) => records.filter((record) => record.id !== id));
}
