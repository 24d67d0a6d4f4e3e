import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme.js';
import Badge from '../Badge.jsx';
import RestrictionIcons from './RestrictionIcons.jsx';

/** Shows that a device is offline, individual, in hotel mode or locked. */
export default function DeviceIndicators({ device }) {
  const { t } = useTranslation();

  return (
    <View style={styles.stack}>
      {!device.online && <Badge label={t('common.offline')} color={colors.danger} />}
      {device.online && device.individual && (
        <Badge label={t('common.individual')} color={colors.info} />
      )}
      <RestrictionIcons isHotelMode={device.hotelMode} isLocked={device.lock} size={17} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'flex-end', gap: spacing.tiny },
});
