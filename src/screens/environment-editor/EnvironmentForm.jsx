import { useEffect } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import EntryList from './EntryList.jsx';
import IconPicker from './IconPicker.jsx';
import Button from '../../components/Button.jsx';
import ConnectionBanner from '../../components/ConnectionBanner.jsx';
import FormError from '../../components/FormError.jsx';
import FormTextField from '../../components/FormTextField.jsx';
import Screen from '../../components/Screen.jsx';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard.jsx';
import { resolveEntries } from '../../helpers/environments.js';
import { useSaveEnvironment } from '../../hooks/useEnvironments.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useToast } from '../../hooks/useToast.js';

export default function EnvironmentForm({
  title,
  installationId,
  environmentId,
  zones,
  defaultValues,
  onClose,
}) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { showSuccess } = useToast();
  const saving = useSaveEnvironment(installationId, environmentId);
  const { control, handleSubmit } = useForm({ defaultValues });
  const { isDirty } = useFormState({ control });
  const { field: entriesField, fieldState: entriesState } = useController({
    control,
    name: 'entries',
    rules: { required: t('environments.editor.zonesRequired') },
  });
  // Another phone can add or delete a zone while this form is open.
  const entries = resolveEntries(entriesField.value, zones);

  useEffect(() => {
    if (saving.isSuccess) {
      onClose();
    }
  }, [saving.isSuccess, onClose]);

  function saveEnvironment({ name, icon }) {
    saving.mutate(
      { name, icon, entries },
      { onSuccess: (saved) => showSuccess(t('environments.editor.saved', { name: saved.name })) },
    );
  }

  return (
    <Screen
      title={title}
      scroll={false}
      onClose={onClose}
      footer={
        <>
          <FormError
            message={entriesState.error?.message ?? (saving.error && getErrorMessage(saving.error))}
          />
          <Button
            label={t('environments.editor.save')}
            loading={saving.isPending}
            onPress={handleSubmit(saveEnvironment)}
          />
        </>
      }
    >
      <EntryList zones={zones} entries={entries} onChange={entriesField.onChange}>
        <ConnectionBanner />
        <FormTextField
          control={control}
          name="name"
          label={t('common.name')}
          maxLength={40}
          rules={{
            validate: (name) => name.trim() !== '' || t('environments.editor.nameRequired'),
          }}
        />
        <IconPicker control={control} />
      </EntryList>
      <UnsavedChangesGuard hasChanges={isDirty && !saving.isSuccess} />
    </Screen>
  );
}
