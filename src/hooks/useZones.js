import { createZone, createZones, deleteZone, updateZone } from '../api/zones.js';
import { summarizeDevices } from '../helpers/deviceSummary.js';
import { buildZoneNames } from '../helpers/zoneNames.js';
import { buildSubtreeFilter } from './useDevices.js';
import { usePendingSettings } from './usePendingSettings.js';
import { useDeleteMutation, useSaveMutation } from './useRecordMutations.js';
import { buildInstallationFilter, useRecord, useRecords } from './useRecords.js';

/** Queries the zones of `installationId`, or of the account when it is undefined. */
export function useZones(installationId) {
  return useRecords('zone', buildInstallationFilter(installationId));
}

export function useZone(zoneId) {
  return useRecord('zone', zoneId);
}

export function useHasSubZones({ id, installationId }) {
  const { data: zones = [] } = useZones(installationId);
  return zones.some((zone) => zone.parentZoneId === id);
}

export function useCreateZone() {
  return useSaveMutation('zones', createZone);
}

/** The mutation takes `parentZoneId` and the fields of `buildZoneNames`. */
export function useCreateZoneRange(installationId) {
  return useSaveMutation('zones', ({ parentZoneId, ...range }) =>
    createZones({ installationId, parentZoneId, names: buildZoneNames(range) }),
  );
}

export function useUpdateZone(zoneId) {
  return useSaveMutation('zones', (fields) => updateZone(zoneId, fields));
}

export function useDeleteZone(zoneId) {
  return useDeleteMutation('zones', zoneId, deleteZone);
}

/**
 * Returns the settings that determine the target of `zone`, under the field names of a device.
 * `summary` is the result of `useZoneSummary`, and `holiday` that of the zone's installation.
 */
export function useZoneSettings(zone, summary, holiday) {
  const pendingSettings = usePendingSettings([{ targetType: 'zone', targetId: zone.id }]);
  // `zone.boost` outlasts its effect when each device has had its own boost cancelled.
  const isBoostInEffect = summary.boostCount > 0 || 'boost' in pendingSettings;

  return {
    mode: zone.mode,
    setpointC: zone.setpointC,
    hotelMode: zone.hotelAll,
    boost: isBoostInEffect ? zone.boost : null,
    holiday,
  };
}

/** Summarises the devices of `zone` and of its descendants. */
export function useZoneSummary(zone) {
  const { data: zones = [] } = useZones(zone.installationId);
  return useSubtreeSummary(zones, zone.id);
}

/** Like `useZoneSummary`, for a caller that already has the installation's `zones`. */
export function useSubtreeSummary(zones, zoneId) {
  const filter = buildSubtreeFilter(zones, zoneId);
  return useRecords('device', filter, summarizeDevices).data ?? summarizeDevices([]);
}
