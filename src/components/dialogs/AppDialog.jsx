import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme.js';
import AppText from '../AppText.jsx';
import ButtonRow from '../ButtonRow.jsx';
import DialogOverlay from './DialogOverlay.jsx';

/**
 * A centred dialog. It is mounted only while `visible`, so the last one opened is on top.
 *
 * The children render in Paper's portal host: they cannot read a context that is provided below
 * PaperProvider, such as the screen's navigation. Set `scroll` to false for a virtualised list.
 */
export default function AppDialog({ visible, title, onDismiss, actions, scroll = true, children }) {
  if (!visible) {
    return null;
  }
  return (
    <DialogOverlay label={title} onDismiss={onDismiss}>
      <View style={styles.dialog}>
        <AppText role="heading" variant="headline" numberOfLines={3} style={styles.title}>
          {title}
        </AppText>
        {scroll ? (
          <ScrollView
            alwaysBounceVertical={false}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            style={styles.shrinkable}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.shrinkable]}>{children}</View>
        )}
        {actions && <ButtonRow style={styles.actions}>{actions}</ButtonRow>}
      </View>
    </DialogOverlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialogWidth,
    gap: 14,
    paddingVertical: spacing.dialog,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  title: { paddingHorizontal: spacing.large },
  content: { gap: spacing.gap, paddingHorizontal: spacing.dialog },
  shrinkable: { flexGrow: 0, flexShrink: 1 },
  actions: { marginTop: 6, marginHorizontal: spacing.dialog },
});
