import upperFirst from 'lodash/upperFirst.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import IconButton from '../../components/IconButton.jsx';
import { createPeriodLabels } from '../../helpers/periodLabels.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { colors, spacing } from '../../theme.js';

export default function PeriodHeader({ report }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { period, startDate, today, isPastPeriod, query, stepPeriod } = report;
  const periodLabel = createPeriodLabels(period, formatters).formatPeriod(startDate, today);
  const total = formatters.formatKilowattHours(query.data?.totalKWh);
  const [totalNumber, totalUnit] = total.split(/\s(?=kWh)/);

  return (
    <View style={styles.header}>
      <View accessible role="group" aria-label={`${periodLabel}, ${total}`} style={styles.summary}>
        <AppText variant="caption" color={colors.textSecondary}>
          {upperFirst(periodLabel)}
        </AppText>
        <View style={styles.total}>
          <AppText
            variant="figure"
            color={totalUnit ? colors.text : colors.textDisabled}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.number}
          >
            {totalNumber}
          </AppText>
          <AppText variant="input" color={colors.textSecondary}>
            {totalUnit}
          </AppText>
        </View>
      </View>
      <IconButton
        icon="chevron-left"
        variant="raised"
        label={t('statistics.previousPeriod')}
        onPress={() => stepPeriod(-1)}
      />
      <IconButton
        icon="chevron-right"
        variant="raised"
        label={t('statistics.nextPeriod')}
        disabled={!isPastPeriod}
        onPress={() => stepPeriod(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  summary: { flex: 1 },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.tiny,
  },
  number: { flexShrink: 1 },
});
