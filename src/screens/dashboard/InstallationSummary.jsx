import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText.jsx';
import { summarizeDevices } from '../../helpers/deviceSummary.js';
import { useDevices } from '../../hooks/useDevices.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { colors } from '../../theme.js';

export default function InstallationSummary({ installationId }) {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatters();
  const { data: summary } = useDevices(installationId, summarizeDevices);

  if (!summary) {
    return null;
  }

  return (
    <AppText variant="caption" color={colors.textSecondary} numberOfLines={2}>
      {summary.deviceCount === 0
        ? t('products.emptyTitle')
        : t('dashboard.summary', { ...summary, temperature: formatDegrees(summary.averageTempC) })}
    </AppText>
  );
}
