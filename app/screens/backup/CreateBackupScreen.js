import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { CreatedBackup } from './CreatedBackup';
import { PasswordField } from './PasswordField';
import { TaskErrorNotice } from './TaskErrorNotice';
import { TaskProgress } from './TaskProgress';
import { useBackupTask } from './useBackupTask';
import { Button } from '../../components/Button';
import { FormField } from '../../components/forms/FormField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { isPasswordLongEnough, MIN_PASSWORD_LENGTH } from '../../domain/backup';
import { createBackup } from '../../store/backup/thunks';

const LENGTH_MESSAGE = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
const PASSWORD_RULES = {
  validate: (password) => isPasswordLongEnough(password) || LENGTH_MESSAGE,
  deps: 'confirmation',
};
const CONFIRMATION_RULES = {
  validate: (confirmation, { password }) =>
    confirmation === password || 'The passwords do not match.',
};

export function CreateBackupScreen() {
  const dispatch = useDispatch();
  const { control, getValues, handleSubmit } = useForm({
    defaultValues: { password: '', confirmation: '' },
  });
  const [file, setFile] = useState(null);
  const creation = useBackupTask(async (task) => {
    setFile(await dispatch(createBackup(getValues('password'), task)));
  });
  const submitForm = handleSubmit(() => void creation.startTask());

  if (creation.progress) return <TaskProgress {...creation} />;
  if (file) return <CreatedBackup file={file} />;
  return (
    <Screen footer={<Button label="Create backup" onPress={submitForm} />}>
      <TaskErrorNotice error={creation.error} outcomeText="No backup was made." />
      <FormField
        component={PasswordField}
        control={control}
        name="password"
        rules={PASSWORD_RULES}
        label="Password"
        hint={`${LENGTH_MESSAGE} Three random words work well.`}
        autoComplete="new-password"
      />
      <FormField
        component={PasswordField}
        control={control}
        name="confirmation"
        rules={CONFIRMATION_RULES}
        label="Confirm password"
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
      <Notice
        tone="warning"
        title="Keep this password safe."
        text="We do not store it and cannot reset it. Without it, nobody can open the backup."
      />
    </Screen>
  );
}
