import { randomUUID } from 'node:crypto';

import { SLOTS_PER_WEEK } from '../../src/helpers/schedule.js';
import { DAY_INDEXES, paintBlock, parseSlotTime } from '../../src/helpers/scheduleEditing.js';
import { createManualClock } from '../simulator/clock.js';
import { Firmware } from '../simulator/firmware.js';
import { createIdentity } from '../simulator/identity.js';

/**
 * Builds a schedule in Europe/Rome whose days are all the same.
 *
 * @param {string} baseMode The mode outside `blocks`.
 * @param {...{mode: string, from: string, to: string}} blocks Times are `HH:mm`.
 */
export function buildDailySchedule(baseMode, ...blocks) {
  let slots = Array(SLOTS_PER_WEEK).fill(baseMode);
  for (const { mode, from, to } of blocks) {
    const block = { mode, startIndex: parseSlotTime(from), endIndex: parseSlotTime(to) };
    slots = paintBlock(slots, block, DAY_INDEXES);
  }
  return { slots, timeZone: 'Europe/Rome' };
}

/** Creates the firmware of a 1 kW heater, set to Comfort at 21 °C, on a manual clock. */
export function createTestFirmware({
  startTime = '2027-01-11T12:00Z',
  model,
  settings,
  ...options
} = {}) {
  const clock = createManualClock(startTime);
  const firmware = new Firmware({
    identity: createIdentity({ model, ratedPowerW: 1000 }),
    settings: { setpointC: 21, ...settings },
    clock,
    ...options,
  });

  return {
    firmware,
    sendCommand: (set) => firmware.handleCommand({ commandId: randomUUID(), set }),
    /** Advances the firmware to `time` and returns its state. */
    runUntil(time) {
      clock.setTime(time);
      firmware.update();
      return firmware.getState();
    },
  };
}
