import { recordAlerts } from './support/alerts.js';
import { expect, test } from './support/fixtures.js';

async function openAddDialog(page, itemName) {
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: itemName }).click();
}

async function addZone(page, { name, parentName }) {
  await openAddDialog(page, 'New zone');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  if (parentName) {
    await page.getByRole('button', { name: 'Inside' }).click();
    await page.getByRole('radio', { name: parentName }).click();
  }
  await page.getByRole('button', { name: 'Add zone' }).click();
}

const getZoneRows = (page) =>
  page.getByRole('tabpanel').getByRole('button', { name: 'No products' });

test('acceptance 2: a sub-zone appears under its parent, and a search lists only the match', async ({
  page,
  installation,
  openApp,
}) => {
  await openApp(`/installations/${installation.id}`);

  await addZone(page, { name: 'Floor 1' });
  await addZone(page, { name: 'Bedroom', parentName: 'Floor 1' });

  await expect(getZoneRows(page)).toHaveText([/Floor 1/, /Bedroom/]);
  await expect(
    page.getByRole('button', { name: 'Sub-zones of Floor 1', expanded: true }),
  ).toBeVisible();

  await page.getByRole('searchbox', { name: 'Search zones' }).fill('bed');

  await expect(getZoneRows(page)).toHaveText([/Bedroom/]);
});

test('a duplicate name in another letter case is refused beside the field', async ({
  page,
  account,
  installation,
  openApp,
}) => {
  await account.createZone({ installation, name: 'Kitchen' });
  await openApp(`/installations/${installation.id}`);

  await addZone(page, { name: ' KITCHEN ' });

  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(
    /There is already a zone called/,
  );
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(' KITCHEN ');
});

test('a hotel adds Room 101 to Room 130 in one step', async ({ page, account, openApp }) => {
  const installation = await account.createInstallation({ type: 'business' });
  await openApp(`/installations/${installation.id}`);
  await openAddDialog(page, 'Numbered rooms');
  await page.getByRole('textbox', { name: 'First number' }).fill('101');
  await page.getByRole('textbox', { name: 'Last number' }).fill('130');
  const getAlertText = await recordAlerts(page);

  await page.getByRole('button', { name: 'Add rooms' }).click();

  await expect.poll(getAlertText).toContain('30 zones added');
  await page.getByRole('searchbox').fill('130');
  await expect(getZoneRows(page)).toHaveText([/Room 130/]);
});

test('each view of the top bar keeps its scroll position', async ({
  page,
  account,
  installation,
  openApp,
}) => {
  const names = Array.from({ length: 20 }, (_, index) => `Room ${index + 1}`);
  await account.http.post('/zones/batch', {
    installationId: installation.id,
    parentZoneId: null,
    names,
  });
  await openApp(`/installations/${installation.id}`);
  await page.getByText('Room 1', { exact: true }).hover();
  await page.mouse.wheel(0, 900);
  await expect(page.getByText('Room 12')).toBeInViewport();

  await page.getByRole('tab', { name: 'Products' }).click();
  await page.getByRole('tab', { name: 'Zones' }).click();

  await expect(page.getByText('Room 12')).toBeVisible();
  await expect(page.getByText('Room 12')).toBeInViewport();
});

test('deleting a zone moves its products to Unassigned', async ({
  page,
  account,
  installation,
  addHeater,
  openApp,
}) => {
  const zone = await account.createZone({ installation, name: 'Cellar' });
  await addHeater({ installation, zone });
  await openApp(`/installations/${installation.id}`);
  await page.getByRole('button', { name: 'Cellar' }).click();

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Delete zone' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(
    page.getByRole('button', { name: 'Unassigned 1 product without a zone' }),
  ).toBeVisible();
});
