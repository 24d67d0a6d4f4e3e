import { StyleSheet } from 'react-native';

import { DIAL_SIZE, RING_WIDTH } from '../../components/dial/geometry.js';
import Skeleton from '../../components/Skeleton.jsx';
import { colors, radii, sizes, spacing } from '../../theme.js';
import DeviceColumns from './DeviceColumns.jsx';

const DIAL_DIAMETER = DIAL_SIZE - 2 * spacing.gap;

export default function DeviceSkeleton() {
  return (
    <DeviceColumns
      primary={
        <>
          <Skeleton width={DIAL_DIAMETER} height={DIAL_DIAMETER} style={styles.dial} />
          <Skeleton height={sizes.row} />
          <Skeleton height={68} />
        </>
      }
    >
      <Skeleton height={90} />
      <Skeleton height={sizes.button} />
      <Skeleton height={sizes.row} />
    </DeviceColumns>
  );
}

const styles = StyleSheet.create({
  dial: {
    alignSelf: 'center',
    margin: spacing.gap,
    borderWidth: RING_WIDTH,
    borderColor: colors.surface,
    borderRadius: radii.round,
    backgroundColor: 'transparent',
  },
});
