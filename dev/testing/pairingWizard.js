import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeBackend } from '../fakes/backend.js';
import { createFakeProvisioningClient } from '../fakes/provisioning.js';
import { buildDevice, buildInstallation, buildZone } from '../fakes/records.js';
import { pressByRole } from './interactions.js';
import { renderApp } from './render.jsx';
import { advanceTime } from './timers.js';

/**
 * Opens the pairing wizard, as Change Wi-Fi if `device` is given. Other options are fields of the
 * fake access point.
 */
export async function openWizard({ device, ...accessPointFields } = {}) {
  const deviceId = device?.id;
  const accessPoint = createFakeProvisioningClient(accessPointFields);
  const backend = createFakeBackend({
    installations: [buildInstallation()],
    zones: [buildZone()],
    devices: device ? [device] : [],
  });
  const path = `/pairing?installationId=installation-1${deviceId ? `&deviceId=${deviceId}` : ''}`;
  await renderApp({ path, backend, services: { provisioning: accessPoint } });
  await advanceTime(100);

  /** Registers the heater with the claim token that it received last. */
  function registerHeater() {
    const { serial } = accessPoint.info;
    const { claimToken } = accessPoint.receivedCredentials.at(-1);
    if (!deviceId) {
      backend.devices.push(
        buildDevice({ id: serial, serial, name: `Radiator ${serial}`, zoneId: null }),
      );
    }
    backend.pairings.find((pairing) => pairing.claimToken === claimToken).deviceId =
      deviceId ?? serial;
  }

  return { accessPoint, backend, registerHeater };
}

/** Goes from step 1 to step 2 and selects the network named `ssid`. */
export async function selectNetwork(ssid) {
  await pressByRole('button', 'Continue');
  fireEvent.press(await screen.findByText(ssid.trim()));
}

export async function submitPassword(password) {
  fireEvent.changeText(await screen.findByLabelText('Wi-Fi password'), password);
  await pressByRole('button', 'Continue');
}

/** Goes from step 1 to step 4. */
export async function sendCredentials({ ssid = 'Casa', password = 'correct horse' } = {}) {
  await selectNetwork(ssid);
  await submitPassword(password);
  await screen.findByText('Connecting…');
}
