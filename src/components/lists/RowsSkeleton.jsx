import range from 'lodash/range.js';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme.js';
import Skeleton from '../Skeleton.jsx';

/** The placeholder of a card of `rowCount` rows, each with an icon, a title and a subtitle. */
export default function RowsSkeleton({ rowCount }) {
  return (
    <View>
      <Skeleton style={StyleSheet.absoluteFill} />
      {range(rowCount).map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <View style={[styles.shape, styles.icon]} />
          <View style={styles.texts}>
            <View style={[styles.shape, styles.title]} />
            <View style={[styles.shape, styles.subtitle]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    height: sizes.row,
    paddingHorizontal: spacing.card,
  },
  texts: { flex: 1, gap: spacing.small },
  shape: { borderRadius: radii.tile, backgroundColor: colors.raised },
  icon: { width: sizes.iconTile, height: sizes.iconTile },
  title: { width: '40%', height: 12 },
  subtitle: { width: '60%', height: 9 },
});
