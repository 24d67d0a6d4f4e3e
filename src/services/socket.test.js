import { startSession } from '../stores/authentication.js';
import { createSocket } from './socket.js';

const API_URL = 'http://127.0.0.1:8000';

test('a connection attempt sends the latest access token', () => {
  const socket = createSocket(API_URL);
  const sendCredentials = jest.fn();
  startSession({ accessToken: 'access-2', refreshToken: 'refresh-2' });

  socket.auth(sendCredentials);

  expect(sendCredentials).toHaveBeenCalledWith({ token: 'access-2' });
});

test('a buffered command is discarded on disconnect', () => {
  const socket = createSocket(API_URL);
  socket.emit('command', { deviceId: 'device-1', set: { setpointC: 25 } });

  socket.listeners('disconnect').forEach((listener) => listener('ping timeout'));

  expect(socket.sendBuffer).toEqual([]);
});
