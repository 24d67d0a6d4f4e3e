import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../IconButton.jsx';
import BoostDialog from './BoostDialog.jsx';

/** The header button that opens BoostDialog, whose props it takes. */
export default function BoostButton(dialogProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon="timer-outline" label={t('boost.title')} onPress={() => setIsOpen(true)} />
      <BoostDialog visible={isOpen} onDismiss={() => setIsOpen(false)} {...dialogProps} />
    </>
  );
}
