import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { colors, spacing } from '../../theme.js';

export default function RowDivider() {
  return <Divider bold style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: spacing.card, backgroundColor: colors.divider },
});
