import { buildPlan } from '../../../../test/builders';
import { listOutcomeNotices } from '../notices';

test.each([
  { answers: { pathwayKey: 'work_public_service' }, expected: 'Your visa ends that day.' },
  {
    answers: { visaType: 'student', pathwayKey: 'work_public_service' },
    expected: 'We assume that the work visa ends that day.',
  },
  { answers: { visaStart: '2021-06-01' }, expected: 'The rules change after that day.' },
])('explains the deadline of $answers', ({ answers, expected }) => {
  const plan = buildPlan(answers);

  expect(listOutcomeNotices(plan.settlement.planned, plan).at(-1).text).toBe(expected);
});
