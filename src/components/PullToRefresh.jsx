import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '../theme.js';

/** The `refreshControl` of a list. It spins until the promise from `onRefresh` settles. */
export default function PullToRefresh({ onRefresh, ...injectedProps }) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    Promise.resolve(onRefresh()).finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...injectedProps}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );
}
