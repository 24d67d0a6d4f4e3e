import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend } from '../../../dev/fakes/backend.js';
import { buildDevice, buildInstallation, buildZone } from '../../../dev/fakes/records.js';
import { setNetworkAvailable } from '../../../dev/testing/network.js';
import { renderApp } from '../../../dev/testing/render.jsx';
import { advanceTime } from '../../../dev/testing/timers.js';

// 06:59 in Rome, one minute before the fake backend's schedule changes from Eco to Comfort.
beforeEach(() => jest.setSystemTime(new Date('2027-01-11T05:59:00Z')));
afterEach(async () => {
  // The tap debounce is module state: it schedules no new timer until its pending one has fired.
  await act(() => jest.runOnlyPendingTimersAsync());
});

async function openDevice(deviceFields, zoneFields) {
  const backend = createFakeBackend({
    installations: [buildInstallation()],
    zones: [buildZone(zoneFields)],
    devices: [buildDevice(deviceFields)],
  });
  await renderApp({ path: '/products/device-1', backend });
  await screen.findByLabelText('Temperature');
  return backend;
}

const pressControl = (label) => fireEvent.press(screen.getByLabelText(label));

function expectTarget(text) {
  return waitFor(() =>
    expect(screen.getByLabelText('Temperature')).toHaveAccessibilityValue({ text }),
  );
}

describe('after two unconfirmed taps on + from 20.0', () => {
  let backend;

  beforeEach(async () => {
    backend = await openDevice();
    backend.onCommand = () => {};
    pressControl('Raise temperature');
    pressControl('Raise temperature');
    await advanceTime(500);
  });

  test('a late state of 20.0 leaves the display at 21.0', async () => {
    act(() => backend.reportState('device-1', { setpointC: 20, currentTempC: 19.7 }));

    await screen.findByText('Now 19.7°');
    await expectTarget('21.0 °C');
  });

  test('a refusal restores 20.0, with a message', async () => {
    act(() => backend.refuseCommand(backend.commands[0], 'device_refused'));

    await expectTarget('20.0 °C');
    expect(await screen.findByText('The product refused this change.')).toBeOnTheScreen();
  });
});

test('eight quick taps followed by Back send one command', async () => {
  const backend = await openDevice({ setpointC: 17 });

  for (let tapCount = 0; tapCount < 8; tapCount += 1) {
    await advanceTime(150);
    pressControl('Raise temperature');
  }
  pressControl('Back');
  await advanceTime(1000);

  expect(backend.listSentSettings()).toEqual([{ setpointC: 21 }]);
});

test('Eco, a boost and its cancellation leave the comfort setpoint unchanged', async () => {
  await openDevice({ setpointC: 21 });

  pressControl('Eco');
  pressControl('Boost');
  fireEvent.press(screen.getByText('30 min'));
  await expectTarget('23.0 °C');
  pressControl('Cancel boost');
  await expectTarget('17.5 °C');
  pressControl('Comfort');

  await expectTarget('21.0 °C');
});

test('in Auto the target changes at the start of the next slot', async () => {
  await openDevice({ mode: 'auto', setpointC: 21, targetC: 17.5 });
  await expectTarget('17.5 °C');

  await advanceTime(60_000);

  await expectTarget('21.0 °C');
});

test('a change made without a network shows the Queued badge', async () => {
  await openDevice();
  act(() => setNetworkAvailable(false));

  pressControl('Raise temperature');

  await expectTarget('20.5 °C');
  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

test('an offline device has its controls disabled', async () => {
  await openDevice({ online: false });

  expect(screen.getByText(/Offline · last updated/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Raise temperature')).toBeDisabled();
  expect(screen.getByLabelText('Eco')).toBeDisabled();
  expect(screen.getByLabelText('Screen brightness')).toBeDisabled();
  expect(screen.queryByLabelText('Boost')).toBeNull();
});

test('a slide of the brightness sends only its last value', async () => {
  const backend = await openDevice();

  fireEvent(screen.getByLabelText('Screen brightness'), 'valueChange', 55);
  fireEvent(screen.getByLabelText('Screen brightness'), 'valueChange', 40);
  await advanceTime(500);

  expect(backend.listSentSettings()).toEqual([{ brightnessPct: 40 }]);
});

test('a device without an installation can be assigned to one', async () => {
  const backend = await openDevice({ installationId: null, zoneId: null });

  fireEvent.press(screen.getByText('Choose an installation'));
  fireEvent.press(await screen.findByRole('radio', { name: 'Casa Aurora' }));

  expect(await screen.findByText('Choose a zone')).toBeOnTheScreen();
  expect(backend.devices[0].installationId).toBe('installation-1');
});

test.each([
  [false, '26.0 °C'],
  [true, '23.0 °C'],
])('with hotelMode %s, Follow zone shows %s before its ack', async (hotelMode, expectedTarget) => {
  const backend = await openDevice({ mode: 'eco', individual: true, hotelMode }, { setpointC: 26 });
  backend.onCommand = () => {};

  fireEvent.press(await screen.findByText('Follow zone'));

  await expectTarget(expectedTarget);
  expect(backend.listSentSettings()).toEqual([{ followZone: true }]);
});
