import { buildPlan } from '../../../../test/builders';
import { buildRoadmap } from '../../roadmap/buildRoadmap';
import { describeStepTiming } from '../summaries';

test('words the ceremony’s date as an estimate', () => {
  const plan = buildPlan({ visaType: 'ilr', goal: 'citizenship' });

  expect(describeStepTiming(buildRoadmap(plan).at(-1), plan.today)).toMatch(
    /^Around .+, depending on the decision$/,
  );
});
