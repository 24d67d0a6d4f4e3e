import { readdirSync, readFileSync } from 'node:fs';

import { createInstance } from 'i18next';
import merge from 'lodash/merge.js';

function readLocaleFile(fileName) {
  return JSON.parse(readFileSync(new URL(`../../src/locales/${fileName}`, import.meta.url)));
}

function readTranslations(locale) {
  const fileNames = readdirSync(new URL('../../src/locales/parts', import.meta.url));
  return merge({}, ...fileNames.map((fileName) => readLocaleFile(`parts/${fileName}`)[locale]));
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
