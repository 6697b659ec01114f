import { LogOut } from '@tamagui/lucide-icons/icons/LogOut';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { formatCount } from '../domain/format';
import { selectUnsentCount } from '../store/records/queueSlice';
import { signOut } from '../store/session/thunks';

export function SignOutButton() {
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectUnsentCount);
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
          text={describeSignOut(unsentCount)}
          confirmLabel="Sign out of this phone"
          onConfirm={() => dispatch(signOut())}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function describeSignOut(unsentCount) {
  const consequence =
    unsentCount > 0
      ? `You will lose ${formatCount(unsentCount, 'change')} that we could not sync yet.`
      : 'Everything that has synced stays safe in your account.';
  return `This removes your data from this phone. ${consequence}`;
}
