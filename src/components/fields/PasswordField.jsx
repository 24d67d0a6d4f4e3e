import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../IconButton.jsx';
import FormTextField from './FormTextField.jsx';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

/** A masked field. `isNew` enforces the minimum length and lets autofill suggest a password. */
export default function PasswordField({ isNew = false, ...fieldProps }) {
  const { t } = useTranslation();
  const [isMasked, setIsMasked] = useState(true);

  function validateLength(password) {
    // The server counts code points, whereas `password.length` counts UTF-16 units.
    const { length } = [...password];
    if (isNew && length < MIN_PASSWORD_LENGTH) {
      return t('credentials.passwordTooShort', { length: MIN_PASSWORD_LENGTH });
    }
    if (length > MAX_PASSWORD_LENGTH) {
      return t('credentials.passwordTooLong', { length: MAX_PASSWORD_LENGTH });
    }
    return length > 0 || t('credentials.passwordRequired');
  }

  return (
    <FormTextField
      name="password"
      label={t('credentials.password')}
      placeholder={
        isNew ? t('credentials.passwordHint', { length: MIN_PASSWORD_LENGTH }) : undefined
      }
      rules={{ validate: validateLength }}
      secureTextEntry={isMasked}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="done"
      trailing={
        <IconButton
          variant="plain"
          icon={isMasked ? 'eye-outline' : 'eye-off-outline'}
          label={isMasked ? t('credentials.showPassword') : t('credentials.hidePassword')}
          onPress={() => setIsMasked(!isMasked)}
        />
      }
      {...fieldProps}
    />
  );
}
