import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { DEFAULT_LOCALE, SUPPORTED_LOCALES } from '../locales/index.js';

function getPhoneLocale() {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => SUPPORTED_LOCALES.includes(code)) ?? DEFAULT_LOCALE;
}

/** The display language and temperature unit. */
export const usePreferencesStore = create(
  persist(() => ({ locale: getPhoneLocale(), unit: 'C' }), {
    name: 'tepore.preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** @param {{locale?: string, unit?: 'C' | 'F'}} preferences */
export function setPreferences(preferences) {
  usePreferencesStore.setState(preferences);
}
