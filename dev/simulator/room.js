import { DAY_MS } from './clock.js';

// At 20 °C indoors and 4 °C outdoors the room loses 0.53 °C/h, so it warms by about 2 °C/h.
const HEATER_GAIN_C_PER_HOUR = 2.55;
const COOLING_TIME_CONSTANT_HOURS = 30;
const OPEN_WINDOW_TIME_CONSTANT_HOURS = 6;
const OPEN_WINDOW_SENSOR_DROP_C = 4.5;
const FLOOR_TIME_CONSTANT_HOURS = 1;
const HEATED_FLOOR_RISE_C = 9;
const HYSTERESIS_C = 0.3;
const WINTER_OUTDOOR_TEMP_C = 4;

/**
 * Deterministic outdoor temperature for northern Italy: lowest in mid-January and before dawn.
 *
 * @param {Date} date
 */
export function getOutdoorTempC(date) {
  const days = date.getTime() / DAY_MS;
  const getCosine = (periodDays, offsetDays) =>
    Math.cos((2 * Math.PI * (days - offsetDays)) / periodDays);

  const seasonalC = 13.5 - 10.5 * getCosine(365.25, 15);
  const dailyC = -3.5 * getCosine(1, 4 / 24);
  const weatherC = 2.2 * getCosine(9.7, 0) + 1.4 * getCosine(3.8, 1);
  return seasonalC + dailyC + weatherC;
}

/**
 * @param {object} input
 * @param {number} input.tempC
 * @param {number} input.outdoorTempC
 * @param {boolean} input.isHeating
 * @param {number} input.hours The step length; accurate up to about 0.25.
 * @param {boolean} [input.isWindowOpen]
 * @returns {number} The air temperature after `hours`.
 */
export function advanceRoomTempC({ tempC, outdoorTempC, isHeating, hours, isWindowOpen = false }) {
  const timeConstantHours = isWindowOpen
    ? OPEN_WINDOW_TIME_CONSTANT_HOURS
    : COOLING_TIME_CONSTANT_HOURS;
  const gainCPerHour = isHeating ? HEATER_GAIN_C_PER_HOUR : 0;
  const lossCPerHour = (tempC - outdoorTempC) / timeConstantHours;
  return tempC + (gainCPerHour - lossCPerHour) * hours;
}

/**
 * On/off regulation with hysteresis. A null `targetC` means that heating is off.
 *
 * @param {{tempC: number, targetC: number | null, isHeating: boolean}} input
 */
export function shouldHeat({ tempC, targetC, isHeating }) {
  if (targetC === null) {
    return false;
  }
  return tempC < targetC + (isHeating ? HYSTERESIS_C : -HYSTERESIS_C);
}

/** The room around a live heater. It is always winter outside, so heating works in any season. */
export class Room {
  constructor({ tempC = 20, floorTempC = tempC + 2, isWindowOpen = false } = {}) {
    this.tempC = tempC;
    this.floorTempC = floorTempC;
    this.isWindowOpen = isWindowOpen;
  }

  /** The heater is mounted under the window, so its sensor reads the cold air immediately. */
  readSensorC() {
    return this.isWindowOpen ? this.tempC - OPEN_WINDOW_SENSOR_DROP_C : this.tempC;
  }

  /** @param {{isHeating: boolean, hours: number}} step */
  advanceTime({ isHeating, hours }) {
    const equilibriumFloorC = this.tempC + (isHeating ? HEATED_FLOOR_RISE_C : 0);
    this.floorTempC += ((equilibriumFloorC - this.floorTempC) / FLOOR_TIME_CONSTANT_HOURS) * hours;
    this.tempC = advanceRoomTempC({
      tempC: this.tempC,
      outdoorTempC: WINTER_OUTDOOR_TEMP_C,
      isWindowOpen: this.isWindowOpen,
      isHeating,
      hours,
    });
  }
}
