import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '../../helpers/text.js';
import FormTextField from './FormTextField.jsx';

/** The required `name` field of a form. */
export default function NameField(fieldProps) {
  const { t } = useTranslation();

  return (
    <FormTextField
      name="name"
      rules={{ validate: (name) => name.trim() !== '' || t('nameField.required') }}
      label={t('common.name')}
      maxLength={MAX_NAME_LENGTH}
      autoComplete="off"
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
