import { DateTime } from 'luxon';

/**
 * Converts the local `Date` of a native picker to a value that carries no time zone.
 *
 * @param {Date} date
 * @param {'date' | 'time'} mode
 * @returns {string} `YYYY-MM-DD` or `HH:mm`.
 */
export function serializePickerValue(date, mode) {
  const dateTime = DateTime.fromJSDate(date);
  return mode === 'time' ? dateTime.toISOTime().slice(0, 'HH:mm'.length) : dateTime.toISODate();
}

/**
 * @param {string} value `YYYY-MM-DD` or `HH:mm`.
 * @param {'date' | 'time'} mode
 * @returns {Date} Local noon of the date, or the local time on a day without a clock change.
 */
export function parsePickerValue(value, mode) {
  return DateTime.fromISO(mode === 'time' ? `2025-01-15T${value}` : `${value}T12:00`).toJSDate();
}
