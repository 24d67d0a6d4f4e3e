import { createZone, createZones, deleteZone, updateZone } from '../api/zones.js';
import { summarizeDevices } from '../helpers/deviceSummary.js';
import { buildZoneNames } from '../helpers/zoneNames.js';
import { useScopedDevices } from './useDevices.js';
import { useInstallation } from './useInstallations.js';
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

/** Returns the settings that determine the target of `zone`, under the field names of a device. */
export function useZoneSettings({ installationId, mode, setpointC, hotelAll, boost }) {
  const { data: installation } = useInstallation(installationId);
  return { mode, setpointC, hotelMode: hotelAll, boost, holiday: installation?.holiday };
}

/** Summarises the devices of `zone` and of its descendants. */
export function useZoneSummary(zone) {
  const scope = { installationId: zone.installationId, zoneId: zone.id };
  return useScopedDevices(scope, summarizeDevices).data ?? summarizeDevices([]);
}
