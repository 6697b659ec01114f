import { buildFamilyPlans } from '../../../../test/builders';
import { listCharges } from '../../costs/charges';
import { buildRoadmap } from '../../roadmap/buildRoadmap';
import { describeRequirement } from '../requirements';

test.each([
  { key: 'fee_skilled_worker', answers: {}, expected: /^£1,865\./ },
  { key: 'fee_skilled_worker', answers: { nextVisaMonths: 36 }, expected: /^£943\./ },
  { key: 'fee_skilled_worker', answers: { isHealthAndCare: true }, expected: /^£628\./ },
  { key: 'fee_health_surcharge', answers: {}, expected: /^£1,035 a year\./ },
  {
    key: 'fee_health_surcharge',
    answers: { isHealthAndCare: true },
    expected: /^Usually not charged/,
  },
])('the help of $key with $answers matches $expected', ({ key, answers, expected }) => {
  const plans = buildFamilyPlans([], { visaExpiry: '2027-03-15', ...answers });
  const requirement = buildRoadmap(plans.plan)
    .flatMap((step) => step.requirements)
    .find((candidate) => candidate.key === key);
  const charge = listCharges(plans).find(({ id }) => id === requirement.id);

  expect(describeRequirement(requirement, plans.plan.content, charge)).toMatch(expected);
});
