/** The result of assessTrip, in the user's words. */

import { describeCondition } from '../explanation/summaries';
import { formatDate, formatDateRange } from '../format';
import { getRuleTitle } from './ruleSummaries';
import { findSubmittedDate } from '../route/submission';

const BREACH_EFFECTS = {
  settlement: 'Until settlement is granted, going over restarts the qualifying time.',
  ilr: 'A stay abroad this long ends ILR.',
};

/** Returns the sentence that precedes the latest safe return date, and that date. */
export function describeLatestReturn({ bindingCheck, checks, trip, planWithTrip }) {
  if (!bindingCheck) return null;
  const { date, cause } = bindingCheck.latestReturn;
  const isTripFinished = trip.returnDate > trip.exitDate && trip.returnDate < planWithTrip.today;
  if (isTripFinished && bindingCheck.status !== 'over') return null;

  const isOnlyRule = checks.every((check) => check === bindingCheck) && !bindingCheck.isConditional;
  const limit = isOnlyRule ? 'the limit' : `the limit for ${describeRule(bindingCheck)}`;
  const metLimit = checks.some((check) => check.isAlreadyOver) ? limit : 'the limit';
  const texts = {
    limit:
      date < planWithTrip.today
        ? `The last return date within ${limit} was`
        : `To stay within ${limit}, be back in the UK by`,
    next_trip: `You stay within ${metLimit} until the next trip starts, on`,
    period_end: `You stay within ${metLimit} until the citizenship period ends, on`,
  };
  return { text: texts[cause], date };
}

function describeRule(evaluation) {
  return getRuleTitle(evaluation).replace(/^\w/, (letter) => letter.toLowerCase());
}

/** Returns sentences on the limits that are passed, and on each eligibility date that moves. */
export function listTripConsequences(assessment) {
  const { checks, planWithTrip } = assessment;
  const citizenshipText = describeLaterCitizenshipTrip(assessment);
  return [
    checks.length === 0 && !citizenshipText && describeUncountedTrip(planWithTrip),
    ...checks.map(describeBreach),
    ...listDateChanges(assessment, 'settlement'),
    ...(citizenshipText ? [citizenshipText] : listDateChanges(assessment, 'citizenship')),
  ].filter(Boolean);
}

function describeUncountedTrip({ nextStage, settlement }) {
  if (!nextStage) return 'No day limit applies.';
  if (settlement && !settlement.planned.rule.windowDays) {
    return 'This route has no day limit, but a long absence needs explaining.';
  }
  return `Days away count only from ${formatDate(nextStage.planned.period.startDate)}.`;
}

function describeBreach(check) {
  if (check.isAlreadyOver) {
    return `The limit for ${describeRule(check)} is passed even without this trip.`;
  }
  return check.status === 'over' && BREACH_EFFECTS[check.purpose];
}

function listDateChanges({ planWithoutTrip, planWithTrip }, stageName) {
  const outcomes = planWithTrip[stageName]?.outcomes ?? [];
  return outcomes.map((outcome) => {
    const { outcomes: previousOutcomes, planned } = planWithoutTrip[stageName];
    const condition = describeCondition(outcome);
    const previous =
      previousOutcomes.find((other) => describeCondition(other) === condition) ?? planned;
    if (previous.eligibilityDate === outcome.eligibilityDate) return null;
    const subject = outcomes.length > 1 ? `${condition}, this trip` : 'This trip';
    return `${subject} moves ${stageName} from ${formatDate(previous.eligibilityDate)} to ${formatDate(outcome.eligibilityDate)}.`;
  });
}

/** A trip after the citizenship period is in no total, but can rule out a later application. */
function describeLaterCitizenshipTrip({ checks, trip, planWithTrip, planWithoutTrip }) {
  const outcome = planWithTrip.citizenship?.planned;
  const isCounted = checks.some(({ purpose }) => purpose === 'citizenship');
  if (!outcome || isCounted || trip.exitDate < outcome.baseDate) return null;
  if (findSubmittedDate(planWithTrip.application, 'citizenship')) return null;

  const listRanges = ({ citizenship }) =>
    citizenship.planned.ineligibleRanges.map(({ startDate, endDate }) =>
      formatDateRange(startDate, endDate),
    );
  const previousRanges = listRanges(planWithoutTrip);
  const newRanges = listRanges(planWithTrip).filter((range) => !previousRanges.includes(range));
  const exception = newRanges.length > 0 ? `, but not ${newRanges.join(' or ')}` : '';
  return `With this trip, you can apply for citizenship from ${formatDate(outcome.eligibilityDate)}${exception}.`;
}
