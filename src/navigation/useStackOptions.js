import { useReducedMotion } from 'react-native-reanimated';

/** Narrower than the default 50, which covers the left end of a slider in a card. */
const BACK_SWIPE_EDGE_WIDTH = 24;

/** Returns the `screenOptions` of every stack. Screens draw their own header. */
export function useStackOptions() {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    gestureResponseDistance: BACK_SWIPE_EDGE_WIDTH,
    ...(isMotionReduced && { animation: 'none' }),
  };
}
