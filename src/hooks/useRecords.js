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

/** One account-wide list for each target type, in natural name order. */
export const recordQueries = {
  installation: {
    queryKey: ['installations'],
    queryFn: async () => sortByName(await fetchInstallations()),
  },
  zone: {
    queryKey: ['zones'],
    queryFn: async () => sortByName(await fetchZones()),
  },
  device: {
    queryKey: ['devices'],
    queryFn: async () => sortByName(await fetchDevices()).map(mergeLiveState),
  },
};

/**
 * Queries the installations, zones or devices, each overlaid with its pending commands.
 * @param {'device' | 'zone' | 'installation'} targetType
 * @param {string | null} [installationId] Undefined for the whole account.
 * @param {(records: object[]) => unknown} [select] Derives `data`; the caller re-renders only
 *   when the result changes.
 */
export function useRecords(targetType, installationId, select) {
  const commands = usePendingCommandsStore(
    useShallow((state) => state.commands.filter(({ target }) => target.targetType === targetType)),
  );
  return useQuery({
    ...recordQueries[targetType],
    select: (accountRecords) => {
      const records = accountRecords
        .filter(
          (record) => installationId === undefined || record.installationId === installationId,
        )
        .map((record) => overlayCommands(record, targetType, commands));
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

/** Returns the pull-to-refresh handler: it refetches all server data in use. */
export function useRefresh() {
  return () => refetchResources();
}
