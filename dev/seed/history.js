import range from 'lodash/range.js';
import pMap from 'p-map';

import { getSlotMode } from '../../src/helpers/schedule.js';
import { resolveTarget } from '../../src/helpers/target.js';
import { DAY_MS, floorTime, HOUR_MS, QUARTER_HOUR_MS } from '../simulator/clock.js';
import { EnergyMeter, MAX_SAMPLES_PER_EVENT } from '../simulator/energyMeter.js';
import { advanceRoomTempC, getOutdoorTempC, shouldHeat } from '../simulator/room.js';

const STEP_MS = QUARTER_HOUR_MS / 3;
const BATCH_DURATION_MS = MAX_SAMPLES_PER_EVENT * QUARTER_HOUR_MS;
// Batches are simulated newest first, so each starts early enough to lose its initial temperature.
const SETTLING_DURATION_MS = 4 * DAY_MS;
const INITIAL_TEMP_C = 18;
const MAX_OUTDOOR_OFFSET_C = 2;

/**
 * Runs the room model on `heater`'s present settings and schedule, with the weather of the past.
 * @returns {import('../simulator/energyMeter.js').EnergySample[]} From `startMs` until `endMs`.
 */
function simulateSamples({ heater, startMs, endMs, outdoorOffsetC }) {
  const { mode, setpointC } = heater.getState();
  const meter = new EnergyMeter();
  let tempC = INITIAL_TEMP_C;
  let isHeating = false;

  for (let timeMs = startMs - SETTLING_DURATION_MS; timeMs < endMs; timeMs += STEP_MS) {
    const now = new Date(timeMs);
    const slotMode = getSlotMode(heater.schedule, now);
    const { targetC } = resolveTarget({ settings: { mode, setpointC }, slotMode, now });
    isHeating = shouldHeat({ tempC, targetC, isHeating });

    if (timeMs >= startMs) {
      const powerW = isHeating ? heater.identity.ratedPowerW : 0;
      meter.addInterval({ startMs: timeMs, endMs: timeMs + STEP_MS, powerW, tempC });
    }
    const outdoorTempC = getOutdoorTempC(now) + outdoorOffsetC;
    tempC = advanceRoomTempC({ tempC, outdoorTempC, isHeating, hours: STEP_MS / HOUR_MS });
  }
  return meter.backlog;
}

/**
 * Has each of `heaters` report the `dayCount` days before `now`, a week at a time, newest first.
 * A failed upload does not stop the others: the result rejects with an `AggregateError` at the end.
 *
 * @param {object[]} heaters Connected simulated heaters.
 * @param {{dayCount: number, now: Date}} options
 */
export async function seedHistory(heaters, { dayCount, now }) {
  const historyEndMs = floorTime(now.getTime(), QUARTER_HOUR_MS);
  const historyStartMs = historyEndMs - dayCount * DAY_MS;
  const batches = range(historyEndMs, historyStartMs, -BATCH_DURATION_MS).flatMap((endMs) =>
    heaters.map((heater, index) => ({
      heater,
      startMs: Math.max(endMs - BATCH_DURATION_MS, historyStartMs),
      endMs,
      // Rooms differ in exposure, so equal heaters on one schedule do not tie in the ranking.
      outdoorOffsetC: MAX_OUTDOOR_OFFSET_C * Math.sin(index),
    })),
  );

  const uploadBatch = (batch) => batch.heater.sendSamples(simulateSamples(batch));
  await pMap(batches, uploadBatch, { concurrency: 1, stopOnError: false });
}
