import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../components/dialogs/ConfirmDialog.jsx';
import PasswordField from '../../components/fields/PasswordField.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import { useDeleteAccount } from '../../hooks/useAccount.js';
import { useMutationForm } from '../../hooks/useMutationForm.js';

export default function DeleteDataRow() {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <ListRow
        danger
        icon="trash-can-outline"
        title={t('deleteData.title')}
        subtitle={t('deleteData.hint')}
        onPress={() => setIsDialogVisible(true)}
      />
      {isDialogVisible && <DeleteDataDialog onDismiss={() => setIsDialogVisible(false)} />}
    </>
  );
}

/** Mounted only while it is visible, so that dismissing it discards the typed password. */
function DeleteDataDialog({ onDismiss }) {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccount();
  const { control, submitForm, errorMessage } = useMutationForm(deleteAccount, {
    defaultValues: { password: '' },
    fieldsByErrorCode: { incorrect_password: 'password' },
  });

  return (
    <ConfirmDialog
      visible
      danger
      title={t('deleteData.confirmTitle')}
      message={t('deleteData.confirmMessage')}
      confirmLabel={t('common.delete')}
      loading={deleteAccount.isPending}
      error={errorMessage}
      onConfirm={submitForm}
      onDismiss={onDismiss}
    >
      <PasswordField control={control} />
    </ConfirmDialog>
  );
}
