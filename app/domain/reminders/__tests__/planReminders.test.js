import { buildAbsence, buildDependant, buildPlan, TODAY } from '../../../../test/builders';
import { addDays } from '../../dates';
import { buildRoadmap } from '../../roadmap/buildRoadmap';
import { trackProgress } from '../../roadmap/progress';
import { planDependant } from '../../route/planDependant';
import { planReminders } from '../planReminders';
import { DEFAULT_REMINDER_SETTINGS } from '../settings';

const TRIP_OF_150_DAYS = buildAbsence({ exitDate: '2026-01-01', returnDate: '2026-06-01' });
const TRIP_OF_40_DAYS = buildAbsence({ exitDate: '2026-07-01', returnDate: '2026-08-11' });
const LATER_EDIT = { updatedAt: '2027-02-01T09:00:00.000Z' };

function runPlanner({
  today = TODAY,
  nextFireDate = addDays(today, 1),
  storedReminders = [],
  storedRequirements = [],
  dependants = [],
  isPremium = true,
  settings,
  ...route
} = {}) {
  const mainPlan = buildPlan({ today, ...route });
  const plannedSteps = buildRoadmap(mainPlan);
  const dependantPlans = dependants.map((dependant) =>
    planDependant({ dependant, absences: [], mainPlan }),
  );
  return planReminders({
    plans: [mainPlan, ...dependantPlans],
    steps: trackProgress({ plannedSteps, storedSteps: [], storedRequirements, isPremium }).steps,
    settings: { ...DEFAULT_REMINDER_SETTINGS, ...settings },
    storedReminders,
    nextFireDate,
  });
}

const listReminders = (kind, options) =>
  runPlanner(options).filter((reminder) => reminder.kind === kind);
const listFireDates = (kind, options) =>
  listReminders(kind, options)
    .map(({ fireDate }) => fireDate)
    .sort();

test('reminds 90, 30 and 7 days before the visa expires', () => {
  expect(listFireDates('expiry')).toEqual(['2028-10-12', '2028-12-11', '2029-01-03']);
});

test('follows the lead times of the settings', () => {
  expect(listFireDates('expiry', { settings: { leadDays: [1] } })).toEqual(['2029-01-09']);
});

test('skips lead times that have passed', () => {
  expect(listFireDates('expiry', { visaExpiry: '2027-02-07' })).toEqual(['2027-01-31']);
});

test('plans nothing for a disabled kind', () => {
  expect(listFireDates('expiry', { settings: { disabledKinds: ['expiry'] } })).toEqual([]);
});

test('names the condition of each day on which applications may open', () => {
  expect(listReminders('eligibility').at(0)).toMatchObject({
    fireDate: '2028-12-13',
    title: expect.stringContaining('on a 5-year path'),
  });
});

test('reminds a free user before and on the last day to apply', () => {
  const expectedDates = ['2028-10-12', '2028-12-11', '2029-01-03', '2029-01-10'];

  expect(listFireDates('deadline', { isPremium: false })).toEqual(expectedDates);
});

test('reminds of a closing pathway whatever the user picked', () => {
  const route = { pathwayKey: 'work_standard', visaStart: '2022-02-23', visaExpiry: '2027-03-09' };

  expect(listFireDates('deadline', route)).toEqual(['2027-01-19', '2027-01-26']);
});

test('reminds on the due date of a step', () => {
  expect(listFireDates('step_due')).toContain('2028-07-10');
});

test('does not reveal the date of a locked step', () => {
  expect(listFireDates('step_due', { isPremium: false })).not.toContain('2028-07-10');
});

test('skips steps that are done', () => {
  const storedRequirements = buildRoadmap(buildPlan())
    .flatMap((step) => step.requirements)
    .map((requirement) => ({ ...requirement, done: true }));

  expect(listFireDates('step_due', { storedRequirements })).toEqual([]);
});

test.each(['expiry', 'deadline'])('plans no %s reminder while a decision is pending', (kind) => {
  const submission = {
    status: 'submitted',
    submissionKind: 'settlement',
    submittedDate: '2028-12-20',
  };

  expect(listFireDates(kind, { ...submission, today: '2028-12-21' })).toEqual([]);
});

test('reminds before a dependant’s visa and passport expire', () => {
  const options = { dependants: [buildDependant()], settings: { leadDays: [7] } };

  expect(listFireDates('dependant_expiry', options)).toEqual(['2029-01-03', '2032-05-26']);
});

test('keeps a fired reminder after its date changes', () => {
  const options = { storedReminders: runPlanner(), today: '2028-10-12', visaExpiry: '2031-01-10' };

  expect(listFireDates('expiry', options)).toEqual([
    '2028-10-12',
    '2030-10-12',
    '2030-12-11',
    '2031-01-03',
  ]);
});

test('keeps a stored reminder on the morning that it fires', () => {
  const options = {
    storedReminders: runPlanner(),
    today: '2028-12-13',
    nextFireDate: '2028-12-13',
  };

  expect(listFireDates('eligibility', options)).toContain('2028-12-13');
});

test('does not remind each morning once the user is eligible', () => {
  const route = {
    visaType: 'ilr',
    goal: 'citizenship',
    visaStart: '2024-01-10',
    residenceStartDate: '2018-01-10',
  };

  const fireDates = runPlanner({ ...route, nextFireDate: TODAY }).map(({ fireDate }) => fireDate);

  expect(fireDates).not.toContain(TODAY);
});

describe('absences', () => {
  const storedReminders = runPlanner({ absences: [TRIP_OF_150_DAYS] });
  const afterWarning = { storedReminders, today: '2027-02-01' };

  test('reminds of a move into warning on nextFireDate', () => {
    expect(listFireDates('absence', { absences: [TRIP_OF_150_DAYS] })).toEqual(['2027-01-09']);
  });

  test('does not remind again while the status lasts', () => {
    const absences = [TRIP_OF_150_DAYS, buildAbsence(LATER_EDIT)];

    expect(listFireDates('absence', { ...afterWarning, absences })).toEqual(['2027-01-09']);
  });

  test('reminds of a move from warning into over', () => {
    const absences = [TRIP_OF_150_DAYS, TRIP_OF_40_DAYS];

    expect(listReminders('absence', { ...afterWarning, absences }).at(-1)).toMatchObject({
      fireDate: '2027-02-02',
      title: 'You are over the limit for days outside the UK',
    });
  });

  test('names the pathway of a limit that may not apply', () => {
    const route = { visaType: 'spouse_partner', pathwayKey: null, absences: [TRIP_OF_150_DAYS] };

    expect(listReminders('absence', route)).toMatchObject([
      { title: 'You are close to the limit for days outside the UK (on a 10-year path)' },
    ]);
  });

  test('withdraws the reminder when the status returns to ok', () => {
    expect(listFireDates('absence', afterWarning)).toEqual([]);
  });

  test('gives a second move into warning a new id', () => {
    const [reminder] = listReminders('absence', {
      absences: [{ ...TRIP_OF_150_DAYS, ...LATER_EDIT }],
    });

    expect(storedReminders.map(({ id }) => id)).not.toContain(reminder.id);
  });

  test('forecasts absent days 144 and 181 of a trip without returnDate', () => {
    const absences = [buildAbsence({ exitDate: '2026-12-31', returnDate: null })];

    expect(listFireDates('absence', { absences })).toEqual(['2027-05-24', '2027-06-30']);
  });
});
