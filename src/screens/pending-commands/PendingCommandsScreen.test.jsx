import { screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend } from '../../../dev/fakes/backend.js';
import { buildDevice } from '../../../dev/fakes/records.js';
import { pressByRole } from '../../../dev/testing/interactions.js';
import { renderApp } from '../../../dev/testing/render.jsx';
import { usePendingCommandsStore } from '../../stores/pendingCommands.js';

/** Starts the app with a command that was queued 11 minutes before, while the app was last open. */
async function openWithExpiredCommand({ payload = { setpointC: 25 }, sentAt = null } = {}) {
  const target = { targetType: 'device', targetId: 'device-1' };
  const createdAt = Date.now() - 11 * 60_000;
  usePendingCommandsStore.setState({
    commands: [{ id: 'command-1', target, payload, status: 'queued', createdAt, sentAt }],
  });
  const backend = createFakeBackend({ devices: [buildDevice()] });
  await renderApp({ path: '/changes', backend });
  return backend;
}

test('a command that expired while the app was closed is failed and not sent', async () => {
  const backend = await openWithExpiredCommand();

  await screen.findByText(/^Bay window · /);

  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(backend.commands).toEqual([]);
});

test('a command that expired after it was emitted reads "Not confirmed"', async () => {
  await openWithExpiredCommand({ sentAt: Date.now() - 11 * 60_000 });

  expect(await screen.findByText('Not confirmed')).toBeOnTheScreen();
});

test.each([
  [{ setpointC: 25 }, 'Temperature 25.0°'],
  [{ mode: 'antifrost' }, 'Mode: Anti-frost'],
  [{ hotelMode: true }, 'Hotel mode: on'],
  [{ boost: null }, 'Cancel boost'],
])('%j reads "%s"', async (payload, expectedText) => {
  await openWithExpiredCommand({ payload });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('retry sends the command', async () => {
  const backend = await openWithExpiredCommand();

  await pressByRole('button', 'Try again');

  await waitFor(() => expect(backend.devices[0].setpointC).toBe(25));
});

test('dismiss removes the command without sending it', async () => {
  const backend = await openWithExpiredCommand();

  await pressByRole('button', 'Dismiss');

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  expect(backend.commands).toEqual([]);
});
