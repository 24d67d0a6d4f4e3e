import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Icon from '../../components/Icon.jsx';
import { useFormatters } from '../../hooks/useFormatters.js';
import { colors, opacities, sizes, spacing } from '../../theme.js';

const STEP_PCT = 5;

export default function BrightnessSlider({ brightnessPct, disabled, onChange }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();

  function handleValueChange(value) {
    // iOS reports every movement of the finger, also within one step.
    if (value !== brightnessPct) {
      onChange(value);
    }
  }

  return (
    <View aria-disabled={disabled} style={[styles.row, disabled && styles.disabled]}>
      <Icon name="brightness-6" color={colors.textSecondary} />
      <Slider
        accessibilityLabel={t('deviceDetail.brightness')}
        aria-valuetext={formatPercent(brightnessPct)}
        value={brightnessPct}
        maximumValue={100}
        step={STEP_PCT}
        disabled={disabled}
        tapToSeek
        minimumTrackTintColor={disabled ? colors.textSecondary : colors.accent}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.thumb}
        onValueChange={handleValueChange}
        style={styles.slider}
      />
      <AppText variant="link" aria-hidden style={styles.value}>
        {formatPercent(brightnessPct)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: 6,
  },
  disabled: { opacity: opacities.disabled },
  slider: { flex: 1, height: sizes.touchTarget, marginLeft: spacing.tiny },
  value: { minWidth: 42, textAlign: 'right' },
});
