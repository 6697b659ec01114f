import { addMonthsToDay, toDay } from '../dates';

const DAYS_PER_YEAR = 365;
// From this day to MAX_DATE, a leap day falls exactly every four years.
const FIRST_LEAP_DAY = toDay('1904-02-29');
const DAYS_PER_LEAP_CYCLE = 4 * DAYS_PER_YEAR + 1;

/**
 * A 365-day window means 12 months. It is a day longer where it holds 29 February or would start
 * on the day after it.
 */
export function getWindowStartDay(endDay, windowDays) {
  const daysSinceLeapDay = (endDay - FIRST_LEAP_DAY) % DAYS_PER_LEAP_CYCLE;
  const isExtended = windowDays === DAYS_PER_YEAR && daysSinceLeapDay <= DAYS_PER_YEAR;
  return endDay - windowDays + (isExtended ? 0 : 1);
}

/** Returns the first day of the monthCount months that end on endDay. */
export function getLookbackStartDay(endDay, monthCount) {
  return addMonthsToDay(endDay, -monthCount) + 1;
}

/**
 * Returns the first day on which a window that holds dayCount absent days on day can exceed
 * maxDays. A sliding window gains at most one absent day a day, so a search can skip to it.
 */
export function getFirstExceedableDay(day, dayCount, maxDays) {
  return day + maxDays - dayCount + 1;
}

/** Returns the earliest of the windows, ending from startDay to endDay, with the most absent days. */
export function findPeakWindow({ countDays, windowDays, startDay, endDay }) {
  let dayCount = 0;
  let lastDay = endDay;
  for (let day = startDay; day <= endDay;) {
    const windowDayCount = countDays(getWindowStartDay(day, windowDays), day);
    if (windowDayCount > dayCount) {
      dayCount = windowDayCount;
      lastDay = day;
    }
    day = getFirstExceedableDay(day, windowDayCount, dayCount);
  }
  return { dayCount, firstDay: getWindowStartDay(lastDay, windowDays), lastDay };
}

/** Returns the rule's limits that count back from the day of the application. */
export function listLookbackLimits(rule) {
  return [
    { kind: 'total', monthCount: rule.totalYears * 12, maxDays: rule.maxTotalDays },
    { kind: 'final_year', monthCount: 12, maxDays: rule.finalYearMax },
  ].filter((limit) => limit.maxDays);
}
