import xor from 'lodash/xor.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Chip from '../../components/Chip.jsx';
import Touchable from '../../components/Touchable.jsx';
import { DAY_INDEXES, WEEKDAY_INDEXES, WEEKEND_INDEXES } from '../../helpers/scheduleEditing.js';
import { colors, opacities, radii, sizes, spacing } from '../../theme.js';

const DAY_GROUPS = { weekdays: WEEKDAY_INDEXES, weekend: WEEKEND_INDEXES, all: DAY_INDEXES };

/** Selects days of the week, one by one or as a group. `disabledDayIndex` is never selected. */
export default function DayPicker({ dayIndexes, disabledDayIndex, onChange }) {
  const { t } = useTranslation();

  return (
    <View style={styles.picker}>
      <View style={styles.days}>
        {DAY_INDEXES.map((dayIndex) => (
          <DayOption
            key={dayIndex}
            dayIndex={dayIndex}
            selected={dayIndexes.includes(dayIndex)}
            disabled={dayIndex === disabledDayIndex}
            onPress={() => onChange(xor(dayIndexes, [dayIndex]))}
          />
        ))}
      </View>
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

function DayOption({ dayIndex, selected, disabled, onPress }) {
  const { t } = useTranslation();

  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      aria-label={t(`schedule.days.${dayIndex}`)}
      disabled={disabled}
      style={[styles.day, selected && styles.selectedDay, disabled && styles.disabledDay]}
      onPress={onPress}
    >
      <AppText
        variant="label"
        color={selected ? colors.textOnColor : colors.text}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {t(`schedule.shortDays.${dayIndex}`)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.tiny },
  days: { flexDirection: 'row', gap: spacing.tiny },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  selectedDay: { backgroundColor: colors.accent },
  disabledDay: { opacity: opacities.disabled },
  groups: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.tiny },
  group: { flexGrow: 1 },
});
