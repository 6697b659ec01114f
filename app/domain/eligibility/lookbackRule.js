import { createDayCounter, findLastAbsentDay } from '../absences/calendar';
import {
  getFirstExceedableDay,
  getLookbackStartDay,
  listLookbackLimits,
} from '../absences/windows';
import { addMonthsToDay, getLatestDate, toDate, toDay } from '../dates';

/**
 * Finds the first day from earliestDate and today on which every total passes and the person was
 * in the country on the period's first day, and the later ranges in which that stops being true.
 */
export function applyLookbackRule(input, earliestDate) {
  const startDay = toDay(input.periodStartDate);
  const lastAbsentDay = Math.max(startDay, findLastAbsentDay(input));
  const countDays = createDayCounter(input, startDay);
  const limitChecks = listLookbackLimits(input.rule).map((limit) =>
    createLimitCheck(countDays, limit),
  );

  function isEligibleOn(day) {
    const firstDay = getLookbackStartDay(day, input.qualifyingMonths);
    return (
      countDays(firstDay, firstDay) === 0 &&
      limitChecks.every((isWithinLimit) => isWithinLimit(day))
    );
  }

  function findEligibleDay(fromDay) {
    let day = fromDay;
    while (!isEligibleOn(day)) day++;
    return day;
  }

  const eligibleDay = findEligibleDay(toDay(getLatestDate(earliestDate, input.today)));
  const lastAffectedDay = addMonthsToDay(lastAbsentDay, input.qualifyingMonths);
  const ineligibleRanges = [];
  for (let day = eligibleDay; day <= lastAffectedDay;) {
    const nextEligibleDay = findEligibleDay(day);
    if (nextEligibleDay > day) {
      ineligibleRanges.push({ startDate: toDate(day), endDate: toDate(nextEligibleDay - 1) });
    }
    day = nextEligibleDay + 1;
  }
  return { eligibilityDate: toDate(eligibleDay), ineligibleRanges };
}

/** Returns a function that checks the total which ends on a day. Days must come in order. */
function createLimitCheck(countDays, { monthCount, maxDays }) {
  let firstExceedableDay = -Infinity;
  return function isWithinLimit(day) {
    if (day < firstExceedableDay) return true;
    const dayCount = countDays(getLookbackStartDay(day, monthCount), day);
    firstExceedableDay = getFirstExceedableDay(day, dayCount, maxDays);
    return dayCount <= maxDays;
  };
}
