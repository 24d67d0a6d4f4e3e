import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner.jsx';
import DeviceLocationDialog from '../../components/devices/DeviceLocationDialog.jsx';

/** Leads to the installation picker or, for a device that has an installation, the zone picker. */
export default function UnassignedBanner({ device }) {
  const { t } = useTranslation();
  const [editedField, setEditedField] = useState(null);
  const hasInstallation = device.installationId !== null;

  return (
    <>
      <Banner
        tone="warning"
        icon="floor-plan"
        title={
          hasInstallation ? t('deviceLocation.chooseZone') : t('deviceLocation.chooseInstallation')
        }
        message={
          hasInstallation
            ? t('deviceDetail.noZoneMessage')
            : t('deviceDetail.noInstallationMessage')
        }
        onPress={() => setEditedField(hasInstallation ? 'zoneId' : 'installationId')}
      />
      <DeviceLocationDialog
        device={device}
        field={editedField}
        onDismiss={() => setEditedField(null)}
      />
    </>
  );
}
