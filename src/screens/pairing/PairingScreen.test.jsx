import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { useAudioPlayer } from 'expo-audio';

import { buildDevice } from '../../../dev/fakes/records.js';
import { pressByRole } from '../../../dev/testing/interactions.js';
import {
  openWizard,
  selectNetwork,
  sendCredentials,
  submitPassword,
} from '../../../dev/testing/pairingWizard.js';
import { persistOptions, queryClient } from '../../api/queryClient.js';

function buildNetwork(fields) {
  return { ssid: 'Casa', frequencyMhz: 2437, rssi: -50, secured: true, ...fields };
}

async function openFinishStep() {
  const wizard = await openWizard();
  await sendCredentials({ ssid: 'Casa', password: 'correct horse' });
  wizard.registerHeater();
  await screen.findByText('Connected');
  return wizard;
}

async function selectZone(name) {
  await pressByRole('button', 'Zone, Unassigned');
  await pressByRole('radio', name);
}

test('sends the SSID and the password to the heater byte for byte', async () => {
  const { accessPoint } = await openWizard({ networks: [buildNetwork({ ssid: 'B&B Caffè ' })] });

  await sendCredentials({ ssid: 'B&B Caffè ', password: 'a"b\\c+%20 #1' });

  expect(accessPoint.receivedCredentials).toEqual([
    {
      ssid: 'B&B Caffè ',
      password: 'a"b\\c+%20 #1',
      serverUrl: 'http://127.0.0.1:8000',
      claimToken: 'claim-1',
    },
  ]);
});

test('sends an empty password for an open network', async () => {
  const { accessPoint } = await openWizard({ networks: [buildNetwork({ secured: false })] });

  await selectNetwork('Casa');
  await pressByRole('button', 'Continue');

  await screen.findByText('Connecting…');
  expect(accessPoint.receivedCredentials).toMatchObject([{ ssid: 'Casa', password: '' }]);
});

test('sends the typed name of a hidden network without trimming it', async () => {
  const { accessPoint } = await openWizard();

  await selectNetwork('Other network');
  fireEvent.changeText(screen.getByLabelText('Network name'), 'B&B Caffè ');
  fireEvent.changeText(screen.getByLabelText('Wi-Fi password (if it has one)'), ' 12345678 ');
  await pressByRole('button', 'Continue');

  await screen.findByText('Connecting…');
  expect(accessPoint.receivedCredentials).toMatchObject([
    { ssid: 'B&B Caffè ', password: ' 12345678 ' },
  ]);
});

test.each(['Network name', 'Wi-Fi password (if it has one)'])(
  '"%s" uses the iOS keyboard that has no smart punctuation',
  async (label) => {
    await openWizard();

    await selectNetwork('Other network');

    expect(screen.getByLabelText(label)).toHaveProp('keyboardType', 'ascii-capable');
  },
);

test('rejects a password that is too short for WPA before sending it', async () => {
  const { accessPoint } = await openWizard();

  await selectNetwork('Casa');
  await submitPassword('1234567');

  expect(await screen.findByText('A Wi-Fi password has 8 to 63 characters.')).toBeOnTheScreen();
  expect(accessPoint.receivedCredentials).toEqual([]);
});

test('keeps the Wi-Fi password out of server requests and storage', async () => {
  const { backend } = await openFinishStep();

  const persistedCache = dehydrate(queryClient, persistOptions.dehydrateOptions);
  const storedText = JSON.stringify([persistedCache, AsyncStorage.setItem.mock.calls]);
  expect(storedText).toContain('TP-R-4F7K2M9Q');
  expect(storedText).not.toContain('correct horse');
  expect(JSON.stringify(backend.requests)).not.toContain('correct horse');
});

test('names the heater in the claim for a change of Wi-Fi', async () => {
  const { backend } = await openWizard({ device: buildDevice({ id: 'device-1' }) });

  const { body } = backend.requests.find(({ path }) => path === '/pairings');

  expect(body).toEqual({ installationId: 'installation-1', deviceId: 'device-1' });
});

test('plays the chime once when the heater registers', async () => {
  const { play } = useAudioPlayer();
  play.mockClear();

  await openFinishStep();

  expect(play).toHaveBeenCalledTimes(1);
});

test('suggests a name from the selected zone', async () => {
  await openFinishStep();

  await selectZone('Living room');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Radiator · Living room');
});

test('keeps a typed name when a zone is selected', async () => {
  await openFinishStep();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Bay window');

  await selectZone('Living room');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bay window');
});

test('"Add another" keeps the network and the zone, under a new claim token', async () => {
  const { accessPoint, registerHeater } = await openFinishStep();
  await selectZone('Living room');

  await pressByRole('button', 'Add another');
  accessPoint.info.serial = 'TP-R-8C3D5N1X';
  await pressByRole('button', 'Continue');
  await screen.findByText('Choose your Wi-Fi');
  await pressByRole('button', 'Continue');
  await screen.findByText('Connecting…');
  registerHeater();

  expect(await screen.findByLabelText('Zone, Living room')).toBeOnTheScreen();
  expect(accessPoint.receivedCredentials[1]).toMatchObject({
    ssid: 'Casa',
    password: 'correct horse',
    claimToken: 'claim-2',
  });
});
