import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.jsx';
import EmailField from '../../components/fields/EmailField.jsx';
import FormError from '../../components/fields/FormError.jsx';
import PromptLink from '../../components/PromptLink.jsx';
import WelcomeLayout from '../../components/WelcomeLayout.jsx';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useRequestPasswordReset } from '../../hooks/useAuthentication.js';
import { useMutationForm } from '../../hooks/useMutationForm.js';

export default function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const requestReset = useRequestPasswordReset();
  const { control, submitForm, errorMessage } = useMutationForm(requestReset, {
    defaultValues: { email: route.params?.email ?? '' },
    fieldsByErrorCode: { validation_failed: 'email' },
  });
  const openSignIn = () => navigation.popTo('SignIn');

  if (requestReset.isSuccess) {
    return (
      <ResetLinkSent
        email={requestReset.variables.email.trim()}
        onBack={openSignIn}
        onRetry={requestReset.reset}
      />
    );
  }
  return (
    <WelcomeLayout
      title={t('forgotPassword.title')}
      message={t('forgotPassword.message')}
      litFraction={0}
      onBack={openSignIn}
    >
      <EmailField control={control} enterKeyHint="send" onSubmitEditing={submitForm} />
      <FormError message={errorMessage} onRetry={submitForm} />
      <Button
        label={t('forgotPassword.submit')}
        loading={requestReset.isPending}
        onPress={submitForm}
      />
    </WelcomeLayout>
  );
}

function ResetLinkSent({ email, onBack, onRetry }) {
  const { t } = useTranslation();
  const message = t('forgotPassword.sentMessage', { email });
  useAnnouncement(message);

  return (
    <WelcomeLayout
      title={t('forgotPassword.sentTitle')}
      message={message}
      litFraction={1}
      onBack={onBack}
    >
      <Button label={t('forgotPassword.backToSignIn')} onPress={onBack} />
      <PromptLink
        prompt={t('forgotPassword.retryPrompt')}
        label={t('common.retry')}
        onPress={onRetry}
      />
    </WelcomeLayout>
  );
}
