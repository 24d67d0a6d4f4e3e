import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { DIAL_SIZE } from './geometry.js';

const GLOW_OVERHANG = 16;
const GLOW_SIZE = DIAL_SIZE + 2 * GLOW_OVERHANG;

export default function DialGlow({ color }) {
  const gradientId = useId();

  return (
    <Svg width={GLOW_SIZE} height={GLOW_SIZE} style={styles.glow}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={0.22} />
          <Stop offset={0.55} stopColor={color} stopOpacity={0.1} />
          <Stop offset={0.95} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={GLOW_SIZE} height={GLOW_SIZE} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: -GLOW_OVERHANG, left: -GLOW_OVERHANG },
});
