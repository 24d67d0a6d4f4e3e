import { createManualClock } from '../dev/simulator/clock.js';
import { expect, test } from './support/fixtures.js';
import { dragAcrossSlots } from './support/scheduleGrid.js';

const getMondayRow = (page) => page.getByRole('radio', { name: /^Monday: / });
const getMondayGrid = (page) => page.getByRole('img', { name: 'Hours of Monday' });

async function createLivingRoom(account) {
  const installation = await account.createInstallation({ name: 'Casa Aurora' });
  const zone = await account.createZone({ installation, name: 'Living room' });
  return { installation, zone, target: { targetType: 'zone', targetId: zone.id } };
}

async function startPaintingMonday(page, firstTime, lastTime) {
  await getMondayRow(page).click();
  await page.getByRole('radio', { name: 'Anti-frost', exact: true }).click();
  await dragAcrossSlots(getMondayGrid(page), firstTime, lastTime);
}

async function tapMondayNoon(page) {
  await startPaintingMonday(page, '12:00', '12:00');
  await page.mouse.up();
  await expect(getMondayRow(page)).toHaveAccessibleName(/Anti-frost 12:00 – 12:15/);
}

test('acceptance 8: Auto on the general thermostat puts every device in Auto', async ({
  page,
  account,
  addHeater,
  openApp,
}) => {
  const { installation, zone, target } = await createLivingRoom(account);
  await account.saveSchedule(target, Array(672).fill('eco'));
  const heaters = [
    await addHeater({ installation, zone, name: 'Bay window', tempC: 26 }),
    await addHeater({ installation, zone, name: 'Bookcase', tempC: 26 }),
    await addHeater({ installation, name: 'Spare', tempC: 26 }),
  ];
  await account.applySettings({ deviceId: heaters[1].id }, { mode: 'off' });
  await openApp(`/installations/${installation.id}?view=thermostat`);

  await page.getByRole('radio', { name: 'Auto' }).click();

  await page.getByRole('tab', { name: 'Products' }).click();
  await expect(page.getByRole('button', { name: 'Bay window' })).toContainText('Auto · 16.5°');
  await expect(page.getByRole('button', { name: 'Bookcase' })).toContainText('Auto · 16.5°');
  await expect(page.getByRole('button', { name: 'Spare' })).toContainText('Auto');
  await expect
    .poll(() => heaters.map((heater) => heater.getState().mode))
    .toEqual(['auto', 'auto', 'auto']);
});

test('a heater follows the slots that a drag paints', async ({
  page,
  account,
  addHeater,
  openApp,
}) => {
  const { installation, zone } = await createLivingRoom(account);
  const clock = createManualClock('2026-01-05T08:59+01:00');
  const heater = await addHeater({ installation, zone, clock });
  await openApp(`/schedules/zone/${zone.id}`);

  await startPaintingMonday(page, '09:00', '16:45');
  await expect(page.getByText('09:00 – 17:00')).toBeVisible();
  await page.mouse.up();
  await page.getByRole('button', { name: 'Save schedule' }).click();
  await page.getByRole('button', { name: 'Switch to Auto' }).click();

  await expect.poll(() => heater.getState()).toMatchObject({ mode: 'auto', targetC: 20 });
  expect(heater.schedule.slots.slice(35, 69)).toEqual([
    'comfort',
    ...Array(32).fill('antifrost'),
    'comfort',
  ]);
  clock.advanceMinutes(1);
  await expect.poll(() => heater.getState().targetC).toBe(7);
});

test('early start shows as Preheating before a Comfort slot', async ({
  page,
  account,
  addHeater,
  openApp,
}) => {
  const { installation } = await createLivingRoom(account);
  const heater = await addHeater({
    installation,
    tempC: 17,
    clock: createManualClock('2026-01-05T06:30+01:00'),
  });

  await account.applySettings({ deviceId: heater.id }, { mode: 'auto', earlyStart: true });

  await openApp(`/installations/${installation.id}?view=products`);
  await expect(page.getByText('Preheating to 20.0°')).toBeVisible();
});

test('leaving with unsaved changes asks first', async ({ page, account, openApp }) => {
  const { zone } = await createLivingRoom(account);
  await openApp(`/zones/${zone.id}`);
  await page.getByRole('button', { name: /^Schedule/ }).click();
  await tapMondayNoon(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('heading', { name: 'Living room' })).toBeVisible();
});

test('a failed save keeps the draft for another attempt', async ({ page, account, openApp }) => {
  const { zone } = await createLivingRoom(account);
  await openApp(`/schedules/zone/${zone.id}`);
  await tapMondayNoon(page);
  await page.route('**/schedules/zone/*', (route) => route.abort());

  await page.getByRole('button', { name: 'Save schedule' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Save schedule' }).click();
  await page.getByRole('button', { name: 'Not now' }).click();

  const { data: schedule } = await account.http.get(`/schedules/zone/${zone.id}`);
  expect(schedule.slots.slice(47, 50)).toEqual(['comfort', 'antifrost', 'comfort']);
});

test('a zone inherits again once its own schedule is removed', async ({
  page,
  account,
  openApp,
}) => {
  const { zone, target } = await createLivingRoom(account);
  await account.saveSchedule(target, Array(672).fill('off'));
  await openApp(`/schedules/zone/${zone.id}`);
  await expect(page.getByText('This zone’s own schedule')).toBeVisible();

  await page.getByRole('button', { name: 'Remove own schedule' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByText('Follows the schedule of Casa Aurora')).toBeVisible();
  await expect(getMondayRow(page)).toHaveAccessibleName(/Comfort 07:00 – 23:00/);
});
