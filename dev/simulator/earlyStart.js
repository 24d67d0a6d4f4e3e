import { findNextChange } from '../../src/helpers/schedule.js';
import { HOUR_MS } from './clock.js';

const WARMING_RATE_C_PER_HOUR = 2;
const MAX_LEAD_TIME_MS = 2 * HOUR_MS;

function isComfortDueWithin(schedule, now, durationMs) {
  let change = findNextChange(schedule, now);
  while (change && change.startsAt - now <= durationMs) {
    if (change.mode === 'comfort') {
      return true;
    }
    change = findNextChange(schedule, change.startsAt);
  }
  return false;
}

/**
 * Decides whether to heat ahead of the next comfort slot so as to reach `setpointC` at its start.
 *
 * @param {object} input
 * @param {import('../../src/helpers/schedule.js').WeeklySchedule} input.schedule
 * @param {Date} input.now
 * @param {number} input.tempC
 * @param {number} input.setpointC
 * @param {boolean} input.isPreheating Once started, preheating lasts until the comfort slot.
 */
export function shouldPreheat({ schedule, now, tempC, setpointC, isPreheating }) {
  const warmingTimeMs = ((setpointC - tempC) / WARMING_RATE_C_PER_HOUR) * HOUR_MS;
  const leadTimeMs = isPreheating ? MAX_LEAD_TIME_MS : Math.min(warmingTimeMs, MAX_LEAD_TIME_MS);
  return isComfortDueWithin(schedule, now, leadTimeMs);
}
