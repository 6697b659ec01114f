/** The result of evaluateRules, in the user's words. */

import { toDay } from '../dates';
import { describeCondition } from '../explanation/summaries';
import { formatCount, formatDateRange } from '../format';
import { createDayCounter } from './calendar';
import { getStatusPeriod } from '../route/absenceStatus';

const PURPOSE_TITLES = { settlement: 'Settlement', citizenship: 'Citizenship', ilr: 'Keeping ILR' };

export function getRuleTitle({ purpose, outcome, isConditional }) {
  const title = PURPOSE_TITLES[purpose];
  return isConditional ? `${title} ${describeCondition(outcome).toLowerCase()}` : title;
}

export function describeUsage({ dayCount, maxDays }) {
  return `${dayCount} of ${maxDays}`;
}

export function describeWindowLength(kind, rule) {
  if (kind === 'total') return formatCount(rule.totalYears, 'year');
  return kind === 'rolling' && rule.windowDays !== 365
    ? formatCount(rule.windowDays, 'day')
    : '12 months';
}

/** Names a total's window: "Highest 12 months: 3 Jan 2026 – 2 Jan 2027". */
export function describeWindow({ kind, dayCount, startDate, endDate }, rule) {
  const dates = formatDateRange(startDate, endDate);
  if (kind === 'continuous') return dayCount > 0 ? `Longest trip: ${dates}` : 'In a single trip';
  const length = describeWindowLength(kind, rule);
  if (kind === 'rolling') return dayCount > 0 ? `Highest ${length}: ${dates}` : `In any ${length}`;
  return `${kind === 'total' ? 'All' : 'Final'} ${length}: ${dates}`;
}

/** Counts the days of absences that fall in the outcome's period. */
export function countPeriodDays(outcome, plan, absences = plan.absences) {
  const { periodStartDate, periodEndDate } = getStatusPeriod(outcome, plan);
  const bounds = [toDay(periodStartDate), toDay(periodEndDate)];
  const countDays = createDayCounter({ absences, today: plan.today }, ...bounds);
  return countDays(...bounds);
}
