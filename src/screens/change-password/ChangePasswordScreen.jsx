import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner.jsx';
import Button from '../../components/Button.jsx';
import FormError from '../../components/fields/FormError.jsx';
import PasswordField from '../../components/fields/PasswordField.jsx';
import Screen from '../../components/Screen.jsx';
import { useAccount, useChangePassword } from '../../hooks/useAccount.js';
import { useMutationForm } from '../../hooks/useMutationForm.js';
import { useToast } from '../../hooks/useToast.js';

export default function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { data: account } = useAccount();
  const changePassword = useChangePassword();
  const { control, setFocus, submitForm, errorMessage } = useMutationForm(changePassword, {
    defaultValues: { currentPassword: '', newPassword: '' },
    fieldsByErrorCode: { incorrect_password: 'currentPassword' },
    onSuccess: () => {
      showSuccess(t('changePassword.success'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t('changePassword.title')}
      subtitle={account?.email}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('changePassword.submit')}
          loading={changePassword.isPending}
          onPress={submitForm}
        />
      }
    >
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('changePassword.current')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={control}
        name="newPassword"
        label={t('changePassword.new')}
        onSubmitEditing={submitForm}
      />
      <FormError message={errorMessage} />
      <Banner
        tone="info"
        icon="cellphone-lock"
        title={t('changePassword.noticeTitle')}
        message={t('changePassword.noticeMessage')}
      />
    </Screen>
  );
}
