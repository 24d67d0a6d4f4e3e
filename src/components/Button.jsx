import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';
import { useIsLargeText } from './useIsLargeText.js';

const VARIANT_COLORS = {
  primary: { backgroundColor: colors.accent, color: colors.textOnColor },
  secondary: { backgroundColor: colors.raised, color: colors.text },
  danger: { backgroundColor: colors.danger, color: colors.textOnColor },
  text: { color: colors.accent },
};

const DISABLED_COLORS = { backgroundColor: colors.raised, color: colors.textDisabled };

export default function Button({
  label,
  icon,
  variant = 'primary',
  loading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { backgroundColor, color } = disabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const isText = variant === 'text';
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, isText ? styles.textButton : { backgroundColor }, style]}
      {...touchableProps}
    >
      {icon && !isLargeText && (
        <Icon name={icon} size={20} color={color} style={loading && styles.hidden} />
      )}
      <AppText
        variant={isText ? 'link' : 'button'}
        color={color}
        style={[styles.label, loading && styles.hidden]}
      >
        {label}
      </AppText>
      {loading && <ActivityIndicator aria-hidden color={color} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    minHeight: sizes.button,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.tiny,
    borderRadius: radii.round,
  },
  textButton: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.small },
  label: { flexShrink: 1, textAlign: 'center' },
  // The label keeps its layout size while loading, so the button's width does not change.
  hidden: { opacity: 0 },
});
