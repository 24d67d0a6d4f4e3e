import { getHolidayStatus, isBoostActive } from '../../src/helpers/target.js';
import { clampSetpoint, getSetpointRange } from '../../src/helpers/temperature.js';

/** @param {string} model */
export function createFactorySettings(model) {
  return {
    setpointC: 20,
    mode: 'comfort',
    brightnessPct: 70,
    lock: false,
    hotelMode: false,
    earlyStart: false,
    floorProbe: model === 'thermostat_ct' ? false : null,
    screenColor: '#FFFFFF',
    boost: null,
    holiday: null,
    openWindowDetection: false,
    temperatureOffsetC: 0,
  };
}

export const SETTING_NAMES = Object.keys(createFactorySettings('radiator'));

/** @returns {string | null} The error code with which the heater refuses `set`, if any. */
export function findRefusalCode(settings, set) {
  if ('floorProbe' in set && settings.floorProbe === null) {
    return 'floor_probe_unsupported';
  }

  const range = getSetpointRange(set.hotelMode ?? settings.hotelMode);
  const isOutOfRange = 'setpointC' in set && clampSetpoint(set.setpointC, range) !== set.setpointC;
  return isOutOfRange ? 'setpoint_out_of_range' : null;
}

/** Returns `settings` with `set` applied. A new mode or setpoint ends a running boost. */
export function mergeSettings(settings, set) {
  const endsBoost = 'mode' in set || 'setpointC' in set;
  const merged = { ...settings, ...(endsBoost && { boost: null }), ...set };

  const range = getSetpointRange(merged.hotelMode);
  const { setpointC, boost } = merged;
  return {
    ...merged,
    setpointC: clampSetpoint(setpointC, range),
    boost: boost && { ...boost, setpointC: clampSetpoint(boost.setpointC, range) },
  };
}

/** Returns `settings` without a boost or holiday that has ended at `now`. */
export function removeEndedOverrides(settings, now) {
  return {
    ...settings,
    boost: isBoostActive(settings.boost, now) ? settings.boost : null,
    holiday: getHolidayStatus(settings.holiday, now) ? settings.holiday : null,
  };
}
