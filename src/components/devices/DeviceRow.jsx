import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useDeviceStatusText } from '../../hooks/useDeviceStatusText.js';
import { colors, opacities } from '../../theme.js';
import ProductIllustration from '../illustrations/ProductIllustration.jsx';
import ListRowWithActions from '../lists/ListRowWithActions.jsx';
import RowReading from '../lists/RowReading.jsx';
import TwoPartSubtitle from '../lists/TwoPartSubtitle.jsx';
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
      subtitle={
        locationName ? <TwoPartSubtitle prefix={locationName} text={statusText} /> : statusText
      }
      value={
        <RowReading
          icons={
            <RestrictionIcons isHotelMode={device.hotelMode} isLocked={device.lock} size={16} />
          }
          temperatureC={device.currentTempC}
          color={device.online ? colors.text : colors.textSecondary}
        >
          <DeviceBadge device={device} />
        </RowReading>
      }
      onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}
      style={style}
    >
      <CancelDeviceBoostButton device={device} />
    </ListRowWithActions>
  );
}

const styles = StyleSheet.create({
  offline: { opacity: opacities.disabled },
});
