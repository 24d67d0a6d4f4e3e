import xor from 'lodash/xor.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import AppText from '../../components/AppText.jsx';
import SearchField, { MIN_SEARCHABLE_COUNT } from '../../components/fields/SearchField.jsx';
import LiveList from '../../components/lists/LiveList.jsx';
import SectionLabel from '../../components/lists/SectionLabel.jsx';
import { buildSearchRows, buildTreeRows } from '../../helpers/zoneRows.js';
import { colors, spacing } from '../../theme.js';
import EntryRow from './EntryRow.jsx';

const SEARCH_DEBOUNCE_MS = 150;
const ALL_ZONES_ROW = { key: 'all', zone: null, depth: 0, isFirst: true, isLast: true };

function buildRows(zones, searchText) {
  if (searchText.trim()) {
    return buildSearchRows(zones, searchText);
  }
  const treeRows = buildTreeRows(zones, []);
  return zones.length > 1 ? [ALL_ZONES_ROW, ...treeRows] : treeRows;
}

/** The zone tree with each zone's entry. `children` scroll with the list, above it. */
export default function EntryList({ zones, entries, onChange, children }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [childrenHeight, setChildrenHeight] = useState(0);
  const [searchText, setSearchText] = useState('');
  const [debouncedSearchText] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const [expandedRowKeys, setExpandedRowKeys] = useState([]);

  // Otherwise `children` fill the space above the keyboard, which then covers the results.
  const handleSearchFocus = () =>
    listRef.current.scrollToOffset({ offset: childrenHeight, animated: true });

  return (
    <LiveList
      ref={listRef}
      data={buildRows(zones, debouncedSearchText)}
      renderItem={({ item: row }) => (
        <EntryRow
          row={row}
          zones={zones}
          entries={entries}
          isExpanded={expandedRowKeys.includes(row.key)}
          onToggle={() => setExpandedRowKeys(xor(expandedRowKeys, [row.key]))}
          onChange={onChange}
        />
      )}
      ListHeaderComponent={
        <View style={[styles.column, styles.header]}>
          <View
            style={styles.column}
            onLayout={(event) => setChildrenHeight(event.nativeEvent.layout.height)}
          >
            {children}
          </View>
          <SectionLabel>{t('environments.editor.zones')}</SectionLabel>
          {zones.length >= MIN_SEARCHABLE_COUNT && (
            <SearchField
              label={t('zones.search')}
              value={searchText}
              onFocus={handleSearchFocus}
              onChangeText={setSearchText}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <AppText color={colors.textSecondary} style={styles.emptyText}>
          {zones.length > 0 ? t('search.noResults') : t('environments.noZones.title')}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.gap },
  header: { paddingBottom: spacing.gap },
  emptyText: { padding: spacing.large, textAlign: 'center' },
});
