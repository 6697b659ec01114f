import { BackupScreen } from './BackupScreen';
import { CreateBackupScreen } from './CreateBackupScreen';
import { RestoreBackupScreen } from './RestoreBackupScreen';

export const BACKUP_SCREENS = [
  { name: 'Backup', component: BackupScreen, options: { title: 'Backup' } },
  { name: 'CreateBackup', component: CreateBackupScreen, options: { title: 'Create a backup' } },
  { name: 'RestoreBackup', component: RestoreBackupScreen, options: { title: 'Restore a backup' } },
];
