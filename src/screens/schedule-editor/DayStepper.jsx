import upperFirst from 'lodash/upperFirst.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import IconButton from '../../components/IconButton.jsx';
import { DAY_INDEXES } from '../../helpers/scheduleEditing.js';

/** Full-size touch targets for changing the day, since the week's rows are thinner than a finger. */
export default function DayStepper({ dayIndex, onChange }) {
  const { t } = useTranslation();
  const stepDay = (offset) => onChange(DAY_INDEXES.at((dayIndex + offset) % DAY_INDEXES.length));

  return (
    <View style={styles.stepper}>
      <IconButton
        variant="plain"
        icon="chevron-left"
        label={t('schedule.previousDay')}
        onPress={() => stepDay(-1)}
      />
      <AppText
        role="heading"
        aria-live="polite"
        variant="row"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.day}
      >
        {upperFirst(t(`schedule.days.${dayIndex}`))}
      </AppText>
      <IconButton
        variant="plain"
        icon="chevron-right"
        label={t('schedule.nextDay')}
        onPress={() => stepDay(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The width does not depend on the day's name, so the arrows stay under the finger.
  stepper: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: 260,
    marginRight: 'auto',
  },
  day: { flex: 1, textAlign: 'center' },
});
