import { useReducedMotion } from 'react-native-reanimated';

/** Returns the `screenOptions` of every stack. Screens draw their own header. */
export function useStackOptions() {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(isMotionReduced && { animation: 'none' }),
  };
}
