import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import DeviceRow from '../../components/devices/DeviceRow.jsx';
import LiveDevice from '../../components/devices/LiveDevice.jsx';
import NoProducts from '../../components/devices/NoProducts.jsx';
import CardSegment from '../../components/lists/CardSegment.jsx';
import LiveList from '../../components/lists/LiveList.jsx';
import SectionLabel from '../../components/lists/SectionLabel.jsx';
import { useZoneListData } from '../../components/zones/useZoneListData.js';
import ZoneRow from '../../components/zones/ZoneRow.jsx';
import { useDevices } from '../../hooks/useDevices.js';
import { buildContentRows } from './contentRows.js';

/** Lists the sub-zones and products of `zone` below `header`. */
export default function ZoneContentList({ zone, header }) {
  const { id: zoneId, installationId } = zone;
  const listData = useZoneListData(installationId);
  const { data: rows } = useDevices(installationId, (devices) =>
    buildContentRows(zoneId, listData.zones, devices),
  );

  return (
    <LiveList
      data={rows}
      renderItem={({ item }) => <ContentRow row={item} listData={listData} />}
      ListHeaderComponent={header}
      ListEmptyComponent={rows && <NoProducts scope={{ installationId, zoneId }} />}
    />
  );
}

function ContentRow({ row, listData }) {
  if (row.type === 'heading') {
    return <SectionHeading labelKey={row.labelKey} count={row.count} />;
  }
  return (
    <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
      {row.type === 'zone' ? (
        <ZoneRow zone={row.zone} listData={listData} />
      ) : (
        <LiveDevice deviceId={row.key}>
          {(device) => <DeviceRow device={device} locationName={row.locationName} />}
        </LiveDevice>
      )}
    </CardSegment>
  );
}

function SectionHeading({ labelKey, count }) {
  const { t } = useTranslation();
  return <SectionLabel style={styles.heading}>{t(labelKey, { count })}</SectionLabel>;
}

const styles = StyleSheet.create({
  heading: { marginBottom: 10 },
});
