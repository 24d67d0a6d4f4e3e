import 'intl-pluralrules';
import { createInstance } from 'i18next';
import mapValues from 'lodash/mapValues.js';
import { initReactI18next } from 'react-i18next';
import { DEFAULT_LOCALE, translationsByLocale } from '../locales/index.js';
import { usePreferencesStore } from '../stores/preferences.js';

/** The app's i18next instance. Its language follows the preferences store. */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: mapValues(translationsByLocale, (translation) => ({ translation })),
  lng: usePreferencesStore.getState().locale,
  fallbackLng: DEFAULT_LOCALE,
  interpolation: { escapeValue: false },
});

usePreferencesStore.subscribe(({ locale }) => {
  if (locale !== i18n.language) {
    i18n.changeLanguage(locale);
  }
});
