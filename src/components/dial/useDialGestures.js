import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  getAngle,
  getPoint,
  getPointerAngle,
  getTemperatureC,
  isOnRing,
  RING_RADIUS,
} from './geometry.js';

// Both activation distances are below the one at which a scroll view takes over a touch.
const THUMB_ACTIVATION_DISTANCE = 2;
const RING_ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 8;

function failOutsideRing(event, stateManager) {
  'worklet';
  if (!isOnRing(event.changedTouches[0])) {
    stateManager.fail();
  }
}

/**
 * The thumb can be dragged in any direction. The rest of the ring takes a tap or a drag that starts
 * sideways, so a vertical swipe over the dial scrolls the screen.
 *
 * @param {object} options
 * @param {import('react-native-reanimated').SharedValue<number>} options.thumbAngle
 * @param {{minC: number, maxC: number}} options.range The temperatures that can be selected.
 * @param {boolean} options.isEnabled
 * @param {(temperatureC: number | null) => void} options.onDrag Receives null when a drag ends.
 * @param {(temperatureC: number) => void} options.onSelect
 */
export function useDialGestures({ thumbAngle, range, isEnabled, onDrag, onSelect }) {
  const pointerAngle = useSharedValue(0);
  const dialOrigin = useSharedValue({ x: 0, y: 0 });
  const minAngle = getAngle(range.minC);
  const maxAngle = getAngle(range.maxC);

  return useMemo(
    () =>
      createGestures(
        { thumbAngle, pointerAngle, dialOrigin },
        { minAngle, maxAngle, isEnabled, onDrag, onSelect },
      ),
    [thumbAngle, pointerAngle, dialOrigin, minAngle, maxAngle, isEnabled, onDrag, onSelect],
  );
}

function createGestures(
  { thumbAngle, pointerAngle, dialOrigin },
  { minAngle, maxAngle, isEnabled, onDrag, onSelect },
) {
  const moveThumb = (point) => {
    'worklet';
    pointerAngle.set(getPointerAngle(point, pointerAngle.get()));
    thumbAngle.set(clamp(pointerAngle.get(), minAngle, maxAngle));
    scheduleOnRN(onDrag, getTemperatureC(thumbAngle.get()));
  };

  const endDrag = (_event, isCompleted) => {
    'worklet';
    if (isCompleted) {
      scheduleOnRN(onSelect, getTemperatureC(thumbAngle.get()));
    }
    scheduleOnRN(onDrag, null);
  };

  // The thumb moves under the finger, so its drag is measured in window coordinates.
  const thumbGesture = Gesture.Pan()
    .enabled(isEnabled)
    .minDistance(THUMB_ACTIVATION_DISTANCE)
    .onBegin(({ absoluteX, absoluteY }) => {
      'worklet';
      const { x, y } = getPoint(thumbAngle.get(), RING_RADIUS);
      dialOrigin.set({ x: absoluteX - x, y: absoluteY - y });
      pointerAngle.set(thumbAngle.get());
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      'worklet';
      moveThumb({ x: absoluteX - dialOrigin.get().x, y: absoluteY - dialOrigin.get().y });
    })
    .onEnd(endDrag);

  const ringPan = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX([-RING_ACTIVATION_DISTANCE, RING_ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onTouchesDown(failOutsideRing)
    .onBegin((event) => {
      'worklet';
      pointerAngle.set(getPointerAngle(event, 0));
    })
    .onUpdate(moveThumb)
    .onEnd(endDrag);

  const ringTap = Gesture.Tap()
    .enabled(isEnabled)
    .maxDistance(SCROLL_DISTANCE)
    .onTouchesDown(failOutsideRing)
    .onStart((event) => {
      'worklet';
      scheduleOnRN(onSelect, getTemperatureC(clamp(getPointerAngle(event, 0), minAngle, maxAngle)));
    });

  return { thumbGesture, ringGesture: Gesture.Race(ringPan, ringTap) };
}
