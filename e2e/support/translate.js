import { readFileSync } from 'node:fs';

import { createInstance } from 'i18next';

function readTranslations(locale) {
  return JSON.parse(readFileSync(new URL(`../../src/locales/${locale}.json`, import.meta.url)));
}

/** Returns the app's `t` function for `locale`. */
export function createTranslator(locale) {
  const i18n = createInstance();
  i18n.init({
    lng: locale,
    resources: { [locale]: { translation: readTranslations(locale) } },
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}
