import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner.jsx';
import { isSetpointEditable } from '../../helpers/setpointEditing.js';
import { clampSetpoint, getModeTargetC, getSetpointRange } from '../../helpers/temperature.js';
import { useDeviceControl } from '../../hooks/useDeviceControl.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useInstallation } from '../../hooks/useInstallations.js';
import { useZone } from '../../hooks/useZones.js';

/** Offers the settings that the device would inherit from its zone or, without one, its installation. */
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
  const setpointC = clampSetpoint(parent.setpointC, getSetpointRange(device.hotelMode));
  const temperatureC = mode === 'auto' ? setpointC : getModeTargetC(mode, setpointC);
  const modeName = t(`modes.${mode}`);
  const followAction = {
    label: zone ? t('deviceDetail.followZone') : t('deviceDetail.followInstallation'),
    onPress: () => sendCommand({ followZone: true }, { expectedSettings: { mode, setpointC } }),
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
