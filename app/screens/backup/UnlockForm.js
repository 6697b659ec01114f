import { FileLock2 } from '@tamagui/lucide-icons/icons/FileLock2';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { PasswordField } from './PasswordField';
import { TaskErrorNotice } from './TaskErrorNotice';
import { TaskProgress } from './TaskProgress';
import { useBackupTask } from './useBackupTask';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { FormField } from '../../components/forms/FormField';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { formatFileSize } from '../../domain/fileSizes';
import { inspectBackup } from '../../store/backup/thunks';

const PASSWORD_RULES = { required: 'Enter the password of this backup.' };

/** picker is the result of useBackupPicker. onUnlock receives { uri, password, manifest }. */
export function UnlockForm({ picker, onUnlock }) {
  const { uri, fileName, sizeBytes } = picker.file;
  const dispatch = useDispatch();
  const { control, getValues, handleSubmit } = useForm({ defaultValues: { password: '' } });
  const inspection = useBackupTask(async (task) => {
    const source = { uri, password: getValues('password') };
    onUnlock({ ...source, manifest: await dispatch(inspectBackup(source, task)) });
  });
  const submitForm = handleSubmit(() => void inspection.startTask());

  if (inspection.progress) return <TaskProgress {...inspection} />;
  return (
    <Screen footer={<Button label="Open backup" isBusy={picker.isPicking} onPress={submitForm} />}>
      <ListCard>
        <ListRow
          icon={FileLock2}
          tone="neutral"
          title={fileName}
          subtitle={formatFileSize(sizeBytes)}
          actionLabel="Change"
          onPress={picker.pickFile}
        />
      </ListCard>
      <FormField
        component={PasswordField}
        control={control}
        name="password"
        rules={PASSWORD_RULES}
        label="Password"
        hint="The one you chose when you made this backup."
        autoComplete="current-password"
        onSubmitEditing={submitForm}
      />
      <TaskErrorNotice
        error={inspection.error ?? picker.error}
        outcomeText="Your data has not changed."
      />
    </Screen>
  );
}
