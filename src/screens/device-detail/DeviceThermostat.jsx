import { useTranslation } from 'react-i18next';

import Thermostat from '../../components/dial/Thermostat.jsx';
import { useDeviceControl } from '../../hooks/useDeviceControl.js';
import { useFormatters } from '../../hooks/useFormatters.js';

export default function DeviceThermostat({ device }) {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatters();
  const { status, isQueued, sendCommand, sendDebouncedCommand } = useDeviceControl(device);

  const temperature = formatDegrees(device.currentTempC);
  const reading = device.online
    ? t('deviceDetail.now', { temperature })
    : t('deviceDetail.was', { temperature });
  const headings = {
    heating: t('deviceDetail.heatingTo'),
    preheating: t('deviceDetail.preheatingTo'),
  };

  return (
    <Thermostat
      settings={device}
      slotMode={status.slotMode}
      windowOpen={device.windowOpen}
      roomTempC={device.currentTempC}
      heading={headings[status.activity]}
      detail={device.currentTempC === null ? null : reading}
      isQueued={isQueued}
      disabled={!device.online}
      onSetpointChange={(setpointC) => sendDebouncedCommand({ setpointC })}
      onModeChange={(mode) => sendCommand({ mode })}
    />
  );
}
