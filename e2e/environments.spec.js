import { recordAlerts } from './support/alerts.js';
import { expect, test } from './support/fixtures.js';

test('an environment created from a suggestion is applied with one tap', async ({
  page,
  account,
  installation,
  addHeater,
  openApp,
}) => {
  const floor = await account.createZone({ installation, name: 'First floor' });
  const nursery = await account.createZone({ installation, parent: floor, name: 'Nursery' });
  const floorHeater = await addHeater({ installation, zone: floor });
  const nurseryHeater = await addHeater({ installation, zone: nursery });
  await openApp(`/installations/${installation.id}?view=environments`);
  const getAlertText = await recordAlerts(page);

  await page.getByRole('button', { name: 'New environment' }).click();
  await page.getByRole('button', { name: 'Night' }).click();
  await page.getByRole('button', { name: 'Nursery' }).click();
  await page.getByRole('radio', { name: 'Comfort' }).click();
  await page.getByRole('button', { name: 'Raise temperature' }).click();
  await page.getByRole('button', { name: 'Save environment' }).click();
  await page.getByRole('button', { name: /^Night/ }).click();

  await expect.poll(getAlertText).toContain('Night applied to 2 zones');
  await expect(page.getByRole('button', { name: 'Active Night' })).toBeVisible();
  await expect.poll(() => floorHeater.getState()).toMatchObject({ mode: 'eco', setpointC: 20 });
  await expect
    .poll(() => nurseryHeater.getState())
    .toMatchObject({ mode: 'comfort', setpointC: 20.5 });
});

test('one of 120 rooms is found and left out of an environment', async ({
  page,
  account,
  openApp,
}) => {
  const { id: installationId } = await account.createInstallation({ type: 'business' });
  const names = Array.from({ length: 120 }, (_, index) => `Room ${index + 1}`);
  await account.http.post('/zones/batch', { installationId, parentZoneId: null, names });
  await openApp(`/installations/${installationId}?view=environments`);
  await page.getByRole('button', { name: 'New environment' }).click();
  await page.getByRole('button', { name: 'Away' }).click();

  await page.getByRole('searchbox').fill('117');
  await page.getByRole('button', { name: 'Room 117' }).click();
  await page.getByRole('button', { name: 'Leave out of this environment' }).click();
  await page.getByRole('button', { name: 'Save environment' }).click();

  await expect(page.getByRole('button', { name: /^Away/ })).toContainText('119 Anti-frost');
});
