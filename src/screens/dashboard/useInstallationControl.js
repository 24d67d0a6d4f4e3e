import { useState } from 'react';

import { useControl } from '../../hooks/useControl.js';
import { useDevices } from '../../hooks/useDevices.js';

/** Extends `useControl` for a whole installation, where the mode Off needs a confirmation. */
export function useInstallationControl(installation) {
  const control = useControl({ targetType: 'installation', targetId: installation.id });
  const { data: deviceCount = 0 } = useDevices(installation.id, (devices) => devices.length);
  const [isConfirmingOff, setIsConfirmingOff] = useState(false);

  function sendMode(mode) {
    setIsConfirmingOff(false);
    control.sendCommand({ mode });
  }

  return {
    control: {
      ...control,
      changeSetpoint: (setpointC) => control.sendDebouncedCommand({ setpointC }),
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
