import { defineConfig } from '@playwright/test';

import testConfig from '../../playwright.config.js';

export default defineConfig(testConfig, {
  testDir: '.',
  testMatch: '*.capture.js',
  globalSetup: '../support/servePreview.js',
  outputDir: '../../test-results',
  // The first capture of each worker also seeds the demo and its history.
  timeout: 240_000,
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
});
