import { addMonths, getEarliestDate } from '../dates';
import { deriveId, SELF_ID } from '../ids';
import { findRequirementTemplate } from '../route/content';

const RENEWAL_KINDS = ['extension', 'path_confirmation'];

/** Returns the dated steps of a plan in order, each with the Requirement records it starts with. */
export function buildRoadmap(plan) {
  const steps = listFixedSteps(plan);
  for (const renewalStep of listRenewalSteps(plan)) {
    const laterIndex = steps.findIndex((step) => step.dueDate > renewalStep.dueDate);
    steps.splice(laterIndex === -1 ? steps.length : laterIndex, 0, renewalStep);
  }
  return steps.map((step) => {
    const id = deriveId(plan.application.id, step.key, step.occurrence);
    const requirements = step.requirementKeys.map((key) =>
      createRequirement(plan.content, { stepId: id, key, personId: SELF_ID }),
    );
    return { ...step, id, requirements };
  });
}

function listFixedSteps({ application, template, settlement, citizenship }) {
  const anchorDates = {
    visa_start: application.visaStart,
    visa_expiry: application.visaExpiry,
    // The application to switch is due by the expiry, even if the new visa starts later.
    switch_date: getEarliestDate(settlement?.switchVisa?.startDate, application.visaExpiry),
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
        dueDate: getEarliestDate(targetDate, stage?.planned.deadlineDate),
      };
    });
}

/**
 * Returns an extension for each visa that expires before the planned application, and a path
 * confirmation where only a longer pathway, which is still possible, would need one more.
 */
function listRenewalSteps({ application, template, settlement }) {
  if (!settlement?.permissionEndDate) return [];
  const steps = [];
  let expiryDate = settlement.permissionEndDate;
  let occurrence = application.extensionCount;

  function addSteps(kind) {
    for (const step of template.steps.filter((candidate) => candidate.kind === kind)) {
      const dueDate = addMonths(expiryDate, step.offsetMonths);
      steps.push({
        ...step,
        occurrence,
        dueDate,
        isEstimate: expiryDate !== application.visaExpiry,
      });
    }
  }

  while (expiryDate < settlement.planned.applyFromDate) {
    addSteps('extension');
    expiryDate = addMonths(expiryDate, template.nextVisaMonths);
    occurrence++;
  }
  if (expiryDate < settlement.outcomes.at(-1).applyFromDate) addSteps('path_confirmation');
  return steps;
}

function createRequirement(content, { stepId, key, personId }) {
  const { category, title } = findRequirementTemplate(content, key);
  const id = deriveId(stepId, key, personId);
  return {
    type: 'requirement',
    id,
    stepId,
    key,
    personId,
    category,
    title,
    done: false,
    notes: '',
  };
}
