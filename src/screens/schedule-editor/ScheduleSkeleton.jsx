import range from 'lodash/range.js';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card.jsx';
import Skeleton from '../../components/Skeleton.jsx';
import { DAY_INDEXES } from '../../helpers/scheduleEditing.js';
import { colors, spacing } from '../../theme.js';
import { CELL_HEIGHT, CELL_RADIUS, LABEL_HEIGHT, ROW_COUNT } from './gridGeometry.js';

export default function ScheduleSkeleton() {
  return (
    <>
      <SkeletonCard rowCount={DAY_INDEXES.length} rowHeight={LABEL_HEIGHT} />
      <SkeletonCard rowCount={ROW_COUNT} rowHeight={CELL_HEIGHT} />
    </>
  );
}

function SkeletonCard({ rowCount, rowHeight }) {
  return (
    <Card style={styles.card}>
      <Skeleton width="50%" height={LABEL_HEIGHT} style={styles.row} />
      {range(rowCount).map((rowIndex) => (
        <Skeleton key={rowIndex} height={rowHeight} style={styles.row} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gutter },
  row: { borderRadius: CELL_RADIUS, backgroundColor: colors.raised },
});
