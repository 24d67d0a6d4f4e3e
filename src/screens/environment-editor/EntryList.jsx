import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import AppText from '../../components/AppText.jsx';
import SearchField from '../../components/fields/SearchField.jsx';
import SectionLabel from '../../components/lists/SectionLabel.jsx';
import { flattenZoneTree, searchZones } from '../../helpers/zoneTree.js';
import { colors, spacing } from '../../theme.js';
import EntryRow from './EntryRow.jsx';

const MIN_SEARCHABLE_ZONE_COUNT = 9;
const SEARCH_DEBOUNCE_MS = 150;
const ALL_ZONES_ROW = { zone: null };

function buildRows(zones, searchText) {
  if (searchText.trim()) {
    return searchZones(zones, searchText).map((zone) => ({ zone }));
  }

  const treeRows = flattenZoneTree(zones).map((row, index, rows) => ({
    ...row,
    isGroupEnd: !rows[index + 1]?.depth,
  }));
  return zones.length > 1 ? [ALL_ZONES_ROW, ...treeRows] : treeRows;
}

function getRowKey({ zone }) {
  return zone?.id ?? 'all';
}

/** The zone tree with each zone's entry. `children` scroll with the list, above it. */
export default function EntryList({ zones, entries, onChange, children }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [debouncedSearchText] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const [expandedRowKey, setExpandedRowKey] = useState(null);

  function renderRow(row) {
    const rowKey = getRowKey(row);
    const isExpanded = rowKey === expandedRowKey;
    return (
      <EntryRow
        {...row}
        zones={zones}
        entries={entries}
        isExpanded={isExpanded}
        onToggle={() => setExpandedRowKey(isExpanded ? null : rowKey)}
        onChange={onChange}
      />
    );
  }

  return (
    <FlashList
      data={buildRows(zones, debouncedSearchText)}
      keyExtractor={getRowKey}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SectionLabel>{t('environments.editor.zones')}</SectionLabel>
          {zones.length >= MIN_SEARCHABLE_ZONE_COUNT && (
            <SearchField
              label={t('environments.editor.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <AppText color={colors.textSecondary} style={styles.emptyText}>
          {zones.length > 0
            ? t('environments.editor.noMatches', { query: debouncedSearchText })
            : t('environments.noZones.title')}
        </AppText>
      }
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  emptyText: { padding: spacing.large, textAlign: 'center' },
});
