import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DAY_INDEXES } from '../../helpers/scheduleEditing.js';
import { spacing } from '../../theme.js';
import DayOption from './DayOption.jsx';

export default function DayTabs({ selectedDayIndex, onSelectDay }) {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t('schedule.day')} style={styles.tabs}>
      {DAY_INDEXES.map((dayIndex) => (
        <DayOption
          key={dayIndex}
          role="radio"
          dayIndex={dayIndex}
          selected={dayIndex === selectedDayIndex}
          onPress={() => onSelectDay(dayIndex)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: spacing.tiny },
});
