import BoostButton from '../../components/controls/BoostButton.jsx';
import { getSetpointRange } from '../../helpers/temperature.js';
import { useInstallation } from '../../hooks/useInstallations.js';
import { useScheduleStatus } from '../../hooks/useSchedule.js';
import { useZoneSummary } from '../../hooks/useZones.js';

export default function ZoneBoostButton({ zone, control }) {
  const scheduleStatus = useScheduleStatus({ targetType: 'zone', targetId: zone.id });
  const { data: installation } = useInstallation(zone.installationId);
  const { averageTempC } = useZoneSummary(zone);

  return (
    <BoostButton
      setpointC={zone.setpointC}
      roomTempC={averageTempC}
      range={getSetpointRange(zone.hotelAll)}
      nextChange={zone.mode === 'auto' ? scheduleStatus?.nextChange : null}
      timeZone={installation?.timeZone}
      onStart={(boost) => control.sendCommand({ boost })}
    />
  );
}
