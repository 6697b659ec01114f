import { LogOut } from '@tamagui/lucide-icons/icons/LogOut';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { selectUnsentDescription } from '../store/attachments/selectors';
import { signOut } from '../store/session/thunks';

export function SignOutButton() {
  const dispatch = useDispatch();
  const unsentDescription = useSelector(selectUnsentDescription);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="dangerText"
        icon={LogOut}
        label="Sign out"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Sign out?"
          text={describeSignOut(unsentDescription)}
          confirmLabel="Sign out of this phone"
          onConfirm={() => dispatch(signOut())}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function describeSignOut(unsentDescription) {
  const consequence = unsentDescription
    ? `You will lose ${unsentDescription} that we could not sync yet.`
    : 'Everything that has synced stays safe in your account.';
  return `This removes your data from this phone. ${consequence}`;
}
