import { buildAbsence, buildDependant, buildPlan } from '../../../../test/builders';
import { planDependant } from '../../route/planDependant';
import { assessTrip } from '../assessTrip';
import { describeLatestReturn, listTripConsequences } from '../tripAdvice';
import { findWithdrawalNotice, listReturnNotices } from '../tripNotices';

const FIVE_YEAR_PATH = { pathwayKey: 'work_high_salary' };
const ILR_HOLDER = { visaType: 'ilr', visaStart: '2026-03-10', residenceStartDate: '2021-03-10' };
const CITIZENSHIP_APPLICANT = { ...ILR_HOLDER, goal: 'citizenship' };

const buildTrip = (exitDate, returnDate = exitDate) => buildAbsence({ exitDate, returnDate });

function assessOnRoute(trip, route) {
  return assessTrip(buildPlan({ ...FIVE_YEAR_PATH, ...route }), trip);
}

function getConsequenceText(trip, route) {
  return listTripConsequences(assessOnRoute(trip, route)).join(' ').replace(/\s/g, ' ');
}

describe('the latest return', () => {
  test.each([
    ['allows 180 whole days', {}, '2027-08-01', 'limit'],
    [
      'leaves days for a later trip',
      { absences: [buildTrip('2027-09-01', '2027-10-02')] },
      '2027-07-02',
      'limit',
    ],
    [
      'stops at the next trip',
      { absences: [buildTrip('2027-03-01', '2027-03-05')] },
      '2027-03-01',
      'next_trip',
    ],
    [
      'counts from a restart',
      { absences: [buildTrip('2026-05-01', '2026-12-01')] },
      '2027-08-01',
      'limit',
    ],
    ['is two years for an ILR holder', ILR_HOLDER, '2029-02-01', 'limit'],
    [
      'stops at the end of the citizenship period',
      CITIZENSHIP_APPLICANT,
      '2027-03-10',
      'period_end',
    ],
  ])('%s', (description, route, date, cause) => {
    expect(assessOnRoute(buildTrip('2027-02-01'), route).bindingCheck.latestReturn).toEqual({
      date,
      cause,
    });
  });

  test('does not exist when a later trip already passes the limit', () => {
    const absences = [buildTrip('2027-06-01', '2028-01-01')];

    expect(assessOnRoute(buildTrip('2027-02-01'), { absences })).toMatchObject({
      bindingCheck: null,
      status: 'over',
    });
  });

  test('names the limit that is met while another is exceeded', () => {
    const route = { absences: [buildTrip('2027-06-01', '2028-01-01')], goal: 'citizenship' };

    expect(describeLatestReturn(assessOnRoute(buildTrip('2027-02-01'), route)).text).toContain(
      'You stay within the limit for citizenship until',
    );
  });

  test('follows the settlement limit of a period that starts after the departure', () => {
    const route = { visaType: 'graduate', visaExpiry: '2027-03-01', goal: 'citizenship' };

    expect(describeLatestReturn(assessOnRoute(buildTrip('2027-02-01'), route))).toEqual({
      text: 'To stay within the limit for settlement, be back in the UK by',
      date: '2027-08-28',
    });
  });

  test('follows the citizenship limit when it comes before the settlement limit', () => {
    const absences = [buildTrip('2025-02-01', '2025-07-22'), buildTrip('2026-02-01', '2026-07-22')];

    expect(
      assessOnRoute(buildTrip('2027-02-01'), { absences, goal: 'citizenship' }).bindingCheck,
    ).toMatchObject({
      purpose: 'citizenship',
      latestReturn: { date: '2027-05-23' },
    });
  });
});

test('counts an edited trip once', () => {
  const trip = buildTrip('2027-02-01', '2027-06-01');

  const { checks } = assessOnRoute({ ...trip, returnDate: '2027-02-12' }, { absences: [trip] });

  expect(checks[0].totals[0].dayCount).toBe(10);
});

