import { apiClient } from './client.js';

/** @typedef {import('./schema').Device} Device */

/** @returns {Promise<Device[]>} All of the account's devices. */
export async function fetchDevices() {
  return (await apiClient.get('/devices')).data;
}

/**
 * @param {string} deviceId
 * @param {import('./schema').DeviceUpdate} fields
 * @returns {Promise<Device>}
 */
export async function updateDevice(deviceId, fields) {
  return (await apiClient.patch(`/devices/${deviceId}`, fields)).data;
}

export async function deleteDevice(deviceId) {
  await apiClient.delete(`/devices/${deviceId}`);
}
