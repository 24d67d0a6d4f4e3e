import { isHeating } from './deviceSummary.js';
import { SLOT_MODES } from './schedule.js';
import { resolveTarget } from './target.js';
import { FLOOR_LIMIT_C, getModeTargetC } from './temperature.js';

/**
 * @typedef {import('../api/schema').Device} Device
 * @typedef {'heating' | 'preheating' | 'floorLimit' | 'reached' | 'idle'} Activity
 */

/** How far a regulated temperature may be from its target: the heater's hysteresis, rounded up. */
const REGULATION_TOLERANCE_C = 0.5;

function getRunningSlotMode(device, scheduledMode) {
  if (device.heatingState === 'preheating') {
    return 'comfort';
  }
  const matchesReportedTarget = (mode) => getModeTargetC(mode, device.setpointC) === device.targetC;
  return scheduledMode ?? SLOT_MODES.find(matchesReportedTarget) ?? 'comfort';
}

function isAtFloorLimit({ floorProbe, floorTempC }) {
  return Boolean(floorProbe) && floorTempC >= FLOOR_LIMIT_C - REGULATION_TOLERANCE_C;
}

function getActivity(device, targetC) {
  if (!device.online || targetC === null || device.currentTempC === null) {
    return 'idle';
  }

  const deficitC = targetC - device.currentTempC;
  // The reported power predates a pending command, which may have lowered the target.
  if (isHeating(device) && deficitC > -REGULATION_TOLERANCE_C) {
    return device.mode === 'auto' && device.heatingState === 'preheating'
      ? 'preheating'
      : 'heating';
  }
  if (deficitC < REGULATION_TOLERANCE_C) {
    return 'reached';
  }
  return isAtFloorLimit(device) ? 'floorLimit' : 'idle';
}

/**
 * Describes what `device` is doing, from its settings (pending ones included) and its readings.
 *
 * @param {Device} device
 * @param {Date} now
 * @param {string} [scheduledMode] The mode of the current slot; without it, the mode is inferred
 *   from the target that the device reported.
 * @returns {{targetC: number | null, reason: import('./target.js').TargetReason, slotMode: string, activity: Activity}}
 */
export function getDeviceStatus(device, now, scheduledMode) {
  const slotMode = getRunningSlotMode(device, scheduledMode);
  const target = resolveTarget({ settings: device, slotMode, now, windowOpen: device.windowOpen });
  return { ...target, slotMode, activity: getActivity(device, target.targetC) };
}
