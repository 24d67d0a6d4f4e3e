import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme.js';
import Badge from '../Badge.jsx';
import Icon from '../Icon.jsx';

function SettingIcon({ name, label }) {
  return (
    <View role="img" aria-label={label}>
      <Icon name={name} size={17} color={colors.textSecondary} />
    </View>
  );
}

/** The badge and icons that mark a device as offline, individual, in hotel mode or locked. */
export default function DeviceMarks({ device, style }) {
  const { t } = useTranslation();

  return (
    <View style={[styles.marks, style]}>
      {!device.online && <Badge label={t('common.offline')} color={colors.danger} />}
      {device.online && device.individual && (
        <Badge label={t('common.individual')} color={colors.info} />
      )}
      {(device.hotelMode || device.lock) && (
        <View style={styles.icons}>
          {device.hotelMode && <SettingIcon name="bed-outline" label={t('products.hotelMode')} />}
          {device.lock && <SettingIcon name="lock" label={t('products.locked')} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { alignItems: 'flex-end', gap: spacing.tiny },
  icons: { flexDirection: 'row', gap: 6 },
});
