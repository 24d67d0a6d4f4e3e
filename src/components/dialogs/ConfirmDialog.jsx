import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.jsx';
import Button from '../Button.jsx';
import FormError from '../fields/FormError.jsx';
import AppDialog from './AppDialog.jsx';

/** A confirmation or, with fields as `children`, a short form. */
export default function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger = false,
  loading = false,
  disabled = false,
  error,
  onConfirm,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();

  return (
    <AppDialog
      visible={visible}
      title={title}
      onDismiss={onDismiss}
      actions={
        <>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onDismiss()}
          />
          <Button
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            loading={loading}
            disabled={disabled}
            onPress={() => onConfirm()}
          />
        </>
      }
    >
      {Boolean(message) && (
        <AppText color={colors.textSecondary} style={styles.message}>
          {message}
        </AppText>
      )}
      {children}
      <FormError message={error} />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.tiny },
});
