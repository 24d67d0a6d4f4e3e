import { groupByKey } from '../../helpers/collections.js';
import { flattenZoneTree } from '../../helpers/zoneTree.js';

function buildSection(labelKey, rows) {
  if (rows.length === 0) {
    return [];
  }
  return [
    { type: 'heading', key: labelKey, labelKey, count: rows.length },
    ...rows.map((row, index) => ({
      ...row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ];
}

/**
 * Lists the direct sub-zones of `zoneId`, then its own devices and those of all its descendants.
 * The row of a descendant's device has that descendant's name as `locationName`.
 */
export function buildContentRows(zoneId, zones, devices) {
  const devicesByZoneId = groupByKey(devices, (device) => device.zoneId);
  const listDeviceRows = (ownerZoneId, locationName) =>
    (devicesByZoneId.get(ownerZoneId) ?? []).map((device) => ({
      type: 'device',
      key: device.id,
      locationName,
    }));

  const subZoneRows = zones
    .filter((zone) => zone.parentZoneId === zoneId)
    .map((zone) => ({ type: 'zone', key: zone.id, zone }));
  const deviceRows = [
    ...listDeviceRows(zoneId, null),
    ...flattenZoneTree(zones, zoneId).flatMap(({ zone }) => listDeviceRows(zone.id, zone.name)),
  ];

  return [
    ...buildSection('zoneDetail.subZoneCount', subZoneRows),
    ...buildSection('common.productCount', deviceRows),
  ];
}
