import { StyleSheet, View } from 'react-native';

import { colors, opacities, sizes, spacing } from '../../theme.js';
import AppText from '../AppText.jsx';
import Icon from '../Icon.jsx';
import IconTile from '../IconTile.jsx';
import Touchable from '../Touchable.jsx';

/** A pressable row ends in a chevron unless `trailing` is given; `null` shows nothing. */
export default function ListRow({
  icon,
  iconColor,
  leading,
  title,
  subtitle,
  value,
  trailing,
  onPress,
  danger = false,
  disabled = false,
  style,
  ...accessibilityProps
}) {
  const Container = onPress ? Touchable : View;
  const containerProps = onPress ? { onPress, disabled } : { 'aria-disabled': disabled };
  const hasChevron = Boolean(onPress) && trailing === undefined;

  return (
    <Container
      style={[styles.row, disabled && styles.disabled, style]}
      {...containerProps}
      {...accessibilityProps}
    >
      {leading}
      {icon && <IconTile icon={icon} color={danger ? colors.danger : iconColor} />}
      <View style={styles.texts}>
        <AppText variant="row" color={danger ? colors.danger : colors.text}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color={colors.textSecondary}>
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color={colors.textSecondary} numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && (
        <Icon name="chevron-right" color={colors.textSecondary} style={styles.chevron} />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: sizes.row,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
  },
  disabled: { opacity: opacities.disabled },
  texts: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
  chevron: { marginLeft: -spacing.small },
});
