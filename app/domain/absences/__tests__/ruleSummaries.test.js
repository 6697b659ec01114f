import { buildAbsence, buildDependant, buildPlan } from '../../../../test/builders';
import { evaluateRules, summarizeAbsences } from '../../route/absenceStatus';
import { planDependant } from '../../route/planDependant';
import { buildChartSeries, describeChartSeries } from '../chartSeries';
import { listRuleNotices } from '../ruleNotices';
import { getRuleTitle } from '../ruleSummaries';

const BREACH = { exitDate: '2025-01-01', returnDate: '2025-07-11' };

const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

function getNoticeText(route, purpose = 'settlement') {
  const plan = buildPlan({ pathwayKey: 'work_high_salary', ...route });
  const evaluation = evaluateRules(plan).find((item) => item.purpose === purpose);
  return normalizeSpaces(
    listRuleNotices(evaluation, plan)
      .flatMap(({ title, text }) => [title, text])
      .join(' '),
  );
}

test.each([
  [{ goal: 'citizenship' }, ['Settlement', 'Citizenship']],
  [{ visaType: 'spouse_partner' }, ['Settlement', 'Settlement on a 10-year path']],
  [{ visaType: 'ilr', goal: 'citizenship' }, ['Citizenship', 'Keeping ILR']],
  [{ visaType: 'citizenship' }, []],
])('the route %j has the rules %j', (route, expected) => {
  expect(evaluateRules(buildPlan(route)).map(getRuleTitle)).toEqual(expected);
});

test('warns an ILR holder who has been abroad for most of two years', () => {
  const absences = [buildAbsence({ exitDate: '2025-04-01', returnDate: null })];

  expect(summarizeAbsences(buildPlan({ visaType: 'ilr', absences })).status).toBe('warning');
});

describe('a long trip on a partner visa', () => {
  const route = { visaType: 'spouse_partner', absences: [buildAbsence(BREACH)] };

  test('is over the limit of the 10-year pathway while that is still possible', () => {
    expect(summarizeAbsences(buildPlan(route))).toMatchObject({
      status: 'over',
      total: { dayCount: 190 },
      conditionalOutcome: { pathway: { key: 'family_ten_year' } },
    });
  });

  test('has no limit once the 5-year pathway is chosen', () => {
    const plan = buildPlan({ ...route, pathwayKey: 'partner_five_year' });

    expect(summarizeAbsences(plan)).toEqual({
      status: 'ok',
      total: null,
      conditionalOutcome: null,
    });
  });
});

test('gives the total since a restart', () => {
  const absences = [
    buildAbsence(BREACH),
    buildAbsence({ exitDate: '2025-08-01', returnDate: '2025-08-14' }),
  ];

  expect(getNoticeText({ absences })).toContain(
    'restarted on 11 Jul 2025. Since the restart: 12 of 180',
  );
});

test('explains the days before first entry', () => {
  expect(getNoticeText({ visaStart: '2024-03-01', firstEntryDate: '2024-04-20' })).toContain(
    '50 days',
  );
});

describe('a permitted absence', () => {
  const route = {
    goal: 'citizenship',
    absences: [buildAbsence({ ...BREACH, permittedReason: 'compassionate' })],
  };

  test('still counts', () => {
    expect(summarizeAbsences(buildPlan(route))).toMatchObject({
      status: 'over',
      total: { dayCount: 190 },
    });
  });

  test('adds the settlement result without it', () => {
    expect(getNoticeText(route)).toMatch(/If accepted: 0 of 180 days.*10 Jan 2029/);
  });

  test('that a couple shared is left out for both in the partner’s result', () => {
    const mainPlan = buildPlan(route);
    const plan = planDependant({ dependant: buildDependant(), absences: route.absences, mainPlan });

    const { text } = listRuleNotices(evaluateRules(plan)[0], plan).at(-1);

    expect(normalizeSpaces(text)).toContain(
      '1 May 2029 on a 5-year path, or 1 May 2034 on a 10-year path',
    );
  });

  test('is never deducted for citizenship', () => {
    expect(getNoticeText(route, 'citizenship')).not.toContain('If accepted');
  });
});

test('the chart’s text alternative gives the history and the forecast', () => {
  const plan = buildPlan({
    absences: [buildAbsence(), buildAbsence({ exitDate: '2027-01-01', returnDate: '2027-02-01' })],
  });

  const series = buildChartSeries(evaluateRules(plan)[0], plan);

  expect(normalizeSpaces(describeChartSeries(series))).toContain(
    'Today: 7 days. Highest so far: 8 days on 9 Mar 2025. Forecast: 30 days on 31 Jan 2027, then 0 days on 31 Jan 2028.',
  );
});
