import { formatDate } from '../format';
import { findPendingSubmission, findSubmittedDate } from '../route/submission';

const WITHDRAWN_APPLICATION_NAMES = {
  extension: 'application to extend',
  switch: 'application to switch visa',
  settlement: 'application to settle',
};

/**
 * Warns if the return, or the latest return that the planner offers, is not before the visa's
 * expiry or the last day to apply.
 *
 * @returns {import('../explanation/notices').RouteNotice[]}
 */
export function listReturnNotices({ trip, bindingCheck, planWithoutTrip: plan }) {
  const returnDate = trip.returnDate ?? plan.today;
  if (returnDate < plan.today) return [];

  return listCutoffs(plan)
    .filter(({ date }) => returnDate >= date || bindingCheck?.latestReturn.date >= date)
    .map(({ date, ...notice }) => ({ ...notice, tone: returnDate >= date ? 'danger' : 'warning' }));
}

function listCutoffs({ currentVisa: { expiryDate }, settlement, application, today }) {
  const isSubmitted = findSubmittedDate(application, 'settlement') !== null;
  const outcomes = isSubmitted ? [] : [settlement?.closing, settlement?.planned];
  const deadlineDates = new Set(outcomes.map((outcome) => outcome?.deadlineDate));
  const cutoffs = [...deadlineDates]
    .filter((date) => date >= today && date !== expiryDate)
    .map((date) => ({
      date,
      title: `The last day to apply for settlement is ${formatDate(date)}.`,
      text: 'Be back before then, because you must apply from inside the UK.',
    }));
  if (!expiryDate) return cutoffs;
  return [
    ...cutoffs,
    {
      date: expiryDate,
      title: `The visa ${expiryDate < today ? 'ended' : 'ends'} on ${formatDate(expiryDate)}.`,
      text: 'On or after that day, you may not be able to come back without a new visa.',
    },
  ];
}

/**
 * @param {string | null} exitDate Null while it has not been chosen.
 * @returns {import('../explanation/notices').RouteNotice | null}
 */
export function findWithdrawalNotice({ application }, exitDate) {
  const submission = findPendingSubmission(application);
  const applicationName = WITHDRAWN_APPLICATION_NAMES[submission?.kind];
  if (!applicationName || (exitDate && exitDate < submission.date)) return null;
  return {
    tone: 'danger',
    title: `Leaving withdraws your ${applicationName}.`,
    text: 'Until it is decided, stay in the UK, Ireland, the Channel Islands or the Isle of Man. Even one night elsewhere withdraws it.',
    needsAdvice: true,
  };
}
