import { buildPlan } from '../../../../test/builders';

test('the last day to apply does not follow the expiry of the planned work visa', () => {
  const { settlement } = buildPlan({ visaType: 'student', visaExpiry: '2027-10-30' });

  expect(settlement.planned.deadlineDate).toBe('2032-10-30');
});

test.each([
  { pathwayKey: 'work_public_service', expected: null },
  { pathwayKey: 'work_high_salary', expected: '2029-02-07' },
])('a pending extension leaves $pathwayKey the deadline $expected', ({ pathwayKey, expected }) => {
  const { settlement } = buildPlan({
    pathwayKey,
    status: 'submitted',
    submissionKind: 'extension',
    submittedDate: '2029-01-02',
    today: '2029-01-20',
  });

  expect(settlement.planned.deadlineDate).toBe(expected);
});

test('a closing pathway is not offered after the visa has expired', () => {
  const { settlement } = buildPlan({ visaStart: '2021-10-01', visaExpiry: '2026-12-01' });

  expect(settlement.closing).toBeNull();
});
