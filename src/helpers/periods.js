import { DateTime } from 'luxon';

import { getSupportedTimeZone } from './timeZones.js';

/** @typedef {import('../api/schema').Period} Period */

export const PERIODS = ['day', 'week', 'month', 'year'];

const parseDate = (date) => DateTime.fromISO(date, { zone: 'utc' });

/**
 * @param {Date} instant
 * @param {string} [timeZone] An IANA name; the phone's time zone by default.
 * @returns {string} The date of `instant` in `timeZone`, as `YYYY-MM-DD`.
 */
export function getLocalDate(instant, timeZone) {
  return DateTime.fromJSDate(instant, { zone: getSupportedTimeZone(timeZone) }).toISODate();
}

/**
 * @param {Period} period
 * @param {string} date `YYYY-MM-DD`.
 * @param {number} [offset] How many periods to move from the one that contains `date`.
 * @returns {string} The first date of that period. Weeks start on Monday.
 */
export function getPeriodStart(period, date, offset = 0) {
  return parseDate(date)
    .startOf(period)
    .plus({ [period]: offset })
    .toISODate();
}

/** @returns {string} The last date of the `period` that contains `date`. */
export function getPeriodEnd(period, date) {
  return parseDate(date).endOf(period).toISODate();
}
