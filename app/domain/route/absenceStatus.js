import { findAbsenceRule } from './content';
import { getAssessmentDate } from './submission';
import { calculateLongestAbsence, isAbsentAfter } from '../absences/continuousAbsence';
import { evaluateAbsences, getAbsenceStatus } from '../absences/evaluateAbsences';
import { groupBy } from '../collections';
import { getLatestDate } from '../dates';

const STATUS_SEVERITY = { ok: 0, warning: 1, over: 2 };

/**
 * A person's absences measured against one rule: the result of evaluateAbsences, and:
 *
 * @typedef {object} Evaluation
 * @property {'settlement' | 'citizenship' | 'ilr'} purpose 'ilr' is the rule for keeping ILR.
 * @property {import('../../services/api/schema').SchemaAbsenceRule} rule
 * @property {import('./planRoute').Outcome | null} outcome Null for 'ilr'.
 * @property {boolean} isConditional The rule belongs to a possible pathway that is not the planned one.
 */

/** Returns the period over which an outcome's absence status is measured. */
export function getStatusPeriod(outcome, plan) {
  const { pathway, period, baseDate, eligibilityDate, restartDate } = outcome;
  const { absences, today } = plan;
  if (pathway.stage === 'citizenship') {
    return {
      periodStartDate: period.startDate,
      periodEndDate: getLatestDate(baseDate, getAssessmentDate(plan, 'citizenship')),
    };
  }
  // A breach keeps the status "over" until the restarted period is complete.
  const isBreachSpent = restartDate !== null && eligibilityDate <= today;
  const returnDates = absences.map((absence) => absence.returnDate);
  return {
    periodStartDate: isBreachSpent ? restartDate : period.startDate,
    periodEndDate: getLatestDate(eligibilityDate, today, ...returnDates),
  };
}

/** @returns {Evaluation[]} One for each rule that applies, or can still apply, to the plan. */
export function evaluateRules(plan) {
  const stageEvaluations = [plan.settlement, plan.citizenship]
    .filter(Boolean)
    .flatMap((stage) => evaluateStage(stage, plan));
  return [...stageEvaluations, ...evaluateIlr(plan)];
}

function evaluateStage({ outcomes, planned }, plan) {
  const { absences, today } = plan;
  return [...groupBy(outcomes, ({ rule }) => rule.id).values()].map(([outcome]) => ({
    purpose: outcome.pathway.stage,
    rule: outcome.rule,
    outcome,
    isConditional: outcome !== planned,
    ...evaluateAbsences({ absences, rule: outcome.rule, today, ...getStatusPeriod(outcome, plan) }),
  }));
}

function evaluateIlr({ content, template, currentVisa, absences, today }) {
  const rule = findAbsenceRule(content, template);
  if (currentVisa.visaType !== 'ilr' || !rule.maxContinuousMonths) return [];

  const trips = absences.filter((trip) => isAbsentAfter(trip, currentVisa.startDate));
  const totals = [calculateLongestAbsence(trips, rule, today)];
  const status = getAbsenceStatus(totals, rule);
  return [{ purpose: 'ilr', rule, outcome: null, isConditional: false, status, totals }];
}

/** Returns the total that has used the largest share of its limit, or null if there is none. */
export function findHighestTotal(totals) {
  const getUsage = ({ dayCount, maxDays }) => dayCount / maxDays;
  return [...totals].sort((left, right) => getUsage(right) - getUsage(left))[0] ?? null;
}

/**
 * Returns the worst status, with its highest total, if any. conditionalOutcome is the possible
 * pathway that they depend on, or null if an unconditional rule has that status too.
 */
export function summarizeEvaluations(evaluations) {
  const [worst] = evaluations
    .filter(({ totals }) => totals.length > 0)
    .sort(
      (left, right) =>
        STATUS_SEVERITY[right.status] - STATUS_SEVERITY[left.status] ||
        Number(left.isConditional) - Number(right.isConditional),
    );
  return {
    status: worst?.status ?? 'ok',
    total: findHighestTotal(worst?.totals ?? []),
    conditionalOutcome: worst?.isConditional ? worst.outcome : null,
  };
}

export function summarizeAbsences(plan) {
  return summarizeEvaluations(evaluateRules(plan));
}
