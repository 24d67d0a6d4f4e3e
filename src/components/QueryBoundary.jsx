import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../hooks/useErrorMessage.js';
import { colors } from '../theme.js';
import EmptyState from './EmptyState.jsx';

/**
 * Renders the state of a react-query result. Cached data takes precedence over an error, and
 * `null` data means that the item has been deleted.
 */
export default function QueryBoundary({ query, placeholder, children }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (query.data === null) {
    return (
      <EmptyState
        icon="magnify-close"
        color={colors.textSecondary}
        title={t('queryState.missingTitle')}
        message={t('queryState.missingMessage')}
      />
    );
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error) {
    const isOffline = query.error.code === 'network_error';
    return (
      <EmptyState
        icon={isOffline ? 'cloud-off-outline' : 'cloud-alert-outline'}
        color={isOffline ? colors.warning : colors.danger}
        title={isOffline ? t('queryState.offlineTitle') : t('queryState.errorTitle')}
        message={getErrorMessage(query.error)}
        actionLabel={t('common.retry')}
        actionIcon="refresh"
        onAction={() => query.refetch()}
      />
    );
  }
  return placeholder;
}
