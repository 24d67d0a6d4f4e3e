import { createManualClock } from '../../dev/simulator/clock.js';
import { buildDailySchedule } from '../../dev/testing/firmware.js';
import { expectServerToMatchHeaters } from '../support/convergence.js';
import { expect, test } from '../support/fixtures.js';

test('a heater disconnected at 21:50 changes to Eco at 22:00', async ({ account, addHeater }) => {
  const installation = await account.createInstallation({ timeZone: 'Europe/Rome' });
  const schedule = buildDailySchedule('eco', { mode: 'comfort', from: '07:00', to: '22:00' });
  await account.saveSchedule(
    { targetType: 'installation', targetId: installation.id },
    schedule.slots,
  );
  const clock = createManualClock('2025-01-13T21:50+01:00');
  const heater = await addHeater({
    installation,
    clock,
    settings: { mode: 'auto', setpointC: 21 },
  });
  await expect.poll(() => heater.getState().targetC).toBe(21);

  heater.disconnect();
  clock.advanceMinutes(10);

  expect(heater.getState().targetC).toBe(17.5);
});

test('a heater uploads the energy that it used while disconnected', async ({
  account,
  installation,
  addHeater,
}) => {
  const clock = createManualClock('2025-01-13T07:00+01:00');
  const heater = await addHeater({ installation, clock, ratedPowerW: 1000, tempC: 10 });
  const params = { targetType: 'device', targetId: heater.id, period: 'day', date: '2025-01-13' };

  heater.disconnect();
  clock.advanceMinutes(130);
  heater.connect();

  await expect
    .poll(async () => (await account.http.get('/stats', { params })).data.totalKWh)
    .toBe(2);
});

test('a returning heater takes a zone change and keeps its own key press', async ({
  account,
  installation,
  addHeater,
}) => {
  const zone = await account.createZone({ installation, name: 'Bedroom' });
  const heater = await addHeater({ installation, zone });

  heater.disconnect();
  await account.applySettings({ zoneId: zone.id }, { mode: 'eco' });
  heater.pressKey('plus');
  heater.connect();

  await expectServerToMatchHeaters(account, [heater]);
  expect(heater.getState()).toMatchObject({ mode: 'eco', setpointC: 20.5 });
});

test('a locked heater can enter pairing mode once its token is revoked', async ({
  account,
  installation,
  simulator,
  addHeater,
}) => {
  const heater = await addHeater({ installation, settings: { lock: true } });
  expect(simulator.enterPairingMode(heater)).toBe(false);

  await account.http.delete(`/devices/${heater.id}`);

  await expect.poll(() => simulator.enterPairingMode(heater)).toBe(true);
});
