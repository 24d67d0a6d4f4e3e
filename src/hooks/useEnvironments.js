import { useMutation, useQuery } from '@tanstack/react-query';

import {
  applyEnvironment,
  createEnvironment,
  deleteEnvironment,
  fetchEnvironments,
  updateEnvironment,
} from '../api/environments.js';
import { refetchResources } from '../api/queryClient.js';
import { findById } from '../helpers/collections.js';
import { resolveEntries } from '../helpers/environments.js';
import { useZones } from './useZones.js';

const refetchEnvironments = () => refetchResources(['environments']);

function getEnvironmentsQuery(installationId) {
  return {
    queryKey: ['environments', installationId],
    queryFn: () => fetchEnvironments(installationId),
  };
}

export function useEnvironments(installationId) {
  return useQuery(getEnvironmentsQuery(installationId));
}

/** `data` is null if the environment does not exist. */
export function useEnvironment(installationId, environmentId) {
  return useQuery({
    ...getEnvironmentsQuery(installationId),
    select: (environments) => findById(environments, environmentId),
  });
}

/** Updates the environment `environmentId`, or creates one when it is undefined. */
export function useSaveEnvironment(installationId, environmentId) {
  const { data: zones } = useZones(installationId);
  return useMutation({
    mutationFn: ({ name, icon, entries }) => {
      // Another phone can have deleted a zone since `entries` were edited.
      const fields = { name, icon, entries: resolveEntries(entries, zones) };
      return environmentId
        ? updateEnvironment(environmentId, fields)
        : createEnvironment({ installationId, ...fields });
    },
    onSuccess: refetchEnvironments,
  });
}

export function useDeleteEnvironment(environmentId) {
  return useMutation({
    mutationFn: () => deleteEnvironment(environmentId),
    onSuccess: refetchEnvironments,
  });
}

export function useApplyEnvironment(environmentId) {
  return useMutation({
    mutationFn: () => applyEnvironment(environmentId),
    onSuccess: () => refetchResources(['zones']),
  });
}
