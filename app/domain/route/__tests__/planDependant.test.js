import { buildAbsence, buildDependant, buildPlan, buildVisa } from '../../../../test/builders';
import { summarizeAbsences } from '../absenceStatus';
import { planDependant } from '../planDependant';

const FIVE_YEAR_ANSWERS = {
  visaStart: '2023-02-01',
  visaExpiry: '2028-02-01',
  pathwayKey: 'work_public_service',
};

function planPartner({ answers, absences = [], ...fields } = {}) {
  const mainPlan = buildPlan({ ...FIVE_YEAR_ANSWERS, ...answers });
  return planDependant({ dependant: buildDependant(fields), absences, mainPlan });
}

test('counts a partner’s period from their own visa', () => {
  expect(planPartner().settlement.planned.applyFromDate).toBe('2029-04-03');
});

test('never lets a partner settle before the main applicant', () => {
  const absences = [buildAbsence({ exitDate: '2025-01-01', returnDate: '2025-09-01' })];

  expect(planPartner({ answers: { absences } }).settlement.planned.eligibilityDate).toBe(
    '2030-09-01',
  );
});

test('starts the period of a student’s partner at the planned switch', () => {
  const { settlement } = planPartner({ answers: { visaType: 'student' } });

  expect(settlement.planned.period.startDate).toBe('2028-02-01');
});

test('keeps a partner on the same pathway after the main applicant settles', () => {
  const visas = [buildVisa({ startDate: '2021-06-01', expiryDate: '2026-07-01' })];
  const answers = { visaType: 'ilr', visaStart: '2026-06-20', visas };

  expect(planPartner({ answers }).settlement.outcomes).toMatchObject([
    { applyFromDate: '2029-04-03' },
  ]);
});

test('does not apply the main applicant’s pathway to a partner with their own visa', () => {
  expect(planPartner({ visaType: 'skilled_worker' }).settlement.outcomes).toHaveLength(2);
});

test('measures a partner’s own trips', () => {
  const absences = [buildAbsence({ exitDate: '2025-01-01', returnDate: '2025-06-01' })];

  expect(summarizeAbsences(planPartner({ absences })).status).toBe('warning');
});

test('gives a child no stages', () => {
  expect(planPartner({ relationship: 'child', visaStart: null }).nextStage).toBeNull();
});

test('still excludes time as a student’s dependant after the main applicant settles', () => {
  const visas = [
    buildVisa({ visaType: 'student', startDate: '2019-09-01', expiryDate: '2021-07-01' }),
    buildVisa({ startDate: '2021-06-01', expiryDate: '2026-07-01' }),
  ];
  const answers = { visaType: 'ilr', visaStart: '2026-06-20', visas };

  const { settlement } = planPartner({ answers, visaStart: '2019-09-01' });

  expect(settlement.planned.period.startDate).toBe('2021-06-01');
});

describe('the discretionaryDate of a partner who is 10 days over the limit', () => {
  const absences = [buildAbsence({ exitDate: '2025-01-01', returnDate: '2025-07-11' })];
  const getDate = (options) =>
    planPartner({ absences, ...options }).settlement.planned.discretionaryDate;

  test('counts from their own start after a joint trip', () => {
    expect(getDate({ answers: { absences } })).toBe('2029-05-11');
  });

  test('never precedes that of a main applicant who is 20 days over', () => {
    const answers = { absences: [{ ...absences[0], returnDate: '2025-07-21' }] };

    expect(getDate({ answers, visaStart: '2023-02-01' })).toBe('2028-02-21');
  });
});
