import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { fetchStatistics } from '../api/statistics.js';
import { findById } from '../helpers/collections.js';
import { getLocalDate } from '../helpers/periods.js';
import { useInstallation } from './useInstallations.js';
import { useNow } from './useNow.js';
import { useRecords } from './useRecords.js';

/** @typedef {import('../helpers/commands.js').Target} Target */

// No socket event announces a sample, and heaters send one every 15 minutes.
const REFETCH_INTERVAL_MS = 5 * 60 * 1000;
// Browsed periods would otherwise accumulate in the persisted cache, at about 30 KB each for a hotel.
const PAST_PERIOD_GC_TIME_MS = 5 * 60 * 1000;

/**
 * Queries a target's statistics for one calendar period.
 * @param {Target} target
 * @param {object} options
 * @param {import('../api/schema').Period} options.period
 * @param {string} options.date A local `YYYY-MM-DD` inside the period.
 * @param {boolean} [options.isPastPeriod]
 */
export function useStatistics({ targetType, targetId }, { period, date, isPastPeriod }) {
  const params = { targetType, targetId, period, date };
  const isFocused = useIsFocused();

  return useQuery({
    queryKey: ['statistics', params],
    queryFn: () => fetchStatistics(params),
    // A hidden screen stops polling, and refetches when it is shown again.
    subscribed: isFocused,
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
    ...(isPastPeriod && { gcTime: PAST_PERIOD_GC_TIME_MS }),
  });
}

/**
 * Describes `target`. `name` and `installation` are absent while loading and after a deletion.
 * @param {Target} target
 * @returns {{ name?: string, installation?: import('../api/schema').Installation, today: string }}
 *   `today` is the date in the installation's time zone.
 */
export function useTargetDetails({ targetType, targetId }) {
  const { data: { name, installationId } = {} } = useRecords(targetType, undefined, (records) => {
    const record = findById(records, targetId);
    return { name: record?.name, installationId: record?.installationId };
  });
  const { data: installation } = useInstallation(
    targetType === 'installation' ? targetId : installationId,
  );
  const today = getLocalDate(useNow(), installation?.timeZone);
  return { name, installation, today };
}

/**
 * @param {string} deviceId
 * @returns {number | null} The kWh since local midnight; null while loading or without samples.
 */
export function useTodayEnergy(deviceId) {
  const target = { targetType: 'device', targetId: deviceId };
  const { today } = useTargetDetails(target);
  return useStatistics(target, { period: 'day', date: today }).data?.totalKWh ?? null;
}
