import { useTranslation } from 'react-i18next';

import FormTextField from '../../components/fields/FormTextField.jsx';
import PasswordField from '../../components/fields/PasswordField.jsx';
import { isSsidTooLong, isValidWifiPassword } from '../../helpers/wifi.js';

// Both values must reach the heater exactly as typed, and autofill must not store the password.
const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  // On iOS the default keyboard turns straight quotes into curly ones, even without autocorrection.
  keyboardType: 'ascii-capable',
  spellCheck: false,
  smartInsertDelete: false,
  textContentType: 'none',
};

/** With `isManual`, the user types the SSID too, and an empty password means an open network. */
export default function CredentialFields({ form, isManual, onSubmit }) {
  const { t } = useTranslation();

  function validatePassword(password) {
    if (password === '') {
      return isManual || t('pairing.network.passwordRequired');
    }
    return isValidWifiPassword(password) || t('pairing.network.passwordLength');
  }

  return (
    <>
      {isManual && (
        <FormTextField
          {...VERBATIM_INPUT_PROPS}
          control={form.control}
          name="ssid"
          rules={{
            required: t('pairing.network.nameRequired'),
            validate: (ssid) => !isSsidTooLong(ssid) || t('pairing.network.nameTooLong'),
          }}
          label={t('pairing.network.name')}
          autoFocus
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <PasswordField
        {...VERBATIM_INPUT_PROPS}
        control={form.control}
        rules={{ validate: validatePassword }}
        label={isManual ? t('pairing.network.optionalPassword') : t('pairing.network.password')}
        autoFocus={!isManual}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
