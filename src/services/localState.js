import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';
import { persistOptions, queryClient } from '../api/queryClient.js';
import { useAuthenticationStore } from '../stores/authentication.js';
import { clearCommands, usePendingCommandsStore } from '../stores/pendingCommands.js';
import {
  clearPendingPreferences,
  usePendingPreferencesStore,
} from '../stores/pendingPreferences.js';
import { usePreferencesStore } from '../stores/preferences.js';

async function clearAccountData({ tokenStorage, clearFileCache }) {
  queryClient.clear();
  clearCommands();
  clearPendingPreferences();
  await Promise.all([tokenStorage.clearTokens(), persistOptions.persister.removeClient()]);
  clearFileCache();
}

async function restoreTokens(tokenStorage) {
  // The Android Keystore rejects reads after its keys were invalidated; the user signs in again.
  const tokens = await tokenStorage.loadTokens().catch(() => null);
  useAuthenticationStore.setState({ tokens });
}

/**
 * Loads the cache, preferences, command queue and tokens from the phone's storage, and keeps the
 * stored tokens current. Without tokens, nothing of an account remains in storage.
 * @returns {{restored: Promise<void>, stopPersisting: () => void}}
 */
export function persistLocalState(services) {
  const { tokenStorage } = services;
  const stopPersisting = useAuthenticationStore.subscribe(({ tokens }) =>
    tokens ? tokenStorage.saveTokens(tokens) : clearAccountData(services),
  );
  const restored = Promise.allSettled([
    persistQueryClientRestore(persistOptions),
    usePendingPreferencesStore.persist.rehydrate(),
    usePreferencesStore.persist.rehydrate(),
    usePendingCommandsStore.persist.rehydrate(),
  ]).then(() => restoreTokens(tokenStorage));

  return { restored, stopPersisting };
}
