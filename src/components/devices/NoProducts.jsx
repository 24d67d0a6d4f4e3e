import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { colors } from '../../theme.js';
import EmptyState from '../EmptyState.jsx';

/** The empty state of the devices in `scope` (`{installationId, zoneId?}`) that pass `filter`. */
export default function NoProducts({ filter = 'all', scope }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (filter !== 'all') {
    return (
      <EmptyState
        icon="check-all"
        color={colors.success}
        title={t('products.noMatchTitle')}
        message={t(`products.noMatch.${filter}`)}
      />
    );
  }

  return (
    <EmptyState
      icon="radiator"
      title={t('products.emptyTitle')}
      message={t('products.emptyMessage')}
      actionIcon="plus"
      actionLabel={t('products.add')}
      onAction={() => navigation.navigate('Pairing', scope)}
    />
  );
}
