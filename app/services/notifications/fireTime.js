import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';

const FIRE_HOUR = 9;

/** Returns 09:00 on fireDate in the phone's time zone, with the UTC offset of that day. */
export function getFireTime(fireDate) {
  const [year, month, day] = fireDate.split('-').map(Number);
  return new Date(year, month - 1, day, FIRE_HOUR);
}

/** Returns the first local date whose fire time is after nowMs. */
export function getNextFireDate(nowMs) {
  const dayCount = new Date(nowMs).getHours() < FIRE_HOUR ? 0 : 1;
  return formatISO(addDays(nowMs, dayCount), { representation: 'date' });
}
