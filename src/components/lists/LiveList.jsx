import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { useRefresh } from '../../hooks/useRecords.js';
import { spacing } from '../../theme.js';
import PullToRefresh from '../PullToRefresh.jsx';

// Anchoring to the first visible row would scroll the list when a filter or a search changes.
const NO_SCROLL_ANCHORING = { disabled: true };

// FlashList mounts twice this height of off-screen rows in one task, right after the first frame.
const DRAW_DISTANCE = 180;

/** A virtualised list of server data with pull to refresh. Each item has a `key`, and can have a `type`. */
export default function LiveList(listProps) {
  const refresh = useRefresh();

  return (
    <FlashList
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      refreshControl={<PullToRefresh onRefresh={refresh} />}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.gutter },
});
