import { describeCondition } from '../explanation/summaries';
import { formatCount, formatDate, formatMonths } from '../format';
import { evaluateAbsences } from './evaluateAbsences';
import { replaceAbsences } from './replaceAbsences';
import { countPeriodDays, describeUsage } from './ruleSummaries';
import { evaluateRules, findHighestTotal, getStatusPeriod } from '../route/absenceStatus';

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
  const { restartDate } = outcome;
  if (!restartDate || status !== 'over') return null;
  const { absences, today } = plan;
  const period = { ...getStatusPeriod(outcome, plan), periodStartDate: restartDate };
  const { totals } = evaluateAbsences({ absences, rule, today, ...period });
  return {
    tone: 'danger',
    title: `The qualifying time ${restartDate > today ? 'would restart' : 'restarted'} on ${formatDate(restartDate)}.`,
    text: `Since the restart: ${describeUsage(findHighestTotal(totals))} days. On this cautious reading of the rules, settlement moves to ${describeEligibilityDates(plan.settlement, rule)}.`,
    needsAdvice: true,
  };
}

function explainCitizenshipDelay({ purpose, status, rule }, plan) {
  if (purpose !== 'citizenship' || status !== 'over') return null;
  return {
    tone: 'warning',
    text: `Older days drop out over time. The first day to apply within the limits is ${describeEligibilityDates(plan.citizenship, rule)}.`,
  };
}

/** Permitted absences are an exception of the settlement rules only. */
function explainPermittedAbsences({ purpose, rule, totals }, plan) {
  const hasPermittedAbsence = plan.absences.some((absence) => absence.permittedReason);
  if (purpose !== 'settlement' || totals.length === 0 || !hasPermittedAbsence) return null;

  const acceptedPlan = removePermittedAbsences(plan);
  const accepted = evaluateRules(acceptedPlan).find((evaluation) => evaluation.rule.id === rule.id);
  if (!accepted) return null;
  return {
    tone: 'info',
    title: `If accepted: ${describeUsage(findHighestTotal(accepted.totals))} days`,
    text: `If the Home Office accepts the permitted absences, settlement is on ${describeEligibilityDates(acceptedPlan.settlement, rule)}. Keep the evidence.`,
  };
}

/** A partner's date depends on the sponsor's, so the sponsor's permitted absences go too. */
function removePermittedAbsences(plan) {
  const sponsorPlan = plan.sponsorPlan && removePermittedAbsences(plan.sponsorPlan);
  const absences = plan.absences.filter((absence) => !absence.permittedReason);
  return replaceAbsences({ ...plan, sponsorPlan }, absences);
}

/** Lists the stage's dates under rule, each with its condition while several are possible. */
function describeEligibilityDates({ outcomes }, rule) {
  if (outcomes.length === 1) return formatDate(outcomes[0].eligibilityDate);
  return outcomes
    .filter((outcome) => outcome.rule.id === rule.id)
    .map(
      (outcome) =>
        `${formatDate(outcome.eligibilityDate)} ${describeCondition(outcome).toLowerCase()}`,
    )
    .join(', or ');
}
