import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../components/dialogs/ConfirmDialog.jsx';
import ScheduleBar from '../../components/schedule/ScheduleBar.jsx';
import { getDaySlots } from '../../helpers/schedule.js';
import { copyDay } from '../../helpers/scheduleEditing.js';
import DayPicker from './DayPicker.jsx';

/** `onConfirm` receives the week with the day copied. */
export default function CopyDayDialog({ slots, dayIndex, onConfirm, onDismiss }) {
  const { t } = useTranslation();
  const [targetDayIndexes, setTargetDayIndexes] = useState([]);

  return (
    <ConfirmDialog
      visible
      title={t('schedule.copy.title', { day: t(`schedule.days.${dayIndex}`) })}
      message={t('schedule.copy.message')}
      confirmLabel={t('schedule.copy.confirm')}
      disabled={targetDayIndexes.length === 0}
      onConfirm={() => onConfirm(copyDay(slots, dayIndex, targetDayIndexes))}
      onDismiss={onDismiss}
    >
      <ScheduleBar daySlots={getDaySlots(slots, dayIndex)} />
      <DayPicker
        dayIndexes={targetDayIndexes}
        disabledDayIndex={dayIndex}
        onChange={setTargetDayIndexes}
      />
    </ConfirmDialog>
  );
}
