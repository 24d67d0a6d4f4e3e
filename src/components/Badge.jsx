import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, fonts, opacities, radii, spacing } from '../theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';

export default function Badge({ label, icon, color = colors.accent, style }) {
  // The outer row keeps the pill at its content width and still follows the parent's alignment.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: applyOpacity(color, opacities.tint) }]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'flex-start', flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.tiny,
    paddingHorizontal: 9,
    paddingVertical: spacing.tiny,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1, fontFamily: fonts.bold },
});
