import { useTranslation } from 'react-i18next';

import { getDeviceStatus } from '../helpers/deviceStatus.js';
import { useDurationText } from './useDurationText.js';
import { useFormatters } from './useFormatters.js';
import { useNow } from './useNow.js';

/**
 * @param {import('../api/schema').Device} device
 * @returns {string} One line for a list, such as "Heating to 22.0°" or "Boost · 25 min left".
 */
export function useDeviceStatusText(device) {
  const { t } = useTranslation();
  const { formatDateTime, formatSetpoint } = useFormatters();
  const { formatTimeLeft } = useDurationText();
  const now = useNow();

  if (!device.online) {
    return device.lastSeen
      ? t('deviceStatus.lastUpdated', { time: formatDateTime(device.lastSeen) })
      : t('deviceStatus.neverConnected');
  }

  const { targetC, reason, activity } = getDeviceStatus(device, now);
  const temperature = targetC === null ? t('modes.off') : formatSetpoint(targetC);

  if (reason === 'window') {
    return t('deviceStatus.windowOpen');
  }
  if (reason === 'boost') {
    return `${t('boost.title')} · ${formatTimeLeft(device.boost.endsAt, now)}`;
  }
  if (reason === 'holiday') {
    return `${t('holiday.title')} · ${temperature}`;
  }
  if (activity === 'heating') {
    return t('deviceStatus.heatingTo', { temperature });
  }
  if (activity === 'preheating') {
    return t('deviceStatus.preheatingTo', { temperature });
  }
  if (activity === 'floorLimit') {
    return t('deviceStatus.floorLimit');
  }
  if (activity === 'reached' && device.mode === 'comfort') {
    return t('deviceStatus.reached');
  }
  if (device.mode === 'off') {
    return t('modes.off');
  }
  return `${t(`modes.${device.mode}`)} · ${temperature}`;
}
