import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durations, radii } from '../../theme.js';
import ListRow from './ListRow.jsx';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const MAX_THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** The whole row is the switch. `mixed` centres the thumb of a switch that is off. */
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
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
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
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.thumb,
  },
});
