import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { SETPOINT_RANGE } from '../../helpers/temperature.js';
import { applyOpacity, colors, durations, opacities, radii } from '../../theme.js';
import ColorCrossFade from './ColorCrossFade.jsx';
import DialGlow from './DialGlow.jsx';
import DialRing from './DialRing.jsx';
import { DIAL_SIZE, getAngle, getPoint, RING_RADIUS } from './geometry.js';
import { useDialGestures } from './useDialGestures.js';

const THUMB_TOUCH_SIZE = 56;
const ROOM_DOT_SIZE = 7;
const DRAGGED_HALO_SCALE = 1.25;
const THUMB_TIMING = { duration: durations.mediumMs, easing: Easing.out(Easing.cubic) };

/**
 * The ring, with its thumb at `targetC` (null for none) and a dot at `roomTempC`. `dragRange` holds
 * the selectable targets, or null when the target is fixed. `children` are centred inside.
 */
export default function Dial({
  targetC,
  roomTempC = null,
  color,
  dragRange,
  isDragging,
  onDrag,
  onSelect,
  children,
}) {
  const targetAngle = getAngle(targetC ?? SETPOINT_RANGE.minC);
  const thumbAngle = useSharedValue(targetAngle);
  const isDraggable = dragRange !== null;
  const activeColor = targetC === null ? null : color;
  const { thumbGesture, ringGesture } = useDialGestures({
    thumbAngle,
    range: dragRange ?? SETPOINT_RANGE,
    isEnabled: isDraggable,
    onDrag,
    onSelect,
  });

  useEffect(() => {
    if (!isDragging) {
      thumbAngle.set(withTiming(targetAngle, THUMB_TIMING));
    }
  }, [isDragging, targetAngle, thumbAngle]);

  return (
    <View style={styles.dial}>
      <View style={styles.face}>
        <ColorCrossFade color={activeColor}>
          {(layerColor) => layerColor && <DialGlow color={layerColor} />}
        </ColorCrossFade>
        <DialRing targetC={targetC} thumbAngle={thumbAngle} color={activeColor} />
        {roomTempC !== null && (
          <RoomDot roomTempC={roomTempC} isOnArc={targetC !== null && roomTempC <= targetC} />
        )}
        {children}
      </View>
      <GestureDetector gesture={ringGesture} touchAction="pan-y">
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      <Thumb
        gesture={thumbGesture}
        angle={thumbAngle}
        color={color}
        isVisible={targetC !== null}
        isDraggable={isDraggable}
        isDragging={isDragging}
      />
    </View>
  );
}

function RoomDot({ roomTempC, isOnArc }) {
  const { x, y } = getPoint(getAngle(roomTempC), RING_RADIUS);
  const backgroundColor = isOnArc ? colors.background : colors.textSecondary;
  return <View style={[styles.roomDot, { left: x, top: y, backgroundColor }]} />;
}

/** Stays mounted while hidden, so a drag that a mode change interrupts still ends. */
function Thumb({ gesture, angle, color, isVisible, isDraggable, isDragging }) {
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getPoint(angle.get(), RING_RADIUS);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const scale = isDragging ? DRAGGED_HALO_SCALE : 1;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(scale, { duration: durations.shortMs }) }],
  }));
  const haloStyle = isDraggable && { backgroundColor: applyOpacity(color, opacities.glow) };

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.thumbTouchArea, positionStyle]}>
        <Animated.View style={[styles.halo, haloStyle, scaleStyle]}>
          {isVisible && <View style={[styles.thumb, !isDraggable && styles.fixedThumb]} />}
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dial: { width: DIAL_SIZE, height: DIAL_SIZE },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  roomDot: {
    position: 'absolute',
    width: ROOM_DOT_SIZE,
    height: ROOM_DOT_SIZE,
    margin: -ROOM_DOT_SIZE / 2,
    borderRadius: radii.round,
  },
  thumbTouchArea: {
    position: 'absolute',
    top: -THUMB_TOUCH_SIZE / 2,
    left: -THUMB_TOUCH_SIZE / 2,
    width: THUMB_TOUCH_SIZE,
    height: THUMB_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  thumb: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: colors.thumb },
  fixedThumb: { width: 10, height: 10, opacity: opacities.pressed },
});
