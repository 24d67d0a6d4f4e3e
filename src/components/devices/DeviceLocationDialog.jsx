import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUpdateDevice } from '../../hooks/useDevices.js';
import { useInstallations } from '../../hooks/useInstallations.js';
import { useToast } from '../../hooks/useToast.js';
import { useZones } from '../../hooks/useZones.js';
import ConfirmDialog from '../dialogs/ConfirmDialog.jsx';
import OptionDialog from '../dialogs/OptionDialog.jsx';
import ZonePickerDialog from '../ZonePickerDialog.jsx';

/** Moves `device`. It is open while `field` is "zoneId" or "installationId". */
export default function DeviceLocationDialog({ device, field, onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError, showSuccess } = useToast();
  const { data: installations = [] } = useInstallations();
  const { data: zones = [] } = useZones(device.installationId);
  const updateDevice = useUpdateDevice(device.id);

  function handleSelect(id) {
    if (id === device[field]) {
      return;
    }
    updateDevice.mutate(
      { [field]: id },
      {
        onSuccess: () => showSuccess(t('deviceLocation.moved', { name: device.name })),
        onError: (error) => showError(error),
      },
    );
  }

  return (
    <>
      <ZonePickerDialog
        visible={field === 'zoneId'}
        title={t('deviceLocation.chooseZone')}
        zones={zones}
        selectedZoneId={device.zoneId}
        noneLabel={t('common.unassigned')}
        onSelect={handleSelect}
        onDismiss={onDismiss}
      />
      <OptionDialog
        visible={field === 'installationId' && installations.length > 0}
        title={t('deviceLocation.chooseInstallation')}
        options={installations.map(({ id, name }) => ({ value: id, label: name }))}
        value={device.installationId}
        onSelect={handleSelect}
        onDismiss={onDismiss}
      />
      <ConfirmDialog
        visible={field === 'installationId' && installations.length === 0}
        title={t('deviceLocation.chooseInstallation')}
        message={t('deviceLocation.createInstallationFirst')}
        confirmLabel={t('common.continue')}
        onConfirm={() => {
          onDismiss();
          navigation.navigate('InstallationForm');
        }}
        onDismiss={onDismiss}
      />
    </>
  );
}
