import { useTranslation } from 'react-i18next';

import { useControl } from '../../hooks/useControl.js';
import IconButton from '../IconButton.jsx';

/** Ends the boost of `target` from a list. `name` identifies the item for a screen reader. */
export default function CancelBoostButton({ target, name, style }) {
  const { t } = useTranslation();
  const { sendCommand } = useControl(target);

  return (
    <IconButton
      variant="plain"
      icon="timer-off-outline"
      label={t('boost.cancelFor', { name })}
      onPress={() => sendCommand({ boost: null })}
      style={style}
    />
  );
}
