import pick from 'lodash/pick.js';

import { signIn } from '../client/account.js';
import { SETTING_NAMES } from '../simulator/settings.js';
import { DEMO_CREDENTIALS, seedDemo } from './demo.js';

async function findDemoAccount(serverUrl) {
  try {
    return await signIn(serverUrl, DEMO_CREDENTIALS);
  } catch (error) {
    if (error.response?.data.code === 'invalid_credentials') {
      return null;
    }
    throw error;
  }
}

/** Pairs a heater with the serial and settings of `device`, which keeps its id, zone and history. */
async function recreateHeater({ account, simulator, device }) {
  const { installationId, name, model, serial, ratedPowerW, currentTempC } = device;

  await simulator.pairHeater({
    serverUrl: account.serverUrl,
    claimToken: await account.createClaimToken(installationId),
    name,
    model,
    serial,
    ratedPowerW,
    settings: pick(device, SETTING_NAMES),
    room: { tempC: currentTempC ?? undefined },
  });
}

async function recreateMissingHeaters({ account, simulator }) {
  for (const device of await account.listDevices()) {
    const hasHeater = simulator.heaters.some((heater) => heater.id === device.id);
    if (!hasHeater && device.installationId) {
      await recreateHeater({ account, simulator, device });
    }
  }
}

/**
 * Makes the database and the simulator both hold the demo, whichever of the two was deleted.
 *
 * @param {object} options
 * @param {{url: string, serverOptions: object}} options.backend
 * @param {object} options.simulator
 * @param {import('../savedState.js').SeedProgress} options.progress Updated in place.
 */
export async function ensureDemo({ backend, simulator, progress }) {
  const account = await findDemoAccount(backend.url);
  const wasInterrupted = progress.pendingStep === 'installations';
  if (account && !wasInterrupted) {
    await recreateMissingHeaters({ account, simulator });
    return;
  }

  await account?.deleteAccount();
  Object.assign(progress, { pendingStep: 'installations', startedAt: new Date().toISOString() });
  try {
    await seedDemo({ backend, simulator });
    progress.pendingStep = 'history';
  } catch (error) {
    // The demo account exists, but its password was changed in the app.
    if (error.response?.data.code !== 'email_taken') {
      throw error;
    }
    progress.pendingStep = null;
  }
}
