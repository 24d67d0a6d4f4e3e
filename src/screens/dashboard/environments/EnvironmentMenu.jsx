import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../components/dialogs/ConfirmDialog.jsx';
import MenuDialog from '../../../components/dialogs/MenuDialog.jsx';
import IconButton from '../../../components/IconButton.jsx';
import { useDeleteEnvironment } from '../../../hooks/useEnvironments.js';
import { useErrorMessage } from '../../../hooks/useErrorMessage.js';

export default function EnvironmentMenu({ environment, style, onEdit }) {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <>
      <IconButton
        variant="plain"
        icon="dots-horizontal"
        label={t('environments.options', { name: environment.name })}
        style={style}
        onPress={() => setOpenDialog('menu')}
      />
      <MenuDialog
        visible={openDialog === 'menu'}
        title={environment.name}
        items={[
          { icon: 'pencil-outline', label: t('common.edit'), onPress: onEdit },
          {
            icon: 'trash-can-outline',
            label: t('common.delete'),
            danger: true,
            onPress: () => setOpenDialog('delete'),
          },
        ]}
        onDismiss={closeDialog}
      />
      {openDialog === 'delete' && (
        <DeleteDialog environment={environment} onDismiss={closeDialog} />
      )}
    </>
  );
}

function DeleteDialog({ environment, onDismiss }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const deleteMutation = useDeleteEnvironment(environment.id);

  return (
    <ConfirmDialog
      visible
      danger
      title={t('environments.delete.title', { name: environment.name })}
      message={t('environments.delete.message')}
      confirmLabel={t('common.delete')}
      loading={deleteMutation.isPending}
      error={deleteMutation.error && getErrorMessage(deleteMutation.error)}
      onConfirm={() => deleteMutation.mutate(undefined, { onSuccess: onDismiss })}
      onDismiss={onDismiss}
    />
  );
}
