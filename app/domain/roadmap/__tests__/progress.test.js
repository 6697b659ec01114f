import { buildPlan } from '../../../../test/builders';
import { buildRoadmap } from '../buildRoadmap';
import { calculateReadiness, trackProgress } from '../progress';

const plannedSteps = buildRoadmap(buildPlan());
const storedSteps = plannedSteps.map(({ id }) => ({ id }));
const tickRequirement = (requirement) => ({ ...requirement, done: true });
const trackFreeProgress = (input) =>
  trackProgress({ plannedSteps, storedSteps, isPremium: false, ...input });

test('rounds readiness down', () => {
  expect(calculateReadiness([{ done: true }, { done: true }, { done: false }]).percent).toBe(66);
});

test('makes the first unfinished step current', () => {
  const storedRequirements = plannedSteps[0].requirements.map(tickRequirement);

  expect(trackFreeProgress({ storedRequirements }).currentStep.number).toBe(2);
});

test('locks the steps after the second, except one that holds user data', () => {
  const { steps } = trackFreeProgress({
    storedRequirements: [tickRequirement(plannedSteps[3].requirements[0])],
  });

  expect(steps.map((step) => step.isLocked)).toEqual([false, false, true, false, true, true]);
});

test('keeps the notes of a step that left the plan', () => {
  const requirement = { ...plannedSteps[0].requirements[0], notes: 'Renew in May' };

  const { retiredSteps } = trackFreeProgress({
    plannedSteps: plannedSteps.slice(1),
    storedRequirements: [requirement],
  });

  expect(retiredSteps).toMatchObject([{ requirements: [requirement] }]);
});
