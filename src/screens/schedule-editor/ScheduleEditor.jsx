import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConnectionBanner from '../../components/ConnectionBanner.jsx';
import ModeSelector from '../../components/controls/ModeSelector.jsx';
import UnsavedChangesGuard from '../../components/dialogs/UnsavedChangesGuard.jsx';
import IconButton from '../../components/IconButton.jsx';
import Screen from '../../components/Screen.jsx';
import { useIsShortWindow } from '../../components/useIsShortWindow.js';
import { getDayIndex, getSlotIndex, SLOT_MODES } from '../../helpers/schedule.js';
import DayCard from './DayCard.jsx';
import RemoveScheduleButton from './RemoveScheduleButton.jsx';
import SaveScheduleButton from './SaveScheduleButton.jsx';
import ScheduleSource from './ScheduleSource.jsx';
import TemplatesButton from './TemplatesButton.jsx';
import { useScheduleDraft } from './useScheduleDraft.js';
import WeekCard from './WeekCard.jsx';

/** Differs from most of `slots`, so that the first drag changes something. */
function getInitialPaintMode(slots) {
  const comfortSlotCount = slots.filter((mode) => mode === 'comfort').length;
  return comfortSlotCount > slots.length / 2 ? 'eco' : 'comfort';
}

/** `record` is the device, zone or installation that `target` names. */
export default function ScheduleEditor({ target, record, schedule, onBack }) {
  const { t } = useTranslation();
  const draft = useScheduleDraft(schedule.slots);
  const [paintMode, setPaintMode] = useState(() => getInitialPaintMode(schedule.slots));
  const [dayIndex, setDayIndex] = useState(() =>
    getDayIndex(getSlotIndex(new Date(), schedule.timeZone)),
  );
  const isInherited = schedule.targetId !== target.targetId;
  const canInherit = Boolean(record.installationId);
  // A swipe that is meant to scroll a half-hidden day grid into view would paint it.
  const isDayFirst = useIsShortWindow();
  const dayCard = (
    <DayCard draft={draft} dayIndex={dayIndex} paintMode={paintMode} onSelectDay={setDayIndex} />
  );

  return (
    <Screen
      title={t('schedule.title')}
      subtitle={record.name}
      onBack={onBack}
      actions={
        <>
          <RemoveScheduleButton
            target={target}
            targetName={record.name}
            isRemovable={canInherit && !isInherited}
            onRemoved={draft.discardEdits}
          />
          <IconButton
            icon="undo"
            label={t('schedule.undo')}
            disabled={!draft.canUndo}
            onPress={draft.undoEdit}
          />
        </>
      }
      footer={
        <>
          <ModeSelector modes={SLOT_MODES} value={paintMode} onChange={setPaintMode} />
          <SaveScheduleButton
            target={target}
            record={record}
            draft={draft}
            onAutoSelected={onBack}
          />
        </>
      }
    >
      <ConnectionBanner hint={t('connection.saveHint')} />
      {isDayFirst && dayCard}
      <WeekCard slots={draft.slots} selectedDayIndex={dayIndex} onSelectDay={setDayIndex}>
        <ScheduleSource
          schedule={schedule}
          isInherited={isInherited}
          hasChanges={draft.hasChanges}
        />
        <TemplatesButton onSelect={(slots) => draft.editSlots(() => slots)} />
      </WeekCard>
      {!isDayFirst && dayCard}
      <UnsavedChangesGuard hasChanges={draft.hasChanges} />
    </Screen>
  );
}
