import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import OptionDialog from '../../components/dialogs/OptionDialog.jsx';
import SelectField from '../../components/fields/SelectField.jsx';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useTimeZones } from '../../hooks/useTimeZones.js';

function formatTimeZone(timeZone) {
  return timeZone.replaceAll('_', ' ');
}

function createOption(timeZone) {
  const description = formatTimeZone(timeZone);
  return { value: timeZone, label: description.split('/').pop(), description };
}

export default function TimeZoneField({ control }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { field, fieldState } = useController({ control, name: 'timeZone' });
  const { data: timeZones = [], error, refetch } = useTimeZones();
  const [isOpen, setIsOpen] = useState(false);

  function handleOpen() {
    if (error) {
      refetch();
    }
    setIsOpen(true);
  }

  return (
    <>
      <SelectField
        label={t('installationForm.timeZone')}
        value={formatTimeZone(field.value)}
        error={isOpen && error ? getErrorMessage(error) : fieldState.error?.message}
        onPress={handleOpen}
      />
      <OptionDialog
        visible={isOpen && !error}
        title={t('installationForm.timeZone')}
        searchLabel={t('installationForm.timeZoneSearch')}
        options={[...new Set([field.value, ...timeZones])].map(createOption)}
        value={field.value}
        onSelect={field.onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
