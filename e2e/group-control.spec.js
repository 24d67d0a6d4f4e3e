import { expect, test } from './support/fixtures.js';

test('acceptance 7: hotel mode for all reaches three products and limits them to 19–23 °C', async ({
  page,
  account,
  installation,
  addHeater,
  openApp,
}) => {
  const zone = await account.createZone({ installation, name: 'Floor 1' });
  const subZone = await account.createZone({ installation, parent: zone, name: 'Room 101' });
  const heaters = [
    await addHeater({ installation, zone, name: 'Corridor', settings: { setpointC: 16 } }),
    await addHeater({ installation, zone, name: 'Landing', settings: { setpointC: 21 } }),
    await addHeater({ installation, zone: subZone, name: 'Bedside', settings: { setpointC: 28 } }),
  ];
  await openApp(`/zones/${zone.id}`);

  await page.getByRole('switch', { name: 'Hotel mode for all' }).click();

  for (const name of ['Room 101', 'Corridor', 'Landing', 'Bedside']) {
    const row = page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });
    await expect(row.getByRole('img', { name: 'Hotel mode' })).toBeVisible();
  }
  await expect
    .poll(() => heaters.map((heater) => heater.getState()))
    .toMatchObject([
      { hotelMode: true, setpointC: 19 },
      { hotelMode: true, setpointC: 21 },
      { hotelMode: true, setpointC: 23 },
    ]);
});

test('an installation change counts confirmations, and reaches an offline product on its return', async ({
  page,
  installation,
  addHeater,
  openApp,
}) => {
  await addHeater({ installation });
  const offlineHeater = await addHeater({ installation });
  offlineHeater.disconnect();
  await openApp(`/installations/${installation.id}?view=thermostat`);

  await page.getByRole('radio', { name: 'Eco' }).click();

  await expect(page.getByRole('button', { name: '1 of 2 confirmed 1 offline' })).toBeVisible();

  offlineHeater.connect();

  await expect(page.getByText('2 of 2 confirmed')).toBeVisible();
  expect(offlineHeater.getState().mode).toBe('eco');
});

test('the general thermostat locks the products of every zone', async ({
  page,
  account,
  addHeater,
  openApp,
}) => {
  const installation = await account.createInstallation({ type: 'business' });
  const zone = await account.createZone({ installation, name: 'Room 101' });
  const heaters = [await addHeater({ installation, zone }), await addHeater({ installation })];
  await openApp(`/installations/${installation.id}?view=thermostat`);

  await page.getByRole('switch', { name: 'Lock all' }).click();

  await expect.poll(() => heaters.map((heater) => heater.getState().lock)).toEqual([true, true]);
  await page.getByRole('tab', { name: 'Zones' }).click();
  await expect(page.getByRole('button', { name: /Room 101.*Locked/ })).toBeVisible();
});
