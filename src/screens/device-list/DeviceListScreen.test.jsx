import { act, screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../../dev/fakes/backend.js';
import { buildDevice, buildZone } from '../../../dev/fakes/records.js';
import { renderApp } from '../../../dev/testing/render.jsx';

async function openList(filter) {
  const backend = createFakeBackend({
    zones: [buildZone()],
    devices: [
      buildDevice({ id: 'device-1', name: 'Bay window', currentTempC: 4 }),
      buildDevice({ id: 'device-2', name: 'Washbasin', currentTempC: 4, online: false }),
    ],
  });
  await renderApp({ path: `/products?filter=${filter}`, backend });
  return backend;
}

test('cold rooms omit an offline product, whose reading is out of date', async () => {
  await openList('cold');

  expect(await screen.findByText('Bay window')).toBeOnTheScreen();
  expect(screen.queryByText('Washbasin')).toBeNull();
});

test('a product leaves the offline list when it reconnects', async () => {
  const backend = await openList('offline');
  await screen.findByText('Washbasin');

  act(() => backend.reportState('device-2', { online: true }));

  expect(await screen.findByText('Every product is online.')).toBeOnTheScreen();
});
