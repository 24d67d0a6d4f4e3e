export const SETPOINT_RANGE = { minC: 5, maxC: 30 };
export const HOTEL_SETPOINT_RANGE = { minC: 19, maxC: 23 };
export const SETPOINT_STEP_C = 0.5;
export const ECO_OFFSET_C = 3.5;
export const ANTIFROST_TARGET_C = 7;
export const FLOOR_LIMIT_C = 27;

const FAHRENHEIT_PER_CELSIUS = 1.8;
const FREEZING_POINT_F = 32;

function convertToFahrenheit(temperatureC) {
  return temperatureC * FAHRENHEIT_PER_CELSIUS + FREEZING_POINT_F;
}

export function convertToCelsius(temperatureF) {
  return (temperatureF - FREEZING_POINT_F) / FAHRENHEIT_PER_CELSIUS;
}

/** Converts a temperature to `unit` ('C' or 'F'). */
export function convertToUnit(temperatureC, unit) {
  return unit === 'F' ? convertToFahrenheit(temperatureC) : temperatureC;
}

/** Converts a difference between two temperatures to `unit`, without the 32 °F offset. */
export function convertDifferenceToUnit(differenceC, unit) {
  return unit === 'F' ? differenceC * FAHRENHEIT_PER_CELSIUS : differenceC;
}

/** Rounds to the nearest 0.5 °C, the resolution of a setpoint. */
export function roundSetpoint(temperatureC) {
  return Math.round(temperatureC / SETPOINT_STEP_C) * SETPOINT_STEP_C;
}

/** @returns {{minC: number, maxC: number}} The allowed comfort setpoints. */
export function getSetpointRange(isHotelMode) {
  return isHotelMode ? HOTEL_SETPOINT_RANGE : SETPOINT_RANGE;
}

export function clampSetpoint(setpointC, { minC, maxC }) {
  return Math.min(maxC, Math.max(minC, setpointC));
}

/**
 * Moves a setpoint by steps of 0.5 °C or 1 °F, within `range`.
 * @param {number} setpointC
 * @param {number} stepCount Negative to lower the setpoint.
 * @param {{unit?: 'C' | 'F', range?: {minC: number, maxC: number}}} [options]
 */
export function stepSetpoint(setpointC, stepCount, { unit = 'C', range = SETPOINT_RANGE } = {}) {
  const steppedC =
    unit === 'F'
      ? convertToCelsius(Math.round(convertToFahrenheit(setpointC)) + stepCount)
      : setpointC + stepCount * SETPOINT_STEP_C;
  return clampSetpoint(roundSetpoint(steppedC), range);
}

/**
 * @param {'comfort' | 'eco' | 'antifrost' | 'off'} mode For Auto, pass the mode of the slot.
 * @param {number} setpointC The comfort setpoint.
 * @returns {number | null} The temperature that `mode` holds; null for Off.
 */
export function getModeTargetC(mode, setpointC) {
  const targetsByMode = {
    comfort: setpointC,
    eco: Math.max(SETPOINT_RANGE.minC, setpointC - ECO_OFFSET_C),
    antifrost: ANTIFROST_TARGET_C,
    off: null,
  };
  return targetsByMode[mode];
}
