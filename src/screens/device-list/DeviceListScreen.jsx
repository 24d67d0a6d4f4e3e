import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import ConnectionBanner from '../../components/ConnectionBanner.jsx';
import DeviceRow from '../../components/devices/DeviceRow.jsx';
import LiveDevice from '../../components/devices/LiveDevice.jsx';
import NoProducts from '../../components/devices/NoProducts.jsx';
import IconTile from '../../components/IconTile.jsx';
import CardSegment from '../../components/lists/CardSegment.jsx';
import LiveList from '../../components/lists/LiveList.jsx';
import RowsSkeleton from '../../components/lists/RowsSkeleton.jsx';
import QueryBoundary from '../../components/QueryBoundary.jsx';
import Screen from '../../components/Screen.jsx';
import { compareNames } from '../../helpers/text.js';
import { useFilteredDevices } from '../../hooks/useDevices.js';
import { useZones } from '../../hooks/useZones.js';
import { colors, spacing } from '../../theme.js';

const FILTER_ICONS = {
  unassigned: { icon: 'help-box-outline', color: colors.warning },
  unconfirmed: { icon: 'clock-outline', color: colors.warning },
  offline: { icon: 'wifi-off', color: colors.danger },
  cold: { icon: 'snowflake-alert', color: colors.info },
};
const FILTERS = Object.keys(FILTER_ICONS);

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
  const deviceCount = rowsQuery.data?.length;

  return (
    <Screen
      title={t(`deviceList.titles.${filter}`)}
      subtitle={deviceCount > 0 && t('common.productCount', { count: deviceCount })}
      onBack={navigation.goBack}
      scroll={false}
    >
      <QueryBoundary query={rowsQuery} placeholder={<RowsSkeleton rowCount={3} />}>
        {(rows) =>
          rows.length > 0 ? (
            <DeviceRows rows={rows} filter={filter} />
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

function DeviceRows({ rows, filter }) {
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
          <FilterHint filter={filter} />
        </View>
      }
    />
  );
}

function FilterHint({ filter }) {
  const { t } = useTranslation();
  const { icon, color } = FILTER_ICONS[filter];

  return (
    <Card glowTint={color} style={styles.hint}>
      <IconTile icon={icon} color={color} />
      <AppText style={styles.hintText}>{t(`deviceList.hints.${filter}`)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  hintText: { flex: 1 },
});
