import range from 'lodash/range.js';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import AppText from '../../components/AppText.jsx';
import Icon from '../../components/Icon.jsx';
import { SLOTS_PER_HOUR } from '../../helpers/schedule.js';
import { formatTwoDigits } from '../../helpers/scheduleEditing.js';
import { colors, fontScales, modeColors, modeIcons, slotColors } from '../../theme.js';
import {
  CELL_HEIGHT,
  CELL_RADIUS,
  getSelectedRange,
  HOURS_PER_ROW,
  LABEL_HEIGHT,
  ROW_COUNT,
  SLOTS_PER_ROW,
} from './gridGeometry.js';
import RangeTooltip from './RangeTooltip.jsx';
import { usePaintGesture } from './usePaintGesture.js';

const HOUR_GAP = 3;

/** One day in four rows of six hours. `onPaint` receives the range that a drag or tap selects. */
export default function DayGrid({ label, daySlots, paintMode, onPaint }) {
  const { gesture, selection, handleLayout } = usePaintGesture(onPaint);

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} style={styles.grid} onLayout={handleLayout}>
        {range(ROW_COUNT).map((rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {range(rowIndex * HOURS_PER_ROW, (rowIndex + 1) * HOURS_PER_ROW).map((hour) => (
              <HourCell key={hour} hour={hour} daySlots={daySlots} />
            ))}
            <RowSelection rowIndex={rowIndex} selection={selection} color={slotColors[paintMode]} />
          </View>
        ))}
        <RangeTooltip selection={selection} />
      </View>
    </GestureDetector>
  );
}

function HourCell({ hour, daySlots }) {
  const slotIndexes = range(hour * SLOTS_PER_HOUR, (hour + 1) * SLOTS_PER_HOUR);
  const blockStartIndex = slotIndexes.find((index) => daySlots[index] !== daySlots[index - 1]);
  const startingMode = daySlots[blockStartIndex];

  return (
    <View style={styles.hour}>
      <View style={styles.hourLabel}>
        <AppText
          variant="label"
          color={colors.textSecondary}
          maxFontSizeMultiplier={fontScales.compact}
        >
          {formatTwoDigits(hour)}
        </AppText>
        {startingMode && (
          <Icon name={modeIcons[startingMode]} size={13} color={modeColors[startingMode]} />
        )}
      </View>
      <View style={styles.slots}>
        {slotIndexes.map((index) => (
          <View
            key={index}
            style={[styles.slot, { backgroundColor: slotColors[daySlots[index]] }]}
          />
        ))}
      </View>
    </View>
  );
}

function RowSelection({ rowIndex, selection, color }) {
  const { anchorIndex, cursorIndex, opacity, gridWidth } = selection;
  const rowStartIndex = rowIndex * SLOTS_PER_ROW;

  const animatedStyle = useAnimatedStyle(() => {
    const { startIndex, endIndex } = getSelectedRange(anchorIndex.get(), cursorIndex.get());
    const startColumn = Math.max(0, startIndex - rowStartIndex);
    const columnCount = Math.min(SLOTS_PER_ROW, endIndex - rowStartIndex) - startColumn;
    const slotWidth = gridWidth.get() / SLOTS_PER_ROW;
    return columnCount > 0
      ? { opacity: opacity.get(), left: startColumn * slotWidth, width: columnCount * slotWidth }
      : { opacity: 0, left: 0, width: 0 };
  });

  return <Animated.View style={[styles.selection, { backgroundColor: color }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -HOUR_GAP / 2 },
  row: { flexDirection: 'row' },
  hour: { flex: 1, paddingHorizontal: HOUR_GAP / 2 },
  hourLabel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    height: LABEL_HEIGHT,
    paddingTop: 3,
  },
  slots: {
    flexDirection: 'row',
    gap: 1,
    height: CELL_HEIGHT,
    borderRadius: CELL_RADIUS,
    overflow: 'hidden',
  },
  slot: { flex: 1 },
  selection: {
    position: 'absolute',
    bottom: -2,
    height: CELL_HEIGHT + 4,
    borderWidth: 2,
    borderColor: colors.thumb,
    borderRadius: CELL_RADIUS,
    pointerEvents: 'none',
  },
});
