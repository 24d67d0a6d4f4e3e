import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend } from '../../../dev/fakes/backend.js';
import { createFakePushService } from '../../../dev/fakes/push.js';
import { TEST_PASSWORD } from '../../../dev/fakes/routes/account.js';
import { pressByRole, submitForm } from '../../../dev/testing/interactions.js';
import { setNetworkAvailable } from '../../../dev/testing/network.js';
import { renderApp } from '../../../dev/testing/render.jsx';
import { enqueueCommand } from '../../stores/pendingCommands.js';
import { usePendingPreferencesStore } from '../../stores/pendingPreferences.js';

async function renderSettings(options) {
  const result = await renderApp({ path: '/settings', ...options });
  await screen.findByText('name@example.com');
  return result;
}

function setOnline(backend, isOnline) {
  backend.isReachable = isOnline;
  return act(async () => setNetworkAvailable(isOnline));
}

describe('preferences', () => {
  test('a language applies at once while offline', async () => {
    const { backend } = await renderSettings();
    await setOnline(backend, false);

    await pressByRole('button', 'Language');
    await pressByRole('radio', 'Deutsch');

    expect(screen.getByText('Sprache')).toBeOnTheScreen();
  });

  test('changes made offline reach the account on reconnection', async () => {
    const { backend } = await renderSettings();
    await setOnline(backend, false);
    await pressByRole('switch', 'Notifications');
    await pressByRole('radio', '°F');

    await setOnline(backend, true);

    await waitFor(() =>
      expect(backend.account).toMatchObject({ unit: 'F', notificationsEnabled: false }),
    );
  });

  test('a change from another phone is adopted', async () => {
    const { backend } = await renderSettings();

    backend.account.unit = 'F';
    backend.emitToApp('resource_changed', { resource: 'account' });

    await waitFor(() => expect(screen.getByRole('radio', { name: '°F' })).toBeChecked());
  });

  test('a refused change is reverted with a message', async () => {
    const { backend } = await renderSettings();
    backend.refuseRoute('PATCH /account', 500, 'internal_error');

    await pressByRole('radio', '°F');

    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '°C' })).toBeChecked();
  });
});

describe('switching notifications on', () => {
  async function enableNotifications({ registrationError } = {}) {
    const backend = createFakeBackend();
    backend.account.notificationsEnabled = false;
    const push = createFakePushService({ userId: backend.account.id, registrationError });
    await renderSettings({ backend, services: { push } });
    await pressByRole('switch', 'Notifications');
    return backend;
  }

  test('stores the choice on the account', async () => {
    const backend = await enableNotifications();

    await waitFor(() => expect(backend.account.notificationsEnabled).toBe(true));
  });

  test('leaves them off when registration fails', async () => {
    const backend = await enableNotifications({ registrationError: new Error('Refused') });

    expect(await screen.findByText(/couldn’t be switched on/)).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
    expect(backend.account.notificationsEnabled).toBe(false);
  });
});

describe('signing out', () => {
  test('revokes the refresh token', async () => {
    const { backend } = await renderSettings();

    await pressByRole('button', 'Sign out');

    await screen.findByText('Sign in');
    const request = backend.requests.find(({ path }) => path === '/auth/logout');
    expect(request.body).toEqual({ refreshToken: 'refresh-1' });
  });

  test('while offline discards the tokens and the pending preferences', async () => {
    const { backend, services } = await renderSettings();
    await setOnline(backend, false);
    await pressByRole('radio', '°F');

    await pressByRole('button', 'Sign out');

    await screen.findByText('Sign in');
    expect(await services.tokenStorage.loadTokens()).toBeNull();
    expect(usePendingPreferencesStore.getState().changes).toBeNull();
  });

  test('asks first when a command is queued', async () => {
    const { backend } = await renderSettings();
    await setOnline(backend, false);
    act(() => enqueueCommand({ targetType: 'device', targetId: 'device-1' }, { setpointC: 21 }));

    await pressByRole('button', 'Sign out');

    expect(screen.getByText('1 change hasn’t been sent yet and will be lost.')).toBeOnTheScreen();
  });
});

describe('deleting the data', () => {
  test('a wrong password is reported and deletes nothing', async () => {
    const { backend } = await renderSettings();
    await pressByRole('button', 'Delete my data');

    await submitForm({ Password: 'wrong' }, 'Delete');

    expect(await screen.findByText('The password is wrong.')).toBeOnTheScreen();
    expect(backend.account).not.toBeNull();
  });

  test('the right password deletes the account and signs out', async () => {
    const { backend } = await renderSettings();
    await pressByRole('button', 'Delete my data');

    await submitForm({ Password: TEST_PASSWORD }, 'Delete');

    expect(await screen.findByText('Sign in')).toBeOnTheScreen();
    expect(backend.account).toBeNull();
  });
});
