import { updateAccount } from '../api/account.js';
import { apiClient } from '../api/client.js';

/**
 * @typedef {import('../api/schema').Notification} Notification
 * @typedef {import('../api/schema').NotificationMessage} NotificationMessage
 *
 * @typedef {object} PushService
 * @property {(token?: string) => Promise<void>} register Enables delivery to the signed-in account.
 *   `token` is the device token, for a transport that has one.
 * @property {(handler: (message: Notification) => void) => () => void} onMessage Returns the
 *   unsubscribe function.
 * @property {(userId: string, message: NotificationMessage) => Promise<void>} send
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
