/**
 * The rules of docs/calculations.md as a plain day-by-day count. It imports nothing from app/, so
 * that it can check the app's results and serve as a baseline for their speed.
 */

const formatDate = (time) => time.toISOString().slice(0, 10);

export function shiftDays(date, dayCount) {
  const time = new Date(`${date}T00:00:00Z`);
  time.setUTCDate(time.getUTCDate() + dayCount);
  return formatDate(time);
}

function shiftMonths(date, monthCount) {
  const time = new Date(`${date}T00:00:00Z`);
  const dayOfMonth = time.getUTCDate();
  time.setUTCMonth(time.getUTCMonth() + monthCount);
  if (time.getUTCDate() !== dayOfMonth) time.setUTCDate(0);
  return formatDate(time);
}

function getLaterDate(date, otherDate) {
  return otherDate && otherDate > date ? otherDate : date;
}

/** Lists every absent date from periodStartDate on, in order. */
function listAbsentDates({ absences, periodStartDate, firstEntryDate, today }) {
  const dates = new Set();
  function addDates(firstDate, excludedEndDate) {
    for (let date = firstDate; date < excludedEndDate; date = shiftDays(date, 1)) dates.add(date);
  }
  for (const { exitDate, returnDate } of absences) {
    addDates(shiftDays(exitDate, 1), returnDate ?? shiftDays(today, 1));
  }
  if (firstEntryDate) addDates(periodStartDate, firstEntryDate);
  return [...dates].filter((date) => date >= periodStartDate).sort();
}

function countDates(dates, startDate, endDate) {
  return dates.filter((date) => date >= startDate && date <= endDate).length;
}

function getWindowStartDate(endDate, windowDays) {
  const dateBeforeStart = shiftDays(endDate, -windowDays);
  const touchesLeapDay = [dateBeforeStart, endDate]
    .map((date) => shiftDays(`${date.slice(0, 4)}-03-01`, -1))
    .some((date) => date.endsWith('02-29') && date >= dateBeforeStart && date <= endDate);
  return windowDays === 365 && touchesLeapDay ? dateBeforeStart : shiftDays(dateBeforeStart, 1);
}

function countWindow(dates, endDate, rule) {
  return countDates(dates, getWindowStartDate(endDate, rule.windowDays), endDate);
}

function countPeakWindow(dates, endDate, rule) {
  const windowEndDates = dates.filter((date) => date <= endDate);
  return Math.max(0, ...windowEndDates.map((date) => countWindow(dates, date, rule)));
}

function getPeriodFirstDate(endDate, monthCount) {
  return shiftDays(shiftMonths(endDate, -monthCount), 1);
}

function listFixedTotals(dates, endDate, rule) {
  const countMonths = (monthCount) =>
    countDates(dates, getPeriodFirstDate(endDate, monthCount), endDate);
  const totals = [];
  if (rule.maxTotalDays) {
    const dayCount = countMonths(rule.totalYears * 12);
    totals.push({ kind: 'total', dayCount, maxDays: rule.maxTotalDays });
  }
  if (rule.finalYearMax) {
    totals.push({ kind: 'final_year', dayCount: countMonths(12), maxDays: rule.finalYearMax });
  }
  return totals;
}

const isOverLimit = ({ dayCount, maxDays }) => dayCount > maxDays;

export function evaluateAbsencesByDay(input) {
  const { rule, periodEndDate } = input;
  const dates = listAbsentDates(input);
  const totals = listFixedTotals(dates, periodEndDate, rule);
  if (rule.windowDays) {
    const dayCount = countPeakWindow(dates, periodEndDate, rule);
    totals.unshift({ kind: 'rolling', dayCount, maxDays: rule.maxDaysInWindow });
  }

  const isNearLimit = ({ dayCount, maxDays }) => dayCount >= (maxDays * rule.warnAtPercent) / 100;
  if (totals.some(isOverLimit)) return { status: 'over', totals };
  return { status: totals.some(isNearLimit) ? 'warning' : 'ok', totals };
}

export function calculateEligibilityByDay(input) {
  const baseDate = getCompletionDate(input.periodStartDate, input);
  let dates = { eligibilityDate: baseDate, discretionaryDate: null };
  if (input.rule.windowDays) dates = findSettlementDates(input, baseDate);
  if (input.rule.maxTotalDays) dates.eligibilityDate = findCitizenshipDate(input, baseDate);
  const applyFromDate = shiftDays(dates.eligibilityDate, -input.earlyApplicationDays);
  return { baseDate, applyFromDate, ...dates };
}

function getCompletionDate(startDate, { qualifyingMonths, notBeforeDate }) {
  return getLaterDate(shiftMonths(startDate, qualifyingMonths), notBeforeDate);
}

function findSettlementDates(input, baseDate) {
  const { rule, periodStartDate, today } = input;
  const absentDates = listAbsentDates(input);

  function findEligibilityDate(startDate) {
    const completionDate = getCompletionDate(startDate, input);
    const lastDate = getLaterDate(completionDate, today);
    const dates = absentDates.filter((date) => date >= startDate && date <= lastDate);
    let date = dates.find((endDate) => countWindow(dates, endDate, rule) > rule.maxDaysInWindow);
    if (!date) return completionDate;
    while (absentDates.includes(date)) date = shiftDays(date, 1);
    return findEligibilityDate(date);
  }

  const eligibilityDate = findEligibilityDate(periodStartDate);
  const peakDayCount = countPeakWindow(absentDates, getLaterDate(eligibilityDate, today), rule);
  const excessDayCount = peakDayCount - rule.maxDaysInWindow;
  return {
    eligibilityDate,
    discretionaryDate: excessDayCount > 0 ? shiftDays(baseDate, excessDayCount) : null,
  };
}

function failsCitizenshipRule(absentDates, date, { qualifyingMonths, rule }) {
  return (
    absentDates.includes(getPeriodFirstDate(date, qualifyingMonths)) ||
    listFixedTotals(absentDates, date, rule).some(isOverLimit)
  );
}

function findCitizenshipDate(input, baseDate) {
  const absentDates = listAbsentDates(input);
  let date = getLaterDate(baseDate, input.today);
  while (failsCitizenshipRule(absentDates, date, input)) date = shiftDays(date, 1);
  return date;
}

/** Returns those of dates on which an application fails the citizenship rule. */
export function filterIneligibleDates(input, dates) {
  const absentDates = listAbsentDates(input);
  return dates.filter((date) => failsCitizenshipRule(absentDates, date, input));
}

/** Returns whether a trip from exitDate to returnDate is within every limit and cap. */
export function isReturnDateAllowed({ exitDate, ...input }, returnDate) {
  const passesNextTrip = input.absences.some(
    (trip) =>
      trip.exitDate >= exitDate && trip.returnDate !== exitDate && trip.exitDate < returnDate,
  );
  if (passesNextTrip || returnDate > input.periodEndDate) return false;
  const absences = [...input.absences, { exitDate, returnDate }];
  return evaluateAbsencesByDay({ ...input, absences }).status !== 'over';
}

export function findLatestReturnDateByDay(input) {
  let latestDate = null;
  for (let date = input.exitDate; isReturnDateAllowed(input, date); date = shiftDays(date, 1)) {
    latestDate = date;
  }
  return latestDate;
}
