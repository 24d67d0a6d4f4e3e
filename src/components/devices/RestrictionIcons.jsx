import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme.js';
import Icon from '../Icon.jsx';

/** The icons of hotel mode and the lock. Renders nothing when both are off. */
export default function RestrictionIcons({ isHotelMode, isLocked, size }) {
  const { t } = useTranslation();
  if (!isHotelMode && !isLocked) {
    return null;
  }

  return (
    <View style={styles.row}>
      {isHotelMode && (
        <LabelledIcon name="bed-outline" label={t('products.hotelMode')} size={size} />
      )}
      {isLocked && <LabelledIcon name="lock" label={t('products.locked')} size={size} />}
    </View>
  );
}

function LabelledIcon({ name, label, size }) {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={name} size={size} color={colors.textSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.tiny },
});
