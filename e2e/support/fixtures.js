import { test as baseTest, expect } from '@playwright/test';

import { startTemporaryBackend } from '../../dev/backend/backend.js';
import { signUp } from '../../dev/client/account.js';
import { installHeater } from '../../dev/client/installHeater.js';
import { startHttpServer } from '../../dev/network.js';
import { createSimulatorApplication } from '../../dev/simulator/httpApplication.js';
import { createSimulator } from '../../dev/simulator/simulator.js';
import { startMailbox } from './mailbox.js';
import { openPreview } from './preview.js';

export { expect };

export const test = baseTest.extend({
  /** Option: the `stepDelayMs` of the simulated access point. */
  accessPointDelayMs: [undefined, { option: true }],

  /** The real server on its own database, shared by the tests of one Playwright worker. */
  backend: [
    async ({}, provide) => {
      const outputLines = [];
      const backend = await startTemporaryBackend({
        onOutput: (line) => outputLines.push(line),
      });
      await provide({ ...backend, outputLines });
      await backend.dispose();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** Prints the server's output when the test fails. */
  serverOutput: [
    async ({ backend }, provide, testInfo) => {
      await provide();
      const lines = backend.outputLines.splice(0);
      if (testInfo.status !== testInfo.expectedStatus) {
        lines.forEach((line) => console.error(line));
      }
    },
    { auto: true },
  ],

  /** A new account, with its API client. */
  account: async ({ backend }, provide) => {
    const account = await signUp(backend.url);
    await provide(account);
    account.close();
  },

  /** An empty home of `account`, in Europe/Rome. */
  installation: async ({ account }, provide) => {
    await provide(await account.createInstallation());
  },

  simulator: async ({ accessPointDelayMs }, provide) => {
    const simulator = createSimulator();
    const server = await startHttpServer(
      createSimulatorApplication(simulator, { accessPointDelayMs }),
    );
    await provide({ ...simulator, url: server.url, accessPointUrl: `${server.url}/access-point` });
    server.stop();
    simulator.stop();
  },

  /** Takes the options of `installHeater`. */
  addHeater: async ({ account, simulator }, provide) => {
    await provide((options) => installHeater({ account, simulator, ...options }));
  },

  mailbox: async ({ backend }, provide) => {
    const mailbox = await startMailbox(backend);
    await provide(mailbox);
    await mailbox.stop();
  },

  /** Opens the app in a given page. An uncaught error in that page fails the test. */
  openAppInPage: async ({ backend, simulator, account }, provide) => {
    const defaults = { apiUrl: backend.url, accessPointUrl: simulator.accessPointUrl, account };
    const pageErrors = new Set();
    await provide((page, path = '/', options = {}) => {
      page.on('pageerror', (error) => pageErrors.add(error.stack || error.message));
      return openPreview(page, path, { ...defaults, ...options });
    });
    expect([...pageErrors], 'uncaught errors in the app').toEqual([]);
  },

  /** `openApp(path, options)` takes the options of `openPreview`. */
  openApp: async ({ page, openAppInPage }, provide) => {
    await provide((path, options) => openAppInPage(page, path, options));
  },

  /** Like `openApp`, on another phone with its own storage. Resolves with that phone's page. */
  openSecondApp: async ({ browser, openAppInPage }, provide) => {
    const page = await browser.newPage();
    await provide((path, options) => openAppInPage(page, path, options));
    await page.close();
  },
});
