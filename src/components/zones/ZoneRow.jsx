import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useControl } from '../../hooks/useControl.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useZoneSummary } from '../../hooks/useZones.js';
import { useZoneStatusText } from '../../hooks/useZoneStatusText.js';
import { colors, modeColors, modeIcons } from '../../theme.js';
import AppText from '../AppText.jsx';
import Icon from '../Icon.jsx';
import ListRow from '../ListRow.jsx';

/** Names what most needs attention among the zone's devices. */
function describeDevices(t, { offlineCount, individualCount, deviceCount }) {
  if (offlineCount > 0) {
    return t('zones.offlineCount', { count: offlineCount });
  }
  if (individualCount > 0) {
    return t('zones.individualCount', { count: individualCount });
  }
  return t('common.productCount', { count: deviceCount });
}

/** A row that opens `zone`, with the live readings of its devices and those of its sub-zones. */
export default function ZoneRow({ zone, scheduleStatus, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDegrees } = useFormatters();
  const statusText = useZoneStatusText(zone, scheduleStatus);
  const { isQueued } = useControl({ targetType: 'zone', targetId: zone.id });
  const summary = useZoneSummary(zone);

  return (
    <ListRow
      icon={modeIcons[zone.mode]}
      iconColor={modeColors[zone.mode]}
      title={zone.name}
      subtitle={`${statusText} · ${isQueued ? t('common.queued') : describeDevices(t, summary)}`}
      trailing={
        <View style={styles.reading}>
          {summary.heatingCount > 0 && (
            <View role="img" aria-label={t('products.filters.heating')}>
              <Icon name="fire" size={18} color={colors.accent} />
            </View>
          )}
          <AppText variant="reading">{formatDegrees(summary.averageTempC)}</AppText>
        </View>
      }
      onPress={() => navigation.push('ZoneDetail', { zoneId: zone.id })}
      style={[styles.row, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: 10 },
  reading: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
