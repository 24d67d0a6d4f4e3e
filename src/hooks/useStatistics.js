import { useQuery } from '@tanstack/react-query';

import { fetchStatistics } from '../api/statistics.js';

// No socket event announces a sample, and heaters send one every 15 minutes.
const REFETCH_INTERVAL_MS = 5 * 60 * 1000;

/**
 * Query a target's statistics for one calendar period.
 * @param {{ targetType: string, targetId: string }} target
 * @param {import('../api/schema').Period} period
 * @param {string} [date] Local `YYYY-MM-DD` inside the period; today by default.
 */
export function useStatistics({ targetType, targetId }, period, date) {
  const params = { targetType, targetId, period, date };

  return useQuery({
    queryKey: ['statistics', params],
    queryFn: () => fetchStatistics(params),
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/**
 * Get a device's energy since local midnight.
 * @param {string} deviceId
 * @returns {number | null} kWh, or null while loading and when there are no samples.
 */
export function useTodayEnergy(deviceId) {
  const { data } = useStatistics({ targetType: 'device', targetId: deviceId }, 'day');
  return data?.totalKWh ?? null;
}
