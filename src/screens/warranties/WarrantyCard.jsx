import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import Icon from '../../components/Icon.jsx';
import ProductIllustration from '../../components/illustrations/ProductIllustration.jsx';
import Skeleton from '../../components/Skeleton.jsx';
import { useIsLargeText } from '../../components/useIsLargeText.js';
import WarrantyStatusBadge from '../../components/WarrantyStatusBadge.jsx';
import { SHORT_DATE_OPTIONS } from '../../helpers/formatters.js';
import { parsePickerValue } from '../../helpers/pickerValue.js';
import { useDevice } from '../../hooks/useDevices.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { colors, radii, spacing } from '../../theme.js';

export default function WarrantyCard({ warranty, onPress }) {
  const { formatDate } = useFormatters();
  const device = useDevice(warranty.deviceId).data;
  const purchaseDate = formatDate(
    parsePickerValue(warranty.purchaseDate, 'date'),
    SHORT_DATE_OPTIONS,
  );
  const separator = useIsLargeText() ? '\n' : ' · ';

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.thumbnail}>
        {device ? (
          <ProductIllustration
            model={device.model}
            screenColor={device.screenColor}
            size={52}
            centered
          />
        ) : (
          <Icon name="barcode" size={32} color={colors.textSecondary} />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="row">{device?.name ?? warranty.serial}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {[device ? warranty.serial : warranty.seller, purchaseDate].join(separator)}
        </AppText>
        <WarrantyStatusBadge status={warranty.status} style={styles.badge} />
      </View>
    </Card>
  );
}

export function WarrantyCardSkeleton() {
  return (
    <Card style={styles.skeletonCard}>
      <Skeleton style={styles.thumbnail} />
      <View style={styles.skeletonLines}>
        <Skeleton width="55%" height={16} style={styles.skeletonLine} />
        <Skeleton width="75%" height={12} style={styles.skeletonLine} />
        <Skeleton width="35%" height={22} style={styles.skeletonLine} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
    marginBottom: spacing.gap,
  },
  thumbnail: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.option,
    backgroundColor: colors.raised,
  },
  texts: { flex: 1 },
  badge: { marginTop: spacing.small },
  skeletonCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  skeletonLines: { flex: 1, gap: spacing.small },
  skeletonLine: { backgroundColor: colors.raised },
});
