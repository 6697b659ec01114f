import { Mail } from '@tamagui/lucide-icons/icons/Mail';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { YStack } from 'tamagui';

import { WelcomeHero } from './WelcomeHero';
import { Button } from '../../components/Button';
import { Disclaimer } from '../../components/Disclaimer';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormField } from '../../components/forms/FormField';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectSessionEndCode } from '../../store/session/slice';
import { requestSignInCode } from '../../store/session/thunks';

const EMAIL_MESSAGE = 'Enter an e-mail address, like you@example.com.';
const EMAIL_RULES = {
  required: EMAIL_MESSAGE,
  pattern: { value: /^\s*[^\s@]+@[^\s@]+\.[^\s@.]+\s*$/, message: EMAIL_MESSAGE },
};
const SESSION_END_MESSAGES = {
  unauthorized: 'Please sign in again. Any changes on this phone are kept for your account.',
  account_deleted: 'Your account has been deleted, and its data removed from this phone.',
};

export function SignInScreen({ navigation }) {
  const dispatch = useDispatch();
  const sessionEndMessage = SESSION_END_MESSAGES[useSelector(selectSessionEndCode)];
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: '' } });

  const { runAction, isRunning, error } = useAsyncAction(async (values) => {
    const email = values.email.trim();
    try {
      await dispatch(requestSignInCode(email));
    } catch (requestError) {
      if (requestError.fields?.email) return setError('email', { message: EMAIL_MESSAGE });
      // The code that was mailed a moment ago is still valid.
      if (requestError.code !== 'resend_too_soon') throw requestError;
    }
    navigation.navigate('SignInCode', { email });
  });
  const submitForm = handleSubmit(runAction);

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button label="Send code" isBusy={isRunning} onPress={submitForm} />
    </>
  );
  return (
    <Screen footer={footer}>
      <WelcomeHero />
      <ScreenTitle
        title="Every step from your visa to settled"
        subtitle="Your dates, days away and documents, in one place."
      />
      {sessionEndMessage && <Notice text={sessionEndMessage} />}
      <FormField
        component={TextField}
        control={control}
        name="email"
        rules={EMAIL_RULES}
        label="E-mail address"
        hint="We will send you a six-digit code. No password needed."
        placeholder="you@example.com"
        trailing={<Mail size={18} color="$muted" />}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <YStack marginTop="auto">
        <Disclaimer />
      </YStack>
    </Screen>
  );
}
