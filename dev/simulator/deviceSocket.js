import { io } from 'socket.io-client';

const RETRY_DELAY_MS = 2000;

/**
 * Opens the `/devices` socket and keeps it open until `close` is called or the token is refused.
 *
 * @param {object} options
 * @param {string} options.serverUrl
 * @param {string} options.deviceToken
 * @param {() => void} options.onRevoked
 */
export function openDeviceSocket({ serverUrl, deviceToken, onRevoked }) {
  const socket = io(`${serverUrl}/devices`, {
    auth: { token: deviceToken },
    transports: ['websocket'],
    forceNew: true,
  });
  let retryTimer;

  // socket.io reconnects after a transport failure, but not after a refusal or a server-side close.
  function scheduleRetry() {
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), RETRY_DELAY_MS);
    }
  }

  socket.on('disconnect', scheduleRetry);
  socket.on('connect_error', (error) => {
    if (error.data?.code === 'unauthorized') {
      onRevoked();
    } else {
      scheduleRetry();
    }
  });

  return {
    socket,
    close() {
      clearTimeout(retryTimer);
      socket.off().disconnect();
    },
  };
}
