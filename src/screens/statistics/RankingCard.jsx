import maxBy from 'lodash/maxBy.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import { sizes, spacing } from '../../theme.js';
import RankingRow from './RankingRow.jsx';

const INITIAL_ROW_COUNT = 10;
const PAGE_ROW_COUNT = 50;

/** `isFlat` lists every sub-zone instead of the next level down. */
export default function RankingCard({ statistics, isFlat, onToggleFlat, onOpenTarget }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { ranking, flatRanking, totalKWh, currency } = statistics;

  const rankedIds = new Set(ranking.map((entry) => entry.targetId));
  const hasSubZones = flatRanking.some((entry) => !rankedIds.has(entry.targetId));
  const hasDevices = ranking.some((entry) => entry.targetType === 'device');
  const hasZones = ranking.some((entry) => entry.targetType === 'zone');
  const entries = isFlat ? flatRanking : ranking;
  // Among a hotel's rooms every share of the total is too small to compare.
  const fullBarKWh = entries.length > INITIAL_ROW_COUNT ? maxBy(entries, 'kWh').kWh : totalKWh;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="row">
          {hasDevices && !hasZones
            ? t('statistics.ranking.byProduct')
            : t('statistics.ranking.byZone')}
        </AppText>
        {hasSubZones && (
          <Button
            variant="text"
            label={
              isFlat ? t('statistics.ranking.showMainZones') : t('statistics.ranking.showSubZones')
            }
            onPress={onToggleFlat}
            style={styles.levelButton}
          />
        )}
      </View>
      {entries.slice(0, rowCount).map((entry) => (
        <RankingRow
          key={entry.targetId ?? 'remainder'}
          entry={entry}
          fullBarKWh={fullBarKWh}
          currency={currency}
          onPress={entry.targetId ? () => onOpenTarget(entry) : undefined}
        />
      ))}
      {entries.length > rowCount && (
        <Button
          variant="text"
          label={t('statistics.ranking.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.tiny, paddingBottom: spacing.small },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.gutter,
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
  },
  levelButton: { marginHorizontal: -spacing.small },
});
