import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme.js';
import ListRow from './ListRow.jsx';

/** A pressable ListRow followed by the buttons in `children`, which cannot be nested inside it. */
export default function ListRowWithActions({ style, actionsStyle, children, ...rowProps }) {
  return (
    <View style={styles.container}>
      <ListRow trailing={null} style={[styles.row, style]} {...rowProps} />
      <View style={[styles.actions, actionsStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, paddingRight: 0 },
  actions: { flexDirection: 'row', minWidth: spacing.card },
});
