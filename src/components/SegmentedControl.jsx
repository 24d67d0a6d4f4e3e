import { StyleSheet, View } from 'react-native';

import { colors, fonts, fontScales, radii, sizes, spacing } from '../theme.js';
import AppText from './AppText.jsx';
import Touchable from './Touchable.jsx';

/** `inset` darkens the track, for use on a card. */
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  inset = false,
  style,
}) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, inset && styles.inset, style]}>
      {options.map((option) => (
        <Segment
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

function Segment({ label, isSelected, onPress }) {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.segment}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <AppText
          variant="link"
          color={isSelected ? colors.textOnColor : colors.textSecondary}
          numberOfLines={1}
          maxFontSizeMultiplier={fontScales.compact}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.round, backgroundColor: colors.surface },
  inset: { backgroundColor: colors.background },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: spacing.tiny },
  pill: {
    alignItems: 'center',
    minWidth: sizes.touchTarget,
    padding: 9,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.accent },
  label: { fontFamily: fonts.semiBold },
});
