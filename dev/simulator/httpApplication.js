import cors from 'cors';
import express from 'express';

import { createAccessPointRouter } from './accessPoint.js';
import { createControlRouter } from './controlRouter.js';

/**
 * Creates the simulator's HTTP side: the control page, and the access point of the pairing heater.
 *
 * @param {ReturnType<import('./simulator.js').createSimulator>} simulator
 * @param {{accessPointDelayMs?: number}} [options]
 */
export function createSimulatorApplication(simulator, { accessPointDelayMs } = {}) {
  const accessPointRouter = createAccessPointRouter({
    getIdentity: simulator.getPairingIdentity,
    register: simulator.completePairing,
    stepDelayMs: accessPointDelayMs,
  });

  return express()
    .use(express.json())
    .use('/access-point', cors(), accessPointRouter)
    .use(createControlRouter(simulator));
}
