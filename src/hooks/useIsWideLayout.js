import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme.js';

/** Tells whether the window is wide enough for two columns. */
export function useIsWideLayout() {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}
