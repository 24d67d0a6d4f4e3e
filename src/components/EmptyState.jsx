import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../theme.js';
import AppText from './AppText.jsx';
import Button from './Button.jsx';
import IconIllustration from './illustrations/IconIllustration.jsx';

export default function EmptyState({
  icon,
  color = colors.accent,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  style,
}) {
  return (
    <View style={[styles.container, style]}>
      {icon && <IconIllustration icon={icon} color={color} />}
      <View style={styles.content}>
        <AppText role="heading" variant="headline" style={styles.text}>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color={colors.textSecondary} style={styles.text}>
            {message}
          </AppText>
        )}
        {Boolean(actionLabel) && (
          <Button label={actionLabel} icon={actionIcon} onPress={onAction} style={styles.action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingBottom: spacing.large,
  },
  content: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
  },
  text: { textAlign: 'center' },
  action: { marginTop: spacing.gutter, marginHorizontal: spacing.small },
});
