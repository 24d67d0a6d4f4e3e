import { apiClient } from './client.js';

/** @typedef {import('./schema').Installation} Installation */

/** @returns {Promise<Installation[]>} */
export async function fetchInstallations() {
  return (await apiClient.get('/installations')).data;
}

/**
 * @param {import('./schema').InstallationCreate} fields
 * @returns {Promise<Installation>}
 */
export async function createInstallation(fields) {
  return (await apiClient.post('/installations', fields)).data;
}

/**
 * @param {string} installationId
 * @param {import('./schema').InstallationUpdate} fields
 * @returns {Promise<Installation>}
 */
export async function updateInstallation(installationId, fields) {
  return (await apiClient.patch(`/installations/${installationId}`, fields)).data;
}

export async function deleteInstallation(installationId) {
  await apiClient.delete(`/installations/${installationId}`);
}
