import { useTranslation } from 'react-i18next';

import FormTextField from './FormTextField.jsx';

// Catches typing mistakes only. The server validates the address and normalises case and spaces.
const EMAIL_PATTERN = /^\s*[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+\s*$/;

/** The `email` field of a form. */
export default function EmailField(fieldProps) {
  const { t } = useTranslation();

  return (
    <FormTextField
      name="email"
      label={t('credentials.email')}
      rules={{
        required: t('credentials.emailRequired'),
        pattern: { value: EMAIL_PATTERN, message: t('credentials.emailInvalid') },
      }}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      {...fieldProps}
    />
  );
}
