import { useEffect, useId, useLayoutEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { registerDialog } from '../../stores/dialogs.js';
import { colors, durations, spacing } from '../../theme.js';
import AccessibilityLayer from '../AccessibilityLayer.jsx';
import KeyboardSafeView from '../KeyboardSafeView.jsx';

/** Covers the app and centres `children` between the status bar and the keyboard. */
export default function DialogOverlay({ label, onDismiss, children }) {
  const dialogId = useId();
  const insets = useSafeAreaInsets();
  useHardwareBack(onDismiss);
  // Unlike a native modal, a view in a portal is not announced when it appears.
  useAnnouncement(label);
  useEffect(() => registerDialog(dialogId), [dialogId]);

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
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        entering={FadeIn.duration(durations.shortMs)}
        style={styles.scrim}
      >
        <AccessibilityLayer dialogId={dialogId}>
          <KeyboardSafeView>
            <View style={[styles.safeArea, { marginTop: insets.top, marginBottom: insets.bottom }]}>
              <Pressable
                testID="dialog-scrim"
                accessible={false}
                tabIndex={-1}
                onPress={handleScrimPress}
                style={StyleSheet.absoluteFill}
              />
              {children}
            </View>
          </KeyboardSafeView>
        </AccessibilityLayer>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  safeArea: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.gutter },
});
