import { stepSetpoint } from './temperature.js';

export const BOOST_DURATIONS_MINUTES = [30, 60, 120];

const MINUTE_MS = 60_000;
const MAX_BOOST_MINUTES = 24 * 60;
const DEFAULT_BOOST_INCREASE_C = 2;

function getEpochMinute(date) {
  return Math.floor(new Date(date).getTime() / MINUTE_MS);
}

/**
 * Counts from the start of the current minute, so the boost ends exactly at the time displayed.
 *
 * @param {number} durationMinutes Elapsed time: a clock change does not affect it.
 * @param {Date} now
 * @returns {Date}
 */
export function getBoostEnd(durationMinutes, now) {
  return new Date((getEpochMinute(now) + durationMinutes) * MINUTE_MS);
}

/**
 * @param {Date | string} endsAt
 * @param {Date} now
 * @returns {number} At least 1.
 */
export function getRemainingMinutes(endsAt, now) {
  return Math.max(1, getEpochMinute(endsAt) - getEpochMinute(now));
}

/** Whether a boost from `now` to `endsAt` is within the server's limit of 24 hours. */
export function isWithinBoostLimit(endsAt, now) {
  return getRemainingMinutes(endsAt, now) <= MAX_BOOST_MINUTES;
}

/**
 * @param {object} input
 * @param {number} input.setpointC The comfort setpoint.
 * @param {number | null} [input.roomTempC]
 * @param {'C' | 'F'} input.unit
 * @param {{minC: number, maxC: number}} input.range
 * @returns {number} A setpoint above both temperatures, so that the heater starts, within `range`.
 */
export function getDefaultBoostSetpoint({ setpointC, roomTempC, unit, range }) {
  const baseC = Math.max(setpointC, roomTempC ?? setpointC);
  return stepSetpoint(baseC + DEFAULT_BOOST_INCREASE_C, 0, { unit, range });
}
