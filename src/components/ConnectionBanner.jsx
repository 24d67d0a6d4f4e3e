import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConnectionState } from '../hooks/useConnectionState.js';
import { useDevices } from '../hooks/useDevices.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { useNow } from '../hooks/useNow.js';
import Banner from './Banner.jsx';

function StaleDataBanner({ status, queuedCount, updatedAt, hint, onOpenQueue }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const now = useNow();
  const devicesQuery = useDevices();
  const dataUpdatedAt = updatedAt || devicesQuery.dataUpdatedAt;
  const cause = status === 'offline' ? t('connection.offline') : t('connection.unreachable');

  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={
        dataUpdatedAt > 0
          ? t('connection.lastUpdated', {
              cause,
              time: formatDateTime(dataUpdatedAt, undefined, now),
            })
          : cause
      }
      message={
        queuedCount > 0
          ? t('connection.queued', { count: queuedCount })
          : (hint ?? t('connection.hint'))
      }
      onPress={queuedCount > 0 ? onOpenQueue : undefined}
    />
  );
}

/**
 * Says when the data on screen is not live, and leads to the queued and failed commands.
 * `updatedAt` (epoch milliseconds) defaults to the age of the device list. A screen whose changes
 * are not queued passes its own `hint`.
 */
export default function ConnectionBanner({ updatedAt, hint }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, isStale, queuedCount, failedCount, hasUnconfirmedCommand } = useConnectionState();
  const handleOpenQueue = () => navigation.navigate('PendingCommands');

  return (
    <>
      {isStale && (
        <StaleDataBanner
          status={status}
          queuedCount={queuedCount}
          updatedAt={updatedAt}
          hint={hint}
          onOpenQueue={handleOpenQueue}
        />
      )}
      {failedCount > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t(hasUnconfirmedCommand ? 'connection.unconfirmed' : 'connection.failed', {
            count: failedCount,
          })}
          message={t('connection.failedHint')}
          onPress={handleOpenQueue}
        />
      )}
    </>
  );
}
