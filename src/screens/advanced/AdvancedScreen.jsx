import { useTranslation } from 'react-i18next';

import ConnectionBanner from '../../components/ConnectionBanner.jsx';
import QueuedBadge from '../../components/controls/QueuedBadge.jsx';
import DeviceOfflineBanner from '../../components/devices/DeviceOfflineBanner.jsx';
import RowsSkeleton from '../../components/lists/RowsSkeleton.jsx';
import QueryBoundary from '../../components/QueryBoundary.jsx';
import Screen from '../../components/Screen.jsx';
import Skeleton from '../../components/Skeleton.jsx';
import { useControl } from '../../hooks/useControl.js';
import { useDevice } from '../../hooks/useDevices.js';
import DeviceFacts from './DeviceFacts.jsx';
import DeviceSetupRows from './DeviceSetupRows.jsx';
import FunctionSwitches from './FunctionSwitches.jsx';
import RemoveDeviceRow from './RemoveDeviceRow.jsx';
import ScreenColorCard from './ScreenColorCard.jsx';

export default function AdvancedScreen({ navigation, route }) {
  const { deviceId } = route.params;
  const { t } = useTranslation();
  const deviceQuery = useDevice(deviceId);
  const { isQueued } = useControl({ targetType: 'device', targetId: deviceId });

  return (
    <Screen
      title={t('advanced.title')}
      subtitle={deviceQuery.data?.name}
      actions={isQueued && <QueuedBadge />}
      onBack={() => navigation.goBack()}
    >
      <ConnectionBanner />
      <QueryBoundary query={deviceQuery} placeholder={<AdvancedSkeleton />}>
        {(device) => (
          <>
            <DeviceOfflineBanner device={device} />
            <ScreenColorCard device={device} />
            <FunctionSwitches device={device} />
            <DeviceSetupRows device={device} />
            <DeviceFacts device={device} />
            <RemoveDeviceRow device={device} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function AdvancedSkeleton() {
  return (
    <>
      <Skeleton height={282} />
      <RowsSkeleton rowCount={5} />
    </>
  );
}
