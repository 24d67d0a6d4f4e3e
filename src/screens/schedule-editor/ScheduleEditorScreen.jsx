import { useTranslation } from 'react-i18next';

import QueryBoundary from '../../components/QueryBoundary.jsx';
import Screen from '../../components/Screen.jsx';
import { useRecord } from '../../hooks/useRecords.js';
import { useSchedule } from '../../hooks/useSchedule.js';
import ScheduleEditor from './ScheduleEditor.jsx';
import ScheduleSkeleton from './ScheduleSkeleton.jsx';

export default function ScheduleEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { targetType, targetId } = route.params;
  const target = { targetType, targetId };
  const recordQuery = useRecord(targetType, targetId);
  const scheduleQuery = useSchedule(target);

  if (recordQuery.data && scheduleQuery.data) {
    return (
      <ScheduleEditor
        key={targetId}
        target={target}
        record={recordQuery.data}
        schedule={scheduleQuery.data}
        onBack={navigation.goBack}
      />
    );
  }

  return (
    <Screen
      title={t('schedule.title')}
      subtitle={recordQuery.data?.name}
      onBack={navigation.goBack}
    >
      <QueryBoundary
        query={recordQuery.data ? scheduleQuery : recordQuery}
        placeholder={<ScheduleSkeleton />}
      />
    </Screen>
  );
}
