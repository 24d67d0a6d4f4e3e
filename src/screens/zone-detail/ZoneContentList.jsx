import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import DeviceRow from '../../components/devices/DeviceRow.jsx';
import LiveDevice from '../../components/devices/LiveDevice.jsx';
import NoProducts from '../../components/devices/NoProducts.jsx';
import CardSegment from '../../components/lists/CardSegment.jsx';
import LiveList from '../../components/lists/LiveList.jsx';
import SectionLabel from '../../components/lists/SectionLabel.jsx';
import ZoneRow from '../../components/zones/ZoneRow.jsx';
import { useDevices } from '../../hooks/useDevices.js';
import { useZoneScheduleStatuses } from '../../hooks/useSchedule.js';
import { useZones } from '../../hooks/useZones.js';
import { buildContentRows } from './contentRows.js';

/** Lists the sub-zones and products of `zone` below `header`. */
export default function ZoneContentList({ zone, header }) {
  const { id: zoneId, installationId } = zone;
  const scheduleStatuses = useZoneScheduleStatuses(installationId);
  const { data: zones = [] } = useZones(installationId);
  const { data: rows } = useDevices(installationId, (devices) =>
    buildContentRows(zoneId, zones, devices),
  );

  return (
    <LiveList
      data={rows}
      renderItem={({ item }) => (
        <ContentRow row={item} scheduleStatus={scheduleStatuses.get(item.key)} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={rows && <NoProducts scope={{ installationId, zoneId }} />}
    />
  );
}

function ContentRow({ row, scheduleStatus }) {
  const { t } = useTranslation();

  if (row.type === 'zoneHeading') {
    return (
      <SectionLabel style={styles.heading}>
        {t('zoneDetail.subZoneCount', { count: row.count })}
      </SectionLabel>
    );
  }
  if (row.type === 'deviceHeading') {
    return (
      <SectionLabel style={styles.heading}>
        {t('common.productCount', { count: row.count })}
      </SectionLabel>
    );
  }
  return (
    <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
      {row.type === 'zone' ? (
        <ZoneRow zone={row.zone} scheduleStatus={scheduleStatus} />
      ) : (
        <LiveDevice deviceId={row.key}>
          {(device) => <DeviceRow device={device} locationName={row.locationName} />}
        </LiveDevice>
      )}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: 10 },
});
