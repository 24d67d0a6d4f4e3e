import { StyleSheet, View } from 'react-native';

import { colors, fonts, radii, sizes, spacing } from '../theme.js';
import AppText from './AppText.jsx';
import Touchable from './Touchable.jsx';

/** One option of a single selection. Pass `role="checkbox"` for a multiple selection. */
export default function Chip({ label, selected = false, style, ...touchableProps }) {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      style={[styles.touchTarget, style]}
      {...touchableProps}
    >
      <View style={[styles.pill, selected && styles.selectedPill]}>
        <AppText
          variant="caption"
          color={selected ? colors.background : colors.textSecondary}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minWidth: sizes.touchTarget, paddingVertical: spacing.tiny },
  pill: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.text },
  label: { fontFamily: fonts.semiBold },
});
