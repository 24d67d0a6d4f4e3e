import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ConnectionBanner from '../../components/ConnectionBanner.jsx';
import DeviceOfflineBanner from '../../components/devices/DeviceOfflineBanner.jsx';
import QueryBoundary from '../../components/QueryBoundary.jsx';
import TodayScheduleCard from '../../components/schedule/TodayScheduleCard.jsx';
import Screen from '../../components/Screen.jsx';
import { useDeviceControl } from '../../hooks/useDeviceControl.js';
import { useDevice } from '../../hooks/useDevices.js';
import { useIsWideLayout } from '../../hooks/useIsWideLayout.js';
import { useRefresh } from '../../hooks/useRecords.js';
import DeviceBoostButton from './DeviceBoostButton.jsx';
import DeviceColumns from './DeviceColumns.jsx';
import DeviceLinks from './DeviceLinks.jsx';
import DeviceReadings from './DeviceReadings.jsx';
import DeviceScreenCard from './DeviceScreenCard.jsx';
import DeviceSkeleton from './DeviceSkeleton.jsx';
import DeviceSubtitle from './DeviceSubtitle.jsx';
import DeviceThermostat from './DeviceThermostat.jsx';
import IndividualBanner from './IndividualBanner.jsx';
import TargetBanners from './TargetBanners.jsx';
import UnassignedBanner from './UnassignedBanner.jsx';

export default function DeviceDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const deviceQuery = useDevice(route.params.deviceId);
  const isWide = useIsWideLayout();
  const refresh = useRefresh();
  const device = deviceQuery.data;

  return (
    <Screen
      title={device?.name ?? t('deviceDetail.title')}
      subtitle={device && <DeviceSubtitle device={device} />}
      actions={device?.online && <DeviceBoostButton device={device} />}
      wide={isWide}
      onBack={() => navigation.goBack()}
      onRefresh={refresh}
    >
      <ConnectionBanner />
      <QueryBoundary query={deviceQuery} placeholder={<DeviceSkeleton />}>
        {(loadedDevice) => <DeviceControls device={loadedDevice} />}
      </QueryBoundary>
    </Screen>
  );
}

function DeviceControls({ device }) {
  const navigation = useNavigation();
  const { target, schedule } = useDeviceControl(device);

  // The banners that a tap can show or hide are below the dial, so that − and + never move.
  return (
    <>
      <DeviceOfflineBanner device={device} />
      <DeviceColumns
        primary={
          <>
            <DeviceThermostat device={device} />
            <TargetBanners device={device} />
            <DeviceReadings device={device} />
          </>
        }
      >
        {device.individual && <IndividualBanner device={device} />}
        {!device.zoneId && <UnassignedBanner device={device} />}
        {device.online && device.installationId && (
          <TodayScheduleCard
            status={schedule}
            mode={device.mode}
            onPress={() => navigation.navigate('ScheduleEditor', target)}
          />
        )}
        <DeviceScreenCard device={device} />
        <DeviceLinks target={target} />
      </DeviceColumns>
    </>
  );
}
