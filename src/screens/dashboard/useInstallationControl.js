import { useState } from 'react';

import { useControl } from '../../hooks/useControl.js';
import { useInstallation } from '../../hooks/useInstallations.js';
import { useScheduleStatus } from '../../hooks/useSchedule.js';

/**
 * Controls a whole installation, where the mode Off needs a confirmation. `controlProps` are for a
 * Thermostat or a SetpointCard, and are null once the installation has been deleted.
 */
export function useInstallationControl(installationId) {
  const target = { targetType: 'installation', targetId: installationId };
  const { data: installation } = useInstallation(installationId);
  const { isQueued, hasSentCommand, sendCommand, sendDebouncedCommand } = useControl(target);
  const scheduleStatus = useScheduleStatus(target);
  const [isConfirmingOff, setIsConfirmingOff] = useState(false);

  function sendMode(mode) {
    setIsConfirmingOff(false);
    sendCommand({ mode });
  }

  const sendSetpoint = (setpointC) => sendDebouncedCommand({ setpointC });
  const handleModeChange = (mode) => (mode === 'off' ? setIsConfirmingOff(true) : sendMode(mode));

  return {
    target,
    scheduleStatus,
    hasSentCommand,
    controlProps: installation && {
      settings: {
        mode: installation.globalMode,
        setpointC: installation.setpointC,
        holiday: installation.holiday,
      },
      slotMode: scheduleStatus?.slotMode,
      isQueued,
      onSetpointChange: sendSetpoint,
      onModeChange: handleModeChange,
    },
    switchOffDialogProps: {
      installationId,
      visible: isConfirmingOff,
      onSelectMode: sendMode,
      onDismiss: () => setIsConfirmingOff(false),
    },
  };
}
