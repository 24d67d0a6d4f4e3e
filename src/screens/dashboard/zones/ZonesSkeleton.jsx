import { StyleSheet, View } from 'react-native';

import Skeleton from '../../../components/Skeleton.jsx';
import { sizes, spacing } from '../../../theme.js';

export default function ZonesSkeleton() {
  return (
    <View style={styles.stack}>
      <Skeleton height={160} />
      <Skeleton height={sizes.searchField} />
      <Skeleton height={3 * sizes.row} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.gap },
});
