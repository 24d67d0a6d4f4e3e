import { defineConfig } from '@playwright/test';

import testConfig from '../../playwright.config.js';

export default defineConfig(testConfig, {
  testDir: '.',
  testMatch: '*.capture.js',
  globalSetup: '../support/servePreview.js',
  outputDir: '../../test-results',
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
});
