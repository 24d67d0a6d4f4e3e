import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import NameField from '../../components/NameField.jsx';
import { useMutationForm } from '../../hooks/useMutationForm.js';
import { useCreateZone } from '../../hooks/useZones.js';

export default function NewZoneDialog({ installationId, onCreated, onDismiss }) {
  const { t } = useTranslation();
  const mutation = useCreateZone();
  const { control, submitForm, errorMessage } = useMutationForm(mutation, {
    defaultValues: { installationId, parentZoneId: null, name: '' },
    fieldsByErrorCode: { zone_name_taken: 'name' },
    onSuccess: onCreated,
  });

  return (
    <ConfirmDialog
      visible
      title={t('pairing.finish.newZone')}
      confirmLabel={t('common.save')}
      loading={mutation.isPending}
      error={errorMessage}
      onConfirm={submitForm}
      onDismiss={onDismiss}
    >
      <NameField control={control} autoFocus onSubmitEditing={submitForm} />
    </ConfirmDialog>
  );
}
