import { randomBytes } from 'node:crypto';

/** @typedef {{serial: string, model: string, firmware: string, ratedPowerW: number}} Identity */

const FIRMWARE_VERSION = '2.4.1';
const MODELS = {
  radiator: { serialPrefix: 'TP-R', ratedPowerW: 1200 },
  towel_rail: { serialPrefix: 'TP-T', ratedPowerW: 600 },
  thermostat_ct: { serialPrefix: 'TP-C', ratedPowerW: 1600 },
};

export const MODEL_NAMES = Object.keys(MODELS);

/**
 * Creates a heater's nameplate data, with a random serial unless one is given.
 *
 * @param {Partial<Identity>} [fields]
 * @returns {Identity}
 */
export function createIdentity({ model = 'radiator', serial, ratedPowerW } = {}) {
  const serialSuffix = randomBytes(4).toString('hex').toUpperCase();
  return {
    serial: serial ?? `${MODELS[model].serialPrefix}-${serialSuffix}`,
    model,
    firmware: FIRMWARE_VERSION,
    ratedPowerW: ratedPowerW ?? MODELS[model].ratedPowerW,
  };
}
