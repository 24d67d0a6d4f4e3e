import path from 'node:path';

import express from 'express';

import { sortByName } from '../../src/helpers/text.js';
import { colors, modeColors } from '../../src/theme.js';
import { PROJECT_DIRECTORY } from '../environment.js';
import { MODEL_NAMES } from './identity.js';

const PAGE_DIRECTORY = path.join(import.meta.dirname, 'page');
const FONT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/@expo-google-fonts/manrope');

const HEATER_ACTIONS = {
  key: (heater, key) => heater.pressKey(key),
  mode: (heater, mode) => heater.selectMenuMode(mode),
  pair: (heater, _value, simulator) => simulator.enterPairingMode(heater),
  connect: (heater) => heater.connect(),
  dropEvents: (heater) => heater.dropEvents(),
  disconnect: (heater) => heater.disconnect(),
  delay: (heater, commandDelayMs) => heater.setFaults({ commandDelayMs, refusesCommands: false }),
  refuse: (heater) => heater.setFaults({ commandDelayMs: 0, refusesCommands: true }),
  window: (heater, isWindowOpen) => heater.setRoom({ isWindowOpen }),
  temperature: (heater, tempC) => heater.setRoom({ tempC }),
};

function serializeHeater(heater) {
  const { name, identity, faults, isOnline, isDroppingEvents, isRevoked, isNetworkEnabled } =
    heater;
  return {
    ...identity,
    name: name ?? identity.serial,
    state: heater.getState(),
    faults,
    isOnline,
    isDroppingEvents,
    isRevoked,
    isNetworkEnabled,
    isMenuAvailable: heater.firmware.isMenuAvailable(),
    isWindowOpen: heater.firmware.room.isWindowOpen,
  };
}

function buildThemeStylesheet() {
  const tokens = Object.entries({ ...colors, ...modeColors });
  return `:root { ${tokens.map(([name, color]) => `--${name}: ${color};`).join(' ')} }`;
}

/** Creates the routes of the control page, which operates heaters' keys, rooms and faults. */
export function createControlRouter(simulator) {
  const router = express.Router();

  router.use(express.static(PAGE_DIRECTORY));
  router.use('/fonts', express.static(FONT_DIRECTORY));
  router.get('/theme.css', (_request, response) => {
    response.type('css').send(buildThemeStylesheet());
  });

  router.get('/simulator', (_request, response) => {
    response.json({
      pairingIdentity: simulator.getPairingIdentity(),
      heaters: sortByName(simulator.heaters.map(serializeHeater)),
    });
  });

  router.post('/new-heater/:model', ({ params }, response) => {
    if (!MODEL_NAMES.includes(params.model)) {
      return response.sendStatus(404);
    }
    simulator.offerNewHeater(params.model);
    return response.sendStatus(204);
  });

  router.post('/heaters/:serial/:action', ({ params, body }, response) => {
    const heater = simulator.findHeater(params.serial);
    if (!heater || !Object.hasOwn(HEATER_ACTIONS, params.action)) {
      return response.sendStatus(404);
    }
    HEATER_ACTIONS[params.action](heater, body.value, simulator);
    return response.sendStatus(204);
  });

  return router;
}
