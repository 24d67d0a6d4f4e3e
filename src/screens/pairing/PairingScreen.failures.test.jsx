import { act, screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../../dev/fakes/backend.js';
import { buildDevice } from '../../../dev/fakes/records.js';
import { emitAppState } from '../../../dev/testing/appState.js';
import { pressByRole } from '../../../dev/testing/interactions.js';
import { setNetworkAvailable } from '../../../dev/testing/network.js';
import {
  openWizard,
  selectNetwork,
  sendCredentials,
  submitPassword,
} from '../../../dev/testing/pairingWizard.js';
import { renderApp } from '../../../dev/testing/render.jsx';
import { advanceTime } from '../../../dev/testing/timers.js';

/** Moves the clock without running timers, as a suspended app observes it. */
async function suspendApp(durationMs) {
  await emitAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await emitAppState('active');
}

test('blocks a 5 GHz network', async () => {
  await openWizard({ networks: [{ ssid: 'Fast', frequencyMhz: 5180, rssi: -50, secured: true }] });

  await selectNetwork('Fast');

  expect(screen.getByText('Please use 2.4 GHz')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('returns to the typed password after the network refuses it', async () => {
  const { accessPoint } = await openWizard();
  await sendCredentials({ password: 'correct hoarse' });

  accessPoint.status = 'wrong_password';
  await screen.findByText('Wrong Wi-Fi password');
  await pressByRole('button', 'Try again');

  expect(screen.getByLabelText('Wi-Fi password')).toHaveDisplayValue('correct hoarse');
});

test('advises 2.4 GHz when the heater cannot find the network', async () => {
  const { accessPoint } = await openWizard();
  await sendCredentials();

  accessPoint.status = 'network_not_found';

  expect(await screen.findByText('Network not found')).toBeOnTheScreen();
  expect(screen.getByText(/use a 2\.4 GHz network/i)).toBeOnTheScreen();
});

test('continues on retry once an unreachable heater answers', async () => {
  const { accessPoint } = await openWizard({ isReachable: false });
  await pressByRole('button', 'Continue');
  await screen.findByText('We can’t reach your product');

  accessPoint.isReachable = true;
  await pressByRole('button', 'Try again');

  expect(await screen.findByText('Choose your Wi-Fi')).toBeOnTheScreen();
});

test.each([
  { flow: 'pairing', device: undefined, expectedTitle: 'Connected' },
  {
    flow: 'Change Wi-Fi',
    device: buildDevice({ serial: 'TP-R-4F7K2M9Q' }),
    expectedTitle: 'Wi-Fi changed',
  },
])(
  '$flow completes although the response to the credentials was lost',
  async ({ device, expectedTitle }) => {
    const { accessPoint, registerHeater } = await openWizard({ device });
    accessPoint.sendCredentials = async (credentials) => {
      accessPoint.receivedCredentials.push(credentials);
      throw new Error('Access point request /credentials failed: Network Error');
    };
    await selectNetwork('Casa');
    await submitPassword('correct horse');
    await screen.findByText('We can’t reach your product');

    registerHeater();

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  },
);

test('waits for the local-network prompt instead of reporting an unreachable heater', async () => {
  const { accessPoint } = await openWizard({ isReachable: false });

  await pressByRole('button', 'Continue');
  await emitAppState('inactive');
  await advanceTime(20_000);
  accessPoint.isReachable = true;
  await emitAppState('active');

  expect(await screen.findByText('Choose your Wi-Fi')).toBeOnTheScreen();
});

test('refuses to change the Wi-Fi of a heater with another serial', async () => {
  await openWizard({ device: buildDevice({ name: 'Bay window', serial: 'TP-R-8C3D5N1X' }) });

  await pressByRole('button', 'Continue');

  expect(
    await screen.findByText('The product in pairing mode isn’t “Bay window”.'),
  ).toBeOnTheScreen();
});

test('reports a refused claim before the phone joins the access point', async () => {
  const backend = createFakeBackend();
  backend.refuseRoute('POST /pairings', 404, 'not_found');

  await renderApp({ path: '/pairing?installationId=installation-1', backend });

  expect(await screen.findByText('This no longer exists.')).toBeOnTheScreen();
});

test.each(['lock', 'hotelMode'])('warns that %s prevents pairing mode', async (setting) => {
  await openWizard({ device: buildDevice({ [setting]: true }) });

  expect(screen.getByText('Unlock the product first')).toBeOnTheScreen();
});

describe('on the access point, without the server', () => {
  test('reaches step 4 with no offline notice', async () => {
    const { accessPoint, backend } = await openWizard();
    backend.isReachable = false;
    act(() => setNetworkAvailable(false));

    await sendCredentials();
    accessPoint.isReachable = false;

    await screen.findByText('Put this phone back on its usual Wi-Fi');
    expect(screen.queryByText(/offline/i)).not.toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('uses the previous claim token when its renewal fails', async () => {
    const { accessPoint, backend } = await openWizard();
    backend.isReachable = false;

    await suspendApp(10 * 60_000);
    await advanceTime(5_000);
    await sendCredentials();

    expect(accessPoint.receivedCredentials).toMatchObject([{ claimToken: 'claim-1' }]);
  });

  test('asks for the internet instead of sending a claim token that is about to expire', async () => {
    const { accessPoint, backend } = await openWizard();
    backend.isReachable = false;
    await selectNetwork('Casa');

    await suspendApp(14 * 60_000);
    await submitPassword('correct horse');

    expect(await screen.findByText('Go online for a moment')).toBeOnTheScreen();
    expect(accessPoint.receivedCredentials).toEqual([]);
  });
});

test('renews a stale claim token while the server is reachable', async () => {
  const { accessPoint, backend } = await openWizard();

  await suspendApp(20 * 60_000);
  backend.isReachable = false;
  await sendCredentials();

  expect(accessPoint.receivedCredentials).toMatchObject([{ claimToken: 'claim-2' }]);
});

describe('the 120 s wait', () => {
  test('counts the time spent in the background', async () => {
    await openWizard();
    await sendCredentials();

    await suspendApp(90_000);

    expect(screen.getByText('0:30')).toBeOnTheScreen();
  });

  test('times out at the deadline and not before', async () => {
    await openWizard();
    await sendCredentials();

    await suspendApp(118_000);
    await advanceTime(1_000);
    expect(screen.getByText('Connecting…')).toBeOnTheScreen();
    await advanceTime(2_000);

    expect(screen.getByText('Your product didn’t register within 120 seconds.')).toBeOnTheScreen();
  });

  test('completes when the heater registers after the timeout', async () => {
    const { registerHeater } = await openWizard();
    await sendCredentials();
    await suspendApp(130_000);
    await screen.findByText('That took too long');

    registerHeater();

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });
});
