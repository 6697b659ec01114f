import { BellOff } from '@tamagui/lucide-icons/icons/BellOff';
import { useDispatch, useSelector } from 'react-redux';

import { Notice } from '../../components/Notice';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  selectHasSchedulingFailed,
  selectNotificationPermission,
  selectRationaleStatus,
} from '../../store/reminders/slice';
import { requestNotificationPermission } from '../../store/reminders/thunks';
import { refreshRequested } from '../../store/sync/slice';

/** Says why reminders cannot reach this phone, if they cannot. */
export function NotificationsBanner() {
  const dispatch = useDispatch();
  const { links } = useAdapters();
  const permission = useSelector(selectNotificationPermission);
  const rationaleStatus = useSelector(selectRationaleStatus);
  const hasSchedulingFailed = useSelector(selectHasSchedulingFailed);
  // iOS lists an app's notifications in its settings only after the first request.
  const canRequest = permission === 'requestable' && rationaleStatus !== 'accepted';
  const { runAction } = useAsyncAction(() =>
    canRequest ? dispatch(requestNotificationPermission()) : links.openSettings(),
  );

  if (hasSchedulingFailed) {
    return (
      <Notice
        tone="danger"
        icon={BellOff}
        text="We could not set your reminders on this phone."
        actionLabel="Retry"
        onPress={() => dispatch(refreshRequested())}
      />
    );
  }
  if (permission === null || permission === 'granted') return null;
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      text="Notifications are off, so you may miss a deadline."
      actionLabel={canRequest ? 'Turn on' : 'Open settings'}
      onPress={runAction}
    />
  );
}
