import { useNavigation } from '@react-navigation/native';
import { CloudOff } from '@tamagui/lucide-icons/icons/CloudOff';
import { useSelector } from 'react-redux';

import { formatCount } from '../../domain/format';
import { selectRefusedUpload, selectUnsentDescription } from '../../store/attachments/selectors';
import { selectIsCacheWritable, selectIsOnline } from '../../store/device/slice';
import { selectHeldMutations } from '../../store/records/queueSlice';
import { selectSyncError } from '../../store/sync/slice';
import { Notice } from '../Notice';

/** Reports the most serious reason why changes have not reached the server, if there is one. */
export function SyncBanner() {
  const navigation = useNavigation();
  const isCacheWritable = useSelector(selectIsCacheWritable);
  const isOnline = useSelector(selectIsOnline);
  const syncError = useSelector(selectSyncError);
  const unsentDescription = useSelector(selectUnsentDescription);
  const refusedUpload = useSelector(selectRefusedUpload);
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
  if (refusedUpload) {
    const { id, fileName } = refusedUpload.attachment;
    return (
      <Notice
        tone="warning"
        text={`${fileName} could not be uploaded.`}
        actionLabel="Review"
        onPress={() => navigation.navigate('Document', { attachmentId: id })}
      />
    );
  }
  if (isOnline && !syncError) return null;

  const cause = isOnline ? 'We cannot reach Stayward.' : 'You are offline.';
  const effect = unsentDescription
    ? `${unsentDescription} will sync later.`
    : 'You can still use the app.';
  return <Notice role="status" icon={CloudOff} text={`${cause} ${effect}`} />;
}
