import { createContext, use } from 'react';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';

import { durations } from '../../../theme.js';

const ENTERING_ANIMATION = FadeIn.duration(durations.mediumMs);
const LAYOUT_TRANSITION = LinearTransition.duration(durations.shortMs);

/** True while a branch expands or collapses. A cell that a scroll recycles must not animate. */
export const CellAnimationContext = createContext(false);

/**
 * FlashList's cell container for the zone tree. React Native's LayoutAnimation has no effect here,
 * because Reanimated replaces its delegate.
 */
export default function AnimatedCell(cellProps) {
  const isAnimated = use(CellAnimationContext);

  return (
    <Animated.View
      entering={isAnimated ? ENTERING_ANIMATION : undefined}
      layout={isAnimated ? LAYOUT_TRANSITION : undefined}
      {...cellProps}
    />
  );
}
