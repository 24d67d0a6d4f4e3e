import { useInstallation } from '../../hooks/useInstallations.js';
import { useNow } from '../../hooks/useNow.js';
import { useZoneScheduleStatuses } from '../../hooks/useSchedule.js';
import { useZones } from '../../hooks/useZones.js';

/** Returns the `listData` of a ZoneRow: a list subscribes once to what all of its rows share. */
export function useZoneListData(installationId) {
  const { data: zones = [] } = useZones(installationId);
  const holiday = useInstallation(installationId).data?.holiday;
  const now = useNow();
  const scheduleStatuses = useZoneScheduleStatuses(installationId, zones, now);
  return { zones, holiday, scheduleStatuses, now };
}
