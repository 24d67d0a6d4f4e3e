import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Icon from '../../components/Icon.jsx';
import ProgressBar from '../../components/ProgressBar.jsx';
import Touchable from '../../components/Touchable.jsx';
import { useIsLargeText } from '../../components/useIsLargeText.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { colors, fonts, sizes, spacing } from '../../theme.js';

const CHEVRON_SIZE = 20;

/** The entry of unassigned and removed devices has no name and no `onPress`. */
export default function RankingRow({ entry, fullBarKWh, currency, onPress }) {
  const { t } = useTranslation();
  const { formatCost, formatKilowattHours } = useFormatters();
  const isLargeText = useIsLargeText();
  const name = entry.name ?? t('statistics.ranking.remainder');
  const energy = formatKilowattHours(entry.kWh);
  const cost = entry.cost !== null && formatCost(entry.cost, currency);
  const Container = onPress ? Touchable : View;
  const containerProps = onPress ? { onPress } : { accessible: true, role: 'group' };

  return (
    <Container
      aria-label={[name, energy, cost].filter(Boolean).join(', ')}
      style={styles.row}
      {...containerProps}
    >
      <View aria-hidden style={styles.content}>
        <View style={styles.figures}>
          <AppText
            color={onPress ? colors.text : colors.textSecondary}
            style={isLargeText && cost ? styles.fullWidthName : styles.name}
          >
            {name}
          </AppText>
          {cost && (
            <AppText variant="caption" color={colors.textSecondary}>
              {cost}
            </AppText>
          )}
          <AppText style={styles.energy}>{energy}</AppText>
        </View>
        <ProgressBar
          label={name}
          progress={fullBarKWh > 0 ? entry.kWh / fullBarKWh : 0}
          color={onPress ? colors.accent : colors.textSecondary}
        />
      </View>
      <View style={styles.chevron}>
        {onPress && <Icon name="chevron-right" size={CHEVRON_SIZE} color={colors.textSecondary} />}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    minHeight: sizes.touchTarget,
    paddingBottom: spacing.gap,
  },
  content: { flex: 1, gap: spacing.tiny },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.small,
  },
  name: { flex: 1 },
  fullWidthName: { width: '100%' },
  energy: { marginLeft: 'auto', fontFamily: fonts.bold },
  chevron: { width: CHEVRON_SIZE, marginRight: -6 },
});
