import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend } from '../../../dev/fakes/backend.js';
import { buildDevice, buildInstallation, buildZone } from '../../../dev/fakes/records.js';
import { pressByRole } from '../../../dev/testing/interactions.js';
import { renderApp } from '../../../dev/testing/render.jsx';

function buildBoost() {
  return { setpointC: 24, endsAt: new Date(Date.now() + 30 * 60_000).toISOString() };
}

async function openDashboard(view, records) {
  const backend = createFakeBackend({
    installations: [buildInstallation()],
    zones: [buildZone({ id: 'floor', name: 'Ground floor' }), buildZone({ parentZoneId: 'floor' })],
    devices: [
      buildDevice({ id: 'device-1', name: 'Bay window', powerW: 1200, currentTempC: 19 }),
      buildDevice({ id: 'device-2', name: 'Bookcase', individual: true, currentTempC: 21 }),
      buildDevice({ id: 'device-3', name: 'Washbasin', online: false, currentTempC: 5 }),
      buildDevice({ id: 'device-4', name: 'Spare', installationId: null, zoneId: null }),
    ],
    ...records,
  });
  await renderApp({ path: `/installations/installation-1?view=${view}`, backend });
  return backend;
}

test('the header averages the online products and counts those that heat', async () => {
  await openDashboard('zones');

  expect(await screen.findByText('20.0° avg · 1 of 3 heating')).toBeOnTheScreen();
});

test('collapsing a zone hides its sub-zones', async () => {
  await openDashboard('zones');
  await screen.findByText('Living room');

  await pressByRole('button', 'Sub-zones of Ground floor');

  await waitFor(() => expect(screen.queryByText('Living room')).toBeNull());
});

test('Unassigned lists a product whose installation was deleted', async () => {
  await openDashboard('zones');

  await pressByRole('button', /^Unassigned/);

  expect(await screen.findByText('Spare')).toBeOnTheScreen();
});

test.each([
  ['Heating 1', 'Bay window'],
  ['Individual 1', 'Bookcase'],
  ['Offline 1', 'Washbasin'],
])('the filter %s lists only %s', async (filterName, expectedName) => {
  await openDashboard('products');

  await pressByRole('radio', filterName);

  expect(await screen.findByText(/^(Bay window|Bookcase|Washbasin|Spare)$/)).toHaveTextContent(
    expectedName,
  );
});

describe('switching the installation off', () => {
  test('asks first and names the count', async () => {
    const backend = await openDashboard('thermostat');

    await pressByRole('radio', 'Off');

    expect(await screen.findByText('Switch off all 3 products?')).toBeOnTheScreen();
    expect(backend.commands).toEqual([]);
  });

  test.each([
    ['Use Anti-frost', 'antifrost'],
    ['Switch off', 'off'],
  ])('"%s" sends the mode %s', async (buttonName, expectedMode) => {
    const backend = await openDashboard('thermostat');
    await pressByRole('radio', 'Off');

    await pressByRole('button', buttonName);

    await waitFor(() => expect(backend.installations[0].globalMode).toBe(expectedMode));
  });
});

test('the progress card opens the products that have not confirmed', async () => {
  const backend = await openDashboard('thermostat');
  await screen.findByText('3 of 3 confirmed');
  act(() => backend.reportState('device-3', { hasPendingFields: true }));

  await pressByRole('button', /^2 of 3 confirmed/);

  expect(await screen.findByText('Washbasin')).toBeOnTheScreen();
  expect(screen.queryByText('Bookcase')).toBeNull();
});

test('the menu locks the whole installation with one command', async () => {
  const backend = await openDashboard('zones');
  await screen.findByText('Living room');
  await pressByRole('button', 'More options');
  await pressByRole('button', 'Lock and hotel mode');

  await pressByRole('switch', /^Lock all/);

  await waitFor(() =>
    expect(backend.commands).toMatchObject([
      { installationId: 'installation-1', set: { lock: true } },
    ]),
  );
});

test('the header has no average when every product is offline', async () => {
  await openDashboard('zones', { devices: [buildDevice({ online: false, zoneId: null })] });

  expect(await screen.findByText('1 offline')).toBeOnTheScreen();
});

test('an installation with zones and no products offers to add one', async () => {
  await openDashboard('zones', { devices: [] });

  expect(await screen.findByText('Add your first product')).toBeOnTheScreen();
});

test.each([
  ['zones', 'Living room', { zoneId: 'zone-1' }],
  ['products', 'Bay window', { deviceId: 'device-1' }],
])('the %s view cancels the boost of %s', async (view, name, expectedTarget) => {
  const boost = buildBoost();
  const backend = await openDashboard(view, {
    zones: [buildZone({ boost })],
    devices: [buildDevice({ boost })],
  });

  await pressByRole('button', `Cancel boost for ${name}`);

  await waitFor(() =>
    expect(backend.commands).toMatchObject([{ ...expectedTarget, set: { boost: null } }]),
  );
});

test.each([
  ['zones', 'GET /devices'],
  ['products', 'GET /zones'],
])('the %s view offers a retry when only %s fails', async (view, route) => {
  const backend = createFakeBackend({ installations: [buildInstallation()], zones: [buildZone()] });
  backend.refuseRoute(route, 429, 'rate_limited');

  await renderApp({ path: `/installations/installation-1?view=${view}`, backend });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a zone does not show a boost that none of its products still has', async () => {
  await openDashboard('zones', {
    zones: [buildZone({ boost: buildBoost() })],
    devices: [buildDevice()],
  });

  expect(await screen.findByText('Comfort 20.0°')).toBeOnTheScreen();
});

test('a zone row shows offline products in preference to individual ones', async () => {
  await openDashboard('zones');

  const row = await screen.findByRole('button', { name: 'Living room' });

  expect(row).toHaveTextContent(/1 offline/);
  expect(row).not.toHaveTextContent(/individual/);
});

test('a zone row whose mode is only an icon names it for screen readers', async () => {
  await openDashboard('zones');

  const row = await screen.findByRole('button', { name: 'Living room' });

  expect(row).toHaveAccessibilityValue({ text: 'Comfort' });
});

test('a zone with sub-zones counts their products', async () => {
  await openDashboard('zones', { devices: [buildDevice()] });

  expect(await screen.findByText('20.0° · 1 product')).toBeOnTheScreen();
});

test('the screen has a title when its installation does not load', async () => {
  const backend = createFakeBackend();
  backend.refuseRoute('GET /installations', 429, 'rate_limited');

  await renderApp({ path: '/installations/installation-1', backend });

  expect(await screen.findByRole('heading', { name: 'Installation' })).toBeOnTheScreen();
});

test.each(['zones', 'thermostat'])(
  'the %s view says that another phone has deleted the installation',
  async (view) => {
    const backend = await openDashboard(view);
    await screen.findByLabelText('Raise temperature');

    backend.installations = [];
    act(() => backend.emitToApp('resource_changed', { resource: 'installations' }));

    expect(await screen.findByText('This no longer exists')).toBeOnTheScreen();
  },
);
