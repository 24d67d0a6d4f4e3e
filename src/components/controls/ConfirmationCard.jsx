import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { summarizeConfirmations } from '../../helpers/deviceSummary.js';
import { useControl } from '../../hooks/useControl.js';
import { useScopedDevices } from '../../hooks/useDevices.js';
import { colors } from '../../theme.js';
import ListRow from '../lists/ListRow.jsx';
import RowGroup from '../lists/RowGroup.jsx';

const STATE_ICONS = {
  inProgress: { icon: 'dots-horizontal', iconColor: colors.accent },
  deferred: { icon: 'clock-outline', iconColor: colors.warning },
  complete: { icon: 'check-all', iconColor: colors.success },
};

function getProgressState({ waitingCount, offlineCount }, { isQueued, isPending }) {
  if (isQueued) {
    return 'deferred';
  }
  if (isPending || waitingCount > 0) {
    return 'inProgress';
  }
  return offlineCount > 0 ? 'deferred' : 'complete';
}

function describeProgress(t, { deviceCount, confirmedCount, waitingCount, offlineCount }, control) {
  if (control.isPending) {
    return {
      title: control.isQueued ? t('confirmation.waitingForConnection') : t('confirmation.sending'),
      subtitle: t('common.productCount', { count: deviceCount }),
    };
  }
  const details = [
    waitingCount > 0 && t('confirmation.waiting', { count: waitingCount }),
    offlineCount > 0 && t('confirmation.offline', { count: offlineCount }),
  ].filter(Boolean);
  return {
    title: t('confirmation.progress', { confirmedCount, deviceCount }),
    subtitle: details.length > 0 ? details.join(' · ') : t('confirmation.complete'),
  };
}

/**
 * Shows how many devices of an installation, or of its zone `zoneId`, have confirmed their
 * changes, and opens those that have not.
 */
export default function ConfirmationCard({ installationId, zoneId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scope = { installationId, zoneId };
  const { data: progress } = useScopedDevices(scope, summarizeConfirmations);
  const target = {
    targetType: zoneId ? 'zone' : 'installation',
    targetId: zoneId ?? installationId,
  };
  const { isPending, isQueued } = useControl(target);
  // Deferred, so that the frame after a tap renders only the new temperature.
  const control = { isPending: useDeferredValue(isPending), isQueued: useDeferredValue(isQueued) };

  if (!progress || progress.deviceCount === 0) {
    return null;
  }

  const hasUnconfirmedDevices = progress.confirmedCount < progress.deviceCount;
  const handlePress = () => navigation.navigate('DeviceList', { ...scope, filter: 'unconfirmed' });

  return (
    <RowGroup>
      <ListRow
        {...STATE_ICONS[getProgressState(progress, control)]}
        {...describeProgress(t, progress, control)}
        onPress={hasUnconfirmedDevices ? handlePress : undefined}
      />
    </RowGroup>
  );
}
