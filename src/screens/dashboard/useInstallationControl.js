import { useState } from 'react';

import { useControl } from '../../hooks/useControl.js';
import { useDeviceCount } from '../../hooks/useDevices.js';

/**
 * Extends `useControl` for a whole installation, where the mode Off needs a confirmation.
 * `control.settings` has the form that Thermostat and SetpointCard take.
 */
export function useInstallationControl(installation) {
  const { globalMode, setpointC, holiday } = installation;
  const target = { targetType: 'installation', targetId: installation.id };
  const control = useControl(target);
  const { data: deviceCount = 0 } = useDeviceCount(installation.id);
  const [isConfirmingOff, setIsConfirmingOff] = useState(false);

  function sendMode(mode) {
    setIsConfirmingOff(false);
    control.sendCommand({ mode });
  }

  return {
    control: {
      ...control,
      target,
      settings: { mode: globalMode, setpointC, holiday },
      changeSetpoint: (newSetpointC) => control.sendDebouncedCommand({ setpointC: newSetpointC }),
      changeMode: (mode) => (mode === 'off' ? setIsConfirmingOff(true) : sendMode(mode)),
    },
    switchOffDialogProps: {
      visible: isConfirmingOff,
      deviceCount,
      onSelectMode: sendMode,
      onDismiss: () => setIsConfirmingOff(false),
    },
  };
}
