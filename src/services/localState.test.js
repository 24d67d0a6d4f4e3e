import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { createFakeTokenStorage } from '../../dev/fakes/tokenStorage.js';
import { getTokens } from '../stores/authentication.js';
import { getCommands } from '../stores/pendingCommands.js';
import { usePreferencesStore } from '../stores/preferences.js';
import { persistLocalState } from './localState.js';

const TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };
const STORED_COMMAND = {
  id: '7b0c5a0e-3f0b-4b53-9d0f-6a8f4f1c2d11',
  target: { targetType: 'zone', targetId: 'zone-1' },
  payload: { setpointC: 25 },
  status: 'failed',
  createdAt: 1799661600000,
  sentAt: null,
};

/** What release 1.0.0 writes. Every later release must read it. */
const VERSION_1_STORAGE = [
  ['tepore.preferences', '{"state":{"locale":"it","unit":"F"},"version":1}'],
  ['tepore.pendingCommands', JSON.stringify({ state: { commands: [STORED_COMMAND] }, version: 1 })],
];

async function restoreState(loadTokens) {
  await AsyncStorage.multiSet(VERSION_1_STORAGE);
  const services = {
    tokenStorage: { ...createFakeTokenStorage(), loadTokens },
    clearFileCache: jest.fn(),
  };
  const { restored, stopPersisting } = persistLocalState(services);
  await restored;
  stopPersisting();
  return services;
}

test('preferences in storage version 1 are restored', async () => {
  await restoreState(async () => TOKENS);

  expect(usePreferencesStore.getState()).toEqual({ locale: 'it', unit: 'F' });
});

test('commands in storage version 1 are restored', async () => {
  await restoreState(async () => TOKENS);

  expect(getCommands()).toEqual([STORED_COMMAND]);
});

test('stored commands are discarded when there are no tokens', async () => {
  await restoreState(async () => null);

  expect(getCommands()).toEqual([]);
});

test('cached files are deleted when there are no tokens', async () => {
  const { clearFileCache } = await restoreState(async () => null);

  await waitFor(() => expect(clearFileCache).toHaveBeenCalled());
});

test('an unreadable token storage starts the app signed out', async () => {
  await restoreState(() => Promise.reject(new Error('Could not decrypt the value')));

  expect(getTokens()).toBeNull();
});
