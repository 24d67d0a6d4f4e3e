import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { useRefresh } from '../../hooks/useRecords.js';
import { spacing } from '../../theme.js';
import PullToRefresh from '../PullToRefresh.jsx';

// Anchoring to the first visible row would scroll the list when a filter or a search changes.
const NO_SCROLL_ANCHORING = { disabled: true };

const DRAW_DISTANCE = 180;
const SCREEN_TRANSITION_MS = 400;

/** A virtualised list of server data with pull to refresh. Each item has a `key`, and can have a `type`. */
export default function LiveList(listProps) {
  const refresh = useRefresh();
  // FlashList mounts all of its off-screen rows in one task, which would stall a screen transition.
  const [drawDistance, setDrawDistance] = useState(0);
  const handleLoad = useDebouncedCallback(
    () => setDrawDistance(DRAW_DISTANCE),
    SCREEN_TRANSITION_MS,
  );

  return (
    <FlashList
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      refreshControl={<PullToRefresh onRefresh={refresh} />}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      drawDistance={drawDistance}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      onLoad={handleLoad}
      style={styles.list}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  // The list covers the screen's gutters, so a horizontal scroll view in it can reach the edges.
  list: { marginHorizontal: -spacing.gutter },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
