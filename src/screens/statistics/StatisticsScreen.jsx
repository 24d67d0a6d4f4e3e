import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import ConnectionBanner from '../../components/ConnectionBanner.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import QueryBoundary from '../../components/QueryBoundary.jsx';
import Screen from '../../components/Screen.jsx';
import Skeleton from '../../components/Skeleton.jsx';
import { findById } from '../../helpers/collections.js';
import { useInstallations } from '../../hooks/useInstallations.js';
import { useRecords } from '../../hooks/useRecords.js';
import { sizes, spacing } from '../../theme.js';
import ChartSkeleton from './chart/ChartSkeleton.jsx';
import ExportButton from './ExportButton.jsx';
import StatisticsReport from './StatisticsReport.jsx';
import TargetPicker from './TargetPicker.jsx';
import { useStatisticsReport } from './useStatisticsReport.js';

export default function StatisticsScreen({ navigation }) {
  const { t } = useTranslation();
  const installationsQuery = useInstallations();
  const [target, setTarget] = useSelectedTarget(installationsQuery.data?.[0]);

  if (target) {
    return <SelectedTargetStatistics target={target} onTargetChange={setTarget} />;
  }
  return (
    <Screen title={t('statistics.title')} largeTitle onRefresh={installationsQuery.refetch}>
      <ConnectionBanner />
      <QueryBoundary query={installationsQuery} placeholder={<ReportSkeleton />}>
        {() => (
          <EmptyState
            icon="chart-box-outline"
            title={t('statistics.emptyTitle')}
            message={t('statistics.emptyMessage')}
            actionLabel={t('installations.create')}
            actionIcon="plus"
            onAction={() => navigation.navigate('InstallationForm')}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

/** Falls back to `defaultInstallation` until a target is chosen, and after that one is deleted. */
function useSelectedTarget(defaultInstallation) {
  const [chosenTarget, setChosenTarget] = useState({ targetType: 'installation', targetId: null });
  const { data: isChosenTargetAvailable } = useRecords(
    chosenTarget.targetType,
    undefined,
    (records) => findById(records, chosenTarget.targetId) !== null,
  );
  const defaultTarget = defaultInstallation && {
    targetType: 'installation',
    targetId: defaultInstallation.id,
  };
  return [isChosenTargetAvailable ? chosenTarget : defaultTarget, setChosenTarget];
}

function SelectedTargetStatistics({ target, onTargetChange }) {
  const { t } = useTranslation();
  const report = useStatisticsReport(target);

  // Unlike Screen's own actions, these wrap below the title when the target's name is long.
  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="title" style={styles.title}>
        {t('statistics.title')}
      </AppText>
      <View style={styles.actions}>
        <TargetPicker target={target} name={report.name} onChange={onTargetChange} />
        <ExportButton report={report} />
      </View>
    </View>
  );

  return (
    <Screen subtitle={header} onRefresh={report.query.refetch}>
      <StatisticsReport report={report} />
    </Screen>
  );
}

function ReportSkeleton() {
  return (
    <>
      <Skeleton height={sizes.touchTarget} />
      <Card>
        <ChartSkeleton />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.small,
    marginLeft: -spacing.small,
  },
  title: { flexGrow: 100, paddingLeft: spacing.small },
  actions: { flexGrow: 1, flexDirection: 'row', gap: spacing.small, maxWidth: '100%' },
});
