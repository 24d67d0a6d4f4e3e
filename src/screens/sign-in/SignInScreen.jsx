import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button.jsx';
import EmailField from '../../components/fields/EmailField.jsx';
import FormError from '../../components/fields/FormError.jsx';
import PasswordField from '../../components/fields/PasswordField.jsx';
import PromptLink from '../../components/PromptLink.jsx';
import WelcomeLayout from '../../components/WelcomeLayout.jsx';
import { useHostedSignIn, useSignIn } from '../../hooks/useAuthentication.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useMutationForm } from '../../hooks/useMutationForm.js';
import { spacing } from '../../theme.js';

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const signIn = useSignIn();
  const hostedSignIn = useHostedSignIn();
  const { control, getValues, setFocus, submitForm, errorMessage } = useMutationForm(signIn, {
    defaultValues: { email: '', password: '' },
    fieldsByErrorCode: { validation_failed: 'email' },
  });

  function openHostedLogin() {
    signIn.reset();
    hostedSignIn.mutate();
  }

  return (
    <WelcomeLayout
      title={t('common.appName')}
      titleVariant="brand"
      message={t('signIn.tagline')}
      litFraction={0.8}
    >
      <EmailField
        control={control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} onSubmitEditing={submitForm} />
      <Button
        variant="text"
        label={t('signIn.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
        style={styles.forgotPassword}
      />
      <FormError message={errorMessage} onRetry={submitForm} />
      {hostedSignIn.isError && signIn.isIdle && (
        <FormError message={getErrorMessage(hostedSignIn.error)} onRetry={openHostedLogin} />
      )}
      <Button label={t('signIn.submit')} loading={signIn.isPending} onPress={submitForm} />
      <Button
        variant="secondary"
        icon="open-in-new"
        label={t('signIn.hosted')}
        loading={hostedSignIn.isPending}
        onPress={openHostedLogin}
      />
      <PromptLink
        prompt={t('signIn.signUpPrompt')}
        label={t('signIn.signUp')}
        onPress={() => navigation.navigate('SignUp')}
      />
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.small },
});
