import { CreditCard } from '@tamagui/lucide-icons/icons/CreditCard';
import { FileX } from '@tamagui/lucide-icons/icons/FileX';
import { Smartphone } from '@tamagui/lucide-icons/icons/Smartphone';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { TextField } from '../../components/forms/TextField';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectProfile } from '../../store/session/slice';
import { deleteAccount } from '../../store/session/thunks';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen() {
  const dispatch = useDispatch();
  const { email } = useSelector(selectProfile);
  const [confirmation, setConfirmation] = useState('');
  const { runAction, isRunning, error } = useAsyncAction(() => dispatch(deleteAccount()));

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        variant="danger"
        label="Delete my account"
        disabled={confirmation.trim().toUpperCase() !== CONFIRMATION_WORD}
        isBusy={isRunning}
        onPress={runAction}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Notice
        tone="danger"
        title="This cannot be undone."
        text={`You are deleting the account for ${email}. First save any documents that you still need.`}
      />
      <ListCard>
        <ListRow
          icon={FileX}
          tone="danger"
          title="All your data is erased"
          subtitle="Your route, documents, trips, family, jobs and CVs."
        />
        <ListRow
          icon={Smartphone}
          tone="info"
          title="Every phone is signed out"
          subtitle="Backups and PDFs that you saved elsewhere are not deleted."
        />
        <ListRow
          icon={CreditCard}
          tone="warning"
          title="Payments do not stop"
          subtitle="If you have a subscription, cancel it in the App Store or Google Play."
        />
      </ListCard>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={confirmation}
        onChange={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Screen>
  );
}
