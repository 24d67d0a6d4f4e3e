import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useDeviceStatusText } from '../../hooks/useDeviceStatusText.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { colors, opacities, spacing } from '../../theme.js';
import AppText from '../AppText.jsx';
import ProductIllustration from '../illustrations/ProductIllustration.jsx';
import ListRowWithActions from '../lists/ListRowWithActions.jsx';
import { useIsLargeText } from '../useIsLargeText.js';
import CancelDeviceBoostButton from './CancelDeviceBoostButton.jsx';
import DeviceBadge from './DeviceBadge.jsx';
import RestrictionIcons from './RestrictionIcons.jsx';

/** A row that opens `device`. `locationName`, if given, precedes its status. */
export default function DeviceRow({ device, locationName, illustrationSize = 42, style }) {
  const navigation = useNavigation();
  const statusText = useDeviceStatusText(device);

  return (
    <ListRowWithActions
      leading={
        <View style={!device.online && styles.offline}>
          <ProductIllustration
            model={device.model}
            screenColor={device.screenColor}
            size={illustrationSize}
            centered
          />
        </View>
      }
      title={device.name}
      subtitle={locationName ? `${locationName} · ${statusText}` : statusText}
      value={<DeviceReading device={device} />}
      onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}
      style={style}
    >
      <CancelDeviceBoostButton device={device} />
    </ListRowWithActions>
  );
}

function DeviceReading({ device }) {
  const { formatDegrees } = useFormatters();
  const isLargeText = useIsLargeText();

  return (
    <View style={isLargeText ? styles.readingRow : styles.readingColumn}>
      <View style={styles.temperature}>
        <RestrictionIcons isHotelMode={device.hotelMode} isLocked={device.lock} size={16} />
        <AppText variant="reading" color={device.online ? colors.text : colors.textSecondary}>
          {formatDegrees(device.currentTempC)}
        </AppText>
      </View>
      <DeviceBadge device={device} />
    </View>
  );
}

const styles = StyleSheet.create({
  offline: { opacity: opacities.disabled },
  readingColumn: { alignItems: 'flex-end', gap: 2 },
  readingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
  },
  temperature: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
});
