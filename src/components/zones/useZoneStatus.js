import { useTranslation } from 'react-i18next';

import { resolveTarget } from '../../helpers/target.js';
import { useControl } from '../../hooks/useControl.js';
import { useDurationText } from '../../hooks/useDurationText.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useSubtreeSummary, useZoneSettings } from '../../hooks/useZones.js';
import { colors } from '../../theme.js';

const DAY_MS = 24 * 60 * 60_000;

/** Returns the `{label, color}` of what most needs attention in a zone, or null. */
function findAlert(t, { windowOpenCount, offlineCount, individualCount }, isQueued) {
  if (isQueued) {
    return { label: t('common.queued'), color: colors.warning };
  }
  if (windowOpenCount > 0) {
    return { label: t('deviceStatus.windowOpen'), color: colors.warning };
  }
  if (offlineCount > 0) {
    return { label: t('zones.offlineCount', { count: offlineCount }), color: colors.danger };
  }
  if (individualCount > 0) {
    return { label: t('zones.individualCount', { count: individualCount }), color: colors.info };
  }
  return null;
}

/**
 * Returns the `summary` of the devices in and below `zone`, the `reason` for its target, an `alert`
 * or null, its `modeName`, and a `statusText` such as "Eco 17.5°" or "Comfort until 22:30".
 * @param {import('../../api/schema').Zone} zone
 * @param {ReturnType<import('./useZoneListData.js').useZoneListData>} listData
 */
export function useZoneStatus(zone, { zones, holiday, scheduleStatuses, now }) {
  const { t } = useTranslation();
  const { formatSetpoint, formatTime } = useFormatters();
  const { formatTimeLeft } = useDurationText();
  const { isQueued } = useControl({ targetType: 'zone', targetId: zone.id });
  const summary = useSubtreeSummary(zones, zone.id);
  const settings = useZoneSettings(zone, summary, holiday);

  const { slotMode, nextChange, timeZone } = scheduleStatuses.get(zone.id) ?? {};
  const { targetC, reason } = resolveTarget({ settings, slotMode, now });
  const alert = findAlert(t, summary, isQueued);
  const modeName = reason === 'holiday' ? t('holiday.title') : t(`modes.${zone.mode}`);

  function formatStatus() {
    // The line has no space for both the mode, which the row's icon shows, and a second item.
    const shortText = targetC ? formatSetpoint(targetC) : modeName;
    if (alert) {
      return shortText;
    }
    if (summary.deviceCount === 0) {
      return t('zones.noProducts');
    }
    if (reason === 'boost') {
      return `${t('boost.title')} · ${formatTimeLeft(settings.boost.endsAt, now)}`;
    }
    if (reason === 'schedule' && nextChange && nextChange.startsAt - now < DAY_MS) {
      const time = formatTime(nextChange.startsAt, timeZone);
      return t('zones.modeUntil', { mode: t(`modes.${slotMode}`), time });
    }
    if (zones.some(({ parentZoneId }) => parentZoneId === zone.id)) {
      return `${shortText} · ${t('common.productCount', { count: summary.deviceCount })}`;
    }
    return targetC ? `${modeName} ${shortText}` : modeName;
  }

  return { summary, reason, alert, modeName, statusText: formatStatus() };
}
