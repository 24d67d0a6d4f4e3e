import range from 'lodash/range.js';
import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { SETPOINT_RANGE, SETPOINT_STEP_C } from '../../helpers/temperature.js';
import { colors } from '../../theme.js';
import ColorCrossFade from './ColorCrossFade.jsx';
import {
  buildArcPath,
  buildTickPath,
  DIAL_SIZE,
  END_ANGLE,
  getAngle,
  getRingLength,
  RING_RADIUS,
  RING_WIDTH,
  START_ANGLE,
} from './geometry.js';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const TICK_RADIUS = 107;
const MINOR_TICK_LENGTH = 5;
const MAJOR_TICK_LENGTH = 9;
const MAJOR_TICK_INTERVAL_C = 5;
const TICK_TEMPERATURES_C = range(
  SETPOINT_RANGE.minC,
  SETPOINT_RANGE.maxC + SETPOINT_STEP_C,
  SETPOINT_STEP_C,
);
const TICK_PATHS = TICK_TEMPERATURES_C.map((temperatureC) => {
  const length = temperatureC % MAJOR_TICK_INTERVAL_C === 0 ? MAJOR_TICK_LENGTH : MINOR_TICK_LENGTH;
  return buildTickPath(getAngle(temperatureC), TICK_RADIUS - length, TICK_RADIUS);
});
const RING_LENGTH = getRingLength(END_ANGLE);
const RING_PROPS = {
  d: buildArcPath(START_ANGLE, END_ANGLE, RING_RADIUS),
  fill: 'none',
  strokeWidth: RING_WIDTH,
  strokeLinecap: 'round',
};

/** The track and its ticks, coloured up to `targetC`. */
export default function DialRing({ targetC, thumbAngle, color }) {
  return (
    <>
      <Svg width={DIAL_SIZE} height={DIAL_SIZE} style={StyleSheet.absoluteFill}>
        <Path {...RING_PROPS} stroke={colors.raised} />
        <Ticks maxC={SETPOINT_RANGE.maxC} color={colors.track} />
      </Svg>
      <ColorCrossFade color={color}>
        {(layerColor) =>
          layerColor && <Arc targetC={targetC} thumbAngle={thumbAngle} color={layerColor} />
        }
      </ColorCrossFade>
    </>
  );
}

function Arc({ targetC, thumbAngle, color }) {
  const gradientId = useId();
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH - getRingLength(thumbAngle.get()),
  }));

  return (
    <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
      <Defs>
        <LinearGradient id={gradientId} x1="0%" y1="85%" x2="55%" y2="5%">
          <Stop offset={0} stopColor={color} stopOpacity={0.4} />
          <Stop offset={1} stopColor={color} />
        </LinearGradient>
      </Defs>
      <AnimatedPath
        {...RING_PROPS}
        stroke={`url(#${gradientId})`}
        strokeDasharray={[RING_LENGTH, 2 * RING_LENGTH]}
        animatedProps={animatedProps}
      />
      {targetC !== null && <Ticks maxC={targetC} color={color} />}
    </Svg>
  );
}

function Ticks({ maxC, color }) {
  const tickCount = (maxC - SETPOINT_RANGE.minC) / SETPOINT_STEP_C + 1;

  return (
    <Path
      d={TICK_PATHS.slice(0, tickCount).join('')}
      stroke={color}
      strokeOpacity={0.6}
      strokeWidth={1.5}
      strokeLinecap="round"
    />
  );
}
