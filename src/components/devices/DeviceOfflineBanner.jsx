import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters.js';
import Banner from '../Banner.jsx';

/** Renders nothing while `device` is online. */
export default function DeviceOfflineBanner({ device }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (device.online) {
    return null;
  }

  return (
    <Banner
      tone="danger"
      icon="wifi-off"
      title={
        device.lastSeen
          ? t('deviceStatus.offlineSince', { time: formatDateTime(device.lastSeen) })
          : t('deviceStatus.neverConnected')
      }
      message={t('deviceStatus.offlineHint')}
    />
  );
}
