import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { showToast } from '../../components/Toasts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCountdown } from '../../hooks/useCountdown';
import { getErrorMessage } from '../../services/errorMessages';
import { requestSignInCode, signIn } from '../../store/session/thunks';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../theme/typography';

const CODE_LENGTH = 6;
const RESEND_COOLDOWN_SECONDS = 30;
const CODE_STYLE = {
  fontFamily: FONT_FAMILIES.strong,
  fontSize: TEXT_VARIANTS.title.fontSize,
  letterSpacing: 8,
  textAlign: 'center',
};

export function SignInCodeScreen({ route }) {
  const { email } = route.params;
  const dispatch = useDispatch();
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_COOLDOWN_SECONDS);

  const verification = useAsyncAction((digits) => dispatch(signIn({ email, code: digits })));
  const resend = useAsyncAction(async () => {
    await dispatch(requestSignInCode(email));
    restartCountdown();
    setCode('');
    showToast('We have sent a new code.');
  });

  function handleCodeChange(text) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) verification.runAction(digits);
  }

  const isComplete = code.length === CODE_LENGTH;
  return (
    <Screen
      footer={
        <Button
          label="Sign in"
          disabled={!isComplete}
          isBusy={verification.isRunning}
          onPress={() => verification.runAction(code)}
        />
      }
    >
      <ScreenTitle title="Check your e-mail" subtitle={`We sent a six-digit code to ${email}.`} />
      <TextField
        label="Six-digit code"
        hint="It works for 10 minutes. If you cannot see it, look in your spam folder."
        error={isComplete && verification.error && getErrorMessage(verification.error)}
        value={code}
        style={CODE_STYLE}
        onChange={handleCodeChange}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Button
        variant="text"
        label={remainingSeconds > 0 ? `Resend code in ${remainingSeconds} s` : 'Resend code'}
        disabled={remainingSeconds > 0}
        isBusy={resend.isRunning}
        onPress={resend.runAction}
      />
      <ErrorNotice error={resend.error} />
    </Screen>
  );
}
