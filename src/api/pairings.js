import { apiClient } from './client.js';

// A poll sent while the phone is on the heater's access point gets no response.
const POLL_TIMEOUT_MS = 4_000;

/**
 * @param {import('./schema').PairingCreate} fields `deviceId` exempts it from the device limit.
 * @returns {Promise<import('./schema').PairingClaim>}
 */
export async function createPairing(fields) {
  return (await apiClient.post('/pairings', fields)).data;
}

/**
 * @param {string} pairingId
 * @returns {Promise<import('./schema').PairingStatus>} `deviceId` is null until the heater registers.
 */
export async function fetchPairing(pairingId) {
  return (await apiClient.get(`/pairings/${pairingId}`, { timeout: POLL_TIMEOUT_MS })).data;
}
