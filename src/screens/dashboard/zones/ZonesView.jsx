import xor from 'lodash/xor.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LayoutAnimation, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDebounce } from 'use-debounce';

import SearchField from '../../../components/fields/SearchField.jsx';
import LiveList from '../../../components/lists/LiveList.jsx';
import QueryBoundary from '../../../components/QueryBoundary.jsx';
import Skeleton from '../../../components/Skeleton.jsx';
import { useZoneScheduleStatuses } from '../../../hooks/useSchedule.js';
import { useZones } from '../../../hooks/useZones.js';
import { durations, spacing } from '../../../theme.js';
import InstallationControls from './InstallationControls.jsx';
import NoZones from './NoZones.jsx';
import UnassignedRow from './UnassignedRow.jsx';
import { buildSearchRows, buildTreeRows, getInitiallyCollapsedIds } from './zoneRows.js';
import ZoneTreeRow from './ZoneTreeRow.jsx';

const SEARCH_DEBOUNCE_MS = 150;
const EXPANSION_ANIMATION = LayoutAnimation.create(durations.shortMs, 'easeInEaseOut', 'opacity');

/** Without `control`, the installation's setpoint and modes are left out. */
export default function ZonesView({ installation, control }) {
  const zonesQuery = useZones(installation.id);

  return (
    <QueryBoundary query={zonesQuery} placeholder={<Skeleton height={320} />}>
      {(zones) => <ZoneTree installation={installation} control={control} zones={zones} />}
    </QueryBoundary>
  );
}

function ZoneTree({ installation, control, zones }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const scheduleStatuses = useZoneScheduleStatuses(installation.id);
  const [collapsedIds, setCollapsedIds] = useState(() => getInitiallyCollapsedIds(zones));
  const [typedText, setTypedText] = useState('');
  const [searchText] = useDebounce(typedText.trim(), SEARCH_DEBOUNCE_MS);
  const isSearching = searchText !== '';

  function handleToggle(zoneId) {
    if (!isMotionReduced) {
      listRef.current.prepareForLayoutAnimationRender();
      LayoutAnimation.configureNext(EXPANSION_ANIMATION);
    }
    setCollapsedIds((zoneIds) => xor(zoneIds, [zoneId]));
  }

  return (
    <LiveList
      ref={listRef}
      data={isSearching ? buildSearchRows(zones, searchText) : buildTreeRows(zones, collapsedIds)}
      renderItem={({ item }) => (
        <ZoneTreeRow
          row={item}
          scheduleStatus={scheduleStatuses.get(item.zone.id)}
          onToggle={handleToggle}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {control && !isSearching && (
            <InstallationControls installation={installation} control={control} />
          )}
          {zones.length > 0 && (
            <SearchField label={t('zones.search')} value={typedText} onChangeText={setTypedText} />
          )}
        </View>
      }
      ListEmptyComponent={<NoZones installationId={installation.id} searchText={searchText} />}
      ListFooterComponent={isSearching ? null : <UnassignedRow installationId={installation.id} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
});
