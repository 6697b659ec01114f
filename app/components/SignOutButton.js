import { LogOut } from '@tamagui/lucide-icons/icons/LogOut';
import { useDispatch, useSelector } from 'react-redux';

import { ConfirmButton } from './ConfirmButton';
import { selectUnsentDescription } from '../store/attachments/selectors';
import { signOut } from '../store/session/thunks';

export function SignOutButton() {
  const dispatch = useDispatch();
  const unsentDescription = useSelector(selectUnsentDescription);
  return (
    <ConfirmButton
      icon={LogOut}
      label="Sign out"
      text={describeSignOut(unsentDescription)}
      confirmLabel="Sign out of this phone"
      onConfirm={() => dispatch(signOut())}
    />
  );
}

export function describeSignOut(unsentDescription) {
  const consequence = unsentDescription
    ? `You will lose ${unsentDescription} that we could not sync yet.`
    : 'Everything that has synced stays safe in your account.';
  return `This removes your data from this phone. ${consequence}`;
}
