import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText.jsx';
import { useConnectionState } from '../../hooks/useConnectionState.js';
import { useZone } from '../../hooks/useZones.js';
import { colors } from '../../theme.js';

export default function DeviceSubtitle({ device }) {
  const { t } = useTranslation();
  const { data: zone } = useZone(device.zoneId);
  // Without a connection, the last known presence may no longer be true.
  const { isStale } = useConnectionState();

  return (
    <AppText variant="caption" color={colors.textSecondary}>
      {device.zoneId ? zone?.name : t('common.unassigned')}
      {device.online && !isStale && (
        <StateLabel label={t('common.online')} color={colors.success} />
      )}
      {!device.online && <StateLabel label={t('common.offline')} color={colors.danger} />}
      {device.individual && <StateLabel label={t('common.individual')} color={colors.info} />}
      {device.lock && <StateLabel label={t('deviceDetail.locked')} color={colors.textSecondary} />}
    </AppText>
  );
}

function StateLabel({ label, color }) {
  return (
    <>
      {' · '}
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </>
  );
}
