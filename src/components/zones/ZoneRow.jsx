import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { modeColors, modeIcons } from '../../theme.js';
import CancelBoostButton from '../controls/CancelBoostButton.jsx';
import { TARGET_OVERRIDES } from '../controls/targetOverrides.js';
import RestrictionIcons from '../devices/RestrictionIcons.jsx';
import StateIcon from '../devices/StateIcon.jsx';
import IconTile from '../IconTile.jsx';
import ListRowWithActions from '../lists/ListRowWithActions.jsx';
import RowReading from '../lists/RowReading.jsx';
import TwoPartSubtitle from '../lists/TwoPartSubtitle.jsx';
import { useZoneStatus } from './useZoneStatus.js';

/**
 * A row that opens `zone`, with the live readings of its devices and those of its sub-zones.
 * `listData` is the result of `useZoneListData`. `children` are buttons that follow the row.
 */
export default function ZoneRow({ zone, listData, style, actionsStyle, children }) {
  const navigation = useNavigation();
  const { summary, reason, alert, modeName, statusText } = useZoneStatus(zone, listData);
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
      subtitle={
        alert ? (
          <TwoPartSubtitle prefix={statusText} text={alert.label} textColor={alert.color} />
        ) : (
          statusText
        )
      }
      value={
        <RowReading
          icons={summary.heatingCount > 0 && <StateIcon state="heating" size={17} />}
          temperatureC={summary.averageTempC}
        >
          <RestrictionIcons isHotelMode={zone.hotelAll} isLocked={zone.lockAll} size={14} />
        </RowReading>
      }
      accessibilityValue={statusText.includes(modeName) ? undefined : { text: modeName }}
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

const styles = StyleSheet.create({
  row: { gap: 10 },
});
