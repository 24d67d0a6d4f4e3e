import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../components/dialogs/ConfirmDialog.jsx';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useDeleteZone, useZones, useZoneSummary } from '../../hooks/useZones.js';

export default function DeleteZoneDialog({ zone, onDeleted, onDismiss }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data: zones = [] } = useZones(zone.installationId);
  const { deviceCount } = useZoneSummary(zone);
  const { mutateAsync: deleteZone, isPending } = useDeleteZone(zone.id);
  const [error, setError] = useState(null);
  const hasSubZones = zones.some(({ parentZoneId }) => parentZoneId === zone.id);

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
      loading={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={() => deleteZone().then(onDeleted, setError)}
      onDismiss={onDismiss}
    />
  );
}
