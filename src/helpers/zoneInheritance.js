import { flattenZoneTree } from './zoneTree.js';

/**
 * Gives each zone its own value, or else that of its nearest ancestor, or else `rootValue`.
 * @template Value
 * @param {import('../api/schema').Zone[]} zones
 * @param {Map<string, Value>} ownValues By zone id.
 * @param {Value} [rootValue]
 * @returns {Map<string, Value>} By zone id, without the zones that have no value.
 */
export function resolveInheritedValues(zones, ownValues, rootValue) {
  const values = new Map();
  for (const { zone } of flattenZoneTree(zones)) {
    const value = ownValues.get(zone.id) ?? values.get(zone.parentZoneId) ?? rootValue;
    if (value) {
      values.set(zone.id, value);
    }
  }
  return values;
}
