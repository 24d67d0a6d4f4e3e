import { useTranslation } from 'react-i18next';

import ConfirmationCard from '../../../components/controls/ConfirmationCard.jsx';
import SetpointCard from '../../../components/controls/SetpointCard.jsx';
import { SETPOINT_RANGE } from '../../../helpers/temperature.js';
import { useScheduleStatus } from '../../../hooks/useSchedule.js';

export default function InstallationControls({ installation, control }) {
  const { t } = useTranslation();
  const scheduleStatus = useScheduleStatus({
    targetType: 'installation',
    targetId: installation.id,
  });

  return (
    <>
      <SetpointCard
        label={t('dashboard.wholeInstallation')}
        mode={installation.globalMode}
        activeMode={scheduleStatus?.slotMode}
        setpointC={installation.setpointC}
        range={SETPOINT_RANGE}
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
