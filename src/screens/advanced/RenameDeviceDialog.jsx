import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../components/dialogs/ConfirmDialog.jsx';
import NameField from '../../components/fields/NameField.jsx';
import { useUpdateDevice } from '../../hooks/useDevices.js';
import { useMutationForm } from '../../hooks/useMutationForm.js';

export default function RenameDeviceDialog({ device, onDismiss }) {
  const { t } = useTranslation();
  const updateDevice = useUpdateDevice(device.id);
  const { control, submitForm, errorMessage } = useMutationForm(updateDevice, {
    defaultValues: { name: device.name },
    onSuccess: onDismiss,
  });

  return (
    <ConfirmDialog
      visible
      title={t('advanced.rename')}
      confirmLabel={t('common.save')}
      loading={updateDevice.isPending}
      error={errorMessage}
      onConfirm={submitForm}
      onDismiss={onDismiss}
    >
      <NameField control={control} autoFocus onSubmitEditing={submitForm} />
    </ConfirmDialog>
  );
}
