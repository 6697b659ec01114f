/** The result of evaluateRules, in the user's words. */

import { toDay } from '../dates';
import { describeCondition } from '../explanation/summaries';
import { formatCount, formatDate, formatDateRange, formatMonths } from '../format';
import { createDayCounter, listAbsentRanges } from './calendar';
import { evaluateAbsences } from './evaluateAbsences';
import { replaceAbsences } from './replaceAbsences';
import { evaluateRules, findHighestTotal, getStatusPeriod } from '../route/absenceStatus';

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
  const countDays = createDayCounter(listAbsentRanges({ absences, today: plan.today }), ...bounds);
  return countDays(...bounds);
}

/** @returns {import('../explanation/notices').RouteNotice[]} What qualifies an Evaluation's totals. */
export function listRuleNotices(evaluation, plan) {
  if (evaluation.purpose === 'ilr') return [explainIlrLimit(evaluation)];
  return [
    explainNoLimit,
    explainFutureStart,
    explainEntryDays,
    explainRestart,
    explainCitizenshipDelay,
    explainPermittedAbsences,
  ]
    .map((explain) => explain(evaluation, plan))
    .filter(Boolean);
}

function explainIlrLimit({ rule, status }) {
  return {
    tone: { ok: 'info', warning: 'warning', over: 'danger' }[status],
    text: `Indefinite leave to remain (ILR) ends after more than ${formatMonths(rule.maxContinuousMonths)} in a row outside the UK.`,
    needsAdvice: status === 'over',
  };
}

function explainNoLimit({ totals }) {
  if (totals.length > 0) return null;
  return {
    tone: 'info',
    text: 'The UK must stay your home, so you will need to explain long or frequent absences.',
  };
}

function explainFutureStart({ outcome: { period } }, { today }) {
  if (period.startDate <= today) return null;
  return { tone: 'info', text: `Days away count only from ${formatDate(period.startDate)}.` };
}

function explainEntryDays({ outcome }, plan) {
  // The wait before first entry is the only absence that is not a record.
  const dayCount = countPeriodDays(
    outcome,
    plan,
    plan.absences.filter(({ id }) => !id),
  );
  if (dayCount === 0) return null;
  return {
    tone: 'info',
    text: `The wait between the visa’s start and first entry counts as ${formatCount(dayCount, 'day')} away.`,
  };
}

function explainRestart({ outcome, rule, status }, plan) {
  const { restartDate, eligibilityDate } = outcome;
  if (!restartDate || status !== 'over') return null;
  const { absences, today } = plan;
  const period = { ...getStatusPeriod(outcome, plan), periodStartDate: restartDate };
  const { totals } = evaluateAbsences({ absences, rule, today, ...period });
  return {
    tone: 'danger',
    title: `The qualifying time ${restartDate > today ? 'would restart' : 'restarted'} on ${formatDate(restartDate)}.`,
    text: `Since the restart: ${describeUsage(findHighestTotal(totals))} days. On this cautious reading of the rules, settlement moves to ${formatDate(eligibilityDate)}.`,
    needsAdvice: true,
  };
}

function explainCitizenshipDelay({ purpose, status, outcome }) {
  if (purpose !== 'citizenship' || status !== 'over') return null;
  return {
    tone: 'warning',
    text: `Older days drop out over time. The first day to apply within the limits is ${formatDate(outcome.eligibilityDate)}.`,
  };
}

/** Permitted absences are an exception of the settlement rules only. */
function explainPermittedAbsences({ purpose, rule, totals }, plan) {
  const otherAbsences = plan.absences.filter((absence) => !absence.permittedReason);
  const hasPermittedAbsence = otherAbsences.length < plan.absences.length;
  if (purpose !== 'settlement' || totals.length === 0 || !hasPermittedAbsence) return null;

  const accepted = evaluateRules(replaceAbsences(plan, otherAbsences)).find(
    (evaluation) => evaluation.rule.id === rule.id,
  );
  return {
    tone: 'info',
    title: `If accepted: ${describeUsage(findHighestTotal(accepted.totals))} days`,
    text: `If the Home Office accepts the permitted absences, settlement is on ${formatDate(accepted.outcome.eligibilityDate)}. Keep the evidence.`,
  };
}
