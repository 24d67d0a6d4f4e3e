import { apiClient } from './client.js';

/** @typedef {import('./schema').Zone} Zone */

/** @returns {Promise<Zone[]>} The zones of all of the account's installations. */
export async function fetchZones() {
  return (await apiClient.get('/zones')).data;
}

/**
 * @param {import('./schema').ZoneCreate} fields
 * @returns {Promise<Zone>}
 */
export async function createZone(fields) {
  return (await apiClient.post('/zones', fields)).data;
}

/**
 * Creates one zone for each of `fields.names`, or none.
 * @param {import('./schema').ZoneBatchCreate} fields
 * @returns {Promise<Zone[]>}
 */
export async function createZones(fields) {
  return (await apiClient.post('/zones/batch', fields)).data;
}

/**
 * @param {string} zoneId
 * @param {import('./schema').ZoneUpdate} fields
 * @returns {Promise<Zone>}
 */
export async function updateZone(zoneId, fields) {
  return (await apiClient.patch(`/zones/${zoneId}`, fields)).data;
}

export async function deleteZone(zoneId) {
  await apiClient.delete(`/zones/${zoneId}`);
}
