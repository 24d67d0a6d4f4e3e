import { createManualClock } from '../dev/simulator/clock.js';
import { expect, test } from './support/deviceFixtures.js';
import { expectDialTarget } from './support/dial.js';
import { pickDateTime } from './support/pickDateTime.js';

test('a boost starts in two taps, and the heater ends it by itself', async ({
  page,
  addZoneHeater,
  openApp,
}) => {
  const clock = createManualClock(new Date().toISOString());
  const heater = await addZoneHeater({ clock });
  await openApp(`/products/${heater.id}`);

  await page.getByRole('button', { name: 'Boost' }).click();
  await page.getByRole('button', { name: '30 min' }).click();

  await expect(page.getByRole('slider', { name: 'Temperature' })).toContainText(/(30|29) min left/);
  await expect
    .poll(() => heater.getState())
    .toMatchObject({ targetC: 22, setpointC: 20, heatingState: 'heating' });

  clock.advanceMinutes(35);

  await expectDialTarget(page, '20.0 °C');
  expect(heater.getState()).toMatchObject({ targetC: 20, boost: null });
});

test('a zone boost reaches each heater within its range, until Cancel', async ({
  page,
  zone,
  addZoneHeater,
  openApp,
}) => {
  const heaters = [
    await addZoneHeater({ tempC: 22 }),
    await addZoneHeater({ tempC: 22, settings: { hotelMode: true } }),
  ];
  const getTargets = () => heaters.map((heater) => heater.getState().targetC);
  await openApp(`/zones/${zone.id}`);

  await page.getByRole('button', { name: 'Boost' }).click();
  await page.getByRole('button', { name: '1 h' }).click();

  await expect(page.getByRole('group', { name: 'Zone temperature' })).toContainText('24.0');
  await expect.poll(getTargets).toEqual([24, 23]);

  await page.getByRole('button', { name: 'Cancel boost', exact: true }).click();

  await expect.poll(getTargets).toEqual([20, 20]);
});

test('a holiday holds anti-frost until End now', async ({
  page,
  installation,
  addZoneHeater,
  openApp,
}) => {
  const nextYear = new Date().getFullYear() + 1;
  const heater = await addZoneHeater();
  await openApp(`/installations/${installation.id}`);

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByText('Holiday', { exact: true }).click();
  await pickDateTime(page, 'End date', `${nextYear}-01-20`);
  await pickDateTime(page, 'End time', '18:00');
  await page.getByRole('button', { name: 'Save holiday' }).click();

  await expect(page.getByText('Anti-frost until 20 Jan, 18:00')).toBeVisible();
  await expect.poll(() => heater.getState().targetC).toBe(7);
  expect(new Date(heater.getState().holiday.endsAt)).toEqual(
    new Date(`${nextYear}-01-20T17:00:00Z`),
  );

  await page.getByRole('button', { name: 'End now' }).click();

  await expect.poll(() => heater.getState()).toMatchObject({ targetC: 20, holiday: null });
});
