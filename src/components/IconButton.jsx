import { StyleSheet } from 'react-native';

import { colors, opacities, radii, sizes } from '../theme.js';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

const VARIANT_COLORS = {
  surface: { backgroundColor: colors.surface, color: colors.text },
  raised: { backgroundColor: colors.raised, color: colors.text },
  accent: { backgroundColor: colors.accent, color: colors.textOnColor },
  plain: { color: colors.textSecondary },
};

/** `label` is the button's accessible name. */
export default function IconButton({
  icon,
  label,
  variant = 'surface',
  size = sizes.touchTarget,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { backgroundColor, color } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor },
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  disabled: { opacity: opacities.disabled },
});
