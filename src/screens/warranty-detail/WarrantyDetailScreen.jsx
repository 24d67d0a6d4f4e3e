import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.jsx';
import ConnectionBanner from '../../components/ConnectionBanner.jsx';
import RowsSkeleton from '../../components/lists/RowsSkeleton.jsx';
import QueryBoundary from '../../components/QueryBoundary.jsx';
import Screen from '../../components/Screen.jsx';
import Skeleton from '../../components/Skeleton.jsx';
import { useWarranty } from '../../hooks/useWarranties.js';
import WarrantyFacts from './WarrantyFacts.jsx';
import WarrantyStatusCard from './WarrantyStatusCard.jsx';

export default function WarrantyDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { warrantyId } = route.params;
  const warrantyQuery = useWarranty(warrantyId);

  return (
    <Screen
      title={t('warranties.detail.title')}
      footer={
        warrantyQuery.data?.status === 'rejected' && (
          <Button
            label={t('warranties.detail.resubmit')}
            onPress={() => navigation.replace('WarrantyForm', { warrantyId })}
          />
        )
      }
      onBack={navigation.goBack}
      onRefresh={warrantyQuery.refetch}
    >
      <ConnectionBanner hint={t('warranties.detail.offlineHint')} />
      <QueryBoundary query={warrantyQuery} placeholder={<WarrantySkeleton />}>
        {(warranty) => (
          <>
            <WarrantyStatusCard warranty={warranty} />
            <WarrantyFacts
              warranty={warranty}
              onDevicePress={(deviceId) => navigation.navigate('DeviceDetail', { deviceId })}
            />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function WarrantySkeleton() {
  return (
    <>
      <Skeleton height={250} />
      <RowsSkeleton rowCount={4} />
    </>
  );
}
