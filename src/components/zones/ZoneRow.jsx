import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters.js';
import { modeColors, modeIcons } from '../../theme.js';
import AppText from '../AppText.jsx';
import CancelBoostButton from '../controls/CancelBoostButton.jsx';
import { TARGET_OVERRIDES } from '../controls/targetOverrides.js';
import RestrictionIcons from '../devices/RestrictionIcons.jsx';
import StateIcon from '../devices/StateIcon.jsx';
import IconTile from '../IconTile.jsx';
import ListRowWithActions from '../lists/ListRowWithActions.jsx';
import { useZoneStatus } from './useZoneStatus.js';

const NO_BREAK_SPACE = '\u00a0';

/**
 * A row that opens `zone`, with the live readings of its devices and those of its sub-zones.
 * `listData` is the result of `useZoneListData`. `children` are buttons that follow the row.
 */
export default function ZoneRow({ zone, listData, style, actionsStyle, children }) {
  const navigation = useNavigation();
  const { summary, reason, alert, statusText } = useZoneStatus(zone, listData);
  const override = TARGET_OVERRIDES[reason];

  return (
    <ListRowWithActions
      leading={
        <IconTile
          icon={override?.icon ?? modeIcons[zone.mode]}
          color={override?.color ?? modeColors[zone.mode]}
        />
      }
      title={zone.name}
      subtitle={alert ? <StatusWithAlert statusText={statusText} {...alert} /> : statusText}
      value={<ZoneReading zone={zone} summary={summary} />}
      onPress={() => navigation.push('ZoneDetail', { zoneId: zone.id })}
      style={[styles.row, style]}
      actionsStyle={actionsStyle}
    >
      {reason === 'boost' && (
        <CancelBoostButton target={{ targetType: 'zone', targetId: zone.id }} name={zone.name} />
      )}
      {children}
    </ListRowWithActions>
  );
}

function StatusWithAlert({ statusText, label, color }) {
  return (
    <>
      {`${statusText} · `}
      <AppText variant="caption" color={color}>
        {label.replaceAll(' ', NO_BREAK_SPACE)}
      </AppText>
    </>
  );
}

function ZoneReading({ zone, summary }) {
  const { formatDegrees } = useFormatters();

  return (
    <View style={styles.reading}>
      <View style={styles.temperature}>
        {summary.heatingCount > 0 && <StateIcon state="heating" size={17} />}
        <AppText variant="reading">{formatDegrees(summary.averageTempC)}</AppText>
      </View>
      <RestrictionIcons isHotelMode={zone.hotelAll} isLocked={zone.lockAll} size={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10 },
  reading: { alignItems: 'flex-end' },
  temperature: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
