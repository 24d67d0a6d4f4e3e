import { apiClient } from './client.js';

/**
 * @typedef {import('./schema').Schedule} Schedule
 * @typedef {import('../helpers/commands.js').Target} Target
 */

function getSchedulePath({ targetType, targetId }) {
  return `/schedules/${targetType}/${targetId}`;
}

/** @returns {Promise<Schedule[]>} The own schedules of the account's installations, zones and devices. */
export async function fetchSchedules() {
  return (await apiClient.get('/schedules')).data;
}

/**
 * @param {Target} target
 * @param {import('./schema').SlotMode[]} slots
 * @returns {Promise<Schedule>}
 */
export async function saveSchedule(target, slots) {
  return (await apiClient.put(getSchedulePath(target), { slots })).data;
}

/** @param {Target} target */
export async function deleteSchedule(target) {
  await apiClient.delete(getSchedulePath(target));
}
