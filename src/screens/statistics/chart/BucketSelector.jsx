import clamp from 'lodash/clamp.js';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 8;

/**
 * Covers the chart with one invisible column for each of `labels`, for taps and screen readers.
 * A month's columns are narrower than a finger, so a horizontal drag moves the selection too.
 */
export default function BucketSelector({ labels, width, selectedIndex, onSelect }) {
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) =>
      onSelect(clamp(Math.floor((x / width) * labels.length), 0, labels.length - 1)),
    );

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View role="radiogroup" style={[StyleSheet.absoluteFill, styles.columns]}>
        {labels.map((label, index) => (
          <Pressable
            key={index}
            role="radio"
            aria-label={label}
            aria-checked={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={styles.column}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
