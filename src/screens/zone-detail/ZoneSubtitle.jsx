import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText.jsx';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useInstallation } from '../../hooks/useInstallations.js';
import { useZone, useZoneSummary } from '../../hooks/useZones.js';
import { colors, fontScales } from '../../theme.js';

export default function ZoneSubtitle({ zone }) {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatters();
  const { data: parentZone } = useZone(zone.parentZoneId);
  const { data: installation } = useInstallation(zone.installationId);
  const { averageTempC } = useZoneSummary(zone);
  const parentName = (parentZone ?? installation)?.name;

  return (
    <AppText
      variant="caption"
      color={colors.textSecondary}
      numberOfLines={2}
      maxFontSizeMultiplier={fontScales.compact}
    >
      {averageTempC === null
        ? parentName
        : t('zoneDetail.subtitle', { parentName, temperature: formatDegrees(averageTempC) })}
    </AppText>
  );
}
