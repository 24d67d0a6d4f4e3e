import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Card from '../../../components/Card.jsx';
import DeviceMarks from '../../../components/devices/DeviceMarks.jsx';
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
    <Card
      glowTint={isHeating(device) ? colors.heat : undefined}
      onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}
      style={styles.tile}
    >
      <View style={!device.online && styles.offline}>
        <ProductIllustration model={device.model} screenColor={device.screenColor} size={56} />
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
      <DeviceMarks device={device} style={styles.marks} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, padding: 14 },
  offline: { opacity: opacities.disabled },
  temperature: { marginTop: 6, fontFamily: fonts.medium },
  marks: { position: 'absolute', top: 14, right: spacing.gap, maxWidth: '60%' },
});
