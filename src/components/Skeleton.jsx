import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii } from '../theme.js';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.55;
const REPEAT_INDEFINITELY = -1;

export default function Skeleton({ height, width, style }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeOut = withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fadeOut, REPEAT_INDEFINITELY, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('queryState.loading')}
      style={[styles.skeleton, { height, width }, style, pulseStyle]}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { borderRadius: radii.card, backgroundColor: colors.surface },
});
