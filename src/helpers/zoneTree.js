import { findById, groupByKey } from './collections.js';
import { foldText } from './text.js';

/** @typedef {import('../api/schema').Zone} Zone */

/**
 * Lists zones depth first: each zone is followed by its sub-zones. Siblings keep their order.
 * @param {Zone[]} zones
 * @param {string | null} [rootZoneId] Lists only the descendants of this zone.
 * @returns {{zone: Zone, depth: number}[]} `depth` is 0 for the first level listed.
 */
export function flattenZoneTree(zones, rootZoneId = null) {
  const zonesByParentId = groupByKey(zones, (zone) => zone.parentZoneId);
  const listDescendants = (parentZoneId, depth) =>
    (zonesByParentId.get(parentZoneId) ?? []).flatMap((zone) => [
      { zone, depth },
      ...listDescendants(zone.id, depth + 1),
    ]);
  return listDescendants(rootZoneId, 0);
}

/** @returns {Set<string>} `zoneId` and the ids of all of its descendants. */
export function getSubtreeZoneIds(zones, zoneId) {
  return new Set([zoneId, ...flattenZoneTree(zones, zoneId).map(({ zone }) => zone.id)]);
}

/** @returns {Zone[]} The zones from the top level down to `zoneId`; empty when it is null. */
export function getZonePath(zones, zoneId) {
  const zone = findById(zones, zoneId);
  return zone ? [...getZonePath(zones, zone.parentZoneId), zone] : [];
}

/** @returns {Zone[]} The zones whose name contains `searchText`, ignoring case and accents. */
export function searchZones(zones, searchText) {
  const foldedSearchText = foldText(searchText);
  return zones.filter((zone) => foldText(zone.name).includes(foldedSearchText));
}
