import { setTimeout as sleep } from 'node:timers/promises';

import { Router } from 'express';

import { isSupportedFrequency } from '../../src/helpers/wifi.js';
import { isPasswordAccepted, WIFI_NETWORKS } from './wifiNetworks.js';

const LATE_REGISTRATION_DELAY_MS = 135_000;

/**
 * Creates the provisioning routes of the heater that is in pairing mode.
 *
 * @param {object} options
 * @param {() => {serial: string, model: string, firmware: string}} options.getIdentity
 * @param {(claim: {serverUrl: string, claimToken: string}) => Promise<unknown>} options.register
 *   Registers that heater with the server and connects it.
 * @param {number} [options.stepDelayMs] The duration of each step of joining a network.
 */
export function createAccessPointRouter({ getIdentity, register, stepDelayMs = 900 }) {
  const router = Router();
  let attempt = { status: 'idle', isAccessPointUp: true };

  async function joinNetwork(joinAttempt, network, { password, serverUrl, claimToken }) {
    await sleep(stepDelayMs);
    if (!network) {
      joinAttempt.status = 'network_not_found';
      return;
    }
    if (!isPasswordAccepted(network, password)) {
      joinAttempt.status = 'wrong_password';
      return;
    }
    joinAttempt.status = 'connected';
    await sleep(2 * stepDelayMs);
    joinAttempt.isAccessPointUp = false;
    if (network.fault === 'late_registration') {
      await sleep(LATE_REGISTRATION_DELAY_MS, undefined, { ref: false });
    }
    if (network.fault !== 'no_internet' && joinAttempt === attempt) {
      await register({ serverUrl, claimToken });
    }
  }

  router.get('/info', (_request, response) => {
    const { serial, model, firmware } = getIdentity();
    response.json({ serial, model, firmware });
  });

  router.get('/networks', (_request, response) => {
    response.json(WIFI_NETWORKS.filter((network) => !network.isHidden));
  });

  router.post('/credentials', async (request, response) => {
    const network = WIFI_NETWORKS.find(
      ({ ssid, frequencyMhz }) => ssid === request.body.ssid && isSupportedFrequency(frequencyMhz),
    );
    await sleep(stepDelayMs);
    if (network?.fault === 'unreachable') {
      request.socket.destroy();
      return;
    }
    attempt = { status: 'connecting', isAccessPointUp: true };
    response.status(204).end();
    joinNetwork(attempt, network, request.body).catch((error) => {
      console.error(`Heater registration failed: ${error.message}`);
    });
  });

  router.get('/status', (request, response) => {
    if (attempt.isAccessPointUp) {
      response.json({ status: attempt.status });
    } else {
      // Firmware shuts its access point down once it has joined the network.
      request.socket.destroy();
    }
  });

  return router;
}
