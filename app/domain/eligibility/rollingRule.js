import { createDayCounter } from '../absences/calendar';
import { findPeakWindow, getFirstExceedableDay, getWindowStartDay } from '../absences/windows';
import { addDays, getLatestDate, toDate, toDay } from '../dates';

/** Restarts the period on the return from each trip that takes a rolling window over the limit. */
export function applyRollingRule(input, getCompletionDate) {
  const { windowDays, maxDaysInWindow } = input.rule;
  const startDay = toDay(input.periodStartDate);
  const countDays = createDayCounter(input, startDay);

  function getLastCheckedDay(periodStartDay) {
    return toDay(getLatestDate(getCompletionDate(toDate(periodStartDay)), input.today));
  }

  let restartDay = startDay;
  let endDay = getLastCheckedDay(startDay);
  for (let day = startDay; day <= endDay;) {
    const windowStartDay = Math.max(getWindowStartDay(day, windowDays), restartDay);
    const windowDayCount = countDays(windowStartDay, day);
    if (windowDayCount > maxDaysInWindow) {
      restartDay = findReturnDay(countDays, day);
      endDay = getLastCheckedDay(restartDay);
      day = restartDay;
    } else {
      day = getFirstExceedableDay(day, windowDayCount, maxDaysInWindow);
    }
  }

  const { dayCount, firstDay, lastDay } = findPeakWindow({
    countDays,
    windowDays,
    startDay,
    endDay,
  });
  const peakWindow = { dayCount, startDate: toDate(firstDay), endDate: toDate(lastDay) };
  if (restartDay === startDay) return { peakWindow };

  const restartDate = toDate(restartDay);
  const baseDate = getCompletionDate(input.periodStartDate);
  return {
    peakWindow,
    restartDate,
    eligibilityDate: getCompletionDate(restartDate),
    discretionaryDate: addDays(baseDate, dayCount - maxDaysInWindow),
  };
}

function findReturnDay(countDays, absentDay) {
  let day = absentDay;
  while (countDays(day, day) > 0) day++;
  return day;
}
