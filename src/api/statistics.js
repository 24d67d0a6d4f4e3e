import { apiClient } from './client.js';

/**
 * Fetches a target's statistics for one calendar period.
 * @param {{ targetType: string, targetId: string, period: import('./schema').Period, date: string }} params
 *   `date` is a local `YYYY-MM-DD` inside the period.
 * @returns {Promise<import('./schema').Statistics>}
 */
export async function fetchStatistics(params) {
  const response = await apiClient.get('/stats', { params });
  return response.data;
}
