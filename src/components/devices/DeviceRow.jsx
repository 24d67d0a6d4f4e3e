import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useDeviceStatusText } from '../../hooks/useDeviceStatusText.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { colors, opacities } from '../../theme.js';
import AppText from '../AppText.jsx';
import ProductIllustration from '../illustrations/ProductIllustration.jsx';
import ListRowWithActions from '../lists/ListRowWithActions.jsx';
import CancelDeviceBoostButton from './CancelDeviceBoostButton.jsx';
import DeviceIndicators from './DeviceIndicators.jsx';

/** A row that opens `device`. `locationName`, if given, precedes its status. */
export default function DeviceRow({ device, locationName, illustrationSize = 42, style }) {
  const navigation = useNavigation();
  const { formatDegrees } = useFormatters();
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
      trailing={
        <View style={styles.reading}>
          <AppText variant="reading" color={device.online ? colors.text : colors.textSecondary}>
            {formatDegrees(device.currentTempC)}
          </AppText>
          <DeviceIndicators device={device} />
        </View>
      }
      onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}
      style={style}
    >
      <CancelDeviceBoostButton device={device} />
    </ListRowWithActions>
  );
}

const styles = StyleSheet.create({
  reading: { alignItems: 'flex-end' },
  offline: { opacity: opacities.disabled },
});
