import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useControl } from '../../hooks/useControl.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useZoneSummary } from '../../hooks/useZones.js';
import { useZoneStatusText } from '../../hooks/useZoneStatusText.js';
import { colors, modeColors, modeIcons, radii } from '../../theme.js';
import AppText from '../AppText.jsx';
import Icon from '../Icon.jsx';
import IconTile from '../IconTile.jsx';
import ListRow from '../lists/ListRow.jsx';

const NO_BREAK_SPACE = '\u00a0';

/** Names what most needs attention among the zone's devices; null for a single, normal one. */
function describeDevices(t, { offlineCount, individualCount, deviceCount }) {
  if (offlineCount > 0) {
    return t('zones.offlineCount', { count: offlineCount });
  }
  if (individualCount > 0) {
    return t('zones.individualCount', { count: individualCount });
  }
  return deviceCount === 1 ? null : t('common.productCount', { count: deviceCount });
}

/** A row that opens `zone`, with the live readings of its devices and those of its sub-zones. */
export default function ZoneRow({ zone, scheduleStatus, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDegrees } = useFormatters();
  const statusText = useZoneStatusText(zone, scheduleStatus);
  const { isQueued } = useControl({ targetType: 'zone', targetId: zone.id });
  const summary = useZoneSummary(zone);
  const isHeating = summary.heatingCount > 0;
  const detail = isQueued ? t('common.queued') : describeDevices(t, summary);

  return (
    <ListRow
      leading={<ModeTile mode={zone.mode} isHeating={isHeating} />}
      title={zone.name}
      subtitle={detail ? `${statusText} · ${detail.replaceAll(' ', NO_BREAK_SPACE)}` : statusText}
      trailing={
        <AppText variant="reading" color={isHeating ? colors.accent : colors.text}>
          {formatDegrees(summary.averageTempC)}
        </AppText>
      }
      onPress={() => navigation.push('ZoneDetail', { zoneId: zone.id })}
      style={[styles.row, style]}
    />
  );
}

/** The flame overlaps the tile, so the row's text does not reflow as heating starts and stops. */
function ModeTile({ mode, isHeating }) {
  const { t } = useTranslation();

  return (
    <View>
      <IconTile icon={modeIcons[mode]} color={modeColors[mode]} />
      {isHeating && (
        <View role="img" aria-label={t('products.filters.heating')} style={styles.flame}>
          <Icon name="fire" size={13} color={colors.textOnColor} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10 },
  flame: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
