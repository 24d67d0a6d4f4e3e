import { rawTimeZones } from '@vvo/tzdb';
import memoize from 'lodash/memoize.js';
import { IANAZone } from 'luxon';

/** Lists the aliases of `timeZone`, then the time zones with its offset and daylight saving time. */
function listEquivalentTimeZones(timeZone) {
  const ownGroup = rawTimeZones.find(({ group }) => group.includes(timeZone));
  if (!ownGroup) {
    return [];
  }
  const equivalentGroups = rawTimeZones.filter(
    ({ rawOffsetInMinutes, dstAbbreviation }) =>
      rawOffsetInMinutes === ownGroup.rawOffsetInMinutes &&
      dstAbbreviation === ownGroup.dstAbbreviation,
  );
  return [ownGroup, ...equivalentGroups].flatMap(({ group }) => group);
}

/**
 * Hermes uses the phone's time zone database, which can be older than the server's, and throws on
 * a name that it lacks, such as "Europe/Kyiv".
 *
 * @param {string} [timeZone] An IANA name.
 * @returns {string | undefined} `timeZone` or an equivalent that Intl accepts. Undefined, which
 *   selects the phone's own time zone, when there is none.
 */
export const getSupportedTimeZone = memoize((timeZone) =>
  [timeZone, ...listEquivalentTimeZones(timeZone)].find(IANAZone.isValidZone),
);

/** @returns {string[]} The English names of the largest cities in `timeZone`. */
export function listMainCities(timeZone) {
  return rawTimeZones.find(({ name }) => name === timeZone)?.mainCities ?? [];
}

/** @returns {string} "New York" for "America/New_York". */
export function getTimeZoneCity(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}
