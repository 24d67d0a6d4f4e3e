import uniqueId from 'lodash/uniqueId.js';

/**
 * Creates a PushService that delivers in-process, on a phone where `userId` is signed in.
 *
 * @param {object} options
 * @param {string} options.userId
 * @param {Error} [options.registrationError] Makes `register` reject.
 * @returns {import('../../src/services/push.js').PushService}
 */
export function createFakePushService({ userId, registrationError }) {
  const handlers = new Set();

  return {
    async register(_token) {
      if (registrationError) {
        throw registrationError;
      }
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async send(recipientId, message) {
      if (recipientId === userId) {
        const deliveredMessage = { ...message, id: uniqueId('notification-') };
        handlers.forEach((handler) => handler(deliveredMessage));
      }
    },
  };
}
