import NetInfo from '@react-native-community/netinfo';
import { cleanupAsync } from '@testing-library/react-native';

import { Refusal } from '../../dev/fakes/httpAdapter.js';
import { buildDevice } from '../../dev/fakes/records.js';
import { emitAppState } from '../../dev/testing/appState.js';
import { openConnection, ZONE_TARGET } from '../../dev/testing/connection.jsx';
import { setNetworkAvailable } from '../../dev/testing/network.js';
import { advanceTime, runAndAdvance } from '../../dev/testing/timers.js';
import { ApiError } from '../api/errors.js';
import { queryClient, refetchResources } from '../api/queryClient.js';
import { getTokens } from '../stores/authentication.js';
import { readConnectionStatus } from '../stores/connection.js';

test('a state event updates the device', async () => {
  const { backend, getRecord } = await openConnection();

  await runAndAdvance(200, () => backend.reportState('device-1', { currentTempC: 22.5 }));

  expect(getRecord().currentTempC).toBe(22.5);
});

test('a continuous stream of state events still updates the device', async () => {
  const { backend, getRecord } = await openConnection();

  for (let index = 0; index < 10; index += 1) {
    await runAndAdvance(50, () => backend.reportState('device-1', { currentTempC: 22.5 }));
  }

  expect(getRecord().currentTempC).toBe(22.5);
});

test('a slow response with a lower version does not revert a state event', async () => {
  const { backend, getRecord } = await openConnection();
  await runAndAdvance(200, () => backend.reportState('device-1', { setpointC: 23 }));
  backend.routes['GET /devices'] = () => [
    buildDevice({ name: 'Renamed', setpointC: 20, version: 1 }),
  ];

  await runAndAdvance(200, refetchResources);

  expect(getRecord()).toMatchObject({ name: 'Renamed', setpointC: 23 });
});

test('resource_changed refetches that resource', async () => {
  const { backend, getRecord } = await openConnection(ZONE_TARGET);
  backend.zones[0].name = 'Lounge';

  await runAndAdvance(200, () => backend.emitToApp('resource_changed', { resource: 'zones' }));

  expect(getRecord().name).toBe('Lounge');
});

test('a change missed while offline is fetched on reconnect', async () => {
  const { backend, getRecord } = await openConnection();
  await runAndAdvance(10, () => setNetworkAvailable(false));
  backend.reportState('device-1', { setpointC: 23 });

  await runAndAdvance(10, () => setNetworkAvailable(true));

  expect(getRecord().setpointC).toBe(23);
});

test('a change missed in the background is fetched on return', async () => {
  const { backend, getRecord } = await openConnection();
  await emitAppState('background');
  backend.devices = [buildDevice({ setpointC: 23, version: 2 })];

  await emitAppState('active');
  await advanceTime(10);

  expect(getRecord().setpointC).toBe(23);
});

test('a network that returned in the background is found on resume', async () => {
  await openConnection();
  await runAndAdvance(10, () => setNetworkAvailable(false));
  await emitAppState('background');
  NetInfo.refresh.mockImplementationOnce(() => setNetworkAvailable(true));

  await emitAppState('active');
  await advanceTime(10);

  expect(readConnectionStatus()).toBe('connected');
});

test('a socket closed for an expired token reconnects after a refresh', async () => {
  const { backend } = await openConnection();
  backend.routes['POST /auth/refresh'] = () => ({ accessToken: 'new', refreshToken: 'new' });
  backend.routes['GET /account'] = ({ headers }) =>
    headers.Authorization === 'Bearer new'
      ? backend.account
      : Promise.reject(new Refusal(401, 'unauthorized'));

  await runAndAdvance(10, () => backend.socket.disconnect('io server disconnect'));

  expect(getTokens().accessToken).toBe('new');
  expect(readConnectionStatus()).toBe('connected');
});

test('the status is unreachable when the server closes the socket and stops answering', async () => {
  const { backend } = await openConnection();
  backend.isReachable = false;

  await runAndAdvance(10, () => backend.socket.disconnect('io server disconnect'));

  expect(readConnectionStatus()).toBe('unreachable');
});

test('the timeout of a first load is left to the retry button of its screen', async () => {
  const { backend } = await openConnection();
  const queryFn = () => Promise.reject(new ApiError({ code: 'timeout' }));
  backend.requests = [];

  await runAndAdvance(10, () => queryClient.prefetchQuery({ queryKey: ['statistics'], queryFn }));

  expect(backend.requests).toEqual([]);
});

describe('when the server stops answering', () => {
  async function startOutage() {
    const { backend } = await openConnection();
    backend.isReachable = false;
    refetchResources();
    await advanceTime(30_000);
    return backend;
  }

  test('the status is unreachable and the user stays signed in', async () => {
    await startOutage();

    expect(readConnectionStatus()).toBe('unreachable');
    expect(getTokens()).not.toBeNull();
  });

  test('many failed attempts lead to one new socket', async () => {
    const backend = await startOutage();
    await runAndAdvance(5000, backend.socket.connect);
    await runAndAdvance(5000, backend.socket.connect);
    const connectSpy = jest.spyOn(backend.socket, 'connect');

    backend.isReachable = true;
    await advanceTime(10_000);

    expect(connectSpy).toHaveBeenCalledTimes(1);
  });

  test('closing the connection stops its probes', async () => {
    const backend = await startOutage();
    await cleanupAsync();
    backend.requests = [];

    backend.isReachable = true;
    await advanceTime(10_000);

    expect(backend.requests).toEqual([]);
    expect(backend.socket.connected).toBe(false);
  });

  test('the connection recovers unaided once it answers again', async () => {
    const backend = await startOutage();

    backend.isReachable = true;
    await advanceTime(10_000);

    expect(readConnectionStatus()).toBe('connected');
  });
});
