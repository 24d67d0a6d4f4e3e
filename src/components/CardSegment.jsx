import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme.js';
import RowDivider from './RowDivider.jsx';

/** One row of a card whose rows are separate items of a virtualised list. */
export default function CardSegment({ isFirst, isLast, children }) {
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <RowDivider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    marginBottom: spacing.gap,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
