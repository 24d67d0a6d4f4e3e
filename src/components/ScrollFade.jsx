import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { applyOpacity, colors, spacing } from '../theme.js';

const FADE_COLORS = [applyOpacity(colors.background, 0), colors.background];

/** Fades out the content that scrolls under the top edge of its parent. */
export default function ScrollFade() {
  return <LinearGradient colors={FADE_COLORS} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -spacing.gutter,
    left: 0,
    right: 0,
    height: spacing.gutter,
    pointerEvents: 'none',
  },
});
