import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner.jsx';
import BoostBanner from '../../components/controls/BoostBanner.jsx';
import RunningHolidayBanner from '../../components/controls/RunningHolidayBanner.jsx';
import WindowOpenBanner from '../../components/controls/WindowOpenBanner.jsx';
import { FLOOR_LIMIT_C } from '../../helpers/temperature.js';
import { useDeviceControl } from '../../hooks/useDeviceControl.js';
import { useFormatters } from '../../hooks/useFormatters.js';

/** Explains whatever makes the device heat differently from its mode. */
export default function TargetBanners({ device }) {
  const { t } = useTranslation();
  const { formatSetpoint } = useFormatters();
  const { schedule, status, sendCommand } = useDeviceControl(device);

  return (
    <>
      {status.reason === 'window' && <WindowOpenBanner />}
      <BoostBanner
        boost={device.boost}
        onCancel={device.online ? () => sendCommand({ boost: null }) : undefined}
      />
      <RunningHolidayBanner
        holiday={device.holiday}
        installationId={device.installationId}
        timeZone={schedule?.timeZone}
      />
      {status.activity === 'preheating' && (
        <Banner
          tone="accent"
          icon="clock-fast"
          title={t('advanced.earlyStart.title')}
          message={t('deviceDetail.preheatingMessage')}
        />
      )}
      {status.activity === 'floorLimit' && (
        <Banner
          tone="warning"
          icon="heating-coil"
          title={t('deviceStatus.floorLimit')}
          message={t('deviceDetail.floorLimitMessage', { limit: formatSetpoint(FLOOR_LIMIT_C) })}
        />
      )}
    </>
  );
}
