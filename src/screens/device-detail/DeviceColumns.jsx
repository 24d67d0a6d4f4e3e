import { StyleSheet, View } from 'react-native';

import { useIsWideLayout } from '../../hooks/useIsWideLayout.js';
import { spacing } from '../../theme.js';

/** Lays out `primary` above `children`, or to their left in a wide window. */
export default function DeviceColumns({ primary, children }) {
  const isWide = useIsWideLayout();
  const columnStyle = [styles.stack, isWide && styles.column];

  return (
    <View style={isWide ? styles.row : styles.stack}>
      <View style={columnStyle}>{primary}</View>
      <View style={columnStyle}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.gap },
  row: { flexDirection: 'row', gap: spacing.large },
  column: { flex: 1 },
});
