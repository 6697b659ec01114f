import { groupBy } from '../collections';
import { listPersonSteps } from './personSteps';
import { insertByDueDate } from './scheduleSteps';
import { getShortName } from '../family/dependants';

/**
 * Returns the family's dated steps in order, each with the Requirement records it starts with.
 * dependant is set on a step that the main applicant does not have. dependantSteps holds the same
 * step of the other people who share it, with their own dates.
 */
export function buildRoadmap(plan, dependantPlans = []) {
  const steps = [];
  for (const group of groupBy(listPersonSteps(plan, dependantPlans), ({ id }) => id).values()) {
    const [step, ...dependantSteps] = group;
    const requirements = group.flatMap((personStep) => personStep.requirements);
    const sharedStep = { ...step, requirements, dependantSteps };
    if (step.dependant) {
      const owner = group.length > 1 ? 'family' : getShortName(step.dependant);
      insertByDueDate(steps, { ...sharedStep, title: `${step.title} (${owner})` });
    } else {
      steps.push(sharedStep);
    }
  }
  return steps;
}
