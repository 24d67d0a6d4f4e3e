import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, opacities, radii, spacing } from '../theme.js';
import Touchable from './Touchable.jsx';

/** `glowTint` is a `#RRGGBB` colour that fades out from the top left corner. */
export default function Card({ glowTint, style, children, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container style={[styles.card, style]} {...containerProps}>
      {glowTint && (
        <LinearGradient
          colors={[applyOpacity(glowTint, opacities.glow), applyOpacity(glowTint, 0)]}
          start={{ x: 0.2, y: 0 }}
          end={{ x: 0.6, y: 0.8 }}
          style={[StyleSheet.absoluteFill, styles.glow]}
        />
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  glow: { pointerEvents: 'none' },
});
