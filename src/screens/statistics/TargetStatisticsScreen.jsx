import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen.jsx';
import ExportButton from './ExportButton.jsx';
import StatisticsReport from './StatisticsReport.jsx';
import { useStatisticsReport } from './useStatisticsReport.js';

export default function TargetStatisticsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { targetType, targetId, period, date } = route.params;
  const report = useStatisticsReport({ targetType, targetId }, { period, date });

  return (
    <Screen
      title={t('statistics.title')}
      subtitle={report.name}
      onBack={() => navigation.goBack()}
      actions={<ExportButton report={report} />}
      onRefresh={report.query.refetch}
    >
      <StatisticsReport report={report} />
    </Screen>
  );
}
