import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend } from '../../../dev/fakes/backend.js';
import { buildInstallation, buildZone } from '../../../dev/fakes/records.js';
import { pressByRole, submitForm } from '../../../dev/testing/interactions.js';
import { setNetworkAvailable } from '../../../dev/testing/network.js';
import { renderApp } from '../../../dev/testing/render.jsx';

async function openDialog(zoneId, menuItemName) {
  const backend = createFakeBackend({
    installations: [buildInstallation({ type: 'business' })],
    zones: [
      buildZone({ id: 'floor', name: 'Ground floor' }),
      buildZone({ id: 'attic', name: 'Attic' }),
      buildZone({ parentZoneId: 'floor' }),
    ],
  });
  await renderApp({ path: `/zones/${zoneId}`, backend });
  await pressByRole('button', 'More options');
  await pressByRole('button', menuItemName);
  return backend;
}

test('renaming changes the title', async () => {
  await openDialog('attic', 'Rename zone');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Loft');

  await pressByRole('button', 'Save');

  expect(await screen.findByRole('heading', { name: 'Loft' })).toBeOnTheScreen();
});

test('a zone is not offered itself or its sub-zones as a parent', async () => {
  await openDialog('floor', 'Move zone');

  await pressByRole('button', /^Inside/);

  expect(await screen.findByRole('radio', { name: 'Attic' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /Ground floor|Living room/ })).toBeNull();
});

test('moving stores the chosen parent', async () => {
  const backend = await openDialog('floor', 'Move zone');
  await pressByRole('button', /^Inside/);
  await pressByRole('radio', 'Attic');

  await pressByRole('button', 'Save');

  await waitFor(() => expect(backend.zones[0].parentZoneId).toBe('attic'));
});

test.each([
  ['Rename zone', 'zone_name_taken', 'There is already a zone called “Attic”.'],
  ['Move zone', 'zone_cycle', 'A zone can’t go inside itself or one of its sub-zones.'],
  ['Move zone', 'zone_too_deep', 'Zones can be 5 levels deep at most. Choose a zone higher up.'],
])('"%s" shows the refusal %s', async (menuItemName, code, expectedMessage) => {
  const backend = await openDialog('floor', menuItemName);
  backend.refuseRoute('PATCH /zones/:id', 409, code, { name: 'Attic', maxDepth: 5 });

  await pressByRole('button', 'Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a zone with sub-zones cannot be deleted, and the dialog says why', async () => {
  await openDialog('floor', 'Delete zone');

  expect(
    await screen.findByText('This zone has sub-zones. Move or delete them first.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('adding a sub-zone offline says so and keeps the name', async () => {
  const backend = await openDialog('attic', 'Add a sub-zone');
  backend.isReachable = false;
  act(() => setNetworkAvailable(false));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Studio');

  await pressByRole('button', 'Add zone');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Studio');
});

test('numbered rooms are added inside the zone', async () => {
  const backend = await openDialog('attic', 'Numbered rooms');

  await submitForm({ 'First number': '301', 'Last number': '302' }, 'Add rooms');

  await waitFor(() =>
    expect(backend.zones.slice(-2)).toMatchObject([
      { name: 'Room 301', parentZoneId: 'attic' },
      { name: 'Room 302', parentZoneId: 'attic' },
    ]),
  );
});
