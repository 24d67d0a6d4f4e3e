import chunk from 'lodash/chunk.js';

import { groupByKey } from '../../../helpers/collections.js';
import { flattenZoneTree } from '../../../helpers/zoneTree.js';

/**
 * Lays `devices` out by zone, in tree order, with the unassigned ones last (`zoneName` null). Rows
 * hold ids only, so they stay equal while readings change.
 * @param {1 | 2} columnCount
 * @returns {({type: 'heading', key: string, zoneName: string | null}
 *   | {type: 'pair' | 'single', key: string, deviceIds: string[]})[]}
 */
export function buildProductRows(devices, zones, columnCount) {
  const devicesByZoneId = groupByKey(devices, (device) => device.zoneId);
  const groups = [...flattenZoneTree(zones).map(({ zone }) => zone), { id: null, name: null }];

  return groups
    .filter((group) => devicesByZoneId.has(group.id))
    .flatMap((group) => {
      const groupDeviceIds = devicesByZoneId.get(group.id).map((device) => device.id);
      const deviceRows = chunk(groupDeviceIds, columnCount).map((deviceIds) => ({
        type: deviceIds.length === 1 ? 'single' : 'pair',
        key: deviceIds[0],
        deviceIds,
      }));
      return [{ type: 'heading', key: `zone-${group.id}`, zoneName: group.name }, ...deviceRows];
    });
}
