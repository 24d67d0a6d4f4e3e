import { apiClient } from './client.js';

/** @returns {Promise<import('./schema').TimeZone[]>} With cities and countries in `locale`. */
export async function fetchTimeZones(locale) {
  return (await apiClient.get('/time-zones', { params: { locale } })).data;
}
