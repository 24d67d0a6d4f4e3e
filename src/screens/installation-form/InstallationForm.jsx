import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.jsx';
import ConnectionBanner from '../../components/ConnectionBanner.jsx';
import UnsavedChangesGuard from '../../components/dialogs/UnsavedChangesGuard.jsx';
import FormError from '../../components/fields/FormError.jsx';
import NameField from '../../components/fields/NameField.jsx';
import Screen from '../../components/Screen.jsx';
import { useDeleteInstallation } from '../../hooks/useInstallations.js';
import { useToast } from '../../hooks/useToast.js';
import DeleteInstallationRow from './DeleteInstallationRow.jsx';
import InstallationTypeField from './InstallationTypeField.jsx';
import PriceFields from './PriceFields.jsx';
import TimeZoneField from './TimeZoneField.jsx';
import { useInstallationForm } from './useInstallationForm.js';

/** Edits `installation`, or creates one when it is null. */
export default function InstallationForm({ installation, focusedField }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const { control, isDirty, submitForm, errorMessage, saveMutation } =
    useInstallationForm(installation);
  const deleteMutation = useDeleteInstallation(installation?.id);

  const isNew = installation === null;
  const savedId = saveMutation.data?.id;
  const isDeleted = deleteMutation.isSuccess;

  // Navigating from an effect lets UnsavedChangesGuard release the screen first.
  useEffect(() => {
    if (isDeleted) {
      showSuccess(t('installationForm.deleted'));
      openHomeScreen(navigation, 'Installations');
    } else if (savedId && isNew) {
      openHomeScreen(navigation, 'Dashboard', { installationId: savedId });
    } else if (savedId) {
      showSuccess(t('installationForm.saved'));
      navigation.goBack();
    }
  }, [isDeleted, isNew, navigation, savedId, showSuccess, t]);

  return (
    <Screen
      title={isNew ? t('installationForm.createTitle') : t('installationForm.editTitle')}
      onClose={() => navigation.goBack()}
      footer={
        <>
          <FormError message={errorMessage} />
          <Button
            label={isNew ? t('installations.create') : t('installationForm.save')}
            loading={saveMutation.isPending || saveMutation.isSuccess}
            onPress={submitForm}
          />
        </>
      }
    >
      <ConnectionBanner hint={t('connection.saveHint')} />
      <InstallationTypeField control={control} />
      <NameField control={control} autoCapitalize="words" />
      <TimeZoneField control={control} />
      <PriceFields control={control} autoFocus={focusedField === 'price'} />
      {!isNew && <DeleteInstallationRow name={installation.name} mutation={deleteMutation} />}
      <UnsavedChangesGuard hasChanges={isDirty && !savedId && !isDeleted} />
    </Screen>
  );
}

function openHomeScreen(navigation, screen, params) {
  navigation.popTo('MainTabs', {
    screen: 'Home',
    params: { screen, params, pop: true, initial: false },
  });
}
