import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BoostBanner from '../../components/controls/BoostBanner.jsx';
import BoostDialog from '../../components/controls/BoostDialog.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import RowGroup from '../../components/lists/RowGroup.jsx';
import { isBoostActive } from '../../helpers/target.js';
import { useNow } from '../../hooks/useNow.js';

/** A row that starts a boost, or the running one. `onChange` receives the boost, or null to end it. */
export default function ZoneBoostControl({ settings, scheduleStatus, roomTempC, onChange }) {
  const { t } = useTranslation();
  const now = useNow();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      {isBoostActive(settings.boost, now) ? (
        <BoostBanner boost={settings.boost} onCancel={() => onChange(null)} />
      ) : (
        <RowGroup>
          <ListRow
            icon="timer-outline"
            title={t('boost.title')}
            subtitle={t('boost.hint')}
            onPress={() => setIsDialogOpen(true)}
          />
        </RowGroup>
      )}
      <BoostDialog
        visible={isDialogOpen}
        settings={settings}
        scheduleStatus={scheduleStatus}
        roomTempC={roomTempC}
        onStart={onChange}
        onDismiss={() => setIsDialogOpen(false)}
      />
    </>
  );
}
