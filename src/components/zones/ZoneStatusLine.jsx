import { useTranslation } from 'react-i18next';

import { useHasSubZones } from '../../hooks/useZones.js';
import { colors } from '../../theme.js';
import AppText from '../AppText.jsx';

const NO_BREAK_SPACE = '\u00a0';
const EN_SPACE = '\u2002';

/** Returns the `{label, color}` of what most needs attention among the zone's devices, or null. */
function findAlert(t, { windowOpenCount, offlineCount, individualCount }) {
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

/** The content of a Text: `statusText`, then an alert or, with sub-zones, the device count. */
export default function ZoneStatusLine({ zone, statusText, summary, isQueued }) {
  const { t } = useTranslation();
  const hasSubZones = useHasSubZones(zone);
  const alert = isQueued
    ? { label: t('common.queued'), color: colors.warning }
    : findAlert(t, summary);

  if (alert) {
    return (
      <>
        {statusText + EN_SPACE}
        <AppText variant="caption" color={alert.color}>
          {alert.label.replaceAll(' ', NO_BREAK_SPACE)}
        </AppText>
      </>
    );
  }
  if (summary.deviceCount === 0) {
    return t('zones.noProducts');
  }
  const countText = t('common.productCount', { count: summary.deviceCount });
  return hasSubZones ? `${statusText} · ${countText.replaceAll(' ', NO_BREAK_SPACE)}` : statusText;
}
