import clamp from 'lodash/clamp.js';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 8;

/**
 * Covers the chart, and selects the bucket under a tap or a horizontal drag. Screen readers get
 * one invisible column for each of `labels`.
 */
export default function BucketSelector({ labels, width, onSelect }) {
  function handleTouch({ x }) {
    onSelect(clamp(Math.floor((x / width) * labels.length), 0, labels.length - 1));
  }

  const tapGesture = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(handleTouch);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(handleTouch);

  return (
    <GestureDetector gesture={Gesture.Race(tapGesture, dragGesture)} touchAction="pan-y">
      <View style={[StyleSheet.absoluteFill, styles.columns]}>
        {labels.map((label, index) => (
          <View key={index} accessible role="img" aria-label={label} style={styles.column} />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
