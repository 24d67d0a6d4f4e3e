import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ConnectionBanner from '../../components/ConnectionBanner.jsx';
import ModeSelector from '../../components/controls/ModeSelector.jsx';
import UnsavedChangesGuard from '../../components/dialogs/UnsavedChangesGuard.jsx';
import IconButton from '../../components/IconButton.jsx';
import Screen from '../../components/Screen.jsx';
import { getDayIndex, getSlotIndex, SLOT_MODES } from '../../helpers/schedule.js';
import DayCard from './DayCard.jsx';
import RemoveScheduleButton from './RemoveScheduleButton.jsx';
import SaveScheduleButton from './SaveScheduleButton.jsx';
import ScheduleSource from './ScheduleSource.jsx';
import TemplatesButton from './TemplatesButton.jsx';
import { useScheduleDraft } from './useScheduleDraft.js';
import WeekCard from './WeekCard.jsx';

// Below this height the day precedes the week: a swipe that is meant to scroll a half-hidden grid
// into view would paint it.
const MIN_FULL_LAYOUT_HEIGHT = 740;

function useIsShortWindow() {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return height - insets.top - insets.bottom < MIN_FULL_LAYOUT_HEIGHT;
}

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
  const isShort = useIsShortWindow();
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
      {isShort && dayCard}
      <WeekCard slots={draft.slots} selectedDayIndex={dayIndex} onSelectDay={setDayIndex}>
        <ScheduleSource
          schedule={schedule}
          isInherited={isInherited}
          hasChanges={draft.hasChanges}
        />
        <TemplatesButton onSelect={(slots) => draft.editSlots(() => slots)} />
      </WeekCard>
      {!isShort && dayCard}
      <UnsavedChangesGuard hasChanges={draft.hasChanges} />
    </Screen>
  );
}
