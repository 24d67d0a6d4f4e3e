import { useTranslation } from 'react-i18next';

import ConfirmationCard from '../../../components/controls/ConfirmationCard.jsx';
import SetpointCard from '../../../components/controls/SetpointCard.jsx';
import SwitchOffDialog from '../SwitchOffDialog.jsx';
import { useInstallationControl } from '../useInstallationControl.js';

export default function InstallationControls({ installationId }) {
  const { t } = useTranslation();
  const { hasSentCommand, controlProps, switchOffDialogProps } =
    useInstallationControl(installationId);
  if (!controlProps) {
    return null;
  }

  return (
    <>
      <SetpointCard label={t('dashboard.wholeInstallation')} {...controlProps} />
      {hasSentCommand && <ConfirmationCard installationId={installationId} />}
      <SwitchOffDialog {...switchOffDialogProps} />
    </>
  );
}
