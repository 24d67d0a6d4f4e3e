import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme.js';
import RowDivider from './RowDivider.jsx';

/** One row of a card whose rows are separate items of a virtualised list. */
export default function CardSegment({ isFirst, isLast, children }) {
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <RowDivider style={styles.divider} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { backgroundColor: colors.surface },
  // FlashList ignores a height difference of 1, so a divider in the flow would leave a gap.
  divider: { position: 'absolute', left: 0, right: 0 },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    marginBottom: spacing.gap,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
