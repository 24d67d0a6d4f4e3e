import { getModeTargetC } from './temperature.js';

/**
 * @typedef {{setpointC: number, endsAt: string}} Boost
 * @typedef {{startsAt: string, endsAt: string}} Holiday
 * @typedef {{mode: string, setpointC: number, boost?: Boost | null, holiday?: Holiday | null}} HeatingSettings
 * @typedef {'window' | 'boost' | 'holiday' | 'schedule' | 'mode'} TargetReason
 */

/**
 * @param {Boost | null | undefined} boost
 * @param {Date} now
 */
export function isBoostActive(boost, now) {
  return Boolean(boost) && now < new Date(boost.endsAt);
}

/**
 * @param {Holiday | null | undefined} holiday
 * @param {Date} now
 * @returns {'planned' | 'running' | null} Null when `holiday` is absent or has ended.
 */
export function getHolidayStatus(holiday, now) {
  if (!holiday || now >= new Date(holiday.endsAt)) {
    return null;
  }
  return now < new Date(holiday.startsAt) ? 'planned' : 'running';
}

/** @returns {string} `mode`, or `slotMode` in Auto. */
export function getActiveMode(mode, slotMode) {
  return mode === 'auto' ? slotMode : mode;
}

function resolveRequestedTarget({ mode, setpointC, boost, holiday }, slotMode, now) {
  if (isBoostActive(boost, now)) {
    return { targetC: boost.setpointC, reason: 'boost' };
  }
  if (getHolidayStatus(holiday, now) === 'running') {
    return { targetC: getModeTargetC('antifrost', setpointC), reason: 'holiday' };
  }
  if (mode === 'auto') {
    return { targetC: getModeTargetC(slotMode, setpointC), reason: 'schedule' };
  }
  return { targetC: getModeTargetC(mode, setpointC), reason: 'mode' };
}

/**
 * Derives the temperature that a heater regulates to. Precedence: open window, boost, holiday, mode.
 *
 * @param {object} input
 * @param {HeatingSettings} input.settings
 * @param {string} [input.slotMode] The current schedule slot's mode; read only in Auto.
 * @param {Date} input.now
 * @param {boolean} [input.windowOpen]
 * @returns {{targetC: number | null, reason: TargetReason}} `targetC` is null when heating is off.
 */
export function resolveTarget({ settings, slotMode, now, windowOpen = false }) {
  const requested = resolveRequestedTarget(settings, slotMode, now);
  // An open window only lowers the target: it never starts a heater that is off.
  if (!windowOpen || requested.targetC === null) {
    return requested;
  }

  const antifrostTargetC = getModeTargetC('antifrost', settings.setpointC);
  return { targetC: Math.min(requested.targetC, antifrostTargetC), reason: 'window' };
}
