/** @typedef {{ domain: [number, number], ticks: number[] }} Scale */

const TICK_STEP_FACTORS = [1, 2, 5, 10];
const MAX_TICK_INTERVALS = 3.9;

/**
 * @param {number[]} valuesKWh At least one value.
 * @returns {Scale} From 0 to the largest value, with two to four ticks on round numbers.
 */
export function getEnergyScale(valuesKWh) {
  const maxKWh = Math.max(...valuesKWh) || 1;
  const minStep = maxKWh / MAX_TICK_INTERVALS;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * TICK_STEP_FACTORS.find((factor) => factor * magnitude >= minStep);
  const tickCount = Math.floor(maxKWh / step) + 1;
  return {
    domain: [0, maxKWh],
    ticks: Array.from({ length: tickCount }, (_, index) => index * step),
  };
}

/**
 * @param {number[]} temperatures At least one value, in the unit that is displayed.
 * @returns {Scale} The whole degrees that enclose `temperatures`, at least one apart.
 */
export function getTemperatureScale(temperatures) {
  const min = Math.floor(Math.min(...temperatures));
  const max = Math.max(Math.ceil(Math.max(...temperatures)), min + 1);
  return { domain: [min, max], ticks: [min, max] };
}
