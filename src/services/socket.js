import { io } from 'socket.io-client';
import { getTokens } from '../stores/authentication.js';

/** Creates the app's socket, not yet connected. Each attempt sends the latest access token. */
export function createSocket(apiUrl) {
  return io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    auth: (sendCredentials) => sendCredentials({ token: getTokens()?.accessToken }),
  });
}
