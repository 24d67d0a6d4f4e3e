import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card.jsx';
import ConnectionBanner from '../../components/ConnectionBanner.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import QueryBoundary from '../../components/QueryBoundary.jsx';
import SegmentedControl from '../../components/SegmentedControl.jsx';
import Skeleton from '../../components/Skeleton.jsx';
import { PERIODS } from '../../helpers/periods.js';
import { spacing } from '../../theme.js';
import ChartSkeleton from './chart/ChartSkeleton.jsx';
import EnergyChart from './chart/EnergyChart.jsx';
import OpenTargetRow from './OpenTargetRow.jsx';
import PeriodHeader from './PeriodHeader.jsx';
import PeriodTotals from './PeriodTotals.jsx';
import RankingCard from './RankingCard.jsx';

const TOTALS_HEIGHT = 68;

/** The content of both statistics screens. `report` is the result of `useStatisticsReport`. */
export default function StatisticsReport({ report }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Held here because the ranking unmounts while another period loads.
  const [isRankingFlat, setIsRankingFlat] = useState(false);
  const { target, name, installation, period, pastDate, startDate, query } = report;
  const statistics = query.data;
  const hasSamples = Boolean(statistics) && statistics.totalKWh !== null;

  const handleEditPrice = () =>
    navigation.navigate('InstallationForm', {
      installationId: installation?.id,
      focusedField: 'price',
    });
  const handleOpenTarget = ({ targetType, targetId }) =>
    navigation.push('TargetStatistics', {
      targetType,
      targetId,
      period,
      date: pastDate ?? undefined,
    });

  return (
    <>
      <ConnectionBanner updatedAt={query.dataUpdatedAt} hint={t('statistics.offlineHint')} />
      <SegmentedControl
        label={t('statistics.period')}
        options={PERIODS.map((value) => ({ value, label: t(`statistics.periods.${value}`) }))}
        value={period}
        onChange={report.setPeriod}
      />
      <Card style={styles.chartCard}>
        <PeriodHeader report={report} />
        <QueryBoundary query={query} placeholder={<ChartSkeleton />}>
          {({ buckets }) =>
            hasSamples ? (
              <EnergyChart
                key={`${target.targetId} ${period} ${startDate}`}
                period={period}
                buckets={buckets}
              />
            ) : (
              <EmptyState
                icon="chart-bar"
                title={t('statistics.noData')}
                message={t('statistics.noDataHint')}
              />
            )
          }
        </QueryBoundary>
      </Card>
      {query.isPending && <Skeleton height={TOTALS_HEIGHT} />}
      {hasSamples && (
        <PeriodTotals
          statistics={statistics}
          onEditPrice={installation ? handleEditPrice : undefined}
        />
      )}
      {statistics?.ranking.length > 0 && (
        <RankingCard
          statistics={statistics}
          isFlat={isRankingFlat}
          onToggleFlat={() => setIsRankingFlat(!isRankingFlat)}
          onOpenTarget={handleOpenTarget}
        />
      )}
      {Boolean(name) && target.targetType !== 'installation' && (
        <OpenTargetRow target={target} name={name} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chartCard: { gap: spacing.small },
});
