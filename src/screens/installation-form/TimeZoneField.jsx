import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import OptionDialog from '../../components/dialogs/OptionDialog.jsx';
import SelectField from '../../components/fields/SelectField.jsx';
import { getTimeZoneCity, listMainCities } from '../../helpers/timeZones.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useTimeZones } from '../../hooks/useTimeZones.js';

/** @param {import('../../api/schema').TimeZone} timeZone */
function createOption({ name, city, country, searchTerms }) {
  const keywords = [...searchTerms, name, ...listMainCities(name)].join(' ');
  return { value: name, label: city, description: country, keywords };
}

export default function TimeZoneField({ control }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { field, fieldState } = useController({ control, name: 'timeZone' });
  const { data: timeZones = [], error, refetch } = useTimeZones();
  const [isOpen, setIsOpen] = useState(false);
  const options = timeZones.map(createOption);
  // The list is empty while it loads, and lacks aliases that a phone can report ("Asia/Calcutta").
  const selectedOption = options.find(({ value }) => value === field.value) ?? {
    value: field.value,
    label: getTimeZoneCity(field.value),
  };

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
        value={[selectedOption.label, selectedOption.description].filter(Boolean).join(', ')}
        error={isOpen && error ? getErrorMessage(error) : fieldState.error?.message}
        onPress={handleOpen}
      />
      <OptionDialog
        visible={isOpen && !error}
        title={t('installationForm.timeZone')}
        searchLabel={t('installationForm.timeZoneSearch')}
        // The search field must not appear under the finger when the list has loaded.
        minSearchableCount={0}
        options={[...new Set([selectedOption, ...options])]}
        value={field.value}
        onSelect={field.onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
