import { FlashList } from '@shopify/flash-list';

import PullToRefresh from '../../components/PullToRefresh.jsx';
import WarrantyCard from './WarrantyCard.jsx';

export default function WarrantyList({ warranties, onRefresh, onSelect }) {
  return (
    <FlashList
      data={warranties}
      keyExtractor={(warranty) => warranty.id}
      renderItem={({ item }) => <WarrantyCard warranty={item} onPress={() => onSelect(item.id)} />}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      showsVerticalScrollIndicator={false}
    />
  );
}
