import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner.jsx';
import ModeSelector from '../../components/controls/ModeSelector.jsx';
import ConfirmDialog from '../../components/dialogs/ConfirmDialog.jsx';
import DateTimeField from '../../components/fields/DateTimeField.jsx';
import FieldRow from '../../components/fields/FieldRow.jsx';
import { SLOT_MINUTES, SLOT_MODES } from '../../helpers/schedule.js';
import {
  crossesMidnight,
  formatSlotTime,
  paintBlock,
  parseSlotTime,
} from '../../helpers/scheduleEditing.js';
import DayPicker from './DayPicker.jsx';

const INITIAL_RANGE = { startIndex: parseSlotTime('07:00'), endIndex: parseSlotTime('09:00') };

/** Enters a block by its times, without a drag. `onConfirm` receives the week with the block. */
export default function BlockDialog({ slots, dayIndex, initialMode, onConfirm, onDismiss }) {
  const { t } = useTranslation();
  const [block, setBlock] = useState({ mode: initialMode, ...INITIAL_RANGE });
  const [dayIndexes, setDayIndexes] = useState([dayIndex]);

  return (
    <ConfirmDialog
      visible
      title={t('schedule.block.title')}
      confirmLabel={t('schedule.block.confirm')}
      disabled={dayIndexes.length === 0}
      onConfirm={() => onConfirm(paintBlock(slots, block, dayIndexes))}
      onDismiss={onDismiss}
    >
      <ModeSelector
        modes={SLOT_MODES}
        value={block.mode}
        onChange={(mode) => setBlock({ ...block, mode })}
      />
      <FieldRow>
        <SlotTimeField
          label={t('schedule.block.start')}
          slotIndex={block.startIndex}
          onChange={(startIndex) => setBlock({ ...block, startIndex })}
        />
        <SlotTimeField
          label={t('schedule.block.end')}
          slotIndex={block.endIndex}
          onChange={(endIndex) => setBlock({ ...block, endIndex })}
        />
      </FieldRow>
      {crossesMidnight(block) && (
        <Banner
          icon="weather-night"
          title={t('schedule.block.nextDay', { time: formatSlotTime(block.endIndex) })}
        />
      )}
      <DayPicker dayIndexes={dayIndexes} onChange={setDayIndexes} />
    </ConfirmDialog>
  );
}

function SlotTimeField({ label, slotIndex, onChange }) {
  return (
    <DateTimeField
      mode="time"
      label={label}
      minuteInterval={SLOT_MINUTES}
      value={formatSlotTime(slotIndex)}
      onChange={(time) => onChange(parseSlotTime(time))}
    />
  );
}
