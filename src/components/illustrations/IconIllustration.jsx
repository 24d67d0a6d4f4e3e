import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { opacities } from '../../theme.js';
import Icon from '../Icon.jsx';

const SIZE = 152;
const RADIUS = SIZE / 2;
const TICK_RING_RADIUS = 54;
const TICK_COUNT = 40;
const TICK_WIDTH = 1.5;
const TICK_GAP = (2 * Math.PI * TICK_RING_RADIUS) / TICK_COUNT - TICK_WIDTH;

/** An icon inside the glow and the tick marks of the dial. */
export default function IconIllustration({ icon, color }) {
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.container}>
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`${-RADIUS} ${-RADIUS} ${SIZE} ${SIZE}`}
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={color} stopOpacity={opacities.glow} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={RADIUS} fill={`url(#${gradientId})`} />
        <Circle r={42} fill={color} fillOpacity={opacities.tint} />
        <Circle
          r={TICK_RING_RADIUS}
          fill="none"
          stroke={color}
          strokeOpacity={0.45}
          strokeWidth={6}
          strokeDasharray={[TICK_WIDTH, TICK_GAP]}
        />
      </Svg>
      <Icon name={icon} size={40} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
