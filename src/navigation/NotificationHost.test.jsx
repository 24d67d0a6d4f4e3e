import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../dev/fakes/backend.js';
import { buildDevice, buildInstallation } from '../../dev/fakes/records.js';
import { renderApp } from '../../dev/testing/render.jsx';

const INSTALLATION = buildInstallation();
const DEVICES = [
  buildDevice({ id: 'attic', name: 'Attic', online: false }),
  buildDevice({ id: 'cellar', name: 'Cellar', online: false }),
  buildDevice({ id: 'kitchen', name: 'Kitchen' }),
];
const ATTIC_OFFLINE = {
  kind: 'device_offline',
  installationId: INSTALLATION.id,
  installationName: INSTALLATION.name,
  deviceIds: ['attic'],
  deviceName: 'Attic',
};
const TWO_OFFLINE = { ...ATTIC_OFFLINE, deviceIds: ['attic', 'cellar'], deviceName: null };

async function renderWithMessages(messages, accountFields) {
  const backend = createFakeBackend({ installations: [INSTALLATION], devices: DEVICES });
  Object.assign(backend.account, accountFields);
  const { services } = await renderApp({ path: '/settings', backend });
  await screen.findByText(backend.account.email);
  for (const message of messages) {
    await act(() => services.push.send(backend.account.id, message));
  }
}

test('a notification about one device opens that device', async () => {
  await renderWithMessages([ATTIC_OFFLINE]);

  fireEvent.press(screen.getByText('Attic is offline'));

  expect(await screen.findByRole('heading', { name: 'Attic' })).toBeOnTheScreen();
  expect(screen.queryByText('Attic is offline')).toBeNull();
});

test('a notification about several devices opens the filtered list', async () => {
  await renderWithMessages([TWO_OFFLINE]);

  fireEvent.press(screen.getByText('2 products are offline'));

  expect(await screen.findByText('Cellar')).toBeOnTheScreen();
  expect(screen.queryByText('Kitchen')).toBeNull();
});

test('dismissing a notification shows the next one', async () => {
  await renderWithMessages([ATTIC_OFFLINE, TWO_OFFLINE]);

  fireEvent.press(screen.getByLabelText('Dismiss notification'));

  expect(screen.getByText('2 products are offline')).toBeOnTheScreen();
});

test('the low-temperature limit is in the unit of the account', async () => {
  await renderWithMessages([{ ...ATTIC_OFFLINE, kind: 'low_temperature' }], { unit: 'F' });

  expect(screen.getByText('Attic reads below 41°')).toBeOnTheScreen();
});

test('shows nothing while notifications are off', async () => {
  await renderWithMessages([ATTIC_OFFLINE], { notificationsEnabled: false });

  expect(screen.queryByText('Attic is offline')).toBeNull();
});
