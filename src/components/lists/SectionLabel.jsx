import { StyleSheet } from 'react-native';

import { colors, fonts, spacing } from '../../theme.js';
import AppText from '../AppText.jsx';

export default function SectionLabel({ style, children }) {
  return (
    <AppText
      role="heading"
      variant="caption"
      color={colors.textSecondary}
      style={[styles.label, style]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 6, paddingHorizontal: spacing.small, fontFamily: fonts.semiBold },
});
