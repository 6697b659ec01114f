import { findLargestInteger } from '../bisection';
import { addDays, getLatestDate } from '../dates';
import { describeCondition } from '../explanation/summaries';
import { deriveId, getPersonId } from '../ids';
import { summarizeAbsences } from '../route/absenceStatus';

/** Longer than any absence limit. */
const FORECAST_DAY_COUNT = 730;

/**
 * Returns one person's reminders for the statuses warning and over. A stored one stands for as long
 * as its status lasts, so that only a new move into the status reminds again.
 */
export function planAbsenceReminders(plan, { storedReminders, nextFireDate }) {
  const currentStatus = summarizeAbsences(plan).status;
  // The nextFireDate of a phone in another time zone can be a day later.
  const latestFireDate = addDays(nextFireDate, 1);

  return ['warning', 'over'].flatMap((status) => {
    const topic = `absence/${status}/${getPersonId(plan)}`;
    const createReminder = (occurrence, fireDate, body) => ({
      id: deriveId('reminder', topic, occurrence),
      kind: 'absence',
      topic,
      fireDate,
      eventDate: null,
      personId: getPersonId(plan),
      targetId: null,
      title: describeStatus({ ...plan, today: fireDate }, status),
      body,
    });

    if (!hasReached(currentStatus, status)) {
      const date = forecastStatusDate(plan, status);
      const body = 'This counts a trip with no return date. If it has ended, add the date.';
      return date ? [createReminder(date, date, body)] : [];
    }

    const [stored] = storedReminders
      .filter((reminder) => reminder.topic === topic && reminder.fireDate <= latestFireDate)
      .sort((left, right) => left.id.localeCompare(right.id));
    if (stored) return [stored];
    if (status !== currentStatus) return [];
    const body = 'Check the days away before you book another trip or apply.';
    return [createReminder(findLatestEditTime(plan), nextFireDate, body)];
  });
}

function hasReached(currentStatus, status) {
  return currentStatus === status || currentStatus === 'over';
}

function describeStatus(plan, status) {
  const { conditionalOutcome } = summarizeAbsences(plan);
  const subject = plan.dependant ? `${plan.dependant.name} is` : 'You are';
  const title = `${subject} ${status === 'over' ? 'over' : 'close to'} the limit for days outside the UK`;
  return conditionalOutcome
    ? `${title} (${describeCondition(conditionalOutcome).toLowerCase()})`
    : title;
}

/** Identifies the edit that caused a move, which every phone sees with the same updatedAt. */
function findLatestEditTime({ application, dependant, absences }) {
  const records = [application, dependant, ...absences].filter((record) => record?.updatedAt);
  return Math.max(...records.map(({ updatedAt }) => Date.parse(updatedAt)));
}

/** Returns the day on which a trip without returnDate reaches status, or null if none does. */
function forecastStatusDate(plan, status) {
  const openTrip = plan.absences.find((absence) => !absence.returnDate);
  if (!openTrip) return null;
  const startDate = getLatestDate(plan.today, openTrip.exitDate);
  const isReachedAfter = (dayCount) =>
    hasReached(summarizeAbsences({ ...plan, today: addDays(startDate, dayCount) }).status, status);
  if (!isReachedAfter(FORECAST_DAY_COUNT)) return null;

  const unreachedDayCount = findLargestInteger(
    0,
    FORECAST_DAY_COUNT,
    (dayCount) => !isReachedAfter(dayCount),
  );
  return addDays(startDate, unreachedDayCount + 1);
}
