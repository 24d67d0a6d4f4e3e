import { createFakeBackend } from '../../dev/fakes/backend.js';
import { configureApiClient } from '../api/client.js';
import { createConnection } from './connection.js';
import { createPushService } from './push.js';

const MESSAGE = { kind: 'device_offline', deviceIds: ['device-1'] };

function createConnectedService() {
  const backend = createFakeBackend();
  backend.socket.connected = true;
  configureApiClient({ adapter: backend.httpAdapter });
  return { backend, push: createPushService(createConnection(backend.socket)) };
}

test('register enables notifications on the account', async () => {
  const { backend, push } = createConnectedService();
  backend.account.notificationsEnabled = false;

  await push.register();

  expect(backend.account.notificationsEnabled).toBe(true);
});

test('register rejects when the backend is unreachable', async () => {
  const { backend, push } = createConnectedService();
  backend.isReachable = false;

  await expect(push.register()).rejects.toMatchObject({ code: 'network_error' });
});

test('a sent message reaches the handler over the socket', async () => {
  const { push } = createConnectedService();
  const handler = jest.fn();
  push.onMessage(handler);

  await push.send('account-1', MESSAGE);

  expect(handler).toHaveBeenCalledWith({ ...MESSAGE, id: 'notification-1' });
});

test('an unsubscribed handler receives no message', async () => {
  const { push } = createConnectedService();
  const handler = jest.fn();
  const unsubscribe = push.onMessage(handler);

  unsubscribe();
  await push.send('account-1', MESSAGE);

  expect(handler).not.toHaveBeenCalled();
});
