import pick from 'lodash/pick.js';

import { SETTING_NAMES } from '../../dev/simulator/settings.js';
import { expect } from './fixtures.js';

const CONVERGENCE_TIMEOUT_MS = 30_000;

/** Waits until the server shows each heater online, with its settings and with nothing pending. */
export async function expectServerToMatchHeaters(account, heaters) {
  await expect(async () => {
    const devices = await account.listDevices();
    for (const heater of heaters) {
      expect(devices.find((device) => device.id === heater.id)).toMatchObject({
        ...pick(heater.getState(), SETTING_NAMES),
        online: true,
        hasPendingFields: false,
      });
    }
  }).toPass({ intervals: [50, 100, 250], timeout: CONVERGENCE_TIMEOUT_MS });
}
