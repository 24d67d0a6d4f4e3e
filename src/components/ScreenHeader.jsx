import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../theme.js';
import AppText from './AppText.jsx';
import IconButton from './IconButton.jsx';

export default function ScreenHeader({
  title,
  subtitle,
  largeTitle,
  onBack,
  onClose,
  actions,
  style,
}) {
  const { t } = useTranslation();

  return (
    <View style={[styles.header, style]}>
      {onBack && <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />}
      {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
      <View style={[styles.titles, !onBack && !onClose && styles.indented]}>
        {Boolean(title) && (
          <AppText
            role="heading"
            variant={largeTitle ? 'title' : 'heading'}
            numberOfLines={largeTitle ? 1 : 2}
            adjustsFontSizeToFit={largeTitle}
          >
            {title}
          </AppText>
        )}
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" color={colors.textSecondary} numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.gap,
  },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  indented: { paddingLeft: spacing.small },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
});
