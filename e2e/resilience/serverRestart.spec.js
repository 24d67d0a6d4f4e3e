import pMap from 'p-map';

import { INSTALL_CONCURRENCY } from '../../dev/client/installHeater.js';
import { createManualClock, HOUR_MS } from '../../dev/simulator/clock.js';
import { expectServerToMatchHeaters } from '../support/convergence.js';
import { expect, test } from '../support/fixtures.js';

test('every heater gets an acknowledged 100-device change after the server is killed', async ({
  backend,
  account,
  addHeater,
}) => {
  const installation = await account.createInstallation({ type: 'business' });
  const heaters = await pMap(Array(100).fill({ installation }), addHeater, {
    concurrency: INSTALL_CONCURRENCY,
  });
  // When the server is killed, 40 heaters have not received the command and 30 have not yet applied it.
  const unresponsiveHeaters = heaters.slice(0, 40);
  unresponsiveHeaters.forEach((heater) => heater.dropEvents());
  heaters.slice(40, 70).forEach((heater) => heater.setFaults({ commandDelayMs: 500 }));

  await account.applySettings({ installationId: installation.id }, { setpointC: 23.5 });
  await backend.api.kill();
  unresponsiveHeaters.forEach((heater) => heater.connect());
  await backend.api.start();

  await expectServerToMatchHeaters(account, heaters);
  expect(heaters.map((heater) => heater.getState().setpointC)).toEqual(Array(100).fill(23.5));
});

test('a 60-minute boost ends on time across a server restart', async ({
  backend,
  account,
  installation,
  addHeater,
}) => {
  const clock = createManualClock(Date.now());
  const heater = await addHeater({ installation, clock });
  const boost = { setpointC: 25, endsAt: new Date(clock.now() + HOUR_MS).toISOString() };
  await account.applySettings({ deviceId: heater.id }, { boost });

  await backend.api.kill();
  clock.advanceMinutes(59);
  await backend.api.start();
  await expect.poll(() => heater.isOnline).toBe(true);
  expect(heater.getState().targetC).toBe(25);
  clock.advanceMinutes(1);

  await expect.poll(() => account.getDevice(heater.id)).toMatchObject({ targetC: 20, boost: null });
});

test('a key press made while the server is down is reported after its restart', async ({
  backend,
  account,
  installation,
  addHeater,
}) => {
  const heater = await addHeater({ installation });

  await backend.api.kill();
  heater.pressKey('plus');
  await backend.api.start();

  await expect
    .poll(() => account.getDevice(heater.id))
    .toMatchObject({ online: true, setpointC: 20.5 });
});
