import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ProductSummaryCard from '../../components/devices/ProductSummaryCard.jsx';
import OptionDialog from '../../components/dialogs/OptionDialog.jsx';
import Icon from '../../components/Icon.jsx';
import { findById } from '../../helpers/collections.js';
import { getRegistrableDevices, normalizeSerial } from '../../helpers/warranty.js';
import { useDevices } from '../../hooks/useDevices.js';
import { useInstallations } from '../../hooks/useInstallations.js';
import { useWarranties } from '../../hooks/useWarranties.js';
import { useZones } from '../../hooks/useZones.js';
import { colors } from '../../theme.js';

const GENERIC_DEVICE = { model: 'radiator', screenColor: colors.accent };

/** Shows the paired product that has the form's serial, and lets the user choose another. */
export default function ProductSelector({ serialText, onSelect }) {
  const { t } = useTranslation();
  const { data: devices = [] } = useDevices();
  const { data: installations = [] } = useInstallations();
  const { data: zones = [] } = useZones();
  const { data: warranties = [] } = useWarranties();
  const [isOpen, setIsOpen] = useState(false);
  const serial = normalizeSerial(serialText);
  const selectedDevice = devices.find((device) => normalizeSerial(device.serial) === serial);
  const registrableDevices = getRegistrableDevices(devices, warranties);

  function describeDevice({ model, zoneId, installationId }) {
    const zoneName = findById(zones, zoneId)?.name;
    const installationName = findById(installations, installationId)?.name;
    return [zoneName ?? t(`models.${model}`), installationName].filter(Boolean).join(' · ');
  }

  if (registrableDevices.length === 0) {
    return (
      <ProductSummaryCard
        device={selectedDevice ?? GENERIC_DEVICE}
        title={selectedDevice?.name ?? t('warranties.form.anyProduct')}
        subtitle={selectedDevice ? describeDevice(selectedDevice) : t('warranties.form.serialHint')}
      />
    );
  }

  return (
    <>
      <ProductSummaryCard
        device={selectedDevice ?? GENERIC_DEVICE}
        title={selectedDevice?.name ?? t('warranties.form.chooseProduct')}
        subtitle={
          selectedDevice ? describeDevice(selectedDevice) : t('warranties.form.chooseProductHint')
        }
        trailing={<Icon name="chevron-down" color={colors.textSecondary} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          visible
          title={t('warranties.form.chooseProduct')}
          options={registrableDevices.map((device) => ({
            value: device.serial,
            label: device.name,
            description: describeDevice(device),
          }))}
          value={selectedDevice?.serial}
          searchLabel={t('warranties.form.searchProducts')}
          onSelect={onSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
