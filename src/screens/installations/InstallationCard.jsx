import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Badge from '../../components/Badge.jsx';
import Card from '../../components/Card.jsx';
import DuskScene from '../../components/illustrations/DuskScene.jsx';
import Skeleton from '../../components/Skeleton.jsx';
import { useIsLargeText } from '../../components/useIsLargeText.js';
import { summarizeDevices } from '../../helpers/deviceSummary.js';
import { getHolidayStatus } from '../../helpers/target.js';
import { useDevices } from '../../hooks/useDevices.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useNow } from '../../hooks/useNow.js';
import { colors, modeColors, modeIcons, spacing } from '../../theme.js';

const SCENE_HEIGHT = 144;

export default function InstallationCard({ installation, onPress }) {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatters();
  const isLargeText = useIsLargeText();
  const { data: summary } = useDevices(installation.id, summarizeDevices);
  const averageTempC = summary?.averageTempC ?? null;
  const litFraction = summary?.deviceCount ? summary.heatingCount / summary.deviceCount : 0;

  return (
    <Card onPress={onPress} style={styles.card}>
      <DuskScene
        type={installation.type}
        litFraction={litFraction}
        height={SCENE_HEIGHT}
        groundColor={colors.surface}
      />
      <View style={[styles.summary, !isLargeText && styles.inlineSummary]}>
        <View style={!isLargeText && styles.inlineTitles}>
          <AppText variant="heading">{installation.name}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {t(`installations.types.${installation.type}`)}
            {summary && ` · ${t('common.productCount', { count: summary.deviceCount })}`}
          </AppText>
        </View>
        <AppText variant="figure" color={averageTempC === null ? colors.textDisabled : colors.text}>
          {formatDegrees(averageTempC)}
        </AppText>
      </View>
      <StatusBadges
        installation={installation}
        heatingCount={summary?.heatingCount}
        offlineCount={summary?.offlineCount}
      />
    </Card>
  );
}

export function InstallationCardSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton height={SCENE_HEIGHT} style={[styles.skeleton, styles.sceneSkeleton]} />
      <View style={styles.skeletonLines}>
        <Skeleton width="55%" height={22} style={styles.skeleton} />
        <Skeleton width="35%" height={14} style={styles.skeleton} />
        <Skeleton width="70%" height={24} style={styles.skeleton} />
      </View>
    </Card>
  );
}

function StatusBadges({ installation: { globalMode, holiday }, heatingCount, offlineCount }) {
  const { t } = useTranslation();
  const now = useNow();

  return (
    <View style={styles.badges}>
      {getHolidayStatus(holiday, now) === 'running' ? (
        <Badge
          label={t('installations.holiday')}
          icon="bag-suitcase-outline"
          color={modeColors.antifrost}
        />
      ) : (
        <Badge
          label={t(`modes.${globalMode}`)}
          icon={modeIcons[globalMode]}
          color={modeColors[globalMode]}
        />
      )}
      {heatingCount > 0 && (
        <Badge
          label={t('installations.heatingCount', { count: heatingCount })}
          icon="fire"
          color={colors.accent}
        />
      )}
      {offlineCount > 0 && (
        <Badge
          label={t('installations.offlineCount', { count: offlineCount })}
          icon="wifi-off"
          color={colors.danger}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { padding: spacing.card, paddingBottom: spacing.small },
  inlineSummary: { flexDirection: 'row', gap: spacing.gap },
  inlineTitles: { flex: 1 },
  skeleton: { backgroundColor: colors.raised },
  sceneSkeleton: { borderRadius: 0 },
  skeletonLines: { gap: spacing.small, padding: spacing.card },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, padding: spacing.card, paddingTop: 0 },
});
