import { addPendingPreferences } from '../stores/pendingPreferences.js';
import { setPreferences, usePreferencesStore } from '../stores/preferences.js';

/** Returns `locale`, `unit` and `changePreferences`, which applies at once, also while offline. */
export function usePreferences() {
  const { locale, unit } = usePreferencesStore();

  /** @param {import('../api/schema').AccountUpdate} changes */
  function changePreferences(changes) {
    setPreferences({ locale: changes.locale ?? locale, unit: changes.unit ?? unit });
    addPendingPreferences(changes);
  }

  return { locale, unit, changePreferences };
}
