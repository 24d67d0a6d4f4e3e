import { signIn } from '../dev/client/account.js';
import { recordAlerts } from './support/alerts.js';
import { expect, test } from './support/fixtures.js';
import { sendOfflineNotification } from './support/notifications.js';

function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('acceptance 12: the Dashboard is in Italian once that language is set', async ({
  page,
  account,
  addHeater,
  openApp,
}) => {
  const installation = await account.createInstallation({ name: 'Casa Aurora' });
  const zone = await account.createZone({ installation, name: 'Cucina' });
  await addHeater({ installation, zone, tempC: 20.5 });
  await openApp('/settings');

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Italiano' }).click();
  await page.goto(`/installations/${installation.id}`);

  await expect(page.getByRole('tab')).toContainText([
    'Zone',
    'Prodotti',
    'Ambienti',
    'Termostato',
    'Home',
    'Statistiche',
    'Garanzie',
    'Impostazioni',
  ]);
  await expect(page.getByRole('radio')).toContainText([
    'Comfort',
    'Eco',
    'Antigelo',
    'Spento',
    'Auto',
  ]);
  await expect(page.getByRole('searchbox')).toHaveAccessibleName('Cerca zone');
  await expect(page.getByRole('button', { name: /Cucina/ })).toContainText('20,5°');
});

test('choosing °F converts the temperatures on every phone of the account', async ({
  page,
  account,
  addHeater,
  openApp,
  openSecondApp,
}) => {
  const installation = await account.createInstallation();
  await addHeater({ installation, tempC: 20 });
  const secondPage = await openSecondApp('/');
  await expect(secondPage.getByText('20.0°')).toBeVisible();
  await openApp('/settings');

  await page.getByRole('radio', { name: '°F' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByText('68.0°')).toBeVisible();
  await expect(secondPage.getByText('68.0°')).toBeVisible();
});

test('a notification opens its product', async ({ page, account, addHeater, openApp }) => {
  const installation = await account.createInstallation();
  await addHeater({ installation, name: 'Bay window' });
  await openApp('/settings');

  await sendOfflineNotification(account, page);
  await page.getByRole('button', { name: 'Bay window is offline' }).click();

  await expect(page.getByRole('heading', { name: 'Bay window' })).toBeVisible();
});

test('signing out leaves nothing of the account in storage', async ({ page, account, openApp }) => {
  const installation = await account.createInstallation();
  await openApp('/settings');
  await expect.poll(() => readStorage(page)).toContain(installation.id);

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'Tepore' })).toBeVisible();
  for (const accountText of [account.email, installation.id, installation.ownerId, 'Token']) {
    await expect.poll(() => readStorage(page)).not.toContain(accountText);
  }
});

test('deleting the data signs out and removes the account', async ({ page, account, openApp }) => {
  await openApp('/settings');
  const getAlertText = await recordAlerts(page);

  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page.getByRole('textbox', { name: 'Password' }).fill(account.password);
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect.poll(getAlertText).toContain('Your data has been deleted');
  await expect(page.getByRole('heading', { name: 'Tepore' })).toBeVisible();
  await expect(signIn(account.serverUrl, account)).rejects.toThrow('invalid_credentials');
});
