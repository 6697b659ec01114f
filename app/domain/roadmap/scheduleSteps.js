import { addMonths, getEarliestDate } from '../dates';
import { deriveId } from '../ids';
import { findSubmittedDate, isRenewalPending } from '../route/submission';
import { getNextVisaMonths } from '../route/visas';

const RENEWAL_KINDS = ['extension', 'path_confirmation'];
const VISA_KINDS = ['extension', 'switch'];

/** Returns the dated steps of one person's plan, in order. */
export function scheduleSteps(plan) {
  const steps = listFixedSteps(plan);
  for (const renewalStep of listRenewalSteps(plan)) insertByDueDate(steps, renewalStep);

  const nextVisaStep = steps.find((step) => VISA_KINDS.includes(step.kind));
  return steps.map((step) => ({
    ...step,
    id: deriveId(plan.application.id, step.key, step.occurrence),
    visaMonths: getNextVisaMonths(plan),
    submittedDate:
      step === nextVisaStep
        ? findVisaSubmittedDate(step, plan)
        : (step.stage?.planned.submittedDate ?? null),
  }));
}

export function insertByDueDate(steps, newStep) {
  const laterIndex = steps.findIndex((step) => step.dueDate > newStep.dueDate);
  steps.splice(laterIndex === -1 ? steps.length : laterIndex, 0, newStep);
}

function findVisaSubmittedDate({ kind }, plan) {
  if (kind === 'switch' && !isPlannedSwitchSubmitted(plan)) return null;
  return findSubmittedDate(plan.application, ...VISA_KINDS);
}

function isPlannedSwitchSubmitted({ application, settlement }) {
  return application.submittedVisaType === settlement?.switchVisa?.visaType;
}

/**
 * Returns when the planned switch is due, as { date, isEstimate, isUndated }, or null without one.
 * With isUndated, date only orders the steps and must not be shown.
 */
function findSwitchAnchor(plan) {
  const { application, settlement } = plan;
  const startDate = settlement?.switchVisa?.startDate;
  if (!startDate) return null;
  // An intermediate visa, such as Graduate, is pending, and its expiry is unknown.
  if (isRenewalPending(plan) && !isPlannedSwitchSubmitted(plan)) {
    return { date: startDate, isEstimate: true, isUndated: startDate !== application.switchDate };
  }
  // The application is due by the expiry, even if the new visa starts later.
  const date = getEarliestDate(startDate, application.visaExpiry);
  return { date, isEstimate: false, isUndated: false };
}

function listFixedSteps(plan) {
  const { application, template, settlement, citizenship } = plan;
  const switchAnchor = findSwitchAnchor(plan);
  const anchorDates = {
    visa_start: application.visaStart,
    visa_expiry: application.visaExpiry,
    switch_date: switchAnchor?.date,
    settlement_date: settlement?.planned.eligibilityDate,
    citizenship_date: citizenship?.planned.eligibilityDate,
  };
  const stagesByKind = { settlement, citizenship };

  return template.steps
    .filter((step) => !RENEWAL_KINDS.includes(step.kind) && anchorDates[step.anchor])
    .map((step) => {
      const stage = stagesByKind[step.kind] ?? null;
      const targetDate = addMonths(anchorDates[step.anchor], step.offsetMonths);
      return {
        ...step,
        occurrence: 0,
        stage,
        anchorDate: anchorDates[step.anchor],
        dueDate: getEarliestDate(targetDate, stage?.planned.deadlineDate),
        isEstimate: step.kind === 'switch' && Boolean(switchAnchor?.isEstimate),
        isUndated: step.anchor === 'switch_date' && switchAnchor.isUndated,
      };
    });
}

/**
 * Returns an extension for each visa that expires before the planned application, and a path
 * confirmation while several dates are possible and the visa expires before the last of them.
 */
function listRenewalSteps(plan) {
  const { application, template, settlement } = plan;
  if (!settlement?.permissionEndDate) return [];
  const steps = [];
  let expiryDate = settlement.permissionEndDate;
  let occurrence = application.extensionCount;

  function addSteps(kind, anchorDate) {
    for (const step of template.steps.filter((candidate) => candidate.kind === kind)) {
      const dueDate = addMonths(anchorDate, step.offsetMonths);
      steps.push({
        ...step,
        occurrence,
        anchorDate,
        dueDate,
        isEstimate: kind === 'extension' && anchorDate !== application.visaExpiry,
      });
    }
  }

  while (expiryDate < settlement.planned.applyFromDate) {
    addSteps('extension', expiryDate);
    expiryDate = addMonths(expiryDate, getNextVisaMonths(plan));
    occurrence++;
  }
  const { outcomes, permissionEndDate } = settlement;
  if (outcomes.length > 1 && permissionEndDate < outcomes.at(-1).applyFromDate) {
    // The answer is needed before the shorter pathway's date too, which can be a one-off chance.
    addSteps('path_confirmation', getEarliestDate(expiryDate, settlement.planned.eligibilityDate));
  }
  return steps;
}
