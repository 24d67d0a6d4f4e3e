import chunk from 'lodash/chunk.js';

import { groupByKey } from '../../../helpers/collections.js';
import { flattenZoneTree } from '../../../helpers/zoneTree.js';

const COLUMN_COUNT = 2;

/**
 * Lays `devices` out by zone, in tree order, with the unassigned ones last (`zoneName` null). Rows
 * hold ids only, so they stay equal while readings change.
 * @returns {({type: 'heading', key: string, zoneName: string | null}
 *   | {type: 'pair' | 'single', key: string, deviceIds: string[]})[]}
 */
export function buildProductRows(devices, zones) {
  const devicesByZoneId = groupByKey(devices, (device) => device.zoneId);
  const groups = [...flattenZoneTree(zones).map(({ zone }) => zone), { id: null, name: null }];

  return groups
    .filter((group) => devicesByZoneId.has(group.id))
    .flatMap((group) => {
      const groupDeviceIds = devicesByZoneId.get(group.id).map((device) => device.id);
      const deviceRows = chunk(groupDeviceIds, COLUMN_COUNT).map((deviceIds) => ({
        type: deviceIds.length === COLUMN_COUNT ? 'pair' : 'single',
        key: deviceIds[0],
        deviceIds,
      }));
      return [{ type: 'heading', key: `zone-${group.id}`, zoneName: group.name }, ...deviceRows];
    });
}
