import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.jsx';
import EmailField from '../../components/fields/EmailField.jsx';
import FormError from '../../components/fields/FormError.jsx';
import PasswordField from '../../components/fields/PasswordField.jsx';
import PromptLink from '../../components/PromptLink.jsx';
import WelcomeLayout from '../../components/WelcomeLayout.jsx';
import { useSignUp } from '../../hooks/useAuthentication.js';
import { useMutationForm } from '../../hooks/useMutationForm.js';

export default function SignUpScreen({ navigation }) {
  const { t } = useTranslation();
  const signUp = useSignUp();
  const { control, setFocus, submitForm, errorMessage } = useMutationForm(signUp, {
    defaultValues: { email: '', password: '' },
    fieldsByErrorCode: { email_taken: 'email', validation_failed: 'email' },
  });
  const openSignIn = () => navigation.popTo('SignIn');

  return (
    <WelcomeLayout
      title={t('signUp.title')}
      message={t('signUp.message')}
      litFraction={0.4}
      onBack={openSignIn}
    >
      <EmailField
        control={control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField isNew control={control} onSubmitEditing={submitForm} />
      <FormError message={errorMessage} onRetry={submitForm} />
      <Button label={t('signUp.submit')} loading={signUp.isPending} onPress={submitForm} />
      <PromptLink
        prompt={t('signUp.signInPrompt')}
        label={t('signIn.submit')}
        onPress={openSignIn}
      />
    </WelcomeLayout>
  );
}
