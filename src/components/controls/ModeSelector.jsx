import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  colors,
  fonts,
  fontScales,
  modeColors,
  modeIcons,
  opacities,
  radii,
  spacing,
} from '../../theme.js';
import AppText from '../AppText.jsx';
import Icon from '../Icon.jsx';
import Touchable from '../Touchable.jsx';
import { useIsLargeText } from '../useIsLargeText.js';

const ALL_MODES = ['comfort', 'eco', 'antifrost', 'off', 'auto'];

/**
 * `inset` is for a selector inside a card. `onChange` also fires for the selected mode, because a
 * zone's mode can be sent again to the devices that differ from it.
 */
export default function ModeSelector({
  modes = ALL_MODES,
  value,
  onChange,
  disabled = false,
  inset = false,
}) {
  const { t } = useTranslation();

  function handleSelect(mode) {
    selectionAsync();
    onChange(mode);
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('thermostat.mode')}
      style={[styles.row, inset && styles.insetRow, disabled && styles.disabled]}
    >
      {modes.map((mode) => (
        <ModeOption
          key={mode}
          mode={mode}
          label={t(`modes.${mode}`)}
          isSelected={mode === value}
          disabled={disabled}
          inset={inset}
          onPress={() => handleSelect(mode)}
        />
      ))}
    </View>
  );
}

function ModeOption({ mode, label, isSelected, disabled, inset, onPress }) {
  const isLargeText = useIsLargeText();
  const color = disabled ? colors.textSecondary : modeColors[mode];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.option, inset && styles.insetOption, isSelected && { backgroundColor: color }]}
    >
      <Icon name={modeIcons[mode]} color={isSelected ? colors.textOnColor : color} />
      <AppText
        variant="label"
        color={isSelected ? colors.textOnColor : colors.textSecondary}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={fontScales.compact}
        style={[styles.label, isLargeText && styles.largeLabel, isSelected && styles.selectedLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  insetRow: { gap: 5, marginHorizontal: -spacing.tiny },
  disabled: { opacity: opacities.disabled },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 58,
    paddingVertical: spacing.small,
    borderRadius: radii.option,
    backgroundColor: colors.surface,
  },
  insetOption: { backgroundColor: colors.background },
  label: { letterSpacing: -0.25 },
  largeLabel: { paddingHorizontal: spacing.tiny },
  selectedLabel: { fontFamily: fonts.bold },
});
