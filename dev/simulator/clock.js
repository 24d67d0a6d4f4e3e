export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** @typedef {{now: () => number}} Clock Returns epoch milliseconds. `Date` is the system clock. */

/**
 * @param {number} timeMs Epoch milliseconds.
 * @param {number} intervalMs
 * @returns {number} The start of the interval that contains `timeMs`.
 */
export function floorTime(timeMs, intervalMs) {
  return Math.floor(timeMs / intervalMs) * intervalMs;
}

/**
 * Creates a clock that changes only through `setTime` and `advanceMinutes`.
 *
 * @param {string | number | Date} startTime
 */
export function createManualClock(startTime) {
  let timeMs = new Date(startTime).getTime();

  return {
    now: () => timeMs,
    setTime(time) {
      timeMs = new Date(time).getTime();
    },
    advanceMinutes(minutes) {
      timeMs += minutes * MINUTE_MS;
    },
  };
}
