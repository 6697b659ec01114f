import { ArchiveRestore } from '@tamagui/lucide-icons/icons/ArchiveRestore';
import { LockKeyhole } from '@tamagui/lucide-icons/icons/LockKeyhole';
import { useSelector } from 'react-redux';

import { ListCard } from '../../components/Card';
import { HeroCard } from '../../components/HeroCard';
import { HeroFigure } from '../../components/HeroFigure';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { LockedState } from '../../components/states/LockedState';
import { Text } from '../../components/Text';
import { formatDate } from '../../domain/format';
import { selectIsLastBackupUnconfirmed, selectLastBackupDate } from '../../store/backup/slice';
import { selectIsPremium } from '../../store/session/slice';

const DESCRIPTION =
  'One file with all your data and documents, locked with a password that only you know.';

export function BackupScreen({ navigation }) {
  const isPremium = useSelector(selectIsPremium);
  const lastBackupDate = useSelector(selectLastBackupDate);
  const isUnconfirmed = useSelector(selectIsLastBackupUnconfirmed);
  if (!isPremium) {
    return (
      <Screen>
        <LockedState icon={LockKeyhole} title="Keep your own copy" text={DESCRIPTION} />
      </Screen>
    );
  }
  return (
    <Screen>
      <HeroCard>
        <Text variant="strong" color="$onHero">
          Last backup made on this phone
        </Text>
        <HeroFigure>{lastBackupDate ? formatDate(lastBackupDate) : 'None yet'}</HeroFigure>
        <Text variant="caption" color="$onHero">
          {DESCRIPTION}
        </Text>
      </HeroCard>
      {isUnconfirmed && (
        <Notice
          tone="warning"
          text="We cannot tell if you kept that file. If you cannot find it, create a new backup."
        />
      )}
      <ListCard>
        <ListRow
          icon={LockKeyhole}
          title="Create a backup"
          subtitle="Protected by your password"
          onPress={() => navigation.navigate('CreateBackup')}
        />
        <ListRow
          icon={ArchiveRestore}
          tone="info"
          title="Restore a backup"
          subtitle="From any phone or account"
          onPress={() => navigation.navigate('RestoreBackup')}
        />
      </ListCard>
      <Notice text="Moving to a new phone? Just sign in. Your data syncs without a backup." />
    </Screen>
  );
}
