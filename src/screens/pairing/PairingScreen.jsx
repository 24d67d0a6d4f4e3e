import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useDevice } from '../../hooks/useDevices.js';
import { usePairingWizard } from '../../hooks/usePairingWizard.js';
import { useZone } from '../../hooks/useZones.js';
import FailurePage from './FailurePage.jsx';
import FinishStep from './FinishStep.jsx';
import NetworkStep from './NetworkStep.jsx';
import PrepareStep from './PrepareStep.jsx';
import SendStep from './SendStep.jsx';
import WaitStep from './WaitStep.jsx';
import WifiChangedStep from './WifiChangedStep.jsx';

/**
 * Adds a heater or, given `deviceId`, changes its Wi-Fi. There is no ConnectionBanner because the
 * server is expected to be unreachable from the heater's access point.
 */
export default function PairingScreen({ navigation, route }) {
  const { installationId, deviceId } = route.params;
  const existingDevice = useDevice(deviceId).data;
  const wizard = usePairingWizard({
    installationId,
    deviceId,
    expectedSerial: existingDevice?.serial,
  });
  // Both outlive their step, so a retry and "Add another" keep the network and the zone.
  const networkForm = useForm({ defaultValues: { ssid: '', password: '', isManual: false } });
  const [zoneId, setZoneId] = useState(route.params.zoneId ?? null);
  const zone = useZone(zoneId).data;
  const { attempt, heater, registration } = wizard;

  function handleAddAnother(savedDevice) {
    setZoneId(savedDevice.zoneId);
    wizard.restartWizard();
  }

  if (wizard.failure) {
    return <FailurePage wizard={wizard} deviceName={existingDevice?.name} />;
  }

  switch (wizard.step) {
    case 'prepare':
      return (
        <PrepareStep
          device={existingDevice}
          claimRefusal={wizard.claimRefusal}
          isScanning={wizard.isScanning}
          onContinue={wizard.scanNetworks}
        />
      );
    case 'network':
      return (
        <NetworkStep
          form={networkForm}
          networks={heater.networks}
          isScanning={wizard.isScanning}
          onRescan={wizard.scanNetworks}
          onSubmit={wizard.sendCredentials}
        />
      );
    case 'send':
      return <SendStep model={heater.model} />;
    case 'wait':
      return (
        <WaitStep attempt={attempt} registration={registration} onCancel={navigation.goBack} />
      );
    default:
      return registration.device.id === deviceId ? (
        <WifiChangedStep
          device={registration.device}
          ssid={attempt.ssid}
          onDone={navigation.goBack}
        />
      ) : (
        <FinishStep
          device={registration.device}
          installationId={installationId}
          initialZone={zone}
          onAddAnother={handleAddAnother}
          onDone={navigation.goBack}
        />
      );
  }
}
