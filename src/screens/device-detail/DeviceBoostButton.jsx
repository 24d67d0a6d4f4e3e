import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BoostDialog from '../../components/controls/BoostDialog.jsx';
import IconButton from '../../components/IconButton.jsx';
import { useDeviceControl } from '../../hooks/useDeviceControl.js';

export default function DeviceBoostButton({ device }) {
  const { t } = useTranslation();
  const { schedule, sendCommand } = useDeviceControl(device);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="timer-outline"
        label={t('boost.title')}
        onPress={() => setIsDialogOpen(true)}
      />
      <BoostDialog
        visible={isDialogOpen}
        settings={device}
        scheduleStatus={schedule}
        roomTempC={device.currentTempC}
        onStart={(boost) => sendCommand({ boost })}
        onDismiss={() => setIsDialogOpen(false)}
      />
    </>
  );
}
