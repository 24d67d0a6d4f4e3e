import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { updateAccount } from '../api/account.js';
import { isOutageError } from '../api/errors.js';
import { queryClient, refetchResources } from '../api/queryClient.js';
import { useConnectionStore } from '../stores/connection.js';
import {
  settlePendingPreferences,
  usePendingPreferencesStore,
} from '../stores/pendingPreferences.js';
import { setPreferences } from '../stores/preferences.js';
import { showError } from '../stores/toast.js';
import { useAccount } from './useAccount.js';
import { useServices } from './useServices.js';

const MAX_RETRY_COUNT = 1;

/** Keeps the phone's preferences and the account's equal while mounted. */
export function usePreferenceSync() {
  useAccountPreferences();
  usePendingPreferenceUpload();
}

function useAccountPreferences() {
  const { data: account } = useAccount();

  useEffect(() => {
    if (account) {
      setPreferences({ locale: account.locale, unit: account.unit });
    }
  }, [account]);
}

function usePendingPreferenceUpload() {
  const { push } = useServices();
  const changes = usePendingPreferencesStore((state) => state.changes);
  const isConnected = useConnectionStore((state) => state.status === 'connected');
  const { mutate: saveChanges } = useMutation({
    mutationFn: (sentChanges) => savePreferences(sentChanges, push),
    // Mutations of one scope run in order, so the last change wins.
    scope: { id: 'preferences' },
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isOutageError(error),
    onSuccess: handleSaveSuccess,
    onError: handleSaveError,
  });

  useEffect(() => {
    if (changes && isConnected) {
      saveChanges(changes);
    }
  }, [changes, isConnected, saveChanges]);
}

async function savePreferences(changes, push) {
  const notificationsEnabled = changes.notificationsEnabled && (await registerPush(push));
  return updateAccount({ ...changes, notificationsEnabled });
}

/** Resolves to false when registration is refused, so the other preferences are still saved. */
async function registerPush(push) {
  try {
    await push.register();
    return true;
  } catch (error) {
    if (isOutageError(error)) {
      throw error;
    }
    showError({ code: 'push_registration_failed' });
    return false;
  }
}

function handleSaveSuccess(savedAccount, sentChanges) {
  refetchResources(['account']);
  // After a sign-out the cache is empty, and must stay so.
  queryClient.setQueryData(['account'], (account) =>
    account?.id === savedAccount.id ? savedAccount : account,
  );
  settlePendingPreferences(sentChanges);
}

/** After an outage the changes stay pending for the next connection. A refusal reverts them. */
function handleSaveError(error, sentChanges) {
  if (!isOutageError(error)) {
    settlePendingPreferences(sentChanges);
    showError(error);
  }
}
