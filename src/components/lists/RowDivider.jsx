import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { colors, spacing } from '../../theme.js';

export default function RowDivider({ style }) {
  return <Divider bold style={[styles.divider, style]} />;
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: spacing.card, backgroundColor: colors.divider },
});
