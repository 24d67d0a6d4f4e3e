import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Screen from '../../components/Screen.jsx';
import Skeleton from '../../components/Skeleton.jsx';
import { useDevice } from '../../hooks/useDevices.js';
import { useWarranty } from '../../hooks/useWarranties.js';
import { radii, sizes, spacing } from '../../theme.js';
import WarrantyForm from './WarrantyForm.jsx';

/** The `deviceId` param fills in the serial; `warrantyId` fills in a rejected warranty's fields. */
export default function WarrantyFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { deviceId, warrantyId } = route.params ?? {};
  const deviceQuery = useDevice(deviceId);
  const warrantyQuery = useWarranty(warrantyId);
  const sourceQuery = warrantyId ? warrantyQuery : deviceQuery;
  const { serial = '', purchaseDate = '', seller = '' } = sourceQuery.data ?? {};
  const isLoadingSource = sourceQuery.isPending && !sourceQuery.isFetched;

  if ((deviceId || warrantyId) && isLoadingSource) {
    return (
      <Screen title={t('warranties.register')} onClose={navigation.goBack}>
        <Skeleton height={112} />
        <Skeleton height={sizes.field} style={styles.field} />
        <Skeleton height={sizes.field} style={styles.field} />
        <Skeleton height={sizes.field} style={styles.field} />
        <Skeleton height={sizes.row} style={styles.invoice} />
      </Screen>
    );
  }

  return (
    <WarrantyForm
      defaultValues={{ serial, purchaseDate, seller, invoice: null }}
      rejectedWarranty={warrantyQuery.data}
    />
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: radii.field },
  invoice: { marginTop: 2 * spacing.gutter },
});
