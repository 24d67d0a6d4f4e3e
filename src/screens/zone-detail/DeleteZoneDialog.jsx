import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../components/dialogs/ConfirmDialog.jsx';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useDeleteZone, useHasSubZones, useZoneSummary } from '../../hooks/useZones.js';

export default function DeleteZoneDialog({ zone, onDeleted, onDismiss }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { deviceCount } = useZoneSummary(zone);
  const deleteZone = useDeleteZone(zone.id);
  const hasSubZones = useHasSubZones(zone);

  return (
    <ConfirmDialog
      visible
      title={t('zoneDetail.deleteTitle', { name: zone.name })}
      message={
        hasSubZones
          ? t('errors.zone_has_sub_zones')
          : t('zoneDetail.deleteMessage', { count: deviceCount })
      }
      confirmLabel={t('common.delete')}
      danger
      disabled={hasSubZones}
      loading={deleteZone.isPending}
      error={deleteZone.error && getErrorMessage(deleteZone.error)}
      onConfirm={() => deleteZone.mutate(undefined, { onSuccess: onDeleted })}
      onDismiss={onDismiss}
    />
  );
}
