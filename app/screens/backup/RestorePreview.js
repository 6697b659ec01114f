import { useNavigation } from '@react-navigation/native';
import { CircleCheck } from '@tamagui/lucide-icons/icons/CircleCheck';
import { ShieldCheck } from '@tamagui/lucide-icons/icons/ShieldCheck';
import { formatISO } from 'date-fns/formatISO';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ContentsTable } from './ContentsTable';
import { TaskErrorNotice } from './TaskErrorNotice';
import { TaskProgress } from './TaskProgress';
import { useBackupTask } from './useBackupTask';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { compareContents, countRemovedFiles } from '../../domain/backup';
import { formatCount, formatDate } from '../../domain/format';
import { selectVisibleRecords } from '../../store/backup/selectors';
import { restoreBackup } from '../../store/backup/thunks';
import { selectProfile } from '../../store/session/slice';

export function RestorePreview({ backup }) {
  const { createdAt, email, records } = backup.manifest;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const profile = useSelector(selectProfile);
  const currentRecords = useSelector(selectVisibleRecords);
  const [isConfirming, setIsConfirming] = useState(false);
  const [result, setResult] = useState(null);
  const restore = useBackupTask(async (task) => {
    setIsConfirming(false);
    setResult(await dispatch(restoreBackup(backup, task)));
  });

  if (restore.progress) return <TaskProgress {...restore} />;
  if (result) return <RestoreResult {...result} />;

  const createdDate = formatDate(formatISO(createdAt, { representation: 'date' }));
  const removedFileCount = countRemovedFiles(records, currentRecords);
  return (
    <Screen footer={<Button label="Restore this backup" onPress={() => setIsConfirming(true)} />}>
      <TaskErrorNotice error={restore.error} outcomeText="Your data has not changed." />
      <ListCard>
        <ListRow
          icon={ShieldCheck}
          title={`Made on ${createdDate}`}
          subtitle={email === profile.email ? email : `From another account: ${email}`}
        />
      </ListCard>
      {removedFileCount > 0 && (
        <Notice
          tone="warning"
          title={`Restoring deletes ${formatCount(removedFileCount, 'file')} that this backup does not have.`}
          actionLabel="Back up your current data first"
          onPress={() => navigation.navigate('CreateBackup')}
        />
      )}
      <ContentsTable rows={compareContents(records, currentRecords)} />
      {isConfirming && (
        <ConfirmSheet
          title="Replace all your data?"
          text={`The backup of ${createdDate} replaces everything in ${profile.email}, on all your devices. Anything that is not in it is deleted. You cannot undo this.`}
          confirmLabel="Replace my data"
          onConfirm={restore.startTask}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

function RestoreResult({ isSynced }) {
  const navigation = useNavigation();
  const text = isSynced
    ? 'Your other devices will update when they are next online.'
    : 'Your data will appear on this phone when it is back online.';
  return (
    <Screen
      footer={
        <Button label="Go to Home" onPress={() => navigation.popTo('Tabs', { screen: 'Home' })} />
      }
    >
      <EmptyState icon={CircleCheck} title="Backup restored" text={text} />
    </Screen>
  );
}
