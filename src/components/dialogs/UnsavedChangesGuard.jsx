import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog.jsx';

/**
 * Asks before the screen is left, by a button, a swipe or Android's back, while `hasChanges` is
 * true. To leave after a save, render it with `hasChanges` false first.
 */
export default function UnsavedChangesGuard({ hasChanges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function handleDiscard() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      visible={blockedAction !== null}
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      danger
      onConfirm={handleDiscard}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
