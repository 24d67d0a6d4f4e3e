import { createFormatters } from '../helpers/formatters.js';
import { usePreferencesStore } from '../stores/preferences.js';

/** Returns the formatters for the user's language and temperature unit. */
export function useFormatters() {
  const locale = usePreferencesStore((state) => state.locale);
  const unit = usePreferencesStore((state) => state.unit);
  return createFormatters({ locale, unit });
}
