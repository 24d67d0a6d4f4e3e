import { resolveInheritedValues } from './zoneInheritance.js';

/**
 * @typedef {import('../api/schema').Schedule} Schedule
 * @typedef {import('../api/schema').Zone} Zone
 */

/**
 * The most specific schedule wins: device, its zone, the nearest ancestor zone, the installation.
 * @param {Schedule[]} schedules The own schedules of the account.
 * @param {Zone[]} zones
 * @param {{ id: string, zoneId?: string | null, installationId?: string | null }} record A device,
 *   zone or installation.
 * @returns {Schedule | undefined} Its `targetId` names its source.
 */
export function findEffectiveSchedule(schedules, zones, { id, zoneId, installationId }) {
  const ownSchedules = new Map(schedules.map((schedule) => [schedule.targetId, schedule]));
  return (
    ownSchedules.get(id) ??
    resolveInheritedValues(zones, ownSchedules).get(zoneId ?? id) ??
    ownSchedules.get(installationId)
  );
}
