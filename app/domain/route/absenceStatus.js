import { evaluateAbsences } from '../absences/evaluateAbsences';
import { getLatestDate } from '../dates';

const STATUS_SEVERITY = { ok: 0, warning: 1, over: 2 };

/** Returns the period over which an outcome's absence status is measured. */
export function getStatusPeriod(outcome, { absences, today }) {
  const { pathway, period, baseDate, eligibilityDate, restartDate } = outcome;
  if (pathway.stage === 'citizenship') {
    return { periodStartDate: period.startDate, periodEndDate: getLatestDate(baseDate, today) };
  }
  // A breach keeps the status "over" until the restarted period is complete.
  const isBreachSpent = restartDate !== null && eligibilityDate <= today;
  const returnDates = absences.map((absence) => absence.returnDate);
  return {
    periodStartDate: isBreachSpent ? restartDate : period.startDate,
    periodEndDate: getLatestDate(eligibilityDate, today, ...returnDates),
  };
}

/** Evaluates the absences against the rule of each stage of the plan. */
export function evaluateStages(plan) {
  const { absences, today } = plan;
  return [plan.settlement, plan.citizenship].filter(Boolean).map(({ planned: outcome }) => ({
    outcome,
    ...evaluateAbsences({ absences, rule: outcome.rule, today, ...getStatusPeriod(outcome, plan) }),
  }));
}

/** Returns the worst status of any stage, with its total that is closest to a limit, if any. */
export function summarizeAbsences(plan) {
  const [worst] = evaluateStages(plan)
    .filter(({ totals }) => totals.length > 0)
    .sort((left, right) => STATUS_SEVERITY[right.status] - STATUS_SEVERITY[left.status]);
  if (!worst) return { status: 'ok', total: null };

  const getUsage = ({ dayCount, maxDays }) => dayCount / maxDays;
  const [total] = worst.totals.sort((left, right) => getUsage(right) - getUsage(left));
  return { status: worst.status, total };
}
