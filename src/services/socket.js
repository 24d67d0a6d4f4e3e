import { io } from 'socket.io-client';
import { getTokens } from '../stores/authentication.js';

const CONNECT_TIMEOUT_MS = 8000;

/** Creates the app's socket, not yet connected. Each attempt sends the latest access token. */
export function createSocket(apiUrl) {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    timeout: CONNECT_TIMEOUT_MS,
    autoConnect: false,
    auth: (sendCredentials) => sendCredentials({ token: getTokens()?.accessToken }),
  });
  // socket.io buffers an emit that follows a missed heartbeat, and would send it on the next
  // connection, whatever its age or account. The command queue resends it instead.
  socket.on('disconnect', () => {
    socket.sendBuffer = [];
  });
  return socket;
}
