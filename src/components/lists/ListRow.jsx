import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, opacities, sizes, spacing } from '../../theme.js';
import AppText from '../AppText.jsx';
import Icon from '../Icon.jsx';
import IconTile from '../IconTile.jsx';
import Touchable from '../Touchable.jsx';
import { useIsLargeText } from '../useIsLargeText.js';

/**
 * A pressable row ends in a chevron unless `trailing` is given; `null` shows nothing. `subtitle` and
 * `value` are strings or elements. With large text `value` is below the title, and `icon` is omitted.
 */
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
  const isLargeText = useIsLargeText();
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
      {icon && !isLargeText && <IconTile icon={icon} color={danger ? colors.danger : iconColor} />}
      <View style={styles.texts}>
        <AppText variant="row" color={danger ? colors.danger : colors.text}>
          {title}
        </AppText>
        <RowDetail variant="caption" content={subtitle} />
        {isLargeText && <RowDetail content={value} />}
      </View>
      {!isLargeText && <RowDetail content={value} style={styles.inlineValue} />}
      {trailing}
      {hasChevron && (
        <Icon name="chevron-right" color={colors.textSecondary} style={styles.chevron} />
      )}
    </Container>
  );
}

function RowDetail({ content, ...textProps }) {
  if (!content) {
    return null;
  }
  if (isValidElement(content)) {
    return content;
  }
  return (
    <AppText color={colors.textSecondary} {...textProps}>
      {content}
    </AppText>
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
  texts: { flex: 1, alignItems: 'flex-start' },
  inlineValue: { maxWidth: '50%', textAlign: 'right' },
  chevron: { marginLeft: -spacing.small },
});
