import upperFirst from 'lodash/upperFirst.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Touchable from '../../components/Touchable.jsx';
import { colors, fontScales, opacities, radii, sizes } from '../../theme.js';

export default function DayOption({ dayIndex, selected, disabled, onPress }) {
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
        variant="link"
        color={selected ? colors.background : colors.text}
        maxFontSizeMultiplier={fontScales.compact}
      >
        {upperFirst(t(`schedule.shortDays.${dayIndex}`))}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  selectedDay: { backgroundColor: colors.text },
  disabledDay: { opacity: opacities.disabled },
});
