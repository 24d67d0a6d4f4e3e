import { useLayoutEffect } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '../hooks/useHardwareBack.js';
import { colors, durations, radii, sizes, spacing } from '../theme.js';
import AppText from './AppText.jsx';
import ButtonRow from './ButtonRow.jsx';
import KeyboardSafeView from './KeyboardSafeView.jsx';

/**
 * A centred dialog. It is mounted only while `visible`, so the last one opened is on top.
 *
 * The children render in Paper's portal host: they cannot read a context that is provided below
 * PaperProvider, such as the screen's navigation. Set `scroll` to false for a virtualised list.
 */
export default function AppDialog({ visible, ...dialogProps }) {
  return visible ? <VisibleDialog {...dialogProps} /> : null;
}

function VisibleDialog({ title, onDismiss, actions, scroll = true, children }) {
  const insets = useSafeAreaInsets();
  useHardwareBack(onDismiss);

  // Runs before the portal mounts the children, so a field with autoFocus keeps its keyboard.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  // A tap outside first closes the keyboard, so that it does not discard the text being typed.
  function handleScrimPress() {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else {
      onDismiss();
    }
  }

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        entering={FadeIn.duration(durations.shortMs)}
        style={styles.scrim}
      >
        <KeyboardSafeView>
          <View style={[styles.safeArea, { marginTop: insets.top, marginBottom: insets.bottom }]}>
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={handleScrimPress}
              style={StyleSheet.absoluteFill}
            />
            <View style={styles.dialog}>
              <AppText role="heading" variant="headline" numberOfLines={3} style={styles.title}>
                {title}
              </AppText>
              {scroll ? (
                <ScrollView
                  alwaysBounceVertical={false}
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.content}
                >
                  {children}
                </ScrollView>
              ) : (
                <View style={[styles.content, styles.shrinkable]}>{children}</View>
              )}
              {actions && <ButtonRow style={styles.actions}>{actions}</ButtonRow>}
            </View>
          </View>
        </KeyboardSafeView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  safeArea: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.gutter },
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
  shrinkable: { flexShrink: 1 },
  actions: { marginTop: 6, marginHorizontal: spacing.dialog },
});
