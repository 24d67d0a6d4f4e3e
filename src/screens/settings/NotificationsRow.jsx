import { useTranslation } from 'react-i18next';

import SwitchRow from '../../components/lists/SwitchRow.jsx';
import { COLD_ROOM_LIMIT_C } from '../../helpers/deviceSummary.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { usePreferences } from '../../hooks/usePreferences.js';

export default function NotificationsRow() {
  const { t } = useTranslation();
  const { formatSetpoint } = useFormatters();
  const { data: account } = useAccount();
  const { changePreferences } = usePreferences();

  return (
    <SwitchRow
      icon="bell-outline"
      title={t('settings.notifications')}
      subtitle={t('settings.notificationsHint', { limit: formatSetpoint(COLD_ROOM_LIMIT_C) })}
      value={account?.notificationsEnabled}
      disabled={!account}
      onValueChange={(notificationsEnabled) => changePreferences({ notificationsEnabled })}
    />
  );
}
