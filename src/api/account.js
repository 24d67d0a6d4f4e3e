import { apiClient } from './client.js';

/** @typedef {import('./schema').Account} Account */

/** @returns {Promise<Account>} */
export async function fetchAccount() {
  return (await apiClient.get('/account')).data;
}

/**
 * @param {import('./schema').AccountUpdate} changes
 * @returns {Promise<Account>}
 */
export async function updateAccount(changes) {
  return (await apiClient.patch('/account', changes)).data;
}

/** Replaces the password, and ends every session of the account except this one. */
export async function changePassword({ currentPassword, newPassword }) {
  await apiClient.post('/auth/change-password', { currentPassword, newPassword });
}

/** Deletes the account with all of its data. */
export async function deleteAccount({ password }) {
  await apiClient.delete('/account', { data: { password } });
}
