import { toDate, toDay } from '../dates';
import { createDayCounter } from './calendar';
import { findPeakWindow, getLookbackStartDay, listLookbackLimits } from './windows';

/**
 * Measures a person's absences against each limit of rule.
 *
 * @param {object} input
 * @param {import('../../services/api/schema').SchemaAbsence[]} input.absences
 * @param {import('../../services/api/schema').SchemaAbsenceRule} input.rule
 * @param {string} input.periodStartDate
 * @param {string} input.periodEndDate
 * @param {string} [input.firstEntryDate] Earlier days of the period are absent.
 * @param {string} input.today The last absent day of a trip without returnDate.
 */
export function evaluateAbsences(input) {
  const totals = calculateTotals(createPeriod(input), input.rule);
  return { status: getAbsenceStatus(totals, input.rule), totals };
}

/** Converts the input of evaluateAbsences to its bounds and its counter of absent days. */
export function createPeriod(input) {
  const startDay = toDay(input.periodStartDate);
  const endDay = toDay(input.periodEndDate);
  const countDays = createDayCounter(input, startDay, endDay);
  return { startDay, endDay, countDays };
}

export function calculateTotals({ startDay, endDay, countDays }, rule) {
  const windows = listLookbackLimits(rule).map(({ kind, maxDays, monthCount }) => ({
    kind,
    maxDays,
    firstDay: getLookbackStartDay(endDay, monthCount),
    lastDay: endDay,
  }));
  if (rule.windowDays) {
    const peakWindow = findPeakWindow({ countDays, windowDays: rule.windowDays, startDay, endDay });
    windows.unshift({ kind: 'rolling', maxDays: rule.maxDaysInWindow, ...peakWindow });
  }

  return windows.map(({ kind, maxDays, firstDay, lastDay }) => ({
    kind,
    dayCount: countDays(firstDay, lastDay),
    maxDays,
    startDate: toDate(firstDay),
    endDate: toDate(lastDay),
  }));
}

export function getAbsenceStatus(totals, { warnAtPercent }) {
  if (totals.some(({ dayCount, maxDays }) => dayCount > maxDays)) return 'over';
  const isNearLimit = totals.some(
    ({ dayCount, maxDays }) => dayCount * 100 >= maxDays * warnAtPercent,
  );
  return isNearLimit ? 'warning' : 'ok';
}
