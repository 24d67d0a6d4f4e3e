import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend } from '../../../dev/fakes/backend.js';
import { buildDevice, buildInstallation, buildZone } from '../../../dev/fakes/records.js';
import { renderApp } from '../../../dev/testing/render.jsx';

async function openAdvanced(fields) {
  const backend = createFakeBackend({
    installations: [buildInstallation()],
    zones: [buildZone(), buildZone({ id: 'zone-2', name: 'Kitchen' })],
    devices: [buildDevice(fields)],
  });
  await renderApp({ path: '/products/device-1/advanced', backend });
  await screen.findByText('Living room');
  return backend;
}

const pressText = (text) => fireEvent.press(screen.getByText(text));

test('each switch sends its own field', async () => {
  const backend = await openAdvanced({ model: 'thermostat_ct', floorProbe: false });

  ['Lock', 'Hotel mode', 'Early start', 'Floor probe', 'Open-window detection'].forEach(pressText);

  await waitFor(() =>
    expect(backend.listSentSettings()).toEqual([
      { lock: true },
      { hotelMode: true },
      { earlyStart: true },
      { floorProbe: true },
      { openWindowDetection: true },
    ]),
  );
});

test('the preview shows the target, not the comfort setpoint', async () => {
  await openAdvanced({ mode: 'eco', setpointC: 21 });

  expect(screen.getByLabelText(/^Preview/)).toHaveTextContent(/17\.5°/);
});

test('Cancel restores the previewed colour and sends nothing', async () => {
  const backend = await openAdvanced();

  fireEvent.press(screen.getByLabelText('Mint'));
  pressText('Cancel');

  expect(await screen.findByLabelText('Preview: Radiator, screen colour White')).toBeOnTheScreen();
  expect(backend.commands).toEqual([]);
});

test('a custom hue can be applied to the whole zone', async () => {
  const backend = await openAdvanced();

  fireEvent.press(screen.getByLabelText('Custom'));
  fireEvent(screen.getByLabelText('Hue'), 'valueChange', 120);
  pressText('Apply to the whole zone');
  pressText('Apply colour');

  await waitFor(() =>
    expect(backend.commands).toMatchObject([{ zoneId: 'zone-1', set: { screenColor: '#4DFF4D' } }]),
  );
});

test('the preview shows the later of a pending zone colour and a pending device colour', async () => {
  const backend = await openAdvanced();
  backend.onCommand = () => {};
  fireEvent.press(screen.getByLabelText('Mint'));
  pressText('Apply to the whole zone');
  pressText('Apply colour');

  fireEvent.press(screen.getByLabelText('Coral'));
  pressText('Apply colour');

  expect(await screen.findByLabelText('Preview: Radiator, screen colour Coral')).toBeOnTheScreen();
});

test('the correction stops at +5 °C', async () => {
  await openAdvanced({ temperatureOffsetC: 4.5 });

  pressText('Temperature correction');
  fireEvent.press(screen.getByLabelText('Raise correction'));

  expect(screen.getByText('+5°')).toBeOnTheScreen();
  expect(screen.getByLabelText('Raise correction')).toBeDisabled();
});

test('a rename that cannot reach the server keeps the typed name', async () => {
  const backend = await openAdvanced();
  backend.isReachable = false;

  pressText('Name');
  fireEvent.changeText(screen.getByDisplayValue('Bay window'), 'Balcony');
  pressText('Save');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Balcony')).toBeOnTheScreen();
});

test('choosing a zone moves the device', async () => {
  const backend = await openAdvanced();

  pressText('Zone');
  pressText('Kitchen');

  expect(await screen.findByText('Bay window moved')).toBeOnTheScreen();
  expect(backend.devices[0].zoneId).toBe('zone-2');
});

test('a confirmed removal deletes the device and closes the screen', async () => {
  const backend = await openAdvanced();

  pressText('Remove product');
  pressText('Remove');

  expect(await screen.findByText('Bay window removed')).toBeOnTheScreen();
  expect(backend.devices).toEqual([]);
  await waitFor(() => expect(screen.queryByText('Advanced')).toBeNull());
});
