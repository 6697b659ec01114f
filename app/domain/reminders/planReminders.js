import { addDays } from '../dates';
import { formatCount, formatDate } from '../format';
import { deriveId } from '../ids';
import { planAbsenceReminders } from './absenceReminders';
import { listKeyDates } from './keyDates';

/** hasLeadTimes: reminds at each of settings.leadDays. remindsOnDay: reminds on eventDate. */
const KIND_RULES = {
  expiry: { hasLeadTimes: true, remindsOnDay: false, datePrefix: 'on' },
  dependant_expiry: { hasLeadTimes: true, remindsOnDay: false, datePrefix: 'on' },
  deadline: { hasLeadTimes: true, remindsOnDay: true, datePrefix: 'is' },
  eligibility: { hasLeadTimes: false, remindsOnDay: true, datePrefix: 'is' },
  step_due: { hasLeadTimes: false, remindsOnDay: true, datePrefix: 'by' },
};

/**
 * Returns every Reminder record that ought to exist: the stored ones that have fired, and all that
 * are still to fire. It works in local dates, so the caller adds fireAt.
 *
 * @param {object} input The argument of listKeyDates, and:
 * @param {import('../../services/api/schema').SchemaReminderSettings} input.settings
 * @param {import('../../services/api/schema').SchemaReminder[]} input.storedReminders
 * @param {string} input.nextFireDate Today before 09:00, and tomorrow from then on.
 */
export function planReminders(input) {
  const { plans, settings, storedReminders, nextFireDate } = input;
  const storedById = new Map(storedReminders.map((reminder) => [reminder.id, reminder]));
  const hasFired = ({ fireDate }) => fireDate < nextFireDate;
  // A date that is already reached can move with today, and would then remind every morning.
  const isAlreadyReached = ({ id, kind, eventDate }) =>
    kind !== 'deadline' && eventDate === plans[0].today && !storedById.has(id);

  const firedReminders = storedReminders.filter(
    (reminder) => hasFired(reminder) && reminder.kind !== 'absence',
  );
  const datedReminders = listKeyDates(input)
    .flatMap((keyDate) => listDatedReminders(keyDate, settings))
    .filter((reminder) => !hasFired(reminder) && !isAlreadyReached(reminder));
  const absenceReminders = plans.flatMap((plan) => planAbsenceReminders(plan, input));

  return [...firedReminders, ...datedReminders, ...absenceReminders]
    .filter((reminder) => hasFired(reminder) || !settings.disabledKinds.includes(reminder.kind))
    .map((reminder) => ({
      type: 'reminder',
      read: false,
      sent: false,
      ...storedById.get(reminder.id),
      ...reminder,
    }));
}

function listDatedReminders({ label, advice, ...fields }, settings) {
  const { kind, topic, eventDate } = fields;
  const { hasLeadTimes, remindsOnDay, datePrefix } = KIND_RULES[kind];
  const leadDays = [...(hasLeadTimes ? settings.leadDays : []), ...(remindsOnDay ? [0] : [])];

  return leadDays.map((dayCount) => ({
    ...fields,
    id: deriveId('reminder', topic, eventDate, dayCount),
    fireDate: addDays(eventDate, -dayCount),
    title: `${label} ${datePrefix} ${formatDate(eventDate)}`,
    body: `That is ${dayCount === 0 ? 'today' : `in ${formatCount(dayCount, 'day')}`}. ${advice}`,
  }));
}
