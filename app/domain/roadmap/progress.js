import { groupBy } from '../collections';

const FREE_STEP_COUNT = 2;

export function calculateReadiness(requirements) {
  const totalCount = requirements.length;
  const doneCount = requirements.filter((requirement) => requirement.done).length;
  const percent = totalCount === 0 ? 0 : Math.floor((doneCount * 100) / totalCount);
  return { doneCount, totalCount, percent };
}

/**
 * Combines the planned steps with the user's stored records. Nothing that the user entered is
 * hidden: a step that holds their data is never locked, and is listed in retiredSteps once it
 * leaves the plan.
 *
 * @param {object} input
 * @param {object[]} input.plannedSteps The result of buildRoadmap.
 * @param {Set<string>} [input.evidencedIds] Ids of the requirements that have an attachment.
 */
export function trackProgress({
  plannedSteps,
  storedSteps,
  storedRequirements,
  evidencedIds = new Set(),
  isPremium,
}) {
  const hasUserData = ({ id, key, done, notes }) =>
    done || notes !== '' || !key || evidencedIds.has(id);
  const storedById = new Map(storedRequirements.map((stored) => [stored.id, stored]));
  const editedByStepId = groupBy(storedRequirements.filter(hasUserData), ({ stepId }) => stepId);

  function mergeRequirements(step) {
    const planned = (step.requirements ?? []).map(
      (initial) => storedById.get(initial.id) ?? initial,
    );
    const requirements = [...new Set([...planned, ...(editedByStepId.get(step.id) ?? [])])];
    return { ...step, requirements, readiness: calculateReadiness(requirements) };
  }

  const mergedSteps = plannedSteps.map(mergeRequirements);
  const currentIndex = mergedSteps.findIndex((step) => !isStepDone(step));
  const steps = mergedSteps.map((step, index) => ({
    ...step,
    number: index + 1,
    status: getStepStatus(step, index === currentIndex),
    isLocked: !isPremium && index >= FREE_STEP_COUNT && !editedByStepId.has(step.id),
  }));

  const plannedIds = new Set(plannedSteps.map((step) => step.id));
  return {
    steps,
    currentStep: steps[currentIndex] ?? null,
    retiredSteps: storedSteps
      .filter(({ id }) => !plannedIds.has(id) && editedByStepId.has(id))
      .map(mergeRequirements),
    readiness: calculateReadiness(steps.flatMap((step) => step.requirements)),
  };
}

function isStepDone({ readiness }) {
  return readiness.doneCount === readiness.totalCount;
}

function getStepStatus(step, isCurrent) {
  if (isCurrent) return 'current';
  return isStepDone(step) ? 'done' : 'upcoming';
}

/**
 * Returns the RouteStep record of each step of trackProgress, and its Requirement records that are
 * not stored yet, which have no updatedAt. A stored Requirement is never rewritten.
 */
export function listRoadmapRecords(application, steps) {
  return steps.flatMap(({ id, title, dueDate, status, isLocked, requirements }) => [
    {
      type: 'route_step',
      id,
      applicationId: application.id,
      title,
      dueDate,
      status: isLocked ? 'locked' : status,
    },
    ...requirements.filter(({ updatedAt }) => !updatedAt),
  ]);
}
