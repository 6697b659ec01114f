import { useNavigation } from '@react-navigation/native';
import { CloudOff } from '@tamagui/lucide-icons/icons/CloudOff';
import { useSelector } from 'react-redux';

import { formatCount } from '../../domain/format';
import { selectIsCacheWritable, selectIsOnline } from '../../store/device/slice';
import { selectHeldMutations, selectUnsentCount } from '../../store/records/queueSlice';
import { selectSyncError } from '../../store/sync/slice';
import { Notice } from '../Notice';

/** Reports the most serious reason why changes have not reached the server, if there is one. */
export function SyncBanner() {
  const navigation = useNavigation();
  const isCacheWritable = useSelector(selectIsCacheWritable);
  const isOnline = useSelector(selectIsOnline);
  const syncError = useSelector(selectSyncError);
  const unsentCount = useSelector(selectUnsentCount);
  const heldCount = useSelector((state) => selectHeldMutations(state).length);

  if (!isCacheWritable) {
    return (
      <Notice
        role="alert"
        tone="danger"
        title="We cannot save on this phone."
        text="Free some storage, and keep Stayward open until this message goes."
      />
    );
  }
  if (heldCount > 0) {
    return (
      <Notice
        tone="warning"
        text={`${formatCount(heldCount, 'change')} could not be synced.`}
        actionLabel="Review"
        onPress={() => navigation.navigate('UnsyncedChanges')}
      />
    );
  }
  if (isOnline && !syncError) return null;

  const cause = isOnline ? 'We cannot reach Stayward.' : 'You are offline.';
  const effect =
    unsentCount > 0
      ? `${formatCount(unsentCount, 'change')} will sync later.`
      : 'You can keep working.';
  return <Notice role="status" icon={CloudOff} text={`${cause} ${effect}`} />;
}
