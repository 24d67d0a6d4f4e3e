import QueryBoundary from '../../components/QueryBoundary.jsx';
import Screen from '../../components/Screen.jsx';
import Skeleton from '../../components/Skeleton.jsx';
import { useDeviceCount } from '../../hooks/useDevices.js';
import { useZone } from '../../hooks/useZones.js';
import ZoneContentList from './ZoneContentList.jsx';
import ZoneControls from './ZoneControls.jsx';
import ZoneMenu from './ZoneMenu.jsx';
import ZoneSubtitle from './ZoneSubtitle.jsx';

export default function ZoneDetailScreen({ navigation, route }) {
  const { zoneId } = route.params;
  const zoneQuery = useZone(zoneId);
  const deviceCountQuery = useDeviceCount();
  // Without the devices, the zone would appear to be empty.
  const query = deviceCountQuery.data === undefined ? deviceCountQuery : zoneQuery;
  const zone = query.data;

  return (
    <Screen
      title={zone?.name}
      subtitle={zone && <ZoneSubtitle zone={zone} />}
      actions={zone && <ZoneMenu zone={zone} />}
      onBack={navigation.goBack}
      scroll={false}
    >
      <QueryBoundary query={query} placeholder={<ZoneSkeleton />}>
        {() => <ZoneContentList zone={zone} header={<ZoneControls zone={zone} />} />}
      </QueryBoundary>
    </Screen>
  );
}

function ZoneSkeleton() {
  return (
    <>
      <Skeleton height={160} />
      <Skeleton height={60} />
      <Skeleton height={90} />
      <Skeleton height={120} />
      <Skeleton height={120} />
    </>
  );
}
