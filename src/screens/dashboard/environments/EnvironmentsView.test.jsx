import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../../../dev/fakes/backend.js';
import { buildInstallation, buildZone } from '../../../../dev/fakes/records.js';
import { buildEnvironment } from '../../../../dev/fakes/routes/environments.js';
import { pressByRole } from '../../../../dev/testing/interactions.js';
import { renderApp } from '../../../../dev/testing/render.jsx';

async function openEnvironments(environment = buildEnvironment()) {
  const backend = createFakeBackend({
    installations: [buildInstallation()],
    zones: [buildZone({ mode: 'comfort', setpointC: 21.5 })],
    environments: [environment],
  });
  await renderApp({ path: '/installations/installation-1?view=environments', backend });
  return backend;
}

test('an environment created from the current settings is active', async () => {
  const backend = await openEnvironments();

  await pressByRole('button', 'New environment');
  await pressByRole('button', 'Current settings');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Evening');
  await pressByRole('button', 'Save environment');

  expect(await screen.findByRole('button', { name: 'Active' })).toHaveTextContent(/Evening/);
  expect(backend.environments[1].entries).toEqual([
    { zoneId: 'zone-1', mode: 'comfort', setpointC: 21.5 },
  ]);
});

test('an edited entry shows on the tile', async () => {
  await openEnvironments();

  await pressByRole('button', 'Options for Night');
  await pressByRole('button', 'Edit');
  await pressByRole('button', 'Living room');
  fireEvent.press(screen.getByRole('radio', { name: 'Off' }));
  await pressByRole('button', 'Save environment');

  expect(await screen.findByText('1 Off')).toBeOnTheScreen();
});

test('a refused save shows the reason and keeps the form', async () => {
  const backend = await openEnvironments();
  backend.refuseRoute('POST /environments', 409, 'environment_limit_reached', { limit: 100 });

  await pressByRole('button', 'New environment');
  await pressByRole('button', 'Away');
  await pressByRole('button', 'Save environment');

  expect(await screen.findByText(/up to 100 environments/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Away');
});

test('an environment that fails to apply shows the reason and is not active', async () => {
  const backend = await openEnvironments();
  backend.refuseRoute('POST /environments/:id/apply', 404, 'not_found');

  await pressByRole('button', 'Night');

  expect(await screen.findByText(/no longer exists/)).toBeOnTheScreen();
  expect(screen.queryByText('Active')).not.toBeOnTheScreen();
});

test('deleting the last environment shows the empty state', async () => {
  await openEnvironments();

  await pressByRole('button', 'Options for Night');
  await pressByRole('button', 'Delete');
  await screen.findByText('Delete “Night”?');
  await pressByRole('button', 'Delete');

  expect(await screen.findByText('Every room in one tap')).toBeOnTheScreen();
});

test('a tap on an environment without zones opens its editor', async () => {
  await openEnvironments(buildEnvironment({ entries: [] }));

  await pressByRole('button', 'Night');

  expect(await screen.findByText('Edit environment')).toBeOnTheScreen();
});
