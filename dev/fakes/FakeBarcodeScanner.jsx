import { useState } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../src/components/AppText.jsx';
import Icon from '../../src/components/Icon.jsx';
import Touchable from '../../src/components/Touchable.jsx';
import { colors, radii, spacing } from '../../src/theme.js';

const SAMPLE_SERIAL = 'TP-R-7H2K9Q4M';

/**
 * Replaces the camera with a sample product label. A press scans it; a long press simulates a
 * denied camera permission.
 */
export default function FakeBarcodeScanner({ onScan, renderViewfinder, renderDenied }) {
  const [isDenied, setIsDenied] = useState(false);

  if (isDenied) {
    return renderDenied({ canAskAgain: true, requestPermission: () => setIsDenied(false) });
  }

  return renderViewfinder(
    <Touchable
      onLongPress={() => setIsDenied(true)}
      onPress={() => onScan(SAMPLE_SERIAL)}
      style={styles.label}
    >
      <Icon color={colors.tabBar} name="barcode" size={64} />
      <AppText color={colors.tabBar} variant="label">
        {SAMPLE_SERIAL}
      </AppText>
    </Touchable>,
  );
}

const styles = StyleSheet.create({
  label: {
    alignItems: 'center',
    backgroundColor: colors.text,
    borderRadius: radii.tile,
    paddingBottom: spacing.small,
    paddingHorizontal: spacing.large,
  },
});
