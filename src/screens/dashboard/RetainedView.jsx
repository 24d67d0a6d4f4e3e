import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Mounts `children` when first active, then keeps them laid out while hidden. `display: 'none'`
 * would discard the native scroll view and its position.
 */
export default function RetainedView({ isActive, children }) {
  const [hasBeenActive, setHasBeenActive] = useState(isActive);
  if (isActive && !hasBeenActive) {
    setHasBeenActive(true);
  }

  return (
    <View
      role="tabpanel"
      collapsable={false}
      aria-hidden={!isActive}
      style={[StyleSheet.absoluteFill, !isActive && styles.hidden]}
    >
      {hasBeenActive && children}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, visibility: 'hidden', pointerEvents: 'none' },
});
