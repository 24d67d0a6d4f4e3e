import { StyleSheet, View } from 'react-native';

import { colors, fontScales } from '../../theme.js';
import AppText from '../AppText.jsx';

const HOUR_LABELS = ['00', '06', '12', '18', '24'];

/** The scale below a ScheduleBar. */
export default function HourAxis({ style }) {
  return (
    <View aria-hidden style={[styles.axis, style]}>
      {HOUR_LABELS.map((label) => (
        <AppText
          key={label}
          variant="label"
          color={colors.textSecondary}
          maxFontSizeMultiplier={fontScales.compact}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
