import { act, screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../../dev/fakes/backend.js';
import { buildDevice, buildInstallation } from '../../../dev/fakes/records.js';
import { pressByRole } from '../../../dev/testing/interactions.js';
import { renderApp } from '../../../dev/testing/render.jsx';

function renderInstallations(devices) {
  return renderApp({
    backend: createFakeBackend({ installations: [buildInstallation()], devices }),
  });
}

test('a card counts every product and averages the online ones', async () => {
  await renderInstallations([
    buildDevice({ id: 'device-1', currentTempC: 19 }),
    buildDevice({ id: 'device-2', currentTempC: 22 }),
    buildDevice({ id: 'device-3', currentTempC: 5, online: false }),
  ]);

  expect(await screen.findByText('Home · 3 products')).toBeOnTheScreen();
  expect(screen.getByText('20.5°')).toBeOnTheScreen();
  expect(screen.getByText('1 offline')).toBeOnTheScreen();
});

test('a card follows a product that starts heating', async () => {
  const { backend } = await renderInstallations([buildDevice()]);
  await screen.findByText('Home · 1 product');

  act(() => backend.reportState('device-1', { powerW: 1200 }));

  expect(await screen.findByText('1 heating')).toBeOnTheScreen();
});

test('a product without an installation is reachable under Unassigned', async () => {
  await renderInstallations([buildDevice({ installationId: null, zoneId: null })]);

  await pressByRole('button', '1 product has no installation');

  expect(await screen.findByText('Bay window')).toBeOnTheScreen();
});
