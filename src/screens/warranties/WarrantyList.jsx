import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import WarrantyCard from './WarrantyCard.jsx';

export default function WarrantyList({ warranties, onRefresh, onSelect }) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <FlashList
      data={warranties}
      keyExtractor={(warranty) => warranty.id}
      renderItem={({ item }) => <WarrantyCard warranty={item} onPress={() => onSelect(item.id)} />}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      showsVerticalScrollIndicator={false}
    />
  );
}
