import { useEffect } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.jsx';
import ConnectionBanner from '../../components/ConnectionBanner.jsx';
import UnsavedChangesGuard from '../../components/dialogs/UnsavedChangesGuard.jsx';
import FormError from '../../components/fields/FormError.jsx';
import NameField from '../../components/fields/NameField.jsx';
import Screen from '../../components/Screen.jsx';
import { resolveEntries } from '../../helpers/environments.js';
import { useSaveEnvironment } from '../../hooks/useEnvironments.js';
import { useMutationForm } from '../../hooks/useMutationForm.js';
import { useToast } from '../../hooks/useToast.js';
import EntryList from './EntryList.jsx';
import IconPicker from './IconPicker.jsx';

export default function EnvironmentForm({
  title,
  installationId,
  environmentId,
  zones,
  defaultValues,
  onClose,
}) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const saveMutation = useSaveEnvironment(installationId, environmentId);
  const { control, submitForm, errorMessage } = useMutationForm(saveMutation, {
    defaultValues,
    onSuccess: ({ name }) => showSuccess(t('environments.editor.saved', { name })),
  });
  const { isDirty } = useFormState({ control });
  const { field: entriesField, fieldState: entriesState } = useController({
    control,
    name: 'entries',
    rules: { required: t('environments.editor.zonesRequired') },
  });

  useEffect(() => {
    if (saveMutation.isSuccess) {
      onClose();
    }
  }, [saveMutation.isSuccess, onClose]);

  return (
    <Screen
      title={title}
      scroll={false}
      onClose={onClose}
      footer={
        <>
          <FormError message={entriesState.error?.message ?? errorMessage} />
          <Button
            label={t('environments.editor.save')}
            loading={saveMutation.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <EntryList
        zones={zones}
        entries={resolveEntries(entriesField.value, zones)}
        onChange={entriesField.onChange}
      >
        <ConnectionBanner hint={t('connection.saveHint')} />
        <NameField control={control} />
        <IconPicker control={control} />
      </EntryList>
      <UnsavedChangesGuard hasChanges={isDirty && !saveMutation.isSuccess} />
    </Screen>
  );
}
