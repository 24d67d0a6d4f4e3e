import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../components/dialogs/ConfirmDialog.jsx';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useDeleteSchedule } from '../../hooks/useSchedule.js';

export default function RemoveScheduleDialog({ target, targetName, onRemoved, onDismiss }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const deletion = useDeleteSchedule(target);

  return (
    <ConfirmDialog
      visible
      danger
      title={t('schedule.remove.title')}
      message={t('schedule.remove.message', { name: targetName })}
      confirmLabel={t('schedule.remove.confirm')}
      loading={deletion.isPending}
      error={deletion.error && getErrorMessage(deletion.error)}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: onRemoved })}
      onDismiss={onDismiss}
    />
  );
}
