import { Gesture } from 'react-native-gesture-handler';
import { ReduceMotion, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations } from '../../theme.js';
import { getSelectedRange, getSlotIndexAtPoint } from './gridGeometry.js';

// After a release, the selection covers the slots until React has drawn their new mode.
const SELECTION_HOLD_MS = 450;
const MAX_TAP_DURATION_MS = 60_000;

/**
 * Tracks a drag or a tap on the day grid on the UI thread, and calls `onPaint` once, on release.
 * @param {(range: { startIndex: number, endIndex: number }) => void} onPaint
 */
export function usePaintGesture(onPaint) {
  const gridWidth = useSharedValue(0);
  const anchorIndex = useSharedValue(0);
  const cursorIndex = useSharedValue(0);
  const opacity = useSharedValue(0);

  const moveCursor = (event) => {
    'worklet';
    cursorIndex.set(getSlotIndexAtPoint(event, gridWidth.get()));
  };

  const commitSelection = (event, isSuccessful) => {
    'worklet';
    moveCursor(event);
    if (isSuccessful) {
      scheduleOnRN(onPaint, getSelectedRange(anchorIndex.get(), cursorIndex.get()));
    }
  };

  // With no minimum distance, the pan activates before the scroll view can take the touch.
  const pan = Gesture.Pan()
    .withTestId('paint')
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => {
      'worklet';
      moveCursor(event);
      anchorIndex.set(cursorIndex.get());
      opacity.set(1);
    })
    .onUpdate(moveCursor)
    .onEnd(commitSelection)
    .onFinalize(() => {
      'worklet';
      const fadeOut = withTiming(0, { duration: durations.shortMs });
      opacity.set(withDelay(SELECTION_HOLD_MS, fadeOut, ReduceMotion.Never));
    });
  const tap = Gesture.Tap().maxDuration(MAX_TAP_DURATION_MS).onEnd(commitSelection);

  return {
    gesture: Gesture.Exclusive(pan, tap),
    selection: { anchorIndex, cursorIndex, opacity, gridWidth },
    handleLayout: (event) => gridWidth.set(event.nativeEvent.layout.width),
  };
}
