import { CloudOff } from '@tamagui/lucide-icons/icons/CloudOff';
import { useSelector } from 'react-redux';
import { YStack } from 'tamagui';

import { selectIsOnline } from '../../store/device/slice';
import { selectUnsentMutation } from '../../store/records/queueSlice';
import { selectSyncError } from '../../store/sync/slice';
import { Chip } from '../Chip';
import { HeldMutationActions } from './HeldMutationActions';

/** Goes under a record's row, and says if its last edit is waiting or was refused. */
export function RecordSyncStatus({ recordId, onEdit }) {
  const mutation = useSelector((state) => selectUnsentMutation(state, recordId));
  const isDelayed = useSelector(
    (state) => !selectIsOnline(state) || selectSyncError(state) !== null,
  );

  if (mutation?.errorCode) {
    return (
      <YStack paddingBottom="$sm">
        <HeldMutationActions mutation={mutation} onEdit={onEdit} />
      </YStack>
    );
  }
  if (!mutation || !isDelayed) return null;
  return (
    <Chip
      tone="neutral"
      icon={CloudOff}
      label="Waiting to sync"
      alignSelf="flex-start"
      marginBottom="$md"
    />
  );
}
