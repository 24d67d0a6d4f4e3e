import * as fc from 'fast-check';

import { expectServerToMatchHeaters } from '../support/convergence.js';
import { test } from '../support/fixtures.js';

const HEATER_COUNT = 3;
const RUN_OPTIONS = { seed: 20_270_109, numRuns: 30, endOnFailure: true };

const modeArbitrary = fc.constantFrom('comfort', 'eco', 'antifrost', 'off', 'auto');
const setArbitrary = fc
  .record(
    {
      mode: modeArbitrary,
      setpointC: fc.integer({ min: 10, max: 60 }).map((halfDegrees) => halfDegrees / 2),
      brightnessPct: fc.nat(100),
      lock: fc.boolean(),
      hotelMode: fc.boolean(),
    },
    { requiredKeys: [], noNullPrototype: true },
  )
  .filter((fields) => Object.keys(fields).length > 0);

const ACTIONS = {
  sendDeviceCommand: ({ heater, sendCommand }) => sendCommand({ deviceId: heater.id }),
  sendZoneCommand: ({ zone, sendCommand }) => sendCommand({ zoneId: zone.id }),
  sendInstallationCommand: ({ zone, sendCommand }) =>
    sendCommand({ installationId: zone.installationId }),
  pressKey: ({ heater, step }) => heater.pressKey(step.key),
  selectMenuMode: ({ heater, step }) => heater.selectMenuMode(step.mode),
  toggleRefusal: ({ heater }) =>
    heater.setFaults({ refusesCommands: !heater.faults.refusesCommands }),
  delayCommands: ({ heater }) => heater.setFaults({ commandDelayMs: 30 }),
  disconnect: ({ heater }) => heater.disconnect(),
  dropEvents: ({ heater }) => heater.dropEvents(),
  connect: ({ heater }) => heater.connect(),
};

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    key: fc.constantFrom('plus', 'minus'),
    waitsForRoundTrip: fc.boolean(),
    heaterIndex: fc.nat(HEATER_COUNT - 1),
    mode: modeArbitrary,
    set: setArbitrary,
  }),
  { minLength: 5, maxLength: 30, size: 'max' },
);

/** Creates three nested zones with one heater in each. */
async function createNestedZones({ account, addHeater }) {
  const installation = await account.createInstallation();
  const zones = [];
  for (let index = 0; index < HEATER_COUNT; index += 1) {
    zones.push(
      await account.createZone({ installation, parent: zones.at(-1), name: `Zone ${index}` }),
    );
  }
  const heaters = await Promise.all(zones.map((zone) => addHeater({ installation, zone })));
  return { zones, heaters };
}

/** Runs `steps` without waiting for acks, so that they overlap, and then connects every heater. */
async function runSteps({ account, zones, heaters, steps }) {
  const acks = [];
  for (const step of steps) {
    const heater = heaters[step.heaterIndex];
    const sendCommand = (target) => acks.push(account.sendCommand(target, step.set));
    ACTIONS[step.action]({ step, heater, zone: zones[step.heaterIndex], sendCommand });
    if (step.waitsForRoundTrip) {
      await account.getDevice(heater.id);
    }
  }
  heaters.filter((heater) => !heater.isOnline).forEach((heater) => heater.connect());
  await Promise.all(acks);
}

test('server and heaters agree after any sequence of commands, refusals, key presses and disconnects', async ({
  account,
  addHeater,
}) => {
  test.slow();

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { zones, heaters } = await createNestedZones({ account, addHeater });

    await runSteps({ account, zones, heaters, steps });

    await expectServerToMatchHeaters(account, heaters);
  });

  await fc.assert(property, RUN_OPTIONS);
});
