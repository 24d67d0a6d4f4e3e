import { readFile } from 'node:fs/promises';

import { expect, test as baseTest } from './support/fixtures.js';

const WEEK_START_MS = Date.parse('2025-01-06T00:00+01:00');

/** 0, 0.1, 0.2 and 0.25 kWh in every hour: 13.2 kWh a day, and 92.4 kWh in the week. */
const WEEK_SAMPLES = Array.from({ length: 672 }, (_, index) => ({
  periodStart: new Date(WEEK_START_MS + index * 15 * 60_000).toISOString(),
  kWh: [0, 0.1, 0.2, 0.25][index % 4],
  avgTempC: 20.5,
}));

const test = baseTest.extend({
  /** An installation whose one product, in a sub-zone, has reported `WEEK_SAMPLES`. */
  home: async ({ account, addHeater }, provide) => {
    const installation = await account.createInstallation({ name: 'Caffè' });
    const parent = await account.createZone({ installation, name: 'Floor 1' });
    const zone = await account.createZone({ installation, parent, name: '=1+1' });
    const heater = await addHeater({ installation, zone, name: 'Bay window' });
    await heater.sendSamples(WEEK_SAMPLES);
    await provide({
      installation,
      heater,
      path: `/statistics/installation/${installation.id}?date=2025-01-06`,
    });
  },
});

test('acceptance 10: the weekly kWh total equals the sum of the samples', async ({
  page,
  home,
  openApp,
}) => {
  await page.clock.install({ time: '2025-01-15T12:00Z' });
  await openApp(`/products/${home.heater.id}`);

  await page.getByRole('button', { name: 'Statistics' }).click();
  await page.getByRole('radio', { name: 'Week' }).click();
  await page.getByRole('button', { name: 'Previous period' }).click();

  await expect(page.getByRole('group', { name: '6 Jan – 12 Jan' })).toContainText('92.4kWh');
  await expect(page.getByRole('img', { name: '13.2 kWh, 20.5°' })).toHaveCount(7);
});

test('the ranking drills down to a product and keeps the period', async ({
  page,
  home,
  addHeater,
  openApp,
}) => {
  const unassignedHeater = await addHeater({ installation: home.installation });
  await unassignedHeater.sendSamples(WEEK_SAMPLES.slice(0, 96));
  await openApp(home.path);
  await expect(page.getByRole('group', { name: '12 Jan 2025, 105.6 kWh' })).toBeVisible();
  await expect(
    page.getByRole('group', { name: 'Unassigned or removed products, 13.2 kWh' }),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Floor 1, 92.4 kWh' }).click();
  await page.getByRole('button', { name: '=1+1, 92.4 kWh' }).click();
  await page.getByRole('button', { name: 'Bay window, 92.4 kWh' }).click();

  await expect(page).toHaveURL(new RegExp(`/statistics/device/${home.heater.id}`));
  await expect(page.getByRole('group', { name: '12 Jan 2025, 92.4 kWh' })).toBeVisible();
});

test('a price typed with a decimal comma gives the estimated cost', async ({
  page,
  home,
  openApp,
}) => {
  await openApp(home.path);

  await page.getByRole('button', { name: 'Set price' }).click();
  await expect(page.getByRole('textbox', { name: 'Price per kWh' })).toBeFocused();
  await page.keyboard.type('0,25');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByRole('button', { name: 'Estimated cost, €23.10' })).toBeVisible();
});

test("a tap or a drag on the chart shows a bar's figures", async ({ page, home, openApp }) => {
  await openApp(home.path);

  const getBar = (name) => page.getByRole('img', { name });

  await getBar('Tue 7').click();
  await expect(page.getByText('Tue 7')).toBeVisible();

  await getBar('Tue 7').dragTo(getBar('Sat 11'), { steps: 10 });
  await expect(page.getByText('Sat 11')).toBeVisible();
});

test('a period without samples says so', async ({ page, account, openApp }) => {
  await account.createInstallation();

  await openApp('/statistics');

  await expect(page.getByText('No data for this period yet')).toBeVisible();
});

test.describe('on a phone in a decimal-comma region', () => {
  test.use({ locale: 'it-IT' });

  test('the CSV export has its numbers, and keeps names as text', async ({
    page,
    home,
    openApp,
  }) => {
    await openApp(home.path);
    const download = page.waitForEvent('download');

    await page.getByRole('button', { name: 'Export as CSV' }).click();

    const lines = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
    expect(lines[0]).toBe('\uFEFFZone or product;Period;Energy (kWh);Average temperature (°C)');
    expect(lines.slice(-3)).toEqual([
      'Caffè;2025-01-12;"13,2";"20,5"',
      'Caffè;Total;"92,4";"20,5"',
      'Caffè › =1+1;Total;"92,4";"20,5"',
    ]);
  });
});
