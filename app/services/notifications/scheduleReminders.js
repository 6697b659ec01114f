import { getFireTime } from './fireTime';
import { compareDates } from '../../domain/dates';

/** iOS discards scheduled notifications beyond this count. */
const MAX_SCHEDULED_COUNT = 64;

/** Makes the phone's scheduled notifications match the earliest unread reminders. */
export async function scheduleReminders({ clock, notifications }, reminders) {
  const scheduledIds = await notifications.listScheduledIds();
  const isDue = ({ fireDate }) => getFireTime(fireDate) <= clock.getNow();
  // A due reminder is still scheduled after a flight east, or while Android defers its alarm.
  const pendingReminders = reminders
    .filter((reminder) => !reminder.read)
    .filter((reminder) => !isDue(reminder) || scheduledIds.includes(reminder.id))
    .sort((left, right) => compareDates(left.fireDate, right.fireDate))
    .slice(0, MAX_SCHEDULED_COUNT);

  const upcomingIds = pendingReminders.filter((reminder) => !isDue(reminder)).map(({ id }) => id);
  const obsoleteIds = scheduledIds.filter((id) => !upcomingIds.includes(id));
  await Promise.all(obsoleteIds.map((id) => notifications.cancelNotification(id)));
  await Promise.all(
    pendingReminders.map((reminder) => {
      const { id, title, body, fireDate } = reminder;
      const fireTime = isDue(reminder) ? null : getFireTime(fireDate);
      return notifications.scheduleNotification({ id, title, body, fireTime });
    }),
  );
}
