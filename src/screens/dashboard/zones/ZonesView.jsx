import xor from 'lodash/xor.js';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce, useDebouncedCallback } from 'use-debounce';

import EmptyState from '../../../components/EmptyState.jsx';
import SearchField from '../../../components/fields/SearchField.jsx';
import LiveList from '../../../components/lists/LiveList.jsx';
import QueryBoundary from '../../../components/QueryBoundary.jsx';
import { useZoneListData } from '../../../components/zones/useZoneListData.js';
import {
  buildSearchRows,
  buildTreeRows,
  getInitiallyCollapsedIds,
} from '../../../helpers/zoneRows.js';
import { useDeviceCount } from '../../../hooks/useDevices.js';
import { useZones } from '../../../hooks/useZones.js';
import { colors, durations, spacing } from '../../../theme.js';
import AnimatedCell, { CellAnimationContext } from './AnimatedCell.jsx';
import FirstProductRow from './FirstProductRow.jsx';
import InstallationControls from './InstallationControls.jsx';
import ZonesSkeleton from './ZonesSkeleton.jsx';
import ZoneTreeFooter from './ZoneTreeFooter.jsx';
import ZoneTreeRow from './ZoneTreeRow.jsx';

const SEARCH_DEBOUNCE_MS = 150;

/** `hasControls` adds the installation's setpoint and modes above the tree. */
export default function ZonesView({ installationId, hasControls, header }) {
  const zonesQuery = useZones(installationId);
  const deviceCountQuery = useDeviceCount(installationId);
  // Without the devices, every zone would read "0 products".
  const query = deviceCountQuery.data === undefined ? deviceCountQuery : zonesQuery;

  return (
    <QueryBoundary query={query} placeholder={<ZonesSkeleton />}>
      {(zones) => (
        <ZoneTree
          installationId={installationId}
          hasControls={hasControls}
          zones={zones}
          header={header}
        />
      )}
    </QueryBoundary>
  );
}

function ZoneTree({ installationId, hasControls, zones, header }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const listData = useZoneListData(installationId);
  const [collapsedIds, setCollapsedIds] = useState(() => getInitiallyCollapsedIds(zones));
  const [isAnimating, setIsAnimating] = useState(false);
  const scheduleAnimationEnd = useDebouncedCallback(
    () => setIsAnimating(false),
    durations.mediumMs,
  );
  const [typedText, setTypedText] = useState('');
  const [searchText] = useDebounce(typedText.trim(), SEARCH_DEBOUNCE_MS);
  const hasZones = zones.length > 0;
  const isSearching = searchText !== '';
  const rows = isSearching
    ? buildSearchRows(zones, searchText)
    : buildTreeRows(zones, collapsedIds);
  const isFlatList = rows.every((row) => !row.hasSubZones);

  // A search removes the controls above the field, which would move the field off a scrolled list.
  useEffect(() => {
    if (isSearching) {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [isSearching]);

  function handleToggle(zoneId) {
    listRef.current.prepareForLayoutAnimationRender();
    setIsAnimating(true);
    scheduleAnimationEnd();
    setCollapsedIds((zoneIds) => xor(zoneIds, [zoneId]));
  }

  return (
    <CellAnimationContext value={isAnimating}>
      <LiveList
        ref={listRef}
        data={rows}
        renderItem={({ item }) => (
          <ZoneTreeRow
            row={item}
            listData={listData}
            isFlatList={isFlatList}
            onToggle={handleToggle}
          />
        )}
        CellRendererComponent={AnimatedCell}
        ListHeaderComponent={
          <View style={styles.header}>
            {!isSearching && header}
            {!isSearching && hasControls && (
              <InstallationControls installationId={installationId} />
            )}
            {!isSearching && hasZones && <FirstProductRow installationId={installationId} />}
            {hasZones && (
              <SearchField
                label={t('zones.search')}
                value={typedText}
                onChangeText={setTypedText}
              />
            )}
          </View>
        }
        ListEmptyComponent={isSearching ? <NoMatches searchText={searchText} /> : null}
        ListFooterComponent={
          isSearching ? null : (
            <ZoneTreeFooter installationId={installationId} hasZones={hasZones} />
          )
        }
      />
    </CellAnimationContext>
  );
}

function NoMatches({ searchText }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="magnify"
      color={colors.textSecondary}
      title={t('zones.noMatchTitle')}
      message={t('zones.noMatchMessage', { searchText })}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
});
