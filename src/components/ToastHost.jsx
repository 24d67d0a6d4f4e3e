import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useErrorMessage } from '../hooks/useErrorMessage.js';
import { dismissToast, useToastStore } from '../stores/toast.js';
import { colors, radii, sizes, spacing } from '../theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

/** Clears the tab bar, and the footer button of a screen without tabs. */
const BOTTOM_OFFSET = 80;

export default function ToastHost() {
  const { toast, toastCount } = useToastStore();
  const getErrorMessage = useErrorMessage();

  if (!toast) {
    return null;
  }

  return (
    <Snackbar
      key={toastCount}
      visible
      duration={toast.error ? ERROR_DURATION_MS : SUCCESS_DURATION_MS}
      onDismiss={dismissToast}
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
          {toast.error ? getErrorMessage(toast.error) : toast.message}
        </AppText>
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET, alignSelf: 'center', maxWidth: sizes.contentWidth },
  snackbar: { marginHorizontal: spacing.gutter, borderRadius: radii.field },
  errorSnackbar: { backgroundColor: colors.danger },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  message: { flex: 1 },
});
