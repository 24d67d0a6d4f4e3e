import { apiClient } from './client.js';

/** @typedef {import('./schema').Environment} Environment */

/** @returns {Promise<Environment[]>} In order of creation. */
export async function fetchEnvironments(installationId) {
  return (await apiClient.get('/environments', { params: { installationId } })).data;
}

/**
 * @param {import('./schema').EnvironmentCreate} fields
 * @returns {Promise<Environment>}
 */
export async function createEnvironment(fields) {
  return (await apiClient.post('/environments', fields)).data;
}

/**
 * @param {string} environmentId
 * @param {import('./schema').EnvironmentUpdate} fields
 * @returns {Promise<Environment>}
 */
export async function updateEnvironment(environmentId, fields) {
  return (await apiClient.patch(`/environments/${environmentId}`, fields)).data;
}

export async function deleteEnvironment(environmentId) {
  await apiClient.delete(`/environments/${environmentId}`);
}

export async function applyEnvironment(environmentId) {
  await apiClient.post(`/environments/${environmentId}/apply`);
}
