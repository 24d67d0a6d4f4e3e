import { createZone, createZones, deleteZone, updateZone } from '../api/zones.js';
import { summarizeDevices } from '../helpers/deviceSummary.js';
import { buildZoneNames } from '../helpers/zoneNames.js';
import { useScopedDevices } from './useDevices.js';
import { useInstallation } from './useInstallations.js';
import { usePendingSettings } from './usePendingSettings.js';
import { useDeleteMutation, useSaveMutation } from './useRecordMutations.js';
import { useRecord, useRecords } from './useRecords.js';

/** Queries the zones of `installationId`, or of the account when it is undefined. */
export function useZones(installationId) {
  return useRecords('zone', installationId);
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
 * `summary` is the result of `useZoneSummary`.
 */
export function useZoneSettings(zone, summary) {
  const { data: installation } = useInstallation(zone.installationId);
  const pendingSettings = usePendingSettings([{ targetType: 'zone', targetId: zone.id }]);
  // `zone.boost` outlasts its effect when each device has had its own boost cancelled.
  const isBoostInEffect = summary.boostCount > 0 || 'boost' in pendingSettings;

  return {
    mode: zone.mode,
    setpointC: zone.setpointC,
    hotelMode: zone.hotelAll,
    boost: isBoostInEffect ? zone.boost : null,
    holiday: installation?.holiday,
  };
}

/** Summarises the devices of `zone` and of its descendants. */
export function useZoneSummary(zone) {
  const scope = { installationId: zone.installationId, zoneId: zone.id };
  return useScopedDevices(scope, summarizeDevices).data ?? summarizeDevices([]);
}
