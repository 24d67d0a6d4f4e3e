import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import DeviceLocationDialog from '../../components/devices/DeviceLocationDialog.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import RowGroup from '../../components/lists/RowGroup.jsx';
import { useInstallation } from '../../hooks/useInstallations.js';
import { useZone } from '../../hooks/useZones.js';
import RenameDeviceDialog from './RenameDeviceDialog.jsx';
import WarrantyRow from './WarrantyRow.jsx';

export default function DeviceSetupRows({ device }) {
  const { id: deviceId, installationId, zoneId } = device;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: installation } = useInstallation(installationId);
  const { data: zone } = useZone(zoneId);
  const [editedField, setEditedField] = useState(null);
  const handleDismiss = () => setEditedField(null);

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('common.name')}
          value={device.name}
          onPress={() => setEditedField('name')}
        />
        {installationId && (
          <ListRow
            title={t('advanced.zone')}
            value={zoneId ? zone?.name : t('common.unassigned')}
            onPress={() => setEditedField('zoneId')}
          />
        )}
        <ListRow
          title={t('advanced.installation')}
          value={installationId ? installation?.name : t('common.unassigned')}
          onPress={() => setEditedField('installationId')}
        />
        <WarrantyRow device={device} />
        {installationId && (
          <ListRow
            title={t('pairing.changeWifiTitle')}
            onPress={() => navigation.navigate('Pairing', { installationId, deviceId })}
          />
        )}
      </RowGroup>
      {editedField === 'name' && <RenameDeviceDialog device={device} onDismiss={handleDismiss} />}
      <DeviceLocationDialog device={device} field={editedField} onDismiss={handleDismiss} />
    </>
  );
}
