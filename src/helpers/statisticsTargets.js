import { groupByKey } from './collections.js';
import { flattenZoneTree } from './zoneTree.js';

/**
 * Lists the installations first, so that a hotel's rooms do not bury them, then each zone followed
 * by its devices. Devices without a zone follow their installation's zones; those without an
 * installation come last.
 * @param {{installations: object[], zones: object[], devices: object[]}} records
 * @returns {{targetType: string, record: object, parentNames: string[]}[]}
 */
export function listTargets({ installations, zones, devices }) {
  const zonesByInstallationId = groupByKey(zones, (zone) => zone.installationId);
  const devicesByParentId = groupByKey(devices, (device) => device.zoneId ?? device.installationId);

  const listDevices = (parentId, parentNames) =>
    (devicesByParentId.get(parentId) ?? []).map((record) => ({
      targetType: 'device',
      record,
      parentNames,
    }));

  const listDescendants = (installation) => [
    ...flattenZoneTree(zonesByInstallationId.get(installation.id) ?? []).flatMap(({ zone }) => [
      { targetType: 'zone', record: zone, parentNames: [installation.name] },
      ...listDevices(zone.id, [zone.name, installation.name]),
    ]),
    ...listDevices(installation.id, [installation.name]),
  ];

  return [
    ...installations.map((record) => ({ targetType: 'installation', record, parentNames: [] })),
    ...installations.flatMap(listDescendants),
    ...listDevices(null, []),
  ];
}
