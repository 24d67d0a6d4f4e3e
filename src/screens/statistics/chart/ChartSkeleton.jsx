import { StyleSheet, View } from 'react-native';

import Skeleton from '../../../components/Skeleton.jsx';
import { colors, spacing } from '../../../theme.js';
import { BAR_RADIUS } from './EnergyBars.jsx';
import { CHART_HEIGHT } from './EnergyChart.jsx';

const BAR_HEIGHTS = [96, 120, 84, 78, 108, 140, 128];

export default function ChartSkeleton() {
  return (
    <View style={styles.chart}>
      {BAR_HEIGHTS.map((height) => (
        <Skeleton key={height} height={height} style={styles.bar} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.gap, height: CHART_HEIGHT },
  bar: { flex: 1, borderRadius: BAR_RADIUS, backgroundColor: colors.raised },
});
