import { useTranslation } from 'react-i18next';

import ConnectionBanner from '../../components/ConnectionBanner.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import IconButton from '../../components/IconButton.jsx';
import LiveList from '../../components/lists/LiveList.jsx';
import QueryBoundary from '../../components/QueryBoundary.jsx';
import Screen from '../../components/Screen.jsx';
import { useWarranties } from '../../hooks/useWarranties.js';
import WarrantyCard, { WarrantyCardSkeleton } from './WarrantyCard.jsx';

export default function WarrantiesScreen({ navigation }) {
  const { t } = useTranslation();
  const warrantiesQuery = useWarranties();
  const hasWarranties = warrantiesQuery.data?.length > 0;
  const openForm = () => navigation.navigate('WarrantyForm');

  return (
    <Screen
      largeTitle
      title={t('warranties.title')}
      actions={
        hasWarranties && (
          <IconButton
            variant="accent"
            icon="plus"
            label={t('warranties.register')}
            onPress={openForm}
          />
        )
      }
      scroll={!hasWarranties}
    >
      <ConnectionBanner hint={t('warranties.offlineHint')} />
      <QueryBoundary query={warrantiesQuery} placeholder={<WarrantiesSkeleton />}>
        {(warranties) =>
          hasWarranties ? (
            <LiveList
              data={warranties}
              keyExtractor={(warranty) => warranty.id}
              renderItem={({ item }) => (
                <WarrantyCard
                  warranty={item}
                  onPress={() => navigation.navigate('WarrantyDetail', { warrantyId: item.id })}
                />
              )}
            />
          ) : (
            <EmptyState
              icon="shield-check-outline"
              title={t('warranties.emptyTitle')}
              message={t('warranties.emptyMessage')}
              actionIcon="plus"
              actionLabel={t('warranties.register')}
              onAction={openForm}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

function WarrantiesSkeleton() {
  return [0, 1, 2].map((index) => <WarrantyCardSkeleton key={index} />);
}