test('does not check a trip from before ILR against the rule for keeping it', () => {
  expect(assessOnRoute(buildTrip('2018-01-01', '2021-01-01'), ILR_HOLDER).checks).toEqual([]);
});

describe('the consequences', () => {
  const longTrip = buildTrip('2027-02-01', '2027-08-02');

  test('give the settlement date after a breach', () => {
    expect(getConsequenceText(longTrip)).toContain(
      'This trip moves settlement from 10 Jan 2029 to 2 Aug 2032.',
    );
  });

  test('give each possible date while the path is unknown', () => {
    expect(getConsequenceText(longTrip, { pathwayKey: null })).toContain(
      'On a 10-year path, this trip moves settlement from 10 Jan 2034 to 2 Aug 2037.',
    );
  });

  test('give the citizenship date with a trip after the period', () => {
    expect(getConsequenceText(buildTrip('2027-04-01', '2027-04-10'), CITIZENSHIP_APPLICANT)).toBe(
      'With this trip, you can apply for citizenship from 10 Mar 2027, but not 1 Apr 2032 – 8 Apr 2032.',
    );
  });

  test('say that a five-year partner route has no limit', () => {
    const route = { visaType: 'spouse_partner', pathwayKey: 'partner_five_year' };

    expect(getConsequenceText(longTrip, route)).toContain('no day limit');
  });

  test('say that more than two years abroad ends ILR', () => {
    expect(getConsequenceText(buildTrip('2027-02-01', '2029-02-02'), ILR_HOLDER)).toContain(
      'ends ILR',
    );
  });
});

test.each([
  { isSponsorTravelling: true, expectedDate: '2032-04-01' },
  { isSponsorTravelling: false, expectedDate: '2029-05-01' },
])(
  'a trip that breaches only the sponsor’s limit gives the partner $expectedDate if isSponsorTravelling is $isSponsorTravelling',
  ({ isSponsorTravelling, expectedDate }) => {
    const mainPlan = buildPlan({
      ...FIVE_YEAR_PATH,
      absences: [buildTrip('2026-06-01', '2026-11-01')],
    });
    const plan = planDependant({ dependant: buildDependant(), absences: [], mainPlan });

    const { planWithTrip } = assessTrip(plan, buildTrip('2027-02-01', '2027-04-01'), {
      isSponsorTravelling,
    });

    expect(planWithTrip.settlement.planned.eligibilityDate).toBe(expectedDate);
  },
);

describe('the return notices', () => {
  const listTones = (trip, route) =>
    listReturnNotices(assessOnRoute(trip, route)).map(({ tone }) => tone);

  test.each([
    ['2027-02-01', '2027-02-10', []],
    ['2028-12-20', '2029-01-09', ['warning']],
    ['2028-12-20', '2029-01-10', ['danger']],
  ])('for %s to %s and an expiry on 2029-01-10 are %j', (exitDate, returnDate, expected) => {
    expect(listTones(buildTrip(exitDate, returnDate))).toEqual(expected);
  });

  test('include the last day of a closing pathway', () => {
    const route = {
      visaStart: '2022-02-23',
      visaExpiry: '2028-03-09',
      pathwayKey: 'work_standard',
    };

    expect(
      listReturnNotices(assessOnRoute(buildTrip('2027-01-20', '2027-01-26'), route)),
    ).toMatchObject([
      { tone: 'danger', title: expect.stringMatching(/last day to apply.*26\sJan\s2027/) },
    ]);
  });
});

test.each([
  ['extension', '2027-02-01', true],
  ['switch', '2027-02-01', true],
  ['settlement', null, true],
  ['settlement', '2026-12-01', false],
  ['citizenship', '2027-02-01', false],
])(
  'a pending %s application and an exit on %s warn of withdrawal: %s',
  (submissionKind, exitDate, expected) => {
    const plan = buildPlan({ status: 'submitted', submissionKind, submittedDate: '2027-01-04' });

    expect(findWithdrawalNotice(plan, exitDate) !== null).toBe(expected);
  },
);
