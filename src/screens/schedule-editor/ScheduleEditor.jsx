import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import DayCard from './DayCard.jsx';
import SaveScheduleButton from './SaveScheduleButton.jsx';
import ScheduleMenu from './ScheduleMenu.jsx';
import ScheduleSource from './ScheduleSource.jsx';
import { useScheduleDraft } from './useScheduleDraft.js';
import WeekCard from './WeekCard.jsx';
import ConnectionBanner from '../../components/ConnectionBanner.jsx';
import IconButton from '../../components/IconButton.jsx';
import ModeSelector from '../../components/ModeSelector.jsx';
import Screen from '../../components/Screen.jsx';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard.jsx';
import { getDayIndex, getSlotIndex, SLOT_MODES } from '../../helpers/schedule.js';

/** `record` is the device, zone or installation that `target` names. */
export default function ScheduleEditor({ target, record, schedule, onBack }) {
  const { t } = useTranslation();
  const draft = useScheduleDraft(schedule.slots);
  const [paintMode, setPaintMode] = useState('comfort');
  const [dayIndex, setDayIndex] = useState(() =>
    getDayIndex(getSlotIndex(new Date(), schedule.timeZone)),
  );
  const isInherited = schedule.targetId !== target.targetId;
  const canInherit = Boolean(record.installationId);

  return (
    <Screen
      title={t('schedule.title')}
      subtitle={record.name}
      onBack={onBack}
      actions={
        <>
          <IconButton
            icon="undo"
            label={t('schedule.undo')}
            disabled={!draft.canUndo}
            onPress={draft.undoEdit}
          />
          <ScheduleMenu
            target={target}
            targetName={record.name}
            draft={draft}
            isRemovable={canInherit && !isInherited}
          />
        </>
      }
      footer={
        <>
          <ModeSelector modes={SLOT_MODES} value={paintMode} onChange={setPaintMode} />
          <SaveScheduleButton
            target={target}
            targetName={record.name}
            targetMode={record.globalMode ?? record.mode}
            draft={draft}
          />
        </>
      }
    >
      <ConnectionBanner />
      <WeekCard slots={draft.slots} selectedDayIndex={dayIndex} onSelectDay={setDayIndex}>
        <ScheduleSource
          schedule={schedule}
          isInherited={isInherited}
          hasChanges={draft.hasChanges}
        />
      </WeekCard>
      <DayCard
        slots={draft.slots}
        dayIndex={dayIndex}
        paintMode={paintMode}
        onChange={draft.setSlots}
      />
      <UnsavedChangesGuard hasChanges={draft.hasChanges} />
    </Screen>
  );
}
