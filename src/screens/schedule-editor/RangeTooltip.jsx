import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import AppText from '../../components/AppText.jsx';
import { formatSlotRange } from '../../helpers/scheduleEditing.js';
import { colors, fontScales, radii } from '../../theme.js';
import { getSelectedRange, ROW_HEIGHT, SLOTS_PER_ROW } from './gridGeometry.js';

const TOOLTIP_WIDTH = 128;
const TOOLTIP_HEIGHT = 34;

/** The times of the selection, above the finger. Only this component renders during a drag. */
export default function RangeTooltip({ selection }) {
  const { anchorIndex, cursorIndex, opacity, gridWidth } = selection;
  const [range, setRange] = useState(null);

  function handleRangeChange(selectedRange) {
    setRange(selectedRange);
    if (selectedRange) {
      selectionAsync();
    }
  }

  useAnimatedReaction(
    () => (opacity.get() > 0 ? getSelectedRange(anchorIndex.get(), cursorIndex.get()) : null),
    (current, previous) => {
      const hasStartChanged = current?.startIndex !== previous?.startIndex;
      const hasEndChanged = current?.endIndex !== previous?.endIndex;
      if (hasStartChanged || hasEndChanged) {
        scheduleOnRN(handleRangeChange, current);
      }
    },
  );

  const animatedStyle = useAnimatedStyle(() => {
    const rowIndex = Math.floor(cursorIndex.get() / SLOTS_PER_ROW);
    const cursorX = (((cursorIndex.get() % SLOTS_PER_ROW) + 0.5) / SLOTS_PER_ROW) * gridWidth.get();
    const translateX = clamp(cursorX - TOOLTIP_WIDTH / 2, 0, gridWidth.get() - TOOLTIP_WIDTH);
    return {
      opacity: opacity.get(),
      transform: [{ translateX }, { translateY: rowIndex * ROW_HEIGHT }],
    };
  });

  return (
    <Animated.View style={[styles.tooltip, animatedStyle]}>
      <AppText variant="link" color={colors.background} maxFontSizeMultiplier={fontScales.compact}>
        {range && formatSlotRange(range)}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    top: -TOOLTIP_HEIGHT,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: TOOLTIP_WIDTH,
    height: TOOLTIP_HEIGHT,
    borderRadius: radii.tile,
    backgroundColor: colors.text,
    boxShadow: `0 4px 14px ${colors.scrim}`,
    pointerEvents: 'none',
  },
});
