import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/chromium.js';
import { loadEnvironment } from './dev/environment.js';

loadEnvironment();

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  globalSetup: './e2e/support/servePreview.js',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    // Workers load this file after the global setup has set PREVIEW_URL.
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
});
