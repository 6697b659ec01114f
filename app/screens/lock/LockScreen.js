import { LockKeyhole } from '@tamagui/lucide-icons/icons/LockKeyhole';
import { LogOut } from '@tamagui/lucide-icons/icons/LogOut';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { describeSignOut } from '../../components/SignOutButton';
import { EmptyState } from '../../components/states/EmptyState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { unlockApp } from '../../store/appLock/thunks';
import { selectUnsentDescription } from '../../store/attachments/selectors';
import { signOut } from '../../store/session/thunks';

export function LockCover({ footer }) {
  return (
    <Screen footer={footer}>
      <EmptyState
        icon={LockKeyhole}
        title="Stayward is locked"
        text="Use your face, fingerprint or passcode to open it."
      />
    </Screen>
  );
}

/** Prompts once when it appears. Signing out is the way back in if the phone cannot authenticate. */
export function LockScreen() {
  const dispatch = useDispatch();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const { runAction, isRunning, error } = useAsyncAction(() => dispatch(unlockApp()));

  const promptUser = useEffectEvent(() => runAction());
  useEffect(() => {
    promptUser();
  }, []);

  if (isConfirmingSignOut) {
    return <SignOutConfirmation onCancel={() => setIsConfirmingSignOut(false)} />;
  }
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button label="Unlock" isBusy={isRunning} onPress={runAction} />
      <Button
        variant="text"
        label="Sign out instead"
        onPress={() => setIsConfirmingSignOut(true)}
      />
    </>
  );
  return <LockCover footer={footer} />;
}

/** A page, because on iOS a ConfirmSheet would open beneath the lock. */
function SignOutConfirmation({ onCancel }) {
  const dispatch = useDispatch();
  const unsentDescription = useSelector(selectUnsentDescription);
  const footer = (
    <>
      <Button variant="danger" label="Sign out of this phone" onPress={() => dispatch(signOut())} />
      <Button variant="text" label="Cancel" onPress={onCancel} />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon={LogOut}
        tone="danger"
        title="Sign out?"
        text={describeSignOut(unsentDescription)}
      />
    </Screen>
  );
}
