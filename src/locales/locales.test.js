import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import escapeRegExp from 'lodash/escapeRegExp.js';
import uniq from 'lodash/uniq.js';

import appConfig from '../../app.json';
import openApi from '../../server/openapi.json';
import { SUPPORTED_LOCALES, translationsByLocale } from './index.js';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const APP_ERROR_CODES = ['camera_denied', 'network_error', 'push_registration_failed', 'timeout'];
const PLURAL_SUFFIX = /_(zero|one|many|other)$/;

/** @returns {[string, string][]} Each text of `translations` with its dotted key. */
function flattenTranslations(translations, prefix = '') {
  return Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenTranslations(value, `${prefix}${name}.`),
  );
}

function getTextsByKey(locale) {
  return Object.fromEntries(flattenTranslations(translationsByLocale[locale]));
}

function listBaseKeys(locale) {
  return uniq(
    Object.keys(getTextsByKey(locale)).map((key) => key.replace(PLURAL_SUFFIX, '')),
  ).sort();
}

/** `count` is left out, since a singular can spell it as a word. */
function listPlaceholders(text) {
  return uniq(text.match(/{{(?!count}})\w+/g))
    .sort()
    .join();
}

function readSourceCode() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => /\.jsx?$/.test(fileName) && !fileName.includes('.test.'))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .join('\n');
}

const sourceCode = readSourceCode();
const englishKeys = listBaseKeys('en');

describe.each(SUPPORTED_LOCALES)('%s', (locale) => {
  const textsByKey = getTextsByKey(locale);

  test('has the same keys as English', () => {
    expect(listBaseKeys(locale)).toEqual(englishKeys);
  });

  test('has every plural form that the language needs', () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    const expectedKeys = Object.keys(getTextsByKey('en'))
      .filter((key) => key.endsWith('_other'))
      .flatMap((key) => pluralCategories.map((category) => key.replace(/other$/, category)));

    expect(expectedKeys.filter((key) => !(key in textsByKey))).toEqual([]);
  });

  test('has the same placeholders as English', () => {
    const mismatches = Object.entries(getTextsByKey('en')).filter(
      ([key, englishText]) => listPlaceholders(textsByKey[key]) !== listPlaceholders(englishText),
    );

    expect(mismatches).toEqual([]);
  });

  test('has the permission texts', () => {
    const filePath = path.join(SOURCE_DIRECTORY, '..', appConfig.expo.locales[locale]);

    expect(JSON.parse(readFileSync(filePath)).ios).toEqual({
      NSCameraUsageDescription: expect.stringContaining('Tepore'),
      NSLocalNetworkUsageDescription: expect.stringContaining('Tepore'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('Tepore'),
    });
  });
});

test('every key that the code names exists', () => {
  const usedKeys = [...sourceCode.matchAll(/\bt\(\s*'([\w.]+)'/g)].map(([, key]) => key);

  expect(usedKeys.filter((key) => !englishKeys.includes(key))).toEqual([]);
});

test('every key is used, as a literal or through a template', () => {
  const templatePatterns = [...sourceCode.matchAll(/\bt\(\s*`([^`]+)`/g)].map(
    ([, template]) =>
      new RegExp(
        `^${template
          .split(/\$\{.+?\}(?=\.|$)/)
          .map(escapeRegExp)
          .join('\\w+')}$`,
      ),
  );
  const isUsed = (key) =>
    sourceCode.includes(`'${key}'`) || templatePatterns.some((pattern) => pattern.test(key));

  expect(englishKeys.filter((key) => !isUsed(key))).toEqual([]);
});

test("the error texts cover exactly the server's codes and the app's own", () => {
  const errorCodes = [...openApi.components.schemas.ErrorCode.enum, ...APP_ERROR_CODES];

  expect(Object.keys(translationsByLocale.en.errors).sort()).toEqual(errorCodes.sort());
});
