import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme.js';
import { flattenChildren } from './flattenChildren.js';

/** Buttons side by side. They stack, the last one on top, when a label exceeds half of the row. */
export default function ButtonRow({ style, children }) {
  return (
    <View style={[styles.row, style]}>
      {flattenChildren(children).map((button) => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.small },
  cell: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
