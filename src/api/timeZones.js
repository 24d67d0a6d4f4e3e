import { apiClient } from './client.js';

/**
 * Fetches the IANA time zone names that the server accepts.
 * @returns {Promise<string[]>}
 */
export async function fetchTimeZones() {
  const response = await apiClient.get('/time-zones');
  return response.data;
}
