import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ConfirmDialog from '../../components/dialogs/ConfirmDialog.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import RowGroup from '../../components/lists/RowGroup.jsx';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { spacing } from '../../theme.js';

export default function DeleteInstallationRow({ name, mutation }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleOpen() {
    mutation.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <RowGroup style={styles.group}>
        <ListRow
          danger
          icon="trash-can-outline"
          title={t('installationForm.delete')}
          subtitle={t('installationForm.deleteHint')}
          trailing={null}
          onPress={handleOpen}
        />
      </RowGroup>
      <ConfirmDialog
        visible={isConfirming && !mutation.isSuccess}
        title={t('installationForm.deleteTitle', { name })}
        message={t('installationForm.deleteMessage')}
        confirmLabel={t('common.delete')}
        danger
        loading={mutation.isPending}
        error={mutation.error && getErrorMessage(mutation.error)}
        onConfirm={mutation.mutate}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: spacing.gap },
});
