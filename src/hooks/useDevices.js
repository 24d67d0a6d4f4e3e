import { deleteDevice, updateDevice } from '../api/devices.js';
import { mergeLiveState } from '../services/liveUpdates.js';
import { useDeleteMutation, useSaveMutation } from './useRecordMutations.js';
import { useRecord, useRecords } from './useRecords.js';

/**
 * Queries the devices of `installationId`, or of the account when it is undefined.
 * @param {string | null} [installationId]
 * @param {(devices: import('../api/schema').Device[]) => unknown} [select] Derives `data`.
 */
export function useDevices(installationId, select) {
  return useRecords('device', installationId, select);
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
