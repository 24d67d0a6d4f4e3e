import upperFirst from 'lodash/upperFirst.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import HourAxis from '../../components/schedule/HourAxis.jsx';
import ScheduleBar from '../../components/schedule/ScheduleBar.jsx';
import Touchable from '../../components/Touchable.jsx';
import { useIsLargeText } from '../../components/useIsLargeText.js';
import { getDaySlots, groupIntoBlocks } from '../../helpers/schedule.js';
import { DAY_INDEXES, formatSlotRange } from '../../helpers/scheduleEditing.js';
import { colors, fonts, fontScales, radii, sizes, spacing } from '../../theme.js';

const DAY_LABEL_WIDTH = 40;

/** The weekly programming bar. It grows into the screen's free height; `children` are its header. */
export default function WeekCard({ slots, selectedDayIndex, onSelectDay, children }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Card style={styles.card}>
      <View style={isLargeText ? styles.stackedHeader : styles.header}>{children}</View>
      <View role="radiogroup" aria-label={t('schedule.week')} style={styles.days}>
        {DAY_INDEXES.map((dayIndex) => (
          <DayRow
            key={dayIndex}
            dayIndex={dayIndex}
            daySlots={getDaySlots(slots, dayIndex)}
            selected={dayIndex === selectedDayIndex}
            onPress={() => onSelectDay(dayIndex)}
          />
        ))}
      </View>
      <HourAxis style={styles.axis} />
    </Card>
  );
}

function DayRow({ dayIndex, daySlots, selected, onPress }) {
  const { t } = useTranslation();
  const blockTexts = groupIntoBlocks(daySlots).map(
    (block) => `${t(`modes.${block.mode}`)} ${formatSlotRange(block)}`,
  );

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={`${t(`schedule.days.${dayIndex}`)}: ${blockTexts.join(', ')}`}
      style={[styles.row, selected && styles.selectedRow]}
      onPress={onPress}
    >
      <AppText
        variant="caption"
        color={selected ? colors.text : colors.textSecondary}
        maxFontSizeMultiplier={fontScales.compact}
        style={[styles.label, selected && styles.selectedLabel]}
      >
        {upperFirst(t(`schedule.shortDays.${dayIndex}`))}
      </AppText>
      <ScheduleBar daySlots={daySlots} style={styles.bar} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.small, paddingTop: 0 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stackedHeader: { alignItems: 'flex-end', paddingTop: spacing.small },
  days: { flexGrow: 1, justifyContent: 'space-evenly' },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    maxHeight: sizes.row,
    paddingHorizontal: spacing.small,
    paddingVertical: 2,
    borderRadius: radii.tile,
  },
  selectedRow: { backgroundColor: colors.raised },
  label: { width: DAY_LABEL_WIDTH },
  selectedLabel: { fontFamily: fonts.bold },
  bar: { flex: 1 },
  axis: { marginLeft: DAY_LABEL_WIDTH, paddingHorizontal: spacing.small },
});
