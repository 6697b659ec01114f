import { ArchiveRestore } from '@tamagui/lucide-icons/icons/ArchiveRestore';
import { useState } from 'react';

import { RestorePreview } from './RestorePreview';
import { UnlockForm } from './UnlockForm';
import { useBackupPicker } from './useBackupPicker';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';

export function RestoreBackupScreen() {
  const picker = useBackupPicker();
  const [backup, setBackup] = useState(null);

  if (backup) return <RestorePreview backup={backup} />;
  if (picker.file) return <UnlockForm key={picker.file.uri} picker={picker} onUnlock={setBackup} />;
  return (
    <Screen
      footer={
        <Button label="Choose backup file" isBusy={picker.isPicking} onPress={picker.pickFile} />
      }
    >
      <ErrorNotice error={picker.error} />
      <EmptyState
        icon={ArchiveRestore}
        title="Find your backup"
        text="Its name ends in .stayward. You will see what it holds before anything is replaced."
      />
    </Screen>
  );
}
