import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/IconButton.jsx';
import CardSegment from '../../../components/lists/CardSegment.jsx';
import ZoneRow from '../../../components/zones/ZoneRow.jsx';
import { sizes } from '../../../theme.js';

/** The left indent by depth. It grows more slowly at depth, to leave width for the name. */
const INDENTS = [0, 16, 28, 38, 46];

export default function ZoneTreeRow({ row, scheduleStatus, onToggle }) {
  const { t } = useTranslation();
  const { zone, depth, hasSubZones, isExpanded, isFirst, isLast } = row;

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View style={[styles.row, { paddingLeft: INDENTS[depth] }]}>
        <ZoneRow zone={zone} scheduleStatus={scheduleStatus} style={styles.zone} />
        <View style={styles.toggle}>
          {hasSubZones && (
            <IconButton
              variant="plain"
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
              label={t('zones.subZonesOf', { name: zone.name })}
              aria-expanded={isExpanded}
              onPress={() => onToggle(zone.id)}
            />
          )}
        </View>
      </View>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  zone: { flex: 1, paddingRight: 0 },
  toggle: { width: sizes.touchTarget },
});
