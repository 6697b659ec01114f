import { buildAbsence, buildPlan, buildVisa } from '../../../../test/builders';

const HIGH_SALARY = 'work_high_salary';
const STANDARD = 'work_standard';

describe('application window', () => {
  test('ends on the expiry of a visa that ends within the one-off deadline', () => {
    const { settlement } = buildPlan({ pathwayKey: HIGH_SALARY });

    expect(settlement.planned).toMatchObject({
      applyFromDate: '2028-12-13',
      deadlineDate: '2029-01-10',
    });
  });

  test('follows an extension on the ten-year pathway', () => {
    const { settlement } = buildPlan({ pathwayKey: STANDARD });

    expect(settlement.planned).toMatchObject({
      needsExtension: true,
      applyFromDate: '2033-12-13',
      deadlineDate: null,
    });
  });

  test('runs to the expiry of a visa held when the pathway took effect', () => {
    const { settlement } = buildPlan({
      pathwayKey: HIGH_SALARY,
      visaStart: '2026-01-10',
      visaExpiry: '2029-06-01',
      visas: [buildVisa({ startDate: '2023-01-10', expiryDate: '2026-01-10' })],
    });

    expect(settlement.planned).toMatchObject({
      applyFromDate: '2027-12-13',
      deadlineDate: '2029-06-01',
    });
  });

  test('ends 28 days after eligibility when an extension is still to come', () => {
    const { settlement } = buildPlan({ pathwayKey: HIGH_SALARY, visaExpiry: '2027-03-15' });

    expect(settlement.planned).toMatchObject({ needsExtension: true, deadlineDate: '2029-02-07' });
  });
});

describe('pathways', () => {
  test('lists each possible date while none is chosen', () => {
    const { outcomes } = buildPlan().settlement;

    expect(outcomes.map((outcome) => outcome.eligibilityDate)).toEqual([
      '2029-01-10',
      '2034-01-10',
    ]);
  });

  test('shows a closing pathway that can be met on its last day', () => {
    const { settlement } = buildPlan({
      pathwayKey: STANDARD,
      visaStart: '2022-02-23',
      visaExpiry: '2027-03-09',
    });

    expect(settlement.closing).toMatchObject({
      applyFromDate: '2027-01-26',
      deadlineDate: '2027-01-26',
    });
  });

  test('plans for the deadline of a closing pathway while none is chosen', () => {
    const { settlement } = buildPlan({ visaStart: '2022-02-03', visaExpiry: '2027-02-03' });

    expect(settlement.planned.deadlineDate).toBe('2027-01-26');
  });

  test('omits a closing pathway that opens a day too late', () => {
    const { settlement } = buildPlan({
      pathwayKey: STANDARD,
      visaStart: '2022-02-24',
      visaExpiry: '2027-03-10',
    });

    expect(settlement.closing).toBeNull();
  });

  test('falls back to the longer pathway after a missed one-off deadline', () => {
    const { settlement } = buildPlan({ pathwayKey: HIGH_SALARY, today: '2029-02-08' });

    expect(settlement).toMatchObject({
      missed: { pathway: { key: HIGH_SALARY } },
      planned: { eligibilityDate: '2034-01-10' },
    });
  });
});

describe('qualifying period', () => {
  const earlierVisa = { startDate: '2021-01-10', expiryDate: '2023-12-01' };
  const getStartDate = (options) => buildPlan(options).settlement.planned.period.startDate;

  test('restarts after a gap between visas', () => {
    expect(getStartDate({ visas: [buildVisa(earlierVisa)] })).toBe('2024-01-10');
  });

  test('continues over a gap when the user applied before expiry', () => {
    expect(
      getStartDate({ visas: [buildVisa({ ...earlierVisa, appliedBeforeExpiry: true })] }),
    ).toBe('2021-01-10');
  });

  test('starts at the expiry of a Graduate visa', () => {
    expect(getStartDate({ visaType: 'graduate', visaExpiry: '2027-09-01' })).toBe('2027-09-01');
  });

  test('starts on first entry for a partner', () => {
    expect(getStartDate({ visaType: 'spouse_partner', firstEntryDate: '2024-03-15' })).toBe(
      '2024-03-15',
    );
  });
});

describe('citizenship', () => {
  const answers = { goal: 'citizenship', residenceStartDate: '2021-03-10' };
  const getDate = (options) =>
    buildPlan({ ...answers, ...options }).citizenship.planned.eligibilityDate;

  test('follows settlement by 12 months', () => {
    expect(getDate()).toBe('2030-01-10');
  });

  test('has no wait for the spouse of a citizen', () => {
    expect(getDate({ hasBritishSpouse: true })).toBe('2029-01-10');
  });

  test('waits until the period starts on a day in the UK', () => {
    const absences = [buildAbsence({ exitDate: '2022-03-01', returnDate: '2022-03-25' })];

    expect(getDate({ visaType: 'ilr', visaStart: '2026-03-10', absences })).toBe('2027-03-24');
  });
});
