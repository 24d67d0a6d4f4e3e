import countBy from 'lodash/countBy.js';

import { SLOT_MODES } from './schedule.js';
import { clampSetpoint, getModeTargetC, getSetpointRange } from './temperature.js';
import { resolveInheritedValues } from './zoneInheritance.js';
import { getSubtreeZoneIds, getZonePath } from './zoneTree.js';

/**
 * @typedef {import('../api/schema').EnvironmentEntry} Entry
 * @typedef {import('../api/schema').Zone} Zone
 */

const NO_BREAK_SPACE = '\u00a0';

/** Starting points for a new environment. Each puts every zone in `mode`. */
export const ENVIRONMENT_SUGGESTIONS = {
  away: { icon: 'suitcase', mode: 'antifrost' },
  night: { icon: 'moon', mode: 'eco' },
  cosy: { icon: 'sofa', mode: 'comfort' },
  routine: { icon: 'home', mode: 'auto' },
};

function indexEntries(entries) {
  return new Map(entries.map((entry) => [entry.zoneId, entry]));
}

/**
 * @param {Zone} zone
 * @returns {Entry} The present settings of `zone`.
 */
export function buildEntry({ id, mode, setpointC }) {
  return { zoneId: id, mode, setpointC };
}

/**
 * @param {Entry[]} entries
 * @param {Zone[]} zones
 * @returns {Entry[]} What applying `entries` gives each zone that it reaches, in the order of
 *   `zones`: a sub-zone without an entry takes its parent's, and hotel mode limits the setpoint.
 */
export function resolveEntries(entries, zones) {
  const entriesByZoneId = resolveInheritedValues(zones, indexEntries(entries));
  return zones
    .filter((zone) => entriesByZoneId.has(zone.id))
    .map((zone) => {
      const { mode, setpointC } = entriesByZoneId.get(zone.id);
      const range = getSetpointRange(zone.hotelAll);
      return { zoneId: zone.id, mode, setpointC: clampSetpoint(setpointC, range) };
    });
}

/**
 * @param {Pick<Entry, 'mode' | 'setpointC'>} entry
 * @returns {number | null} The target of the mode; for Auto, that of its Comfort slots.
 */
export function getEntryTemperatureC({ mode, setpointC }) {
  return getModeTargetC(mode === 'auto' ? 'comfort' : mode, setpointC);
}

/**
 * @param {Entry[]} entries
 * @param {import('i18next').TFunction} t
 * @returns {string} The number of zones in each mode, such as "3 Comfort · 2 Eco".
 */
export function summarizeEntries(entries, t) {
  const zoneCounts = countBy(entries, 'mode');
  return [...SLOT_MODES, 'auto']
    .filter((mode) => mode in zoneCounts)
    .map((mode) => `${zoneCounts[mode]}${NO_BREAK_SPACE}${t(`modes.${mode}`)}`)
    .join(' · ');
}

function haveSameEffect(entry, zone) {
  return entry.mode === zone.mode && getEntryTemperatureC(entry) === getEntryTemperatureC(zone);
}

/**
 * @param {{ entries: Entry[] }} environment
 * @param {Zone[]} zones
 * @returns {boolean} Whether every zone that the environment reaches has its settings now.
 */
export function isEnvironmentActive({ entries }, zones) {
  const entriesByZoneId = indexEntries(resolveEntries(entries, zones));
  const reachedZones = zones.filter((zone) => entriesByZoneId.has(zone.id));
  return (
    reachedZones.length > 0 &&
    reachedZones.every((zone) => haveSameEffect(entriesByZoneId.get(zone.id), zone))
  );
}

/**
 * Copies `changes` to a zone and its sub-zones. A mode also adds the zones that have no entry,
 * at their present setpoints; a setpoint leaves them out.
 * @param {Entry[]} entries Resolved entries.
 * @param {Zone[]} zones
 * @param {string | null} zoneId Null for every zone.
 * @param {Partial<Entry>} changes
 * @returns {Entry[]}
 */
export function updateEntries(entries, zones, zoneId, changes) {
  const entriesByZoneId = indexEntries(entries);
  const changedZoneIds = getSubtreeZoneIds(zones, zoneId);
  return zones.flatMap((zone) => {
    const entry = entriesByZoneId.get(zone.id);
    const isChanged = changedZoneIds.has(zone.id) && (entry || changes.mode);
    return isChanged ? { ...buildEntry(zone), ...entry, ...changes } : (entry ?? []);
  });
}

/**
 * Removes the entries of a zone and its sub-zones, and those of its ancestors, which would reach it.
 * @param {Entry[]} entries Resolved entries.
 * @param {Zone[]} zones
 * @param {string | null} zoneId Null for every zone.
 * @returns {Entry[]}
 */
export function excludeZone(entries, zones, zoneId) {
  const ancestorIds = getZonePath(zones, zoneId).map((zone) => zone.id);
  const excludedZoneIds = new Set([...ancestorIds, ...getSubtreeZoneIds(zones, zoneId)]);
  return entries.filter((entry) => !excludedZoneIds.has(entry.zoneId));
}
