import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useControl } from '../../hooks/useControl.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useZoneSettings, useZoneSummary } from '../../hooks/useZones.js';
import { colors, modeColors, modeIcons, radii } from '../../theme.js';
import AppText from '../AppText.jsx';
import CancelBoostButton from '../controls/CancelBoostButton.jsx';
import { TARGET_OVERRIDES } from '../controls/targetOverrides.js';
import RestrictionIcons from '../devices/RestrictionIcons.jsx';
import Icon from '../Icon.jsx';
import IconTile from '../IconTile.jsx';
import ListRowWithActions from '../lists/ListRowWithActions.jsx';
import { useZoneStatus } from './useZoneStatus.js';
import ZoneStatusLine from './ZoneStatusLine.jsx';

/**
 * A row that opens `zone`, with the live readings of its devices and those of its sub-zones.
 * `children` are buttons that follow the row.
 */
export default function ZoneRow({ zone, scheduleStatus, actionsStyle, children }) {
  const navigation = useNavigation();
  const { formatDegrees } = useFormatters();
  const summary = useZoneSummary(zone);
  const settings = useZoneSettings(zone, summary);
  const { reason, statusText } = useZoneStatus(settings, scheduleStatus);
  const target = { targetType: 'zone', targetId: zone.id };
  const { isQueued } = useControl(target);
  const isHeating = summary.heatingCount > 0;

  return (
    <ListRowWithActions
      leading={<StatusTile mode={zone.mode} reason={reason} isHeating={isHeating} />}
      title={zone.name}
      subtitle={
        <ZoneStatusLine zone={zone} statusText={statusText} summary={summary} isQueued={isQueued} />
      }
      trailing={
        <View style={styles.reading}>
          <AppText variant="reading" color={isHeating ? colors.accent : colors.text}>
            {formatDegrees(summary.averageTempC)}
          </AppText>
          <RestrictionIcons isHotelMode={zone.hotelAll} isLocked={zone.lockAll} size={14} />
        </View>
      }
      onPress={() => navigation.push('ZoneDetail', { zoneId: zone.id })}
      style={styles.row}
      actionsStyle={actionsStyle}
    >
      {reason === 'boost' && <CancelBoostButton target={target} name={zone.name} />}
      {children}
    </ListRowWithActions>
  );
}

/** The flame overlaps the tile, so the row's text does not reflow as heating starts and stops. */
function StatusTile({ mode, reason, isHeating }) {
  const { t } = useTranslation();
  const override = TARGET_OVERRIDES[reason];

  return (
    <View>
      <IconTile
        icon={override?.icon ?? modeIcons[mode]}
        color={override?.color ?? modeColors[mode]}
      />
      {isHeating && (
        <View accessible role="img" aria-label={t('products.filters.heating')} style={styles.flame}>
          <Icon name="fire" size={13} color={colors.textOnColor} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10 },
  reading: { alignItems: 'flex-end' },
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
