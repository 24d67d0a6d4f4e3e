import { ECO_OFFSET_C, getModeTargetC, stepSetpoint } from './temperature.js';

/** @typedef {{minC: number, maxC: number}} TemperatureRange */

/** Whether − and + apply in `mode`. Anti-frost and Off never use the comfort setpoint. */
export function isSetpointEditable(mode) {
  return mode !== 'antifrost' && mode !== 'off';
}

/**
 * @param {string} activeMode The mode, or the mode of the current slot in Auto.
 * @param {TemperatureRange} range The allowed comfort setpoints.
 * @returns {TemperatureRange | null} The targets that `range` yields; null for a fixed target.
 */
export function getTargetRange(activeMode, { minC, maxC }) {
  if (!isSetpointEditable(activeMode)) {
    return null;
  }
  return { minC: getModeTargetC(activeMode, minC), maxC: getModeTargetC(activeMode, maxC) };
}

/**
 * @param {number} targetC Any temperature, such as a position on the dial.
 * @param {{activeMode: 'comfort' | 'eco', unit: 'C' | 'F', range: TemperatureRange}} options
 * @returns {number} The valid comfort setpoint whose target is nearest to `targetC`.
 */
export function getSetpointForTarget(targetC, { activeMode, unit, range }) {
  const offsetC = activeMode === 'eco' ? ECO_OFFSET_C : 0;
  return stepSetpoint(targetC + offsetC, 0, { unit, range });
}
