import { expect } from '@playwright/test';

import { captureDialog, captureScreen } from '../support/capture.js';
import { createWizardPage } from '../support/pairingWizard.js';

const WITH_TABLET = { sizes: ['phone', 'small-de', 'tablet'] };

async function setUpNewInstallation({ account }) {
  const installation = await account.createInstallation();
  const zone = await account.createZone({ installation, name: 'Living room' });
  return `/pairing?installationId=${installation.id}&zoneId=${zone.id}`;
}

async function setUpExistingHeater({ account, addHeater }) {
  const installation = await account.createInstallation();
  const heater = await addHeater({ installation, name: 'Bay window' });
  return `/pairing?installationId=${installation.id}&deviceId=${heater.id}`;
}

/** Runs `operateWizard`, then captures the page once it shows the text of `expectedKey`. */
function captureWizard(name, expectedKey, operateWizard, captureOptions) {
  captureDialog(`pairing-${name}`, {
    setUp: setUpNewInstallation,
    sizes: ['phone', 'small-de'],
    ...captureOptions,
    async prepare({ page, t, simulator }) {
      await operateWizard(createWizardPage(page, t), { page, simulator });
      await expect(page.getByText(t(`pairing.${expectedKey}`), { exact: true })).toBeVisible();
    },
  });
}

captureScreen('pairing-prepare', { setUp: setUpNewInstallation, states: ['offline'] });

captureDialog('pairing-locked', {
  setUp: setUpExistingHeater,
  sizes: ['phone', 'small-de'],
  prepare: ({ account, simulator }) =>
    account.applySettings({ deviceId: simulator.heaters[0].id }, { lock: true }),
});

captureWizard(
  'networks',
  'network.title',
  (wizard) => wizard.getButton('common.continue').click(),
  WITH_TABLET,
);

captureWizard('no-networks', 'network.messages.empty', async (wizard, { page }) => {
  await page.route('**/networks', (route) => route.fulfill({ json: [] }));
  await wizard.getButton('common.continue').click();
});

captureWizard('password', 'network.password', (wizard) => wizard.selectNetwork('Aurora'));

captureWizard('hidden-network', 'network.nameRequired', (wizard) => wizard.submitHiddenNetwork(''));

captureWizard('5-ghz', 'network.unsupportedTitle', (wizard) => wizard.selectNetwork('Aurora Fast'));

captureWizard(
  'help-video',
  'video.captions.password',
  async (wizard) => {
    await wizard.selectNetwork('Aurora Fast');
    await wizard.getButton('pairing.video.help').click();
    await wizard.getButton('pairing.video.play').click();
  },
  WITH_TABLET,
);

captureWizard('send', 'send.title', async (wizard, { page }) => {
  await page.route('**/credentials', () => {});
  await wizard.submitHiddenNetwork('Hidden');
});

captureWizard(
  'wait',
  'wait.rejoinHint',
  (wizard) => wizard.submitHiddenNetwork('Slow'),
  WITH_TABLET,
);

captureWizard(
  'finish',
  'finish.title',
  (wizard) => wizard.submitHiddenNetwork('Aurora Guests'),
  WITH_TABLET,
);

captureWizard('zone-picker', 'finish.title', async (wizard, { page }) => {
  await wizard.submitHiddenNetwork('Aurora Guests');
  await page.getByRole('button', { name: 'Living room' }).click();
});

captureWizard('wrong-password', 'failures.wrong_password.title', (wizard) =>
  wizard.submitHiddenNetwork('Aurora'),
);

captureWizard('network-not-found', 'failures.network_not_found.title', (wizard) =>
  wizard.submitHiddenNetwork('Aurora Fast'),
);

captureWizard(
  'unreachable',
  'failures.heater_unreachable.title',
  (wizard) => wizard.submitHiddenNetwork('Unreachable'),
  WITH_TABLET,
);

captureWizard('timeout', 'failures.registration_timeout.title', async (wizard, { page }) => {
  await wizard.submitHiddenNetwork('No internet');
  await expect(page.getByRole('timer')).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 120_000);
});

captureWizard('internet-required', 'failures.internet_required.title', async (wizard, { page }) => {
  await page.route('**/pairings', (route) => route.abort());
  await page.reload();
  await wizard.getButton('common.continue').click();
});

captureWizard(
  'different-heater',
  'failures.different_heater.title',
  (wizard) => wizard.getButton('common.continue').click(),
  { setUp: setUpExistingHeater },
);

captureWizard(
  'wifi-changed',
  'wifiChanged.title',
  (wizard, { simulator }) => {
    simulator.enterPairingMode(simulator.heaters[0]);
    return wizard.submitHiddenNetwork('Aurora Guests');
  },
  { setUp: setUpExistingHeater },
);
