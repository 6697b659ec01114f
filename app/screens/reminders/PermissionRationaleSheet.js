import { useIsFocused } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { YStack } from 'tamagui';

import { REMINDER_KINDS } from './reminderKinds';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  rationaleAnswered,
  selectNotificationPermission,
  selectRationaleStatus,
} from '../../store/reminders/slice';
import { requestNotificationPermission } from '../../store/reminders/thunks';
import { selectApplication } from '../../store/route/selectors';

const EXAMPLE_KINDS = [REMINDER_KINDS.expiry, REMINDER_KINDS.eligibility, REMINDER_KINDS.deadline];

function selectIsRationaleDue(state) {
  return (
    selectApplication(state) !== null &&
    selectNotificationPermission(state) === 'requestable' &&
    selectRationaleStatus(state) === 'pending'
  );
}

/** Gives the reason for notifications before the system asks, once on each phone that has a route. */
export function PermissionRationaleSheet() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isDue = useSelector(selectIsRationaleDue);
  const { runAction, isRunning, error } = useAsyncAction(() =>
    dispatch(requestNotificationPermission()),
  );
  if (!isDue || !isFocused) return null;

  const postponeRequest = () => dispatch(rationaleAnswered('postponed'));
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button label="Turn on reminders" isBusy={isRunning} onPress={runAction} />
      <Button variant="text" label="Not now" onPress={postponeRequest} />
    </>
  );
  return (
    <BottomSheet title="Do not miss a deadline" footer={footer} onClose={postponeRequest}>
      <Text color="$muted">
        Your dates can be years away. Allow notifications, and we will remind you at 09:00 even when
        Stayward is closed.
      </Text>
      <YStack>
        {EXAMPLE_KINDS.map(({ icon, tone, label, hint }) => (
          <ListRow key={label} icon={icon} tone={tone} title={label} subtitle={hint} />
        ))}
      </YStack>
    </BottomSheet>
  );
}
