import { useMutation, useQuery } from '@tanstack/react-query';

import { refetchResources, updateCachedList } from '../api/queryClient.js';
import { deleteSchedule, fetchSchedules, saveSchedule } from '../api/schedules.js';
import { findNextChange, getSlotMode } from '../helpers/schedule.js';
import { findEffectiveSchedule } from '../helpers/scheduleInheritance.js';
import { resolveInheritedValues } from '../helpers/zoneInheritance.js';
import { useNow } from './useNow.js';
import { useRecord } from './useRecords.js';
import { useZones } from './useZones.js';

/**
 * @typedef {import('../helpers/commands.js').Target} Target
 * @typedef {object} ScheduleStatus
 * @property {import('../api/schema').SlotMode[]} slots
 * @property {string} timeZone
 * @property {import('../api/schema').SlotMode} slotMode The mode of the present slot.
 * @property {ReturnType<typeof findNextChange>} nextChange
 */

/** One account-wide list, so that every target's schedule is available offline. */
export const schedulesQuery = {
  queryKey: ['schedules'],
  queryFn: fetchSchedules,
  staleTime: Infinity,
};

function buildStatus(schedule, now) {
  return {
    slots: schedule.slots,
    timeZone: schedule.timeZone,
    slotMode: getSlotMode(schedule, now),
    nextChange: findNextChange(schedule, now),
  };
}

/** Replaces the cached own schedule of `target` with `ownSchedules`, which holds one or none. */
function cacheOwnSchedules({ targetId }, ownSchedules) {
  refetchResources(['schedules']);
  updateCachedList('schedules', (schedules) => [
    ...schedules.filter((schedule) => schedule.targetId !== targetId),
    ...ownSchedules,
  ]);
}

/** Queries the effective schedule of a target. `data` is null if the target does not exist. */
export function useSchedule({ targetType, targetId }) {
  const queries = [useQuery(schedulesQuery), useZones(), useRecord(targetType, targetId)];
  const [schedules, zones, record] = queries.map((query) => query.data);
  const queryWithoutData = queries.find((query) => !query.data);
  return queryWithoutData ?? { data: findEffectiveSchedule(schedules, zones, record) };
}

/**
 * @param {Target} target
 * @returns {ScheduleStatus | undefined} Undefined until the schedule has loaded.
 */
export function useScheduleStatus(target) {
  const { data: schedule } = useSchedule(target);
  const now = useNow();
  return schedule ? buildStatus(schedule, now) : undefined;
}

/** @returns {Map<string, ScheduleStatus>} By zone id; empty until the schedules have loaded. */
export function useZoneScheduleStatuses(installationId, zones, now) {
  const { data: schedules = [] } = useQuery(schedulesQuery);

  const ownStatuses = new Map(
    schedules.map((schedule) => [schedule.targetId, buildStatus(schedule, now)]),
  );
  return resolveInheritedValues(zones, ownStatuses, ownStatuses.get(installationId));
}

/** The mutation takes the 672 slots and stores them as the own schedule of `target`. */
export function useSaveSchedule(target) {
  return useMutation({
    mutationFn: (slots) => saveSchedule(target, slots),
    onSuccess: (schedule) => cacheOwnSchedules(target, [schedule]),
  });
}

/** Removes the own schedule of `target`, which then inherits one. */
export function useDeleteSchedule(target) {
  return useMutation({
    mutationFn: () => deleteSchedule(target),
    onSuccess: () => cacheOwnSchedules(target, []),
  });
}
