import { useTranslation } from 'react-i18next';

import FormError from '../../components/fields/FormError.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import RowGroup from '../../components/lists/RowGroup.jsx';
import RowsSkeleton from '../../components/lists/RowsSkeleton.jsx';
import { useAccount } from '../../hooks/useAccount.js';

/** Shows a failure within the card's area, so that the other settings and Sign out stay usable. */
export default function AccountCard({ onPress }) {
  const { t } = useTranslation();
  const { data: account, isError, refetch } = useAccount();

  if (account) {
    return (
      <RowGroup>
        <ListRow
          icon="account-outline"
          title={account.email}
          subtitle={t('changePassword.title')}
          onPress={onPress}
        />
      </RowGroup>
    );
  }
  if (isError) {
    return <FormError message={t('settings.accountFailed')} onRetry={() => refetch()} />;
  }
  return <RowsSkeleton rowCount={1} />;
}
