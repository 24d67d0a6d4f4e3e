import { StyleSheet, View } from 'react-native';

import { groupIntoBlocks } from '../../helpers/schedule.js';
import { applyOpacity, colors, modeIcons, slotColors } from '../../theme.js';
import Icon from '../Icon.jsx';

const MIN_ICON_SLOT_COUNT = 8;
const ICON_COLOR = applyOpacity(colors.textOnColor, 0.75);

/** One day's 96 slots as a bar of coloured blocks. */
export default function ScheduleBar({ daySlots, style }) {
  return (
    <View aria-hidden style={[styles.bar, style]}>
      {groupIntoBlocks(daySlots).map(({ mode, startIndex, endIndex }) => (
        <View
          key={startIndex}
          style={[styles.block, { flex: endIndex - startIndex, backgroundColor: slotColors[mode] }]}
        >
          {startIndex > 0 && <View style={styles.separator} />}
          {endIndex - startIndex >= MIN_ICON_SLOT_COUNT && (
            <Icon
              name={modeIcons[mode]}
              size={14}
              color={mode === 'off' ? colors.text : ICON_COLOR}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 20, borderRadius: 7, overflow: 'hidden' },
  block: { alignItems: 'center', justifyContent: 'center' },
  separator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    backgroundColor: colors.surface,
  },
});
