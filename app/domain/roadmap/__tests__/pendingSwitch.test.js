import { buildPlan } from '../../../../test/builders';
import { describePaymentDate } from '../../costs/descriptions';
import { describeStepTiming } from '../../explanation/summaries';
import { listKeyDates } from '../../reminders/keyDates';
import { buildRoadmap } from '../buildRoadmap';

const ESTIMATE = /^Around 1\sJun\s2028/;

test.each([
  {
    submissionKind: 'switch',
    submittedVisaType: 'skilled_worker',
    expected: /^Submitted on/,
  },
  { submissionKind: 'switch', submittedVisaType: 'graduate', expected: ESTIMATE },
  { submissionKind: 'extension', submittedVisaType: null, expected: ESTIMATE },
])(
  'a student’s pending $submissionKind to $submittedVisaType dates the switch step $expected',
  ({ expected, ...submission }) => {
    const plan = buildPlan({
      visaType: 'student',
      visaExpiry: '2026-12-31',
      switchDate: '2028-06-01',
      status: 'submitted',
      submittedDate: '2026-12-20',
      ...submission,
    });

    const step = buildRoadmap(plan).find(({ kind }) => kind === 'switch');

    expect(describeStepTiming(step, plan.today)).toMatch(expected);
  },
);

describe.each([
  { submissionKind: 'switch', submittedVisaType: 'graduate', switchDate: null },
  { submissionKind: 'switch', submittedVisaType: 'graduate', switchDate: '2026-12-01' },
  { submissionKind: 'extension', submittedVisaType: null, switchDate: null },
])('a pending $submissionKind to $submittedVisaType with switchDate $switchDate', (answers) => {
  const plan = buildPlan({
    visaType: 'student',
    visaExpiry: '2027-04-30',
    status: 'submitted',
    submittedDate: '2026-12-20',
    ...answers,
  });
  const steps = buildRoadmap(plan).filter(({ anchor }) => anchor === 'switch_date');

  test('dates neither the job search nor the switch by the replaced visa', () => {
    expect(steps.map((step) => describeStepTiming(step, plan.today))).toEqual([
      'Before your next visa expires',
      'Before your next visa expires',
    ]);
  });

  test('does not date the fees of the switch', () => {
    const step = steps.at(-1);

    expect(describePaymentDate({ step, date: step.dueDate }, plan.today)).toBe(
      'Before your next visa expires',
    );
  });

  test('gives those steps no reminder or calendar event', () => {
    expect(listKeyDates({ plans: [plan], steps }).map(({ kind }) => kind)).not.toContain(
      'step_due',
    );
  });
});
