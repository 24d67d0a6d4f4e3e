import { useTranslation } from 'react-i18next';

import { resolveTarget } from '../helpers/target.js';
import { useDurationText } from './useDurationText.js';
import { useFormatters } from './useFormatters.js';
import { useInstallation } from './useInstallations.js';
import { useNow } from './useNow.js';

const DAY_MS = 24 * 60 * 60_000;

/**
 * @param {import('../api/schema').Zone} zone
 * @param {import('./useSchedule.js').ScheduleStatus} [scheduleStatus]
 * @returns {string} What the zone is set to, such as "Eco 17.5°" or "Comfort until 22:30".
 */
export function useZoneStatusText(zone, scheduleStatus) {
  const { t } = useTranslation();
  const { formatSetpoint, formatTime } = useFormatters();
  const { formatTimeLeft } = useDurationText();
  const { data: installation } = useInstallation(zone.installationId);
  const now = useNow();

  const { slotMode, nextChange, timeZone } = scheduleStatus ?? {};
  const settings = { ...zone, holiday: installation?.holiday };
  const { targetC, reason } = resolveTarget({ settings, slotMode, now });

  if (reason === 'boost') {
    return `${t('boost.title')} · ${formatTimeLeft(zone.boost.endsAt, now)}`;
  }
  if (reason === 'holiday') {
    return `${t('holiday.title')} ${formatSetpoint(targetC)}`;
  }
  if (reason === 'schedule' && nextChange && nextChange.startsAt - now < DAY_MS) {
    const time = formatTime(nextChange.startsAt, timeZone);
    return t('zones.modeUntil', { mode: t(`modes.${slotMode}`), time });
  }
  const modeName = t(`modes.${zone.mode}`);
  return targetC ? `${modeName} ${formatSetpoint(targetC)}` : modeName;
}
