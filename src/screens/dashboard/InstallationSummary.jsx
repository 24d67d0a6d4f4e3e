import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText.jsx';
import { summarizeDevices } from '../../helpers/deviceSummary.js';
import { useDevices } from '../../hooks/useDevices.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { colors, fontScales } from '../../theme.js';

/** Always one line: the counts are live, and a second line would move the controls below. */
export default function InstallationSummary({ installationId }) {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatters();
  const { data: summary } = useDevices(installationId, summarizeDevices);

  if (!summary) {
    return null;
  }

  function formatSummary() {
    if (summary.deviceCount === 0) {
      return t('products.emptyTitle');
    }
    if (summary.offlineCount === summary.deviceCount) {
      return t('zones.offlineCount', { count: summary.offlineCount });
    }
    return t('dashboard.summary', { ...summary, temperature: formatDegrees(summary.averageTempC) });
  }

  return (
    <AppText
      variant="caption"
      color={colors.textSecondary}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={fontScales.compact}
    >
      {formatSummary()}
    </AppText>
  );
}
