import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import ConnectionBanner from '../../components/ConnectionBanner.jsx';
import DeviceRow from '../../components/devices/DeviceRow.jsx';
import LiveDevice from '../../components/devices/LiveDevice.jsx';
import NoProducts from '../../components/devices/NoProducts.jsx';
import CardSegment from '../../components/lists/CardSegment.jsx';
import LiveList from '../../components/lists/LiveList.jsx';
import QueryBoundary from '../../components/QueryBoundary.jsx';
import Screen from '../../components/Screen.jsx';
import Skeleton from '../../components/Skeleton.jsx';
import { compareNames } from '../../helpers/text.js';
import { useFilteredDevices } from '../../hooks/useDevices.js';
import { useZones } from '../../hooks/useZones.js';
import { colors, spacing } from '../../theme.js';

const FILTERS = ['unassigned', 'unconfirmed', 'offline', 'cold'];

function buildRows(devices, zones) {
  const zoneNamesById = new Map(zones.map((zone) => [zone.id, zone.name]));
  return devices
    .map((device) => ({ key: device.id, zoneName: zoneNamesById.get(device.zoneId) ?? '' }))
    .sort((first, second) => compareNames(first.zoneName, second.zoneName));
}

/** Lists the products that need attention. Route params: `{filter, installationId?, zoneId?}`. */
export default function DeviceListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const filter = FILTERS.find((name) => name === route.params?.filter) ?? FILTERS[0];
  const { data: zones = [] } = useZones();
  const rowsQuery = useFilteredDevices({ ...route.params, filter }, (devices) =>
    buildRows(devices, zones),
  );

  return (
    <Screen
      title={t(`deviceList.titles.${filter}`)}
      subtitle={rowsQuery.data && t('common.productCount', { count: rowsQuery.data.length })}
      onBack={navigation.goBack}
      scroll={false}
    >
      <QueryBoundary query={rowsQuery} placeholder={<Skeleton height={180} />}>
        {(rows) =>
          rows.length > 0 ? (
            <DeviceRows rows={rows} hint={t(`deviceList.hints.${filter}`)} />
          ) : (
            <>
              <ConnectionBanner />
              <NoProducts filter={filter} />
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

function DeviceRows({ rows, hint }) {
  return (
    <LiveList
      data={rows}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <LiveDevice deviceId={item.key}>
            {(device) => <DeviceRow device={device} locationName={item.zoneName} />}
          </LiveDevice>
        </CardSegment>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <ConnectionBanner />
          <AppText color={colors.textSecondary} style={styles.hint}>
            {hint}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gutter },
  hint: { paddingHorizontal: spacing.small },
});
