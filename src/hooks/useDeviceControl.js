import { getDeviceStatus } from '../helpers/deviceStatus.js';
import { useControl } from './useControl.js';
import { useNow } from './useNow.js';
import { useScheduleStatus } from './useSchedule.js';

/**
 * Returns the actions of `useControl` for `device`, with its `target`, its effective `schedule`
 * (undefined until loaded) and its `status` from `getDeviceStatus`.
 *
 * @param {import('../api/schema').Device} device
 */
export function useDeviceControl(device) {
  const target = { targetType: 'device', targetId: device.id };
  const control = useControl(target);
  const schedule = useScheduleStatus(target);
  const status = getDeviceStatus(device, useNow(), schedule?.slotMode);
  return { ...control, target, schedule, status };
}
