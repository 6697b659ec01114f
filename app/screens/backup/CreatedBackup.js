import { useNavigation } from '@react-navigation/native';
import { FileLock2 } from '@tamagui/lucide-icons/icons/FileLock2';
import { FolderDown } from '@tamagui/lucide-icons/icons/FolderDown';
import { Share } from '@tamagui/lucide-icons/icons/Share';
import { ShieldCheck } from '@tamagui/lucide-icons/icons/ShieldCheck';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { formatFileSize } from '../../domain/fileSizes';
import { formatCount } from '../../domain/format';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { saveBackup, shareBackup } from '../../store/backup/thunks';

/** Opens the share sheet at once, because the file is temporary until the user keeps a copy. */
export function CreatedBackup({ file }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const sharing = useAsyncAction(() => dispatch(shareBackup(file)));
  const saving = useAsyncAction(async () => {
    if (await dispatch(saveBackup(file))) setIsSaved(true);
  });

  const openShareSheet = useEffectEvent(() => sharing.runAction());
  useEffect(() => {
    openShareSheet();
  }, []);

  const footer = (
    <>
      <ErrorNotice error={saving.error ?? sharing.error} />
      <Button
        variant={isSaved ? 'soft' : 'primary'}
        icon={FolderDown}
        label="Save to a folder"
        isBusy={saving.isRunning}
        onPress={saving.runAction}
      />
      <Button
        variant="soft"
        icon={Share}
        label="Share"
        isBusy={sharing.isRunning}
        onPress={sharing.runAction}
      />
      <Button
        variant={isSaved ? 'primary' : 'text'}
        label="Done"
        disabled={saving.isRunning}
        onPress={() => navigation.goBack()}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon={ShieldCheck}
        title={isSaved ? 'Your backup is saved' : 'Your backup is ready'}
        text="Stayward does not keep this file. Save it away from this phone, such as in your cloud drive."
      >
        <ListCard>
          <ListRow
            icon={FileLock2}
            tone="neutral"
            title={file.title}
            subtitle={`Your data and ${formatCount(file.attachmentCount, 'file')} · ${formatFileSize(file.sizeBytes)}`}
          />
        </ListCard>
      </EmptyState>
    </Screen>
  );
}
