import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { refetchResources } from '../api/queryClient.js';
import { deleteSchedule, fetchSchedule, fetchSchedules, saveSchedule } from '../api/schedules.js';
import { findNextChange, getSlotMode } from '../helpers/schedule.js';
import { resolveInheritedValues } from '../helpers/zoneInheritance.js';
import { useNow } from './useNow.js';
import { useZones } from './useZones.js';

/**
 * @typedef {import('../helpers/commands.js').Target} Target
 * @typedef {object} ScheduleStatus
 * @property {import('../api/schema').SlotMode[]} slots
 * @property {string} timeZone
 * @property {import('../api/schema').SlotMode} slotMode The mode of the present slot.
 * @property {ReturnType<typeof findNextChange>} nextChange
 */

function getScheduleKey({ targetType, targetId }) {
  return ['schedules', targetType, targetId];
}

function buildStatus(schedule, now) {
  return {
    slots: schedule.slots,
    timeZone: schedule.timeZone,
    slotMode: getSlotMode(schedule, now),
    nextChange: findNextChange(schedule, now),
  };
}

/** Queries the effective schedule of `target`. */
export function useSchedule(target) {
  return useQuery({ queryKey: getScheduleKey(target), queryFn: () => fetchSchedule(target) });
}

/**
 * @param {Target} target
 * @returns {ScheduleStatus | undefined} Undefined until the schedule has loaded.
 */
export function useScheduleStatus(target) {
  const { data: schedule } = useSchedule(target);
  const now = useNow();
  return schedule && buildStatus(schedule, now);
}

/**
 * Loads the statuses of all of an installation's zones with one request.
 * @returns {Map<string, ScheduleStatus>} By zone id; empty until the schedules have loaded.
 */
export function useZoneScheduleStatuses(installationId) {
  const { data: zones = [] } = useZones(installationId);
  const { data: schedules = [] } = useQuery({
    queryKey: ['schedules', { installationId }],
    queryFn: () => fetchSchedules(installationId),
  });
  const now = useNow();

  const ownSchedules = new Map(schedules.map((schedule) => [schedule.targetId, schedule]));
  const zoneSchedules = resolveInheritedValues(
    zones,
    ownSchedules,
    ownSchedules.get(installationId),
  );
  return new Map(
    [...zoneSchedules].map(([zoneId, schedule]) => [zoneId, buildStatus(schedule, now)]),
  );
}

/** The mutation takes the 672 slots and stores them as the own schedule of `target`. */
export function useSaveSchedule(target) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (slots) => saveSchedule(target, slots),
    onSuccess: (schedule) => {
      refetchResources(['schedules']);
      queryClient.setQueryData(getScheduleKey(target), schedule);
    },
  });
}

/** Removes the own schedule of `target`, and settles once the inherited one has loaded. */
export function useDeleteSchedule(target) {
  return useMutation({
    mutationFn: () => deleteSchedule(target),
    onSuccess: () => refetchResources(['schedules']),
  });
}
