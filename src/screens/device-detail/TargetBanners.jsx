import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner.jsx';
import BoostBanner from '../../components/controls/BoostBanner.jsx';
import { FLOOR_LIMIT_C } from '../../helpers/temperature.js';
import { useDeviceControl } from '../../hooks/useDeviceControl.js';
import { useFormatters } from '../../hooks/useFormatters.js';

/** Explains whatever makes the device heat differently from its mode. */
export default function TargetBanners({ device }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatSetpoint } = useFormatters();
  const { schedule, status, sendCommand } = useDeviceControl(device);
  const { installationId } = device;

  return (
    <>
      {status.reason === 'window' && (
        <Banner
          icon="window-open-variant"
          title={t('deviceDetail.window.title')}
          message={t('deviceDetail.window.message')}
        />
      )}
      <BoostBanner
        boost={device.boost}
        onCancel={device.online ? () => sendCommand({ boost: null }) : undefined}
      />
      {status.reason === 'holiday' && (
        <Banner
          icon="bag-suitcase-outline"
          title={t('holiday.running.title')}
          message={t('holiday.running.message', {
            end: formatDateTime(device.holiday.endsAt, schedule?.timeZone),
          })}
          onPress={
            installationId ? () => navigation.navigate('Holiday', { installationId }) : undefined
          }
        />
      )}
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
