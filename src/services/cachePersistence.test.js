import AsyncStorage from '@react-native-async-storage/async-storage';
import times from 'lodash/times.js';

import { buildDevice } from '../../dev/fakes/records.js';
import { createFakeTokenStorage } from '../../dev/fakes/tokenStorage.js';
import { emitAppState } from '../../dev/testing/appState.js';
import { DEVICE_TARGET } from '../../dev/testing/connection.jsx';
import { TEST_TOKENS } from '../../dev/testing/services.js';
import { queryClient, updateCachedList } from '../api/queryClient.js';
import { endSession } from '../stores/authentication.js';
import { enqueueCommand } from '../stores/pendingCommands.js';
import { persistCacheChanges } from './cachePersistence.js';
import { persistLocalState } from './localState.js';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

let unsubscribeFunctions;

const waitForWrites = () => jest.advanceTimersByTimeAsync(5000);

async function startPersisting() {
  const tokenStorage = createFakeTokenStorage();
  await tokenStorage.saveTokens(TEST_TOKENS);
  const localState = persistLocalState({ tokenStorage, clearFileCache: jest.fn() });
  await localState.restored;
  unsubscribeFunctions = [localState.stopPersisting, persistCacheChanges()];
}

function stopPersisting() {
  unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

async function restartApp() {
  stopPersisting();
  queryClient.clear();
  await startPersisting();
}

async function loadDevices(devices) {
  await queryClient.fetchQuery({ queryKey: ['devices'], queryFn: () => devices });
  await waitForWrites();
}

async function readStoredValues() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value);
}

beforeEach(startPersisting);
afterEach(stopPersisting);

test('5,000 devices survive a restart, in rows that Android can read', async () => {
  await loadDevices(times(5000, (index) => buildDevice({ id: `device-${index}` })));

  await restartApp();

  const rowSizes = (await readStoredValues()).map((value) => Buffer.byteLength(value));
  expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  expect(queryClient.getQueryData(['devices'])).toHaveLength(5000);
});

describe('a live reading', () => {
  beforeEach(async () => {
    await loadDevices([buildDevice()]);
    AsyncStorage.multiSet.mockClear();
    updateCachedList('devices', () => [buildDevice({ currentTempC: 22.5 })]);
    await waitForWrites();
  });

  test('does not rewrite the stored cache', () => {
    expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  });

  test('is stored when the app leaves the foreground', async () => {
    await emitAppState('background');

    await restartApp();

    expect(queryClient.getQueryData(['devices'])).toMatchObject([{ currentTempC: 22.5 }]);
  });
});

test('sign-out leaves no token, record or command in storage', async () => {
  await loadDevices([buildDevice()]);
  enqueueCommand(DEVICE_TARGET, { setpointC: 21 });

  endSession();
  await waitForWrites();

  expect((await readStoredValues()).join()).not.toMatch(/refresh-1|device-1/);
});
