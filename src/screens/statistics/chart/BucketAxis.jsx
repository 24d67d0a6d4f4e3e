import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import { colors, spacing, typography } from '../../../theme.js';

const LABEL_WIDTH = 44;

/** Centres each of `labels` below its bucket. A null label is skipped. */
export default function BucketAxis({ labels }) {
  return (
    <View aria-hidden style={styles.axis}>
      {labels.map(
        (label, index) =>
          label && (
            <AppText
              key={index}
              variant="fieldLabel"
              color={colors.textSecondary}
              allowFontScaling={false}
              style={[styles.label, { left: `${(100 * (index + 0.5)) / labels.length}%` }]}
            >
              {label}
            </AppText>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: typography.fieldLabel.lineHeight, marginTop: spacing.small },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  },
});
