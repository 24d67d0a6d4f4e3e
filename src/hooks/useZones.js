import { createZone, createZones, deleteZone, updateZone } from '../api/zones.js';
import { useDeleteMutation, useSaveMutation } from './useRecordMutations.js';
import { useRecord, useRecords } from './useRecords.js';

/** Queries the zones of `installationId`, or of the account when it is undefined. */
export function useZones(installationId) {
  return useRecords('zone', installationId);
}

export function useZone(zoneId) {
  return useRecord('zone', zoneId);
}

export function useCreateZone() {
  return useSaveMutation('zones', createZone);
}

export function useCreateZones() {
  return useSaveMutation('zones', createZones);
}

export function useUpdateZone(zoneId) {
  return useSaveMutation('zones', (fields) => updateZone(zoneId, fields));
}

export function useDeleteZone(zoneId) {
  return useDeleteMutation('zones', zoneId, deleteZone);
}
