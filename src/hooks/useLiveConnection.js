import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { persistCacheChanges } from '../services/cachePersistence.js';
import { recordQueries } from './useRecords.js';
import { schedulesQuery } from './useSchedule.js';
import { useServices } from './useServices.js';

const silentQueries = [...Object.values(recordQueries), schedulesQuery].map((query) => ({
  ...query,
  refetchOnMount: 'always',
  notifyOnChangeProps: [],
}));

/**
 * Holds the connection open while mounted. It also observes the installation, zone, device and
 * schedule lists, so that they stay current, and available offline, whichever screen is open.
 */
export function useLiveConnection() {
  const { connection } = useServices();
  useQueries({ queries: silentQueries });
  useEffect(() => connection.open(), [connection]);
  useEffect(() => persistCacheChanges(), []);
}
