import { useTranslation } from 'react-i18next';

import { useCreateZone } from '../../hooks/useZones.js';
import ConfirmDialog from '../dialogs/ConfirmDialog.jsx';
import NameField from '../fields/NameField.jsx';
import ParentZoneField from './ParentZoneField.jsx';
import { useZoneForm } from './useZoneForm.js';

/** Open while mounted. The optional `onSaved` receives the new zone. */
export default function NewZoneDialog({ installationId, parentZoneId = null, onSaved, onDismiss }) {
  const { t } = useTranslation();
  const { control, dialogProps } = useZoneForm(useCreateZone(), {
    defaultValues: { installationId, name: '', parentZoneId },
    onSaved,
    onDismiss,
  });

  return (
    <ConfirmDialog title={t('zoneForm.new')} confirmLabel={t('zoneForm.add')} {...dialogProps}>
      <NameField control={control} autoFocus onSubmitEditing={dialogProps.onConfirm} />
      <ParentZoneField control={control} installationId={installationId} />
    </ConfirmDialog>
  );
}
