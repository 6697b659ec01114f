import { buildPlan } from '../../../../test/builders';
import { describeStepTiming } from '../../explanation/summaries';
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
