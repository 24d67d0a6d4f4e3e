import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../components/dialogs/ConfirmDialog.jsx';
import ParentZoneField from '../../components/zones/ParentZoneField.jsx';
import { useZoneForm } from '../../components/zones/useZoneForm.js';
import { useUpdateZone } from '../../hooks/useZones.js';

export default function MoveZoneDialog({ zone, onDismiss }) {
  const { t } = useTranslation();
  const mutation = useUpdateZone(zone.id);
  const defaultValues = { parentZoneId: zone.parentZoneId };
  const { control, dialogProps } = useZoneForm(mutation, { defaultValues, onDismiss });

  return (
    <ConfirmDialog
      title={t('zoneDetail.move')}
      message={t('zoneDetail.moveMessage')}
      confirmLabel={t('common.save')}
      {...dialogProps}
    >
      <ParentZoneField
        control={control}
        installationId={zone.installationId}
        movedZoneId={zone.id}
      />
    </ConfirmDialog>
  );
}
