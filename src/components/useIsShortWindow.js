import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '../theme.js';
import { useIsLargeText } from './useIsLargeText.js';

/** Whether content that fills a tall phone's safe area would have to scroll. */
export function useIsShortWindow() {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  return isLargeText || height - insets.top - insets.bottom < sizes.tallBreakpoint;
}
