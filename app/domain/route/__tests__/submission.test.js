import { buildAbsence, buildPlan, buildVisa } from '../../../../test/builders';
import { buildRoadmap } from '../../roadmap/buildRoadmap';
import { isPermissionExtended } from '../submission';

function buildPendingPlan(submissionKind, submittedDate, answers) {
  return buildPlan({ status: 'submitted', submissionKind, submittedDate, ...answers });
}

test.each([
  { submittedDate: '2026-12-01', expected: true },
  { submittedDate: '2026-12-02', expected: false },
])(
  'a submission on $submittedDate extends a visa ending 2026-12-01: $expected',
  ({ submittedDate, expected }) => {
    const plan = buildPendingPlan('extension', submittedDate, { visaExpiry: '2026-12-01' });

    expect(isPermissionExtended(plan)).toBe(expected);
  },
);

describe('pending naturalisation', () => {
  const plan = buildPendingPlan('citizenship', '2026-11-01', {
    visaType: 'ilr',
    goal: 'citizenship',
    residenceStartDate: '2019-01-01',
  });

  test('does not extend permission', () => {
    expect(isPermissionExtended(plan)).toBe(false);
  });

  test('is assessed on its submission date', () => {
    expect(plan.citizenship.planned.eligibilityDate).toBe('2026-11-01');
  });
});

describe('pending settlement', () => {
  const answers = { pathwayKey: 'work_high_salary', today: '2029-12-01' };

  test('keeps a one-off chance after its deadline', () => {
    expect(buildPendingPlan('settlement', '2029-01-05', answers).settlement.missed).toBeNull();
  });

  test('ignores a breach after the submission', () => {
    const absences = [buildAbsence({ exitDate: '2029-02-01', returnDate: '2029-10-01' })];
    const { settlement } = buildPendingPlan('settlement', '2029-01-05', { ...answers, absences });

    expect(settlement.planned.restartDate).toBeNull();
  });

  test('on a closing pathway needs no extension, whatever pathway was picked', () => {
    const plan = buildPendingPlan('settlement', '2027-01-26', {
      pathwayKey: 'work_standard',
      visaStart: '2022-02-23',
      visaExpiry: '2027-03-09',
      today: '2027-04-01',
    });

    expect(buildRoadmap(plan).map((step) => step.kind)).not.toContain('extension');
  });
});

test.each([
  { refusedSettlementDate: '2028-12-20', expected: '2034-01-10' },
  { refusedSettlementDate: '2026-06-01', expected: '2029-01-10' },
])(
  'a refused application of $refusedSettlementDate gives a one-off pathway $expected',
  ({ expected, ...answers }) => {
    const { settlement } = buildPlan({
      pathwayKey: 'work_high_salary',
      today: '2029-01-02',
      ...answers,
    });

    expect(settlement.planned.eligibilityDate).toBe(expected);
  },
);

test('a replaced visa no longer moves the one-off deadline to its expiry', () => {
  const { settlement } = buildPlan({
    pathwayKey: 'work_high_salary',
    visaStart: '2027-06-01',
    visaExpiry: '2030-06-01',
    visas: [buildVisa({ startDate: '2024-01-10', expiryDate: '2029-06-01' })],
  });

  expect(settlement.planned.deadlineDate).toBe('2029-02-07');
});

test('a planned switch after a corrected expiry falls back to the expiry', () => {
  const { settlement } = buildPlan({ visaType: 'student', switchDate: '2029-06-01' });

  expect(settlement.switchVisa.startDate).toBe('2029-01-10');
});
