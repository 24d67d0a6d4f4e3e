import { updateAccount } from '../api/account.js';
import { apiClient } from '../api/client.js';

/**
 * @typedef {object} PushMessage
 * @property {string} [id] Assigned on delivery.
 * @property {'device_offline' | 'low_temperature'} kind
 * @property {string | null} installationId
 * @property {string | null} installationName
 * @property {string[]} deviceIds
 * @property {string | null} deviceName Set when the message is about one device.
 *
 * @typedef {object} PushService
 * @property {(token?: string) => Promise<void>} register Enables delivery to the signed-in account.
 *   `token` is the device token, for a transport that has one.
 * @property {(handler: (message: PushMessage) => void) => () => void} onMessage Returns the
 *   unsubscribe function.
 * @property {(userId: string, message: PushMessage) => Promise<void>} send
 */

/**
 * Creates the PushService that delivers over the app's socket while the app runs. The socket's
 * session identifies the phone, so it needs no device token.
 *
 * @param {ReturnType<import('./connection.js').createConnection>} connection
 * @returns {PushService}
 */
export function createPushService(connection) {
  return {
    async register(_token) {
      await updateAccount({ notificationsEnabled: true });
    },
    onMessage(handler) {
      return connection.subscribe('notification', handler);
    },
    async send(userId, message) {
      await apiClient.post('/notifications', { userId, message });
    },
  };
}
