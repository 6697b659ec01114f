import { useDispatch } from 'react-redux';

import { REMINDER_KINDS } from './reminderKinds';
import { useOpenReminder } from './useOpenReminder';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { countDaysBetween } from '../../domain/dates';
import { formatCount, formatDate } from '../../domain/format';
import { markRemindersRead } from '../../store/reminders/thunks';

/** reminder is an item of selectReminderFeed. */
export function ReminderRow({ reminder }) {
  const dispatch = useDispatch();
  const openReminder = useOpenReminder();
  const { id, kind, title, isDue, read } = reminder;
  const { icon, tone } = REMINDER_KINDS[kind];

  function handlePress() {
    if (isDue) dispatch(markRemindersRead([id]));
    openReminder(id);
  }

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={describeTiming(reminder)}
      onPress={handlePress}
    >
      {isDue && !read && <Chip label="New" alignSelf="flex-start" marginTop={2} />}
    </ListRow>
  );
}

/** A reminder that is not due has its fireDate in the title of its section. */
function describeTiming({ isDue, fireDate, eventDate }) {
  if (isDue) return `Sent on ${formatDate(fireDate)}`;
  if (!eventDate) return null;
  if (eventDate === fireDate) return 'On the day';
  return `${formatCount(countDaysBetween(fireDate, eventDate), 'day')} before`;
}
