import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { applyOpacity, colors, durations, opacities, radii } from '../../theme.js';
import ListRow from './ListRow.jsx';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const MAX_THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** The whole row is the switch. `mixed` shows a switch that is off as partly on. */
export default function SwitchRow({ value, mixed = false, onValueChange, ...rowProps }) {
  const isOn = Boolean(value);

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchIndicator isOn={isOn} isMixed={mixed} />}
      onPress={() => onValueChange(!isOn)}
      {...rowProps}
    />
  );
}

function SwitchIndicator({ isOn, isMixed }) {
  const offsetWhenOff = isMixed ? MAX_THUMB_OFFSET / 2 : 0;
  const thumbOffset = isOn ? MAX_THUMB_OFFSET : offsetWhenOff;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: durations.shortMs }) }],
  }));

  return (
    <View style={[styles.track, isMixed && styles.mixedTrack, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]}>
        {isMixed && <View style={styles.mixedMark} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  mixedTrack: { backgroundColor: applyOpacity(colors.accent, opacities.disabled) },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.thumb,
  },
  mixedMark: { width: 10, height: 2, borderRadius: radii.round, backgroundColor: colors.track },
});
