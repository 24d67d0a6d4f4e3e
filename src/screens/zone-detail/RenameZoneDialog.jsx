import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../components/dialogs/ConfirmDialog.jsx';
import NameField from '../../components/fields/NameField.jsx';
import { useZoneForm } from '../../components/zones/useZoneForm.js';
import { useUpdateZone } from '../../hooks/useZones.js';

export default function RenameZoneDialog({ zone, onDismiss }) {
  const { t } = useTranslation();
  const mutation = useUpdateZone(zone.id);
  const defaultValues = { name: zone.name };
  const { control, dialogProps } = useZoneForm(mutation, { defaultValues, onDismiss });

  return (
    <ConfirmDialog title={t('zoneDetail.rename')} confirmLabel={t('common.save')} {...dialogProps}>
      <NameField control={control} autoFocus onSubmitEditing={dialogProps.onConfirm} />
    </ConfirmDialog>
  );
}
