import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters.js';
import { spacing } from '../../theme.js';
import AppText from '../AppText.jsx';
import { useIsLargeText } from '../useIsLargeText.js';

/** The `value` of a ListRow: `icons`, then `temperatureC`, with `children` below them. */
export default function RowReading({ icons, temperatureC, color, children }) {
  const { formatDegrees } = useFormatters();
  const isLargeText = useIsLargeText();

  return (
    <View style={isLargeText ? styles.row : styles.column}>
      <View style={styles.temperature}>
        {icons}
        <AppText variant="reading" color={color}>
          {formatDegrees(temperatureC)}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', gap: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.small },
  temperature: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});
