import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { changePassword, deleteAccount, fetchAccount } from '../api/account.js';
import { endSession } from '../stores/authentication.js';
import { usePendingPreferencesStore } from '../stores/pendingPreferences.js';
import { showSuccess } from '../stores/toast.js';

/** Returns the query of the signed-in account, overlaid with its pending preferences. */
export function useAccount() {
  const pendingChanges = usePendingPreferencesStore((state) => state.changes);
  return useQuery({
    queryKey: ['account'],
    queryFn: fetchAccount,
    select: (account) => ({ ...account, ...pendingChanges }),
  });
}

export function useChangePassword() {
  return useMutation({ mutationFn: changePassword });
}

/** Returns a mutation that takes `{password}`, deletes the account and signs out. */
export function useDeleteAccount() {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => {
      endSession();
      showSuccess(t('deleteData.success'));
    },
  });
}
