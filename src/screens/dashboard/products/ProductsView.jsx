import { useState } from 'react';

import NoProducts from '../../../components/devices/NoProducts.jsx';
import LiveList from '../../../components/lists/LiveList.jsx';
import QueryBoundary from '../../../components/QueryBoundary.jsx';
import Skeleton from '../../../components/Skeleton.jsx';
import { deviceFilters, getListedDevices } from '../../../helpers/deviceSummary.js';
import { useDevices } from '../../../hooks/useDevices.js';
import { useZones } from '../../../hooks/useZones.js';
import ProductFilters from './ProductFilters.jsx';
import ProductGridRow from './ProductGridRow.jsx';
import { buildProductRows } from './productRows.js';

export default function ProductsView({ installationId }) {
  const [filter, setFilter] = useState('all');
  const { data: zones } = useZones(installationId);
  const rowsQuery = useDevices(undefined, (devices) => {
    const listedDevices = getListedDevices(devices, installationId).filter(deviceFilters[filter]);
    return zones && buildProductRows(listedDevices, zones);
  });

  return (
    <QueryBoundary query={rowsQuery} placeholder={<Skeleton height={320} />}>
      {(rows) => (
        <LiveList
          data={rows}
          renderItem={({ item }) => <ProductGridRow row={item} />}
          ListHeaderComponent={
            <ProductFilters installationId={installationId} value={filter} onChange={setFilter} />
          }
          ListEmptyComponent={<NoProducts filter={filter} scope={{ installationId }} />}
        />
      )}
    </QueryBoundary>
  );
}
