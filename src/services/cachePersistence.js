import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { isServerQuery, persistOptions, queryClient } from '../api/queryClient.js';
import { subscribeToPause } from './phoneEvents.js';

function saveCache() {
  return persistQueryClientSave(persistOptions);
}

/**
 * Stores the query cache after each response, and when the app leaves the foreground. A `state`
 * event does not store it: a hotel sends several a second, and its cache is megabytes long.
 * @returns {() => void} Unsubscribes.
 */
export function persistCacheChanges() {
  const unsubscribeFromPause = subscribeToPause(saveCache);
  const unsubscribeFromCache = queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type === 'success' && !action.manual && isServerQuery(query)) {
      saveCache();
    }
  });

  return () => {
    unsubscribeFromPause();
    unsubscribeFromCache();
  };
}
