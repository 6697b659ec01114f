import { ArchiveRestore } from '@tamagui/lucide-icons/icons/ArchiveRestore';
import { CloudUpload } from '@tamagui/lucide-icons/icons/CloudUpload';
import { LockKeyhole } from '@tamagui/lucide-icons/icons/LockKeyhole';
import { RefreshCw } from '@tamagui/lucide-icons/icons/RefreshCw';
import { ShieldCheck } from '@tamagui/lucide-icons/icons/ShieldCheck';
import { Spinner } from 'tamagui';

import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';

const STAGES = {
  syncing: { icon: RefreshCw, title: 'Syncing your latest changes' },
  encrypting: { icon: LockKeyhole, title: 'Encrypting your data' },
  checking: { icon: ShieldCheck, title: 'Checking the backup' },
  uploading: { icon: CloudUpload, title: 'Uploading your files' },
  replacing: { icon: ArchiveRestore, title: 'Replacing your data' },
};

/** Takes the result of useBackupTask. */
export function TaskProgress({ progress: { stage, doneCount, totalCount }, cancelTask }) {
  const { icon, title } = STAGES[stage];
  return (
    <Screen
      footer={<Button variant="soft" label="Cancel" disabled={!cancelTask} onPress={cancelTask} />}
    >
      <EmptyState icon={icon} title={title} text="Keep Stayward open until this finishes.">
        {totalCount ? (
          <>
            <ProgressBar label={title} percent={(doneCount / totalCount) * 100} />
            <Text variant="caption" textAlign="center">
              File {doneCount + 1} of {totalCount}
            </Text>
          </>
        ) : (
          <Spinner aria-hidden color="$primary" />
        )}
      </EmptyState>
    </Screen>
  );
}
