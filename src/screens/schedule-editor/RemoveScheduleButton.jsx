import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../components/dialogs/ConfirmDialog.jsx';
import IconButton from '../../components/IconButton.jsx';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useDeleteSchedule } from '../../hooks/useSchedule.js';

export default function RemoveScheduleButton({ target, targetName, isRemovable, onRemoved }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const deleteMutation = useDeleteSchedule(target);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleOpen() {
    deleteMutation.reset();
    setIsConfirming(true);
  }

  function handleRemoved() {
    setIsConfirming(false);
    onRemoved();
  }

  return (
    <>
      {isRemovable && (
        <IconButton
          icon="trash-can-outline"
          label={t('schedule.remove.action')}
          onPress={handleOpen}
        />
      )}
      <ConfirmDialog
        visible={isConfirming}
        danger
        title={t('schedule.remove.title')}
        message={t('schedule.remove.message', { name: targetName })}
        confirmLabel={t('schedule.remove.confirm')}
        loading={deleteMutation.isPending}
        error={deleteMutation.error && getErrorMessage(deleteMutation.error)}
        onConfirm={() => deleteMutation.mutate(undefined, { onSuccess: handleRemoved })}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
