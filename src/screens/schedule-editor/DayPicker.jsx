import xor from 'lodash/xor.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../components/Chip.jsx';
import { DAY_INDEXES, WEEKDAY_INDEXES, WEEKEND_INDEXES } from '../../helpers/scheduleEditing.js';
import { spacing } from '../../theme.js';
import DayOption from './DayOption.jsx';

// Seven touch targets do not fit across a dialog.
const DAY_ROWS = [WEEKDAY_INDEXES, WEEKEND_INDEXES];
const DAY_GROUPS = { weekdays: WEEKDAY_INDEXES, weekend: WEEKEND_INDEXES, all: DAY_INDEXES };

/** Selects days of the week, one by one or as a group. `disabledDayIndex` is never selected. */
export default function DayPicker({ dayIndexes, disabledDayIndex, onChange }) {
  const { t } = useTranslation();

  return (
    <View style={styles.picker}>
      {DAY_ROWS.map((rowDayIndexes) => (
        <View key={rowDayIndexes[0]} style={styles.days}>
          {rowDayIndexes.map((dayIndex) => (
            <DayOption
              key={dayIndex}
              dayIndex={dayIndex}
              selected={dayIndexes.includes(dayIndex)}
              disabled={dayIndex === disabledDayIndex}
              onPress={() => onChange(xor(dayIndexes, [dayIndex]))}
            />
          ))}
        </View>
      ))}
      <View style={styles.groups}>
        {Object.entries(DAY_GROUPS).map(([groupName, groupIndexes]) => {
          const selectableIndexes = groupIndexes.filter((index) => index !== disabledDayIndex);
          return (
            <Chip
              key={groupName}
              label={t(`schedule.dayGroups.${groupName}`)}
              selected={xor(dayIndexes, selectableIndexes).length === 0}
              style={styles.group}
              onPress={() => onChange(selectableIndexes)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.tiny },
  days: { flexDirection: 'row', gap: spacing.tiny },
  groups: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.tiny },
  group: { flexGrow: 1 },
});
