import { useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { fetchDevices } from '../api/devices.js';
import { fetchInstallations } from '../api/installations.js';
import { refetchResources } from '../api/queryClient.js';
import { fetchZones } from '../api/zones.js';
import { findById } from '../helpers/collections.js';
import { getActiveCommands, overlayCommands } from '../helpers/commands.js';
import { sortByName } from '../helpers/text.js';
import { mergeLiveState } from '../services/liveUpdates.js';
import { usePendingCommandsStore } from '../stores/pendingCommands.js';

/** The socket keeps the list current, so a row that mounts never refetches it. */
function buildListQuery(resource, fetchRecords) {
  return {
    queryKey: [resource],
    queryFn: async () => sortByName(await fetchRecords()),
    staleTime: Infinity,
  };
}

/** One account-wide list for each target type, in natural name order. */
export const recordQueries = {
  installation: buildListQuery('installations', fetchInstallations),
  zone: buildListQuery('zones', fetchZones),
  device: buildListQuery('devices', async () => (await fetchDevices()).map(mergeLiveState)),
};

/** Returns a filter for the zones or devices of `installationId`, or for all if it is undefined. */
export function buildInstallationFilter(installationId) {
  return (record) => installationId === undefined || record.installationId === installationId;
}

/**
 * Queries the installations, zones or devices, each overlaid with its pending commands. A command
 * that is still being debounced is omitted, so that a series of taps updates each list only once.
 * @param {'device' | 'zone' | 'installation'} targetType
 * @param {(record: object) => boolean} [filter] Receives each record without its pending commands.
 * @param {(records: object[]) => unknown} [select] Derives `data`; the caller re-renders only
 *   when the result changes.
 */
export function useRecords(targetType, filter, select) {
  const commands = usePendingCommandsStore(
    useShallow((state) =>
      state.commands.filter(
        ({ id, target }) => target.targetType === targetType && id !== state.heldCommandId,
      ),
    ),
  );
  return useQuery({
    ...recordQueries[targetType],
    select: (accountRecords) => {
      let records = filter ? accountRecords.filter(filter) : accountRecords;
      if (commands.length > 0) {
        records = records.map((record) => overlayCommands(record, targetType, commands));
      }
      return select ? select(records) : records;
    },
  });
}

/** Queries one record, overlaid with its pending commands. `data` is null if it does not exist. */
export function useRecord(targetType, targetId) {
  const commands = usePendingCommandsStore(
    useShallow((state) => getActiveCommands(state.commands, { targetType, targetId })),
  );
  return useQuery({
    ...recordQueries[targetType],
    select: (records) => {
      const record = findById(records, targetId);
      return record && overlayCommands(record, targetType, commands);
    },
  });
}

function handleRefresh() {
  return refetchResources();
}

/** Returns the pull-to-refresh handler: it refetches all server data in use. */
export function useRefresh() {
  return handleRefresh;
}
