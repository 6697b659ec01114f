import { getLatestDate } from '../dates';
import { scheduleSteps } from './scheduleSteps';
import { calculateAge, listIncludedPlans } from '../family/dependants';
import { findParentPlan } from '../family/parentPlan';
import { deriveId, getPersonId } from '../ids';
import { findRequirementTemplate } from '../route/content';
import { findPendingSubmission } from '../route/submission';
import { hasExpiry } from '../route/visas';

/**
 * Returns the steps of the main applicant, then those of each included dependant, each with the
 * Requirement records it starts with. The same step of two people has the same id.
 */
export function listPersonSteps(mainPlan, dependantPlans) {
  const includedPlans = listIncludedPlans(mainPlan, dependantPlans);
  const ownSteps = scheduleSteps(mainPlan).map((step) =>
    addRequirements(step, { keys: step.requirementKeys, dependant: null }, mainPlan.content),
  );
  const dependantSteps = includedPlans.flatMap((plan) =>
    listDependantSteps(
      plan,
      plan.nextStage ? plan : findParentPlan(plan, mainPlan, dependantPlans),
    ),
  );
  return [...ownSteps, ...dependantSteps];
}

function listDependantSteps({ dependant, application }, plan) {
  const isApplicant = findPendingSubmission(application) !== null;
  return scheduleSteps(plan)
    .filter((step) => isStepNeeded(step, dependant))
    .map((step) => {
      const keys = listDependantRequirementKeys(step, dependant, plan);
      const submittedDate = isApplicant ? step.submittedDate : null;
      return addRequirements({ ...step, submittedDate }, { keys, dependant }, plan.content);
    })
    .filter((step) => step.requirements.length > 0);
}

function isStepNeeded({ anchor }, { visaType }) {
  return hasExpiry(visaType) || (visaType === 'ilr' && anchor === 'citizenship_date');
}

function listDependantRequirementKeys(step, dependant, { content, today }) {
  const age = calculateAge(dependant.dob, getLatestDate(step.anchorDate, today));
  return content.dependantRequirements
    .filter(
      ({ stepKey, relationship, minAge, maxAge }) =>
        stepKey === step.key &&
        (relationship === null || relationship === dependant.relationship) &&
        age >= (minAge ?? 0) &&
        age <= (maxAge ?? Infinity),
    )
    .map(({ requirementKey }) => requirementKey);
}

function addRequirements(step, { keys, dependant }, content) {
  const personId = getPersonId({ dependant });
  const requirements = keys.map((key) => {
    const { category, title } = findRequirementTemplate(content, key);
    return {
      type: 'requirement',
      id: deriveId(step.id, key, personId),
      stepId: step.id,
      key,
      personId,
      category,
      title,
      done: false,
      notes: '',
    };
  });
  return { ...step, dependant, requirements };
}
