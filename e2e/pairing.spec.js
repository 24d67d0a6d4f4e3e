import { recordAlerts } from './support/alerts.js';
import { test as baseTest, expect } from './support/fixtures.js';
import { createWizardPage } from './support/pairingWizard.js';

const test = baseTest.extend({
  /** The wizard, opened at step 1 to add a heater to `installation`. */
  wizard: async ({ page, installation, openApp }, provide) => {
    await openApp(`/pairing?installationId=${installation.id}`);
    await provide(createWizardPage(page));
  },
});

test.use({
  accessPointDelayMs: 50,
  // Keeps the video paused: Chromium reports an error when one is removed while it is starting.
  contextOptions: { reducedMotion: 'reduce' },
});

test('acceptance 3: a 5 GHz network shows "use 2.4 GHz" and blocks Continue', async ({
  page,
  wizard,
}) => {
  await wizard.selectNetwork('Aurora Fast');

  await expect(page.getByRole('alert')).toContainText('use 2.4 GHz');
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('acceptance 4: a paired heater appears online in the chosen zone', async ({
  page,
  account,
  installation,
  openApp,
  wizard,
}) => {
  const zone = await account.createZone({ installation, name: 'Bedroom' });
  const getAlertText = await recordAlerts(page);

  await wizard.selectNetwork('Aurora');
  await wizard.submitPassword('correct horse');
  await page.getByRole('textbox', { name: 'Name' }).fill('Bedside radiator');
  await page.getByRole('button', { name: 'Zone, Unassigned' }).click();
  await page.getByRole('radio', { name: 'Bedroom' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect.poll(getAlertText).toContain('Bedside radiator added');

  await openApp(`/zones/${zone.id}`);
  await page.getByText('Bedside radiator').click();
  await expect(page.getByText('Bedroom · Online')).toBeVisible();
});

test('a wrong password, then the right one, pairs one online heater', async ({
  page,
  account,
  wizard,
}) => {
  await wizard.selectNetwork('Aurora');
  await wizard.submitPassword('wrong password');
  await expect(page.getByRole('heading', { name: 'Wrong Wi-Fi password' })).toBeVisible();
  await page.getByRole('button', { name: 'Try again' }).click();
  await wizard.submitPassword('correct horse');

  await expect(page.getByText('Step 5 of 5')).toBeVisible();
  await expect
    .poll(async () => (await account.http.get('/devices')).data)
    .toMatchObject([{ online: true }]);
});

test('the last step creates a zone for the heater', async ({
  page,
  account,
  simulator,
  wizard,
}) => {
  await wizard.selectNetwork('Aurora Guests');
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByRole('button', { name: 'New zone' }).click();
  await page.getByRole('dialog').getByRole('textbox', { name: 'Name' }).fill('Study');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Zone, Study' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Radiator · Study');
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('Step 5 of 5')).toBeHidden();
  const { zoneId } = await account.getDevice(simulator.heaters[0].id);
  expect((await account.http.get('/zones')).data).toMatchObject([{ id: zoneId, name: 'Study' }]);
});

test('a heater that registers after the wizard is closed appears under Unassigned', async ({
  page,
  installation,
  simulator,
  wizard,
}) => {
  const credentialsRequest = page.waitForRequest('**/credentials');
  await wizard.submitHiddenNetwork('No internet');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: installation.name }).click();

  await simulator.completePairing((await credentialsRequest).postDataJSON());

  await expect(page.getByText('Unassigned')).toBeVisible();
});

test('Change Wi-Fi keeps the product, its name and its zone', async ({
  page,
  account,
  installation,
  simulator,
  addHeater,
  openApp,
}) => {
  const wizard = createWizardPage(page);
  const zone = await account.createZone({ installation, name: 'Bedroom' });
  const heater = await addHeater({ installation, zone, name: 'Bay window' });
  const expectedDevice = { id: heater.id, name: 'Bay window', zoneId: zone.id, online: true };
  await openApp(`/products/${heater.id}/advanced`);

  await page.getByRole('button', { name: 'Change Wi-Fi' }).click();
  simulator.enterPairingMode(heater);
  await wizard.selectNetwork('B&B Caffè');
  await wizard.submitPassword('a"b\\c+%20 #1');

  await expect(page.getByRole('heading', { name: 'Wi-Fi changed' })).toBeVisible();
  await expect
    .poll(async () => (await account.http.get('/devices')).data)
    .toMatchObject([expectedDevice]);
});

/** Waits until `video` has started to play, then holds it at `timeSeconds`. */
async function pauseVideoAt(video, timeSeconds) {
  await expect(video).not.toHaveJSProperty('currentTime', 0);
  await video.evaluate((element, currentTime) => {
    element.pause();
    element.currentTime = currentTime;
  }, timeSeconds);
}

test('both videos play with their captions', async ({ page, installation, openApp }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openApp(`/pairing?installationId=${installation.id}`);
  await pauseVideoAt(page.locator('video'), 6);
  await expect(page.getByText('Press − and + together')).toBeVisible();

  await createWizardPage(page).selectNetwork('Aurora Fast');
  await page.getByRole('button', { name: 'Watch the help video' }).click();
  await pauseVideoAt(page.getByRole('dialog').locator('video'), 6);

  await expect(page.getByText('Copy the password exactly')).toBeVisible();
});
