import { deleteDevice, updateDevice } from '../api/devices.js';
import { deviceFilters, getListedDevices } from '../helpers/deviceSummary.js';
import { getSubtreeZoneIds } from '../helpers/zoneTree.js';
import { mergeLiveState } from '../services/liveUpdates.js';
import { useDeleteMutation, useSaveMutation } from './useRecordMutations.js';
import { buildInstallationFilter, useRecord, useRecords } from './useRecords.js';

/**
 * Queries the devices of `installationId`, or of the account when it is undefined.
 * @param {string | null} [installationId]
 * @param {(devices: import('../api/schema').Device[]) => unknown} [select] Derives `data`.
 */
export function useDevices(installationId, select) {
  return useRecords('device', buildInstallationFilter(installationId), select);
}

export function useDeviceCount(installationId) {
  return useDevices(installationId, (devices) => devices.length);
}

/** Returns a filter for the devices of `zoneId` and of its descendants. */
export function buildSubtreeFilter(zones, zoneId) {
  const zoneIds = getSubtreeZoneIds(zones, zoneId);
  return (device) => zoneIds.has(device.zoneId);
}

/**
 * Like `useDevices`, but with `scope.zoneId` it covers only that zone and its descendants.
 * @param {{installationId?: string, zoneId?: string}} scope
 * @param {(devices: import('../api/schema').Device[]) => unknown} select
 */
export function useScopedDevices({ installationId, zoneId }, select) {
  const { data: zones = [] } = useRecords('zone');
  const filter = zoneId
    ? buildSubtreeFilter(zones, zoneId)
    : buildInstallationFilter(installationId);
  return useRecords('device', filter, select);
}

/**
 * Like `useScopedDevices`, limited to the devices that pass `filter`, a key of `deviceFilters`.
 * The filter `unassigned` also lists the devices that have no installation.
 */
export function useFilteredDevices({ filter, installationId, zoneId }, select) {
  const scope = filter === 'unassigned' ? {} : { installationId, zoneId };
  return useScopedDevices(scope, (devices) =>
    select(getListedDevices(devices, installationId).filter(deviceFilters[filter])),
  );
}

export function useDevice(deviceId) {
  return useRecord('device', deviceId);
}

export function useUpdateDevice(deviceId) {
  return useSaveMutation('devices', (fields) =>
    updateDevice(deviceId, fields).then(mergeLiveState),
  );
}

export function useDeleteDevice(deviceId) {
  return useDeleteMutation('devices', deviceId, deleteDevice);
}
