import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme.js';

/** `progress` is from 0 to 1; `label` is the accessible name. */
export default function ProgressBar({ progress, color = colors.accent, label, style }) {
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.round },
});
