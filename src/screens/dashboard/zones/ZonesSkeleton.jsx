import { StyleSheet, View } from 'react-native';

import RowsSkeleton from '../../../components/lists/RowsSkeleton.jsx';
import Skeleton from '../../../components/Skeleton.jsx';
import { sizes, spacing } from '../../../theme.js';

export default function ZonesSkeleton() {
  return (
    <View style={styles.stack}>
      <Skeleton height={160} />
      <Skeleton height={sizes.searchField} />
      <RowsSkeleton rowCount={3} />
      <RowsSkeleton rowCount={2} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.gap },
});
