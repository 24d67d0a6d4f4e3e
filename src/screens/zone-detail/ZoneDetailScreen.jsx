import { useTranslation } from 'react-i18next';

import RowsSkeleton from '../../components/lists/RowsSkeleton.jsx';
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
  const { t } = useTranslation();
  const zoneQuery = useZone(zoneId);
  const deviceCountQuery = useDeviceCount();
  // Without the devices, the zone would appear to be empty.
  const query = deviceCountQuery.data === undefined ? deviceCountQuery : zoneQuery;
  const zone = query.data;

  return (
    <Screen
      title={zone?.name ?? t('zoneDetail.title')}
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
      <RowsSkeleton rowCount={1} />
      <Skeleton height={90} />
      <RowsSkeleton rowCount={2} />
    </>
  );
}
