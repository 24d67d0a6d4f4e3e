import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '../../theme.js';

/**
 * Fades from `children(previousColor)` to `children(color)`, because the stops of an SVG gradient
 * cannot be animated.
 */
export default function ColorCrossFade({ color, children }) {
  const [layerColors, setLayerColors] = useState([color]);
  if (layerColors.at(-1) !== color) {
    setLayerColors([layerColors.at(-1), color]);
  }

  return layerColors.map((layerColor) => (
    <Layer
      key={layerColor}
      initialOpacity={layerColors.length === 1 ? 1 : 0}
      isVisible={layerColor === color}
    >
      {children(layerColor)}
    </Layer>
  ));
}

function Layer({ initialOpacity, isVisible, children }) {
  const opacity = useSharedValue(initialOpacity);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, { duration: durations.mediumMs }));
  }, [isVisible, opacity]);

  return <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>{children}</Animated.View>;
}
