import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { XStack } from 'tamagui';

import { mutationDiscarded, mutationRetried } from '../../store/records/queueSlice';
import { Button } from '../Button';
import { ConfirmButton } from '../ConfirmButton';
import { ErrorNotice } from '../ErrorNotice';

/** Shows why the server refused a mutation, and lets the user decide what happens to it. */
export function HeldMutationActions({ mutation, onEdit }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  function getRecoveryAction() {
    if (mutation.status === 'blocked') {
      return { label: 'Renew Premium', onPress: () => navigation.navigate('Paywall') };
    }
    if (onEdit) return { label: 'Edit', onPress: onEdit };
    return { label: 'Try again', onPress: () => dispatch(mutationRetried(mutation.id)) };
  }

  return (
    <>
      <ErrorNotice error={{ code: mutation.errorCode }} />
      <XStack flexWrap="wrap" justifyContent="flex-end">
        <ConfirmButton
          label="Discard"
          title="Discard this change?"
          text="It exists only on this phone. Anything that you saved together with it is discarded too."
          confirmLabel="Discard change"
          onConfirm={() => dispatch(mutationDiscarded(mutation.id))}
        />
        <Button variant="text" {...getRecoveryAction()} />
      </XStack>
    </>
  );
}
