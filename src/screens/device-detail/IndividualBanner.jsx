import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner.jsx';
import { isSetpointEditable } from '../../helpers/setpointEditing.js';
import { getModeTargetC } from '../../helpers/temperature.js';
import { useDeviceControl } from '../../hooks/useDeviceControl.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useInstallation } from '../../hooks/useInstallations.js';
import { useZone } from '../../hooks/useZones.js';

/** Shows the settings that the device differs from: its zone's or, without one, its installation's. */
export default function IndividualBanner({ device }) {
  const { t } = useTranslation();
  const { formatSetpoint } = useFormatters();
  const { sendCommand } = useDeviceControl(device);
  const { data: zone } = useZone(device.zoneId);
  const { data: installation } = useInstallation(device.installationId);
  const parent = device.zoneId ? zone : installation;
  if (!parent) {
    return null;
  }

  const mode = zone ? zone.mode : installation.globalMode;
  const temperatureC = mode === 'auto' ? parent.setpointC : getModeTargetC(mode, parent.setpointC);
  const modeName = t(`modes.${mode}`);
  const followAction = {
    label: zone ? t('deviceDetail.followZone') : t('deviceDetail.followInstallation'),
    onPress: () => sendCommand({ followZone: true }),
  };

  return (
    <Banner
      icon="link-variant-off"
      title={t('deviceDetail.individualTitle')}
      message={t('deviceDetail.parentSettings', {
        name: parent.name,
        settings: isSetpointEditable(mode)
          ? `${modeName} ${formatSetpoint(temperatureC)}`
          : modeName,
      })}
      actions={device.online ? [followAction] : []}
    />
  );
}
