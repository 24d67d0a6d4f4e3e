import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.jsx';
import UnsavedChangesGuard from '../../components/dialogs/UnsavedChangesGuard.jsx';
import FormError from '../../components/fields/FormError.jsx';
import NameField from '../../components/fields/NameField.jsx';
import { useUpdateDevice } from '../../hooks/useDevices.js';
import { useMutationForm } from '../../hooks/useMutationForm.js';
import { useToast } from '../../hooks/useToast.js';
import SuccessCard from './SuccessCard.jsx';
import WizardPage from './WizardPage.jsx';
import ZoneField from './ZoneField.jsx';

export default function FinishStep({
  device,
  installationId,
  initialZoneId,
  onAddAnother,
  onDone,
}) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [isAddingAnother, setIsAddingAnother] = useState(false);
  const mutation = useUpdateDevice(device.id);
  const modelName = t(`models.${device.model}`);
  // The server names a new heater after its model and serial; the card already shows the serial.
  const name = device.name.includes(device.serial) ? modelName : device.name;
  // A heater that is paired again keeps its zone, which can belong to another installation.
  const currentZoneId = device.installationId === installationId ? device.zoneId : null;
  const { control, submitForm, errorMessage } = useMutationForm(mutation, {
    defaultValues: { name, installationId, zoneId: currentZoneId ?? initialZoneId },
  });
  const { isDirty } = useFormState({ control });

  const handleSaved = useEffectEvent((savedDevice) => {
    showSuccess(t('pairing.finish.added', { name: savedDevice.name }));
    if (isAddingAnother) {
      onAddAnother(savedDevice);
    } else {
      onDone();
    }
  });

  // Leaving from an effect lets UnsavedChangesGuard render as disabled first.
  useEffect(() => {
    if (mutation.data) {
      handleSaved(mutation.data);
    }
  }, [mutation.data]);

  function saveDevice({ addAnother }) {
    setIsAddingAnother(addAnother);
    submitForm();
  }

  return (
    <WizardPage
      step="finish"
      title={t('pairing.finish.title')}
      message={t('pairing.finish.message')}
      footer={
        <>
          <FormError message={errorMessage} />
          <Button
            variant="text"
            icon="plus"
            label={t('pairing.finish.addAnother')}
            loading={mutation.isPending && isAddingAnother}
            onPress={() => saveDevice({ addAnother: true })}
          />
          <Button
            label={t('common.done')}
            loading={mutation.isPending && !isAddingAnother}
            onPress={() => saveDevice({ addAnother: false })}
          />
        </>
      }
    >
      <SuccessCard device={device} title={modelName} subtitle={device.serial} />
      <NameField control={control} selectTextOnFocus />
      <ZoneField control={control} installationId={installationId} />
      <UnsavedChangesGuard hasChanges={isDirty && !mutation.isSuccess} />
    </WizardPage>
  );
}
