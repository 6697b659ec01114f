import { Bell } from '@tamagui/lucide-icons/icons/Bell';
import { CheckCheck } from '@tamagui/lucide-icons/icons/CheckCheck';
import { Settings } from '@tamagui/lucide-icons/icons/Settings';
import { useDispatch, useSelector } from 'react-redux';

import { NotificationsBanner } from './NotificationsBanner';
import { ReminderRow } from './ReminderRow';
import { Button } from '../../components/Button';
import { ListScreen } from '../../components/ListScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { formatDate } from '../../domain/format';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectReminderFeed, selectUnreadReminderIds } from '../../store/reminders/selectors';
import { markRemindersRead } from '../../store/reminders/thunks';

export function RemindersScreen({ navigation }) {
  const dispatch = useDispatch();
  const reminders = useSelector(selectReminderFeed);
  const unreadIds = useSelector(selectUnreadReminderIds);
  const refresh = useSyncRefresh();

  const header = (
    <>
      <SyncBanner />
      <NotificationsBanner />
      {unreadIds.length > 0 && (
        <Button
          variant="soft"
          icon={CheckCheck}
          label="Mark all as read"
          onPress={() => dispatch(markRemindersRead(unreadIds))}
        />
      )}
    </>
  );
  return (
    <ListScreen
      variant="rows"
      items={reminders}
      renderItem={(reminder) => <ReminderRow reminder={reminder} />}
      getSectionTitle={({ isDue, fireDate }) =>
        isDue ? 'Recent' : `We remind you on ${formatDate(fireDate)}`
      }
      header={header}
      emptyState={
        <EmptyState
          icon={Bell}
          title="No reminders"
          text="Reminders come from the dates on your route. Choose which ones you get in Settings."
        />
      }
      footer={
        <Button
          variant="text"
          icon={Settings}
          label="Reminder settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      refresh={refresh}
    />
  );
}
