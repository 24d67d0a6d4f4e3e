import { flattenZoneTree, searchZones } from './zoneTree.js';

/** Above this many zones, as in a hotel, the tree starts with its branches collapsed. */
const MAX_EXPANDED_ZONE_COUNT = 40;

/**
 * @typedef {object} ZoneRow
 * @property {string} key
 * @property {import('../api/schema').Zone} zone
 * @property {number} depth
 * @property {boolean} hasSubZones
 * @property {boolean} isExpanded
 * @property {boolean} isFirst Whether the row starts a card.
 * @property {boolean} isLast Whether the row ends a card.
 */

function getParentZoneIds(zones) {
  return new Set(zones.map((zone) => zone.parentZoneId).filter(Boolean));
}

/** @returns {string[]} The ids of the zones that start collapsed. */
export function getInitiallyCollapsedIds(zones) {
  return zones.length > MAX_EXPANDED_ZONE_COUNT ? [...getParentZoneIds(zones)] : [];
}

/** @returns {ZoneRow[]} The visible rows of the tree, with one card for each top-level zone. */
export function buildTreeRows(zones, collapsedIds) {
  const parentZoneIds = getParentZoneIds(zones);
  const entries = flattenZoneTree(
    zones.filter((zone) => !collapsedIds.includes(zone.parentZoneId)),
  );
  return entries.map(({ zone, depth }, index) => ({
    key: zone.id,
    zone,
    depth,
    hasSubZones: parentZoneIds.has(zone.id),
    isExpanded: !collapsedIds.includes(zone.id),
    isFirst: depth === 0,
    isLast: (entries[index + 1]?.depth ?? 0) === 0,
  }));
}

/** @returns {ZoneRow[]} The zones that match `searchText`, flat and in one card. */
export function buildSearchRows(zones, searchText) {
  const matches = searchZones(zones, searchText);
  return matches.map((zone, index) => ({
    key: zone.id,
    zone,
    depth: 0,
    hasSubZones: false,
    isExpanded: false,
    isFirst: index === 0,
    isLast: index === matches.length - 1,
  }));
}
