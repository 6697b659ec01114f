import { buildDependant, buildFamilyPlans } from '../../../../test/builders';
import { listCharges } from '../charges';
import { forecastCosts } from '../forecastCosts';

const SETTLEMENT_POUNDS = 3226 + 50;
const EXTENSION_ANSWERS = { visaExpiry: '2027-03-15' };

function buildForecast({ dependants = [], doneIds = [], ...answers } = {}) {
  const plans = buildFamilyPlans(dependants, { pathwayKey: 'work_public_service', ...answers });
  return forecastCosts(listCharges(plans), new Set(doneIds));
}

const getTotalPounds = (options) => buildForecast(options).totalPence / 100;

test.each([
  { answers: {}, expected: 1865 + 5 * 1035 },
  { answers: { nextVisaMonths: 36 }, expected: 943 + 3 * 1035 },
  { answers: { isHealthAndCare: true }, expected: 628 },
  { answers: { isHealthAndCare: true, nextVisaMonths: 36 }, expected: 324 },
  { answers: { visaType: 'spouse_partner' }, expected: 1407 + 2.5 * 1035 },
  { answers: { visaType: 'spouse_partner', isHealthAndCare: true }, expected: 1407 + 2.5 * 1035 },
])('an extension with $answers costs £$expected', ({ answers, expected }) => {
  expect(getTotalPounds({ ...EXTENSION_ANSWERS, ...answers })).toBe(SETTLEMENT_POUNDS + expected);
});

test('charges a child the full fees and the reduced surcharge', () => {
  const dependants = [
    buildDependant({ relationship: 'child', dob: '2020-06-01', ...EXTENSION_ANSWERS }),
  ];

  const { people } = buildForecast({ ...EXTENSION_ANSWERS, dependants });

  expect(people[1].totalPence / 100).toBe(1865 + 5 * 776 + 3226);
});

test('dates a partner’s settlement fee by their own period', () => {
  expect(buildForecast({ dependants: [buildDependant()] }).payments.at(-1)).toMatchObject({
    date: '2029-04-03',
    totalPence: 322_600,
  });
});

test('omits a ticked fee', () => {
  const [testFee] = buildForecast().payments[0].charges;

  expect(getTotalPounds({ doneIds: [testFee.id] })).toBe(3226);
});

test('omits the fees of a pending application', () => {
  const submission = {
    status: 'submitted',
    submissionKind: 'extension',
    submittedDate: '2027-01-05',
  };

  expect(getTotalPounds({ ...EXTENSION_ANSWERS, ...submission })).toBe(SETTLEMENT_POUNDS);
});

test('keeps the fee of a partner who could not join the pending settlement application', () => {
  const { payments } = buildForecast({
    dependants: [buildDependant()],
    status: 'submitted',
    submissionKind: 'settlement',
    submittedDate: '2029-01-02',
    today: '2029-01-03',
  });

  expect(payments.filter(({ step }) => step.kind === 'settlement')).toMatchObject([
    { date: '2029-04-03' },
  ]);
});

test('dates a child’s settlement fee by the later parent', () => {
  const dependants = [
    buildDependant(),
    buildDependant({ relationship: 'child', dob: '2020-06-01' }),
  ];

  expect(buildForecast({ dependants }).payments.at(-1)).toMatchObject({
    date: '2029-04-03',
    totalPence: 2 * 322_600,
  });
});

test('keeps the work visa’s fees while a switch to a Graduate visa is pending', () => {
  const totalPounds = getTotalPounds({
    visaType: 'student',
    status: 'submitted',
    submissionKind: 'switch',
    submittedVisaType: 'graduate',
    submittedDate: '2027-01-05',
  });

  expect(totalPounds).toBe(SETTLEMENT_POUNDS + 1865 + 5 * 1035);
});
