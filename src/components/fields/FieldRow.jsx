import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme.js';
import { flattenChildren } from '../flattenChildren.js';
import { useIsLargeText } from '../useIsLargeText.js';

/** Two fields side by side, with widths in the ratio of `weights`. They stack with large text. */
export default function FieldRow({ weights = [1, 1], children }) {
  const isLargeText = useIsLargeText();

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {flattenChildren(children).map((field, index) => (
        <View key={field.key} style={!isLargeText && { flex: weights[index] }}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  column: { gap: spacing.gap },
});
