import { useMutation } from '@tanstack/react-query';
import { refetchResources, removeCachedRecord, upsertCachedRecords } from '../api/queryClient.js';

/** A change to an installation, zone or device can affect any of these. */
const DEPENDENT_RESOURCES = ['installations', 'zones', 'devices', 'schedules', 'statistics'];

/** Wraps `saveRecords`, which resolves to a record or an array, and caches its result at once. */
export function useSaveMutation(resource, saveRecords) {
  return useMutation({
    mutationFn: saveRecords,
    onSuccess: (result) => {
      refetchResources(DEPENDENT_RESOURCES);
      upsertCachedRecords(resource, [result].flat());
    },
  });
}

/** Wraps `deleteRecord(id)`, and removes that record from the cache at once. */
export function useDeleteMutation(resource, id, deleteRecord) {
  return useMutation({
    mutationFn: () => deleteRecord(id),
    onSuccess: () => {
      refetchResources(DEPENDENT_RESOURCES);
      removeCachedRecord(resource, id);
    },
  });
}
