import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { colors, radii, sizes, spacing } from '../../theme.js';
import AppText from '../AppText.jsx';

/** The box and the error message that TextField and SelectField share. */
export default function FieldFrame({ error, isFocused = false, style, children }) {
  const hasError = Boolean(error);
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
        {children}
      </View>
      {hasError && (
        <AppText role="alert" variant="caption" color={colors.danger} style={styles.error}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.field,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  error: { paddingHorizontal: spacing.card },
});
