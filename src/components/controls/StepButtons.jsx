import { selectionAsync } from 'expo-haptics';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme.js';
import IconButton from '../IconButton.jsx';

/**
 * − and + around `children`. `getSteppedValue(stepCount)` returns the value after a step of −1 or
 * +1; a button whose step leaves `value` unchanged is disabled. A screen reader speaks the new
 * value through `formatValue`.
 */
export default function StepButtons({
  value,
  getSteppedValue,
  formatValue,
  decreaseLabel,
  increaseLabel,
  size,
  disabled = false,
  onChange,
  style,
  children,
}) {
  function getButtonProps(stepCount) {
    const steppedValue = getSteppedValue(stepCount);
    return {
      variant: 'raised',
      size,
      disabled: disabled || steppedValue === value,
      onPress: () => {
        selectionAsync();
        AccessibilityInfo.announceForAccessibility(formatValue(steppedValue));
        onChange(steppedValue);
      },
    };
  }

  return (
    <View style={[styles.row, style]}>
      <IconButton icon="minus" label={decreaseLabel} {...getButtonProps(-1)} />
      {children}
      <IconButton icon="plus" label={increaseLabel} {...getButtonProps(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
});
