import { DateTime } from 'luxon';

import { getSupportedTimeZone } from './timeZones.js';

/**
 * @typedef {import('./target.js').Holiday} Holiday
 * @typedef {{date: string, time: string}} LocalTime `YYYY-MM-DD` and `HH:mm`, with no time zone.
 */

const DEFAULT_DAY_COUNT = 7;

function serializeInstant(dateTime) {
  return dateTime.toUTC().toISO();
}

/** @returns {LocalTime} What a clock in `timeZone` shows at `instant`. */
export function convertToLocalTime(instant, timeZone) {
  const dateTime = DateTime.fromISO(instant, { zone: getSupportedTimeZone(timeZone) });
  return { date: dateTime.toISODate(), time: dateTime.toISOTime().slice(0, 'HH:mm'.length) };
}

/**
 * @param {LocalTime} localTime A time that a clock change skips moves forward by that change.
 * @param {string} timeZone
 * @returns {string} An ISO 8601 instant.
 */
export function convertToInstant({ date, time }, timeZone) {
  return serializeInstant(
    DateTime.fromISO(`${date}T${time}`, { zone: getSupportedTimeZone(timeZone) }),
  );
}

/** @returns {Holiday} One week, from the start of the current hour. */
export function createDefaultHoliday(now, timeZone) {
  const start = DateTime.fromJSDate(now, { zone: getSupportedTimeZone(timeZone) }).startOf('hour');
  const end = start.plus({ days: DEFAULT_DAY_COUNT });
  return { startsAt: serializeInstant(start), endsAt: serializeInstant(end) };
}

/** @returns {Holiday} `holiday` with a new start. An end that it overtakes moves a week after it. */
export function moveHolidayStart(holiday, startsAt, timeZone) {
  const start = new Date(startsAt);
  return start < new Date(holiday.endsAt)
    ? { ...holiday, startsAt }
    : { ...createDefaultHoliday(start, timeZone), startsAt };
}

/** @returns {string} The end of `holiday`, at the same local time, `dayCount` days after its start. */
export function getEndAfterDays({ startsAt, endsAt }, dayCount, timeZone) {
  const date = DateTime.fromISO(startsAt, { zone: getSupportedTimeZone(timeZone) })
    .plus({ days: dayCount })
    .toISODate();
  return convertToInstant({ ...convertToLocalTime(endsAt, timeZone), date }, timeZone);
}

/** @returns {'end_in_past' | 'end_before_start' | null} The code that the server would refuse with. */
export function findHolidayErrorCode({ startsAt, endsAt }, now) {
  if (new Date(endsAt) <= now) {
    return 'end_in_past';
  }
  return new Date(endsAt) <= new Date(startsAt) ? 'end_before_start' : null;
}
