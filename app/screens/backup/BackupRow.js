import { useNavigation } from '@react-navigation/native';
import { LockKeyhole } from '@tamagui/lucide-icons/icons/LockKeyhole';
import { useSelector } from 'react-redux';

import { ListRow } from '../../components/ListRow';
import { formatDate } from '../../domain/format';
import { selectLastBackupDate } from '../../store/backup/slice';

export function BackupRow() {
  const navigation = useNavigation();
  const lastBackupDate = useSelector(selectLastBackupDate);
  return (
    <ListRow
      icon={LockKeyhole}
      tone="neutral"
      title="Backup"
      subtitle={
        lastBackupDate ? `Last made ${formatDate(lastBackupDate)}` : 'Keep your own encrypted copy'
      }
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
