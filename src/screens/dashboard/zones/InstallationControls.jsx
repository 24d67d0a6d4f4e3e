import { useTranslation } from 'react-i18next';

import ConfirmationCard from '../../../components/controls/ConfirmationCard.jsx';
import SetpointCard from '../../../components/controls/SetpointCard.jsx';
import { useScheduleStatus } from '../../../hooks/useSchedule.js';

export default function InstallationControls({ installation, control }) {
  const { t } = useTranslation();
  const scheduleStatus = useScheduleStatus(control.target);

  return (
    <>
      <SetpointCard
        label={t('dashboard.wholeInstallation')}
        settings={control.settings}
        slotMode={scheduleStatus?.slotMode}
        isQueued={control.isQueued}
        onSetpointChange={control.changeSetpoint}
        onModeChange={control.changeMode}
      />
      {control.hasSentCommand && (
        <ConfirmationCard scope={{ installationId: installation.id }} control={control} />
      )}
    </>
  );
}
