import { expect, test } from './support/fixtures.js';

test.use({ timezoneId: 'Europe/Lisbon' });

const listInstallations = async (account) => (await account.http.get('/installations')).data;

test("a new installation takes the phone's time zone and opens its Dashboard", async ({
  page,
  account,
  openApp,
}) => {
  await openApp('/');

  await page.getByRole('button', { name: 'Create installation' }).click();
  await page.getByRole('radio', { name: 'Business' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(' B&B Caffè ');
  await page.getByRole('button', { name: 'Create installation' }).click();

  await expect(page.getByRole('heading', { name: 'B&B Caffè' })).toBeVisible();
  expect(await listInstallations(account)).toMatchObject([
    { name: 'B&B Caffè', type: 'business', timeZone: 'Europe/Lisbon', pricePerKWh: null },
  ]);

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'B&B Caffè' })).toContainText(
    'Business · 0 products',
  );
});

test('editing saves a time zone found by its German name', async ({
  page,
  account,
  installation,
  openApp,
}) => {
  await openApp(`/installation-form?installationId=${installation.id}`);

  await page.getByRole('button', { name: 'Time zone, Rome, Italy' }).click();
  await page.getByRole('searchbox').fill('Wien');
  await page.getByRole('radio', { name: 'Vienna' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByRole('heading', { name: 'Installations' })).toBeVisible();
  expect(await listInstallations(account)).toMatchObject([{ timeZone: 'Europe/Vienna' }]);
});

test('deleting an installation leaves its product unassigned', async ({
  page,
  account,
  installation,
  addHeater,
  openApp,
}) => {
  await addHeater({ installation });
  await openApp(`/installations/${installation.id}`);

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Edit installation' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Unsaved name');
  await page.getByRole('button', { name: 'Delete installation' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('button', { name: '1 product has no installation' })).toBeVisible();
  expect(await listInstallations(account)).toEqual([]);
});
