import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../components/dialogs/ConfirmDialog.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import { useSignOut } from '../../hooks/useAuthentication.js';
import { useConnectionState } from '../../hooks/useConnectionState.js';

/** Asks for confirmation only when signing out would discard queued commands. */
export default function SignOutRow() {
  const { t } = useTranslation();
  const { queuedCount } = useConnectionState();
  const signOut = useSignOut();
  const [discardedCount, setDiscardedCount] = useState(0);

  function handlePress() {
    if (queuedCount > 0) {
      setDiscardedCount(queuedCount);
    } else {
      signOut.mutate();
    }
  }

  return (
    <>
      <ListRow icon="logout" title={t('settings.signOut')} trailing={null} onPress={handlePress} />
      <ConfirmDialog
        visible={discardedCount > 0}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage', { count: discardedCount })}
        confirmLabel={t('settings.signOut')}
        onConfirm={signOut.mutate}
        onDismiss={() => setDiscardedCount(0)}
      />
    </>
  );
}
