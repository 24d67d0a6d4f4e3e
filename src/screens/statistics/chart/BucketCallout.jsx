import clamp from 'lodash/clamp.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import { useIsLargeText } from '../../../components/useIsLargeText.js';
import { colors, fonts, spacing } from '../../../theme.js';

/** The selected bucket's figures, centred on `centerX` as far as `width` allows. */
export default function BucketCallout({ date, energy, temperature, centerX, width }) {
  const isLargeText = useIsLargeText();
  const [calloutWidth, setCalloutWidth] = useState(0);
  const translateX = clamp(centerX - calloutWidth / 2, 0, width - calloutWidth);

  return (
    <View
      aria-hidden
      onLayout={(event) => setCalloutWidth(event.nativeEvent.layout.width)}
      style={[styles.callout, isLargeText && styles.fullWidth, { transform: [{ translateX }] }]}
    >
      <AppText
        variant="caption"
        color={colors.textSecondary}
        style={isLargeText && styles.fullWidth}
      >
        {date}
      </AppText>
      <AppText variant="caption" style={styles.figure}>
        {energy}
      </AppText>
      {temperature && (
        <AppText variant="caption" color={colors.info} style={styles.figure}>
          {temperature}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'flex-start',
    columnGap: spacing.small,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.small,
  },
  fullWidth: { width: '100%' },
  figure: { fontFamily: fonts.bold },
});
