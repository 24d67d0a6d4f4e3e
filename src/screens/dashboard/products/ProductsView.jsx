import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import NoProducts from '../../../components/devices/NoProducts.jsx';
import LiveList from '../../../components/lists/LiveList.jsx';
import QueryBoundary from '../../../components/QueryBoundary.jsx';
import Skeleton from '../../../components/Skeleton.jsx';
import { useIsLargeText } from '../../../components/useIsLargeText.js';
import { deviceFilters, getListedDevices } from '../../../helpers/deviceSummary.js';
import { useDevices } from '../../../hooks/useDevices.js';
import { useZones } from '../../../hooks/useZones.js';
import { sizes, spacing } from '../../../theme.js';
import ProductFilters from './ProductFilters.jsx';
import ProductGridRow from './ProductGridRow.jsx';
import { buildProductRows } from './productRows.js';

const TILE_SKELETON_HEIGHT = 168;

export default function ProductsView({ installationId, header }) {
  const [filter, setFilter] = useState('all');
  const columnCount = useIsLargeText() ? 1 : 2;
  const zonesQuery = useZones(installationId);
  const zones = zonesQuery.data;
  const rowsQuery = useDevices(undefined, (devices) => {
    const listedDevices = getListedDevices(devices, installationId).filter(deviceFilters[filter]);
    return buildProductRows(listedDevices, zones ?? [], columnCount);
  });

  return (
    <QueryBoundary query={zones ? rowsQuery : zonesQuery} placeholder={<ProductsSkeleton />}>
      {(rows) => (
        <ProductGrid
          installationId={installationId}
          rows={rows}
          filter={filter}
          header={header}
          onFilterChange={setFilter}
        />
      )}
    </QueryBoundary>
  );
}

function ProductGrid({ installationId, rows, filter, header, onFilterChange }) {
  return (
    <LiveList
      data={rows}
      renderItem={({ item }) => <ProductGridRow row={item} />}
      ListHeaderComponent={
        <View style={styles.stack}>
          {header}
          <ProductFilters
            installationId={installationId}
            value={filter}
            onChange={onFilterChange}
          />
        </View>
      }
      ListEmptyComponent={<NoProducts filter={filter} scope={{ installationId }} />}
    />
  );
}

function ProductsSkeleton() {
  return (
    <View style={styles.stack}>
      <Skeleton height={sizes.touchTarget} />
      {[0, 1].map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <Skeleton height={TILE_SKELETON_HEIGHT} style={styles.tile} />
          <Skeleton height={TILE_SKELETON_HEIGHT} style={styles.tile} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.gap },
  row: { flexDirection: 'row', gap: spacing.gap },
  tile: { flex: 1 },
});
