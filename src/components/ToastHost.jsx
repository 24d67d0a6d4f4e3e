import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useErrorMessage } from '../hooks/useErrorMessage.js';
import { dismissToast, useToastStore } from '../stores/toast.js';
import { colors, radii, sizes, spacing } from '../theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import KeyboardSafeView from './KeyboardSafeView.jsx';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

/** Clears the tab bar, and the footer button of a screen without tabs. */
const BOTTOM_OFFSET = 80;

/** Stays mounted without a toast, because KeyboardSafeView misses a keyboard that is already open. */
export default function ToastHost() {
  const { toast, toastCount } = useToastStore();

  return (
    <KeyboardSafeView style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.overlay}>{toast && <Toast key={toastCount} toast={toast} />}</View>
    </KeyboardSafeView>
  );
}

function Toast({ toast }) {
  const getErrorMessage = useErrorMessage();
  const message = toast.error ? getErrorMessage(toast.error) : toast.message;
  useAnnouncement(message);

  return (
    <Snackbar
      visible
      duration={toast.error ? ERROR_DURATION_MS : SUCCESS_DURATION_MS}
      onDismiss={dismissToast}
      pointerEvents="none"
      accessibilityLiveRegion="none"
      wrapperStyle={styles.wrapper}
      style={[styles.snackbar, toast.error && styles.errorSnackbar]}
    >
      <View role="alert" style={styles.content}>
        <Icon
          name={toast.error ? 'alert-circle' : 'check-circle'}
          size={20}
          color={colors.background}
        />
        <AppText variant="body" color={colors.background} style={styles.message}>
          {message}
        </AppText>
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: 'none' },
  wrapper: { bottom: BOTTOM_OFFSET, alignSelf: 'center', maxWidth: sizes.contentWidth },
  snackbar: { marginHorizontal: spacing.gutter, borderRadius: radii.field },
  errorSnackbar: { backgroundColor: colors.danger },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  message: { flex: 1 },
});
