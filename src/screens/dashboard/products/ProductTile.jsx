import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Card from '../../../components/Card.jsx';
import CancelDeviceBoostButton from '../../../components/devices/CancelDeviceBoostButton.jsx';
import DeviceBadge from '../../../components/devices/DeviceBadge.jsx';
import RestrictionIcons from '../../../components/devices/RestrictionIcons.jsx';
import ProductIllustration from '../../../components/illustrations/ProductIllustration.jsx';
import { isHeating } from '../../../helpers/deviceSummary.js';
import { useDeviceStatusText } from '../../../hooks/useDeviceStatusText.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { colors, fonts, opacities, spacing } from '../../../theme.js';

export default function ProductTile({ device }) {
  const navigation = useNavigation();
  const { formatDegrees } = useFormatters();
  const statusText = useDeviceStatusText(device);
  const textColor = device.online ? colors.text : colors.textSecondary;

  return (
    <View style={styles.cell}>
      <Card
        glowTint={isHeating(device) ? colors.heat : undefined}
        onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}
        style={styles.tile}
      >
        <View style={styles.header}>
          <View style={!device.online && styles.offline}>
            <ProductIllustration model={device.model} screenColor={device.screenColor} size={50} />
          </View>
          <View style={styles.indicators}>
            <DeviceBadge device={device} />
            <RestrictionIcons isHotelMode={device.hotelMode} isLocked={device.lock} size={17} />
          </View>
        </View>
        <AppText variant="title" color={textColor} style={styles.temperature}>
          {formatDegrees(device.currentTempC)}
        </AppText>
        <AppText variant="row" color={textColor} numberOfLines={2}>
          {device.name}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {statusText}
        </AppText>
      </Card>
      <CancelDeviceBoostButton device={device} style={styles.cancelBoost} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  tile: { flexGrow: 1, padding: 14 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.tiny,
    marginRight: -spacing.tiny,
  },
  indicators: { alignItems: 'flex-end', gap: spacing.tiny },
  offline: { opacity: opacities.disabled },
  temperature: { marginTop: 6, fontFamily: fonts.medium },
  // Beside the temperature.
  cancelBoost: { position: 'absolute', top: 67, right: 2 },
});
