import { useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchPairing } from '../api/pairings.js';
import { findById } from '../helpers/collections.js';
import { recordQueries } from './useRecords.js';
import { useServices } from './useServices.js';

const JOIN_FAILURES = ['wrong_password', 'network_not_found'];
const FINAL_JOIN_STATUSES = ['connected', ...JOIN_FAILURES];
const POLL_OPTIONS = { refetchInterval: 1_000, retry: false, staleTime: 0, gcTime: 0 };

/**
 * Follows a heater that was sent its credentials. The phone reaches either the access point or
 * the server, and moves between them on its own, so both are polled and request errors are expected.
 *
 * @param {string | null} pairingId The claim that was sent to the heater.
 * @param {number | null} deadline In epoch milliseconds; null until the heater confirms receipt.
 */
export function useHeaterRegistration(pairingId, deadline) {
  const queryClient = useQueryClient();
  const { provisioning } = useServices();

  async function fetchRegisteredDevice() {
    const { deviceId } = await fetchPairing(pairingId);
    if (deviceId === null) {
      return null;
    }
    const devices = await queryClient.fetchQuery({ ...recordQueries.device, staleTime: 0 });
    return findById(devices, deviceId);
  }

  // Polling continues past the deadline, so a late registration still completes the wizard.
  const deviceQuery = useQuery({
    ...POLL_OPTIONS,
    queryKey: ['pairing', 'device', pairingId],
    queryFn: fetchRegisteredDevice,
    enabled: ({ state }) => pairingId !== null && !state.data,
  });
  // Only a poll can time out: the heater may have registered while the app was in the background.
  const lastPolledAt = Math.max(deviceQuery.dataUpdatedAt, deviceQuery.errorUpdatedAt);
  const isTimedOut = deadline !== null && lastPolledAt >= deadline;
  const isWaiting = deadline !== null && !isTimedOut && !deviceQuery.data;

  const statusQuery = useQuery({
    ...POLL_OPTIONS,
    queryKey: ['pairing', 'status', deadline],
    queryFn: () => provisioning.getStatus(),
    enabled: ({ state }) => isWaiting && !FINAL_JOIN_STATUSES.includes(state.data),
  });

  function getFailure() {
    if (JOIN_FAILURES.includes(statusQuery.data)) {
      return statusQuery.data;
    }
    return isTimedOut ? 'registration_timeout' : null;
  }

  return {
    device: deviceQuery.data,
    failure: getFailure(),
    hasJoinedNetwork: statusQuery.data === 'connected',
    isAccessPointDown: statusQuery.errorUpdatedAt > statusQuery.dataUpdatedAt,
  };
}
