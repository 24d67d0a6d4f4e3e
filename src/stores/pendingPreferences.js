import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** `changes` holds the preferences that the server has not stored yet, or null. */
export const usePendingPreferencesStore = create(
  persist(() => ({ changes: null }), {
    name: 'tepore.pendingPreferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** @param {import('../api/schema').AccountUpdate} newChanges */
export function addPendingPreferences(newChanges) {
  usePendingPreferencesStore.setState(({ changes }) => ({
    changes: { ...changes, ...newChanges },
  }));
}

export function clearPendingPreferences() {
  usePendingPreferencesStore.setState({ changes: null });
}

/** Clears the pending preferences, unless they have changed since `sentChanges` was read. */
export function settlePendingPreferences(sentChanges) {
  if (usePendingPreferencesStore.getState().changes === sentChanges) {
    clearPendingPreferences();
  }
}
