import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier/flat';
import i18next from 'eslint-plugin-i18next';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{js,jsx}', '**/*.test.android.{js,jsx}'];

/** Each directory of src/ may import only from the directories after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'services',
  'api',
  'stores',
  'helpers',
];

const layerRestrictions = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `src/${upperLayer}`),
}));

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'src/api/schema.d.ts', 'playwright-report/']),
  expoConfig,
  prettierConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      curly: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**', 'index.js'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: ['src', 'index.js'], from: 'dev' }, ...layerRestrictions] },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['(aria-)?label', '.+Label', '(sub)?title', 'message', 'placeholder'],
          },
        },
      ],
    },
  },
  {
    files: ['{.ci,benchmarks,dev,e2e,media,plugins}/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: [...TEST_FILES, 'dev/testing/**', '__mocks__/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    // Playwright requires an object pattern as the first parameter of a fixture.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
