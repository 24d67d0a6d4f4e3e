import { useTranslation } from 'react-i18next';

import { resolveTarget } from '../../helpers/target.js';
import { useDurationText } from '../../hooks/useDurationText.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useNow } from '../../hooks/useNow.js';

const DAY_MS = 24 * 60 * 60_000;

/**
 * @param {import('../../helpers/target.js').HeatingSettings} settings
 * @param {import('../../hooks/useSchedule.js').ScheduleStatus} [scheduleStatus]
 * @returns {{reason: import('../../helpers/target.js').TargetReason, statusText: string}} The
 *   reason for the zone's target, and a line such as "Eco 17.5°" or "Comfort until 22:30".
 */
export function useZoneStatus(settings, scheduleStatus) {
  const { t } = useTranslation();
  const { formatSetpoint, formatTime } = useFormatters();
  const { formatTimeLeft } = useDurationText();
  const now = useNow();

  const { slotMode, nextChange, timeZone } = scheduleStatus ?? {};
  const { targetC, reason } = resolveTarget({ settings, slotMode, now });

  function formatStatus() {
    if (reason === 'boost') {
      return `${t('boost.title')} · ${formatTimeLeft(settings.boost.endsAt, now)}`;
    }
    if (reason === 'holiday') {
      return `${t('holiday.title')} ${formatSetpoint(targetC)}`;
    }
    if (reason === 'schedule' && nextChange && nextChange.startsAt - now < DAY_MS) {
      const time = formatTime(nextChange.startsAt, timeZone);
      return t('zones.modeUntil', { mode: t(`modes.${slotMode}`), time });
    }
    const modeName = t(`modes.${settings.mode}`);
    return targetC ? `${modeName} ${formatSetpoint(targetC)}` : modeName;
  }

  return { reason, statusText: formatStatus() };
}
