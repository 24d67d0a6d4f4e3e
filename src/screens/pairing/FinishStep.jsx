import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.jsx';
import UnsavedChangesGuard from '../../components/dialogs/UnsavedChangesGuard.jsx';
import FormError from '../../components/fields/FormError.jsx';
import NameField from '../../components/fields/NameField.jsx';
import { MAX_NAME_LENGTH } from '../../helpers/text.js';
import { useUpdateDevice } from '../../hooks/useDevices.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useToast } from '../../hooks/useToast.js';
import SuccessCard from './SuccessCard.jsx';
import WizardPage from './WizardPage.jsx';
import ZoneField from './ZoneField.jsx';

/** `initialZone` is preselected for a heater that has no zone in this installation. */
export default function FinishStep({ device, installationId, initialZone, onAddAnother, onDone }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const getErrorMessage = useErrorMessage();
  const [isAddingAnother, setIsAddingAnother] = useState(false);
  const mutation = useUpdateDevice(device.id);
  const modelName = t(`models.${device.model}`);

  /** Replaces the server's default name, which holds the serial, but never one that a user chose. */
  function suggestName(zone) {
    if (!zone || !device.name.includes(device.serial)) {
      return device.name;
    }
    const name = `${modelName} · ${zone.name}`;
    return name.length <= MAX_NAME_LENGTH ? name : zone.name;
  }

  // A heater that is paired again keeps its zone, which can belong to another installation.
  const hasZone = device.installationId === installationId && device.zoneId !== null;
  const { control, getFieldState, handleSubmit, resetField } = useForm({
    defaultValues: hasZone
      ? { name: device.name, zoneId: device.zoneId }
      : { name: suggestName(initialZone), zoneId: initialZone?.id ?? null },
  });
  const { isDirty } = useFormState({ control });

  function handleZoneChange(zone) {
    if (!getFieldState('name').isDirty) {
      resetField('name', { defaultValue: suggestName(zone) });
    }
  }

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
    handleSubmit((values) => mutation.mutate({ ...values, installationId }))();
  }

  return (
    <WizardPage
      step="finish"
      title={t('pairing.finish.title')}
      message={t('pairing.finish.message')}
      footer={
        <>
          <FormError message={mutation.error && getErrorMessage(mutation.error)} />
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
      <ZoneField control={control} installationId={installationId} onChange={handleZoneChange} />
      <UnsavedChangesGuard hasChanges={isDirty && !mutation.isSuccess} />
    </WizardPage>
  );
}
