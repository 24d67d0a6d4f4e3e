import { createManualClock } from '../dev/simulator/clock.js';
import { expect, recordCommands, test } from './support/deviceFixtures.js';
import { expectDialTarget } from './support/dial.js';

test('acceptance 11: a radiator has no floor probe option', async ({
  page,
  addZoneHeater,
  openApp,
}) => {
  const heater = await addZoneHeater({ model: 'radiator' });

  await openApp(`/products/${heater.id}/advanced`);

  await expect(page.getByRole('switch', { name: 'Early start' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Floor probe' })).toHaveCount(0);
});

test('acceptance 11: a thermostat has the floor probe option', async ({
  page,
  addZoneHeater,
  openApp,
}) => {
  const heater = await addZoneHeater({ model: 'thermostat_ct' });
  await openApp(`/products/${heater.id}/advanced`);

  await page.getByRole('switch', { name: 'Floor probe' }).click();

  await expect(page.getByText(/Floor at \d+\.\d°, limit 27\.0°/)).toBeVisible();
  expect(heater.getState().floorProbe).toBe(true);
});

test('a screen colour is previewed, and sent only on Apply', async ({
  page,
  addZoneHeater,
  openApp,
}) => {
  const heater = await addZoneHeater();
  const getCommands = recordCommands(heater);
  await openApp(`/products/${heater.id}/advanced`);

  await page.getByRole('radio', { name: 'Mint' }).click();
  await expect(page.getByRole('img', { name: 'screen colour Mint' })).toBeVisible();
  await page.getByRole('radio', { name: 'Sky blue' }).click();
  await page.getByRole('button', { name: 'Apply colour' }).click();

  await expect.poll(getCommands).toEqual([{ screenColor: '#4FC3F7' }]);
});

test('an open window pauses a heater that has detection on', async ({
  page,
  addZoneHeater,
  openApp,
}) => {
  const heater = await addZoneHeater({ tempC: 19 });
  await openApp(`/products/${heater.id}`);
  await page.getByRole('button', { name: 'Advanced' }).click();
  await page.getByRole('switch', { name: 'Open-window detection' }).click();
  await expect.poll(() => heater.getState().openWindowDetection).toBe(true);
  await page.getByRole('button', { name: 'Back' }).click();

  heater.setRoom({ isWindowOpen: true });

  await expect(page.getByText('Window open', { exact: true })).toBeVisible();
  await expectDialTarget(page, '7.0 °C');
  expect(heater.getState()).toMatchObject({ targetC: 7, powerW: 0 });
});

test('a negative temperature correction makes the heater start', async ({
  page,
  addZoneHeater,
  openApp,
}) => {
  const heater = await addZoneHeater({ tempC: 20.5, clock: createManualClock(Date.now()) });
  await openApp(`/products/${heater.id}/advanced`);

  await page.getByRole('button', { name: 'Temperature correction' }).click();
  await page.getByRole('button', { name: 'Lower correction' }).click({ clickCount: 3 });
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => heater.getState())
    .toMatchObject({ temperatureOffsetC: -1.5, tempC: 19, heatingState: 'heating' });
});

test('removing a product returns to the screen that listed it', async ({
  page,
  account,
  installation,
  addZoneHeater,
  openApp,
}) => {
  await addZoneHeater({ name: 'Bay window' });
  await openApp(`/installations/${installation.id}?view=products`);
  await page.getByRole('button', { name: 'Bay window' }).click();
  await page.getByRole('button', { name: 'Advanced' }).click();

  await page.getByRole('button', { name: 'Remove product' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByRole('heading', { name: installation.name })).toBeVisible();
  expect(await account.listDevices()).toEqual([]);
});
