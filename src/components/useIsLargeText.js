import { useWindowDimensions } from 'react-native';

import { fontScales } from '../theme.js';

/** Whether the system's text size is too large for two texts to share a row. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= fontScales.largeText;
}
