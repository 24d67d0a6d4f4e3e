import { Duration } from 'luxon';

/** Formats `seconds` as `m:ss`. */
export function formatTimer(seconds) {
  return Duration.fromObject({ seconds: Math.floor(seconds) }).toFormat('m:ss');
}
