import { act, screen, waitFor, within } from '@testing-library/react-native';

import { createFakeBackend } from '../../../dev/fakes/backend.js';
import { buildDevice, buildInstallation, buildZone } from '../../../dev/fakes/records.js';
import { pressByRole } from '../../../dev/testing/interactions.js';
import { renderApp } from '../../../dev/testing/render.jsx';

/** The zone `floor` has three devices, of which one, in its sub-zone `zone-1`, is locked. */
async function openZone({ zoneId = 'floor', holiday = null } = {}) {
  const backend = createFakeBackend({
    installations: [buildInstallation({ holiday })],
    zones: [buildZone({ id: 'floor', name: 'Ground floor' }), buildZone({ parentZoneId: 'floor' })],
    devices: [
      buildDevice({ id: 'device-1', lock: true }),
      buildDevice({ id: 'device-2' }),
      buildDevice({ id: 'device-3', zoneId: 'floor' }),
    ],
  });
  await renderApp({ path: `/zones/${zoneId}`, backend });
  await screen.findByText('Lock all');
  return backend;
}

test('Lock all shows the mix across sub-zones', async () => {
  await openZone();

  expect(await screen.findByRole('switch', { name: /1 of 3 locked/ })).not.toBeChecked();
});

test.each([
  ['Lock all', true],
  ['Unlock all', false],
])('a mixed switch offers "%s", which sends lock: %s', async (optionName, expectedLock) => {
  const backend = await openZone();
  await pressByRole('switch', /1 of 3 locked/);

  await pressByRole('button', optionName);

  await waitFor(() =>
    expect(backend.commands).toMatchObject([{ zoneId: 'floor', set: { lock: expectedLock } }]),
  );
});

test('Unlock all clears the mix before its ack', async () => {
  const backend = await openZone();
  backend.onCommand = () => {};
  await pressByRole('switch', /1 of 3 locked/);

  await pressByRole('button', 'Unlock all');

  expect(screen.queryByText('1 of 3 locked')).toBeNull();
});

test('a running holiday is shown with its end', async () => {
  jest.setSystemTime(new Date('2027-01-11T17:40:00Z'));

  await openZone({ holiday: { startsAt: '2027-01-10T08:00:00Z', endsAt: '2027-01-17T08:00:00Z' } });

  expect(await screen.findByText('Anti-frost until 17 Jan, 09:00')).toBeOnTheScreen();
});

test("an open window is named in its sub-zone's row", async () => {
  const backend = await openZone();

  act(() => backend.reportState('device-1', { windowOpen: true }));

  const row = await screen.findByRole('button', { name: 'Living room' });
  expect(await within(row).findByText('Window open')).toBeOnTheScreen();
});

test("Follow zone sends the zone's mode and setpoint again", async () => {
  const backend = await openZone({ zoneId: 'zone-1' });
  act(() => backend.reportState('device-1', { mode: 'off', individual: true }));

  await pressByRole('button', 'Follow zone');

  await waitFor(() =>
    expect(backend.commands).toMatchObject([
      { zoneId: 'zone-1', set: { mode: 'comfort', setpointC: 20 } },
    ]),
  );
});

test('a boost is shown before its ack', async () => {
  const backend = await openZone();
  backend.onCommand = () => {};
  await pressByRole('button', /^Boost/);

  await pressByRole('button', /^30 min/);

  expect(await screen.findByText('Boost to 22.0°')).toBeOnTheScreen();
});
