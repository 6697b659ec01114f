import { buildPlan, buildVisa } from '../../../../test/builders';
import content from '../../../../test/fixtures/content.json';
import { buildRoadmap } from '../buildRoadmap';

const isReached = ({ visaType, goal }) =>
  visaType === 'citizenship' || (visaType === 'ilr' && goal !== 'citizenship');

function listDueDates(answers, kind) {
  return buildRoadmap(buildPlan(answers))
    .filter((step) => step.kind === kind)
    .map((step) => step.dueDate);
}

test.each(content.templates.filter(isReached))('$id has no steps', ({ visaType, goal }) => {
  expect(buildRoadmap(buildPlan({ visaType, goal }))).toEqual([]);
});

describe.each(content.templates.filter((template) => !isReached(template)))(
  '$id',
  ({ visaType, goal }) => {
    test('has its steps in date order', () => {
      const dueDates = buildRoadmap(buildPlan({ visaType, goal })).map((step) => step.dueDate);

      expect(dueDates).toEqual([...dueDates].sort());
    });

    test('applies for its goal once', () => {
      const kind = goal === 'citizenship' ? 'citizenship' : 'settlement';

      expect(listDueDates({ visaType, goal }, kind)).toHaveLength(1);
    });
  },
);

test('gives the first Skilled Worker step four requirements', () => {
  expect(buildRoadmap(buildPlan())[0].requirements).toHaveLength(4);
});

test('inserts an extension at each expiry before the application opens', () => {
  const answers = {
    visaType: 'family',
    visaStart: '2025-01-01',
    visaExpiry: '2027-07-01',
    pathwayKey: 'family_ten_year',
  };

  expect(listDueDates(answers, 'extension')).toEqual(['2027-07-01', '2030-01-01', '2032-07-01']);
});

test('asks to confirm the path before an expiry that only the shorter pathway meets', () => {
  expect(listDueDates({}, 'path_confirmation')).toEqual(['2028-09-10']);
});

test('moves the switch step to the chosen date', () => {
  expect(listDueDates({ visaType: 'student', switchDate: '2028-06-01' }, 'switch')).toEqual([
    '2028-06-01',
  ]);
});

test('keeps step ids when the dates change', () => {
  const listIds = (answers) => buildRoadmap(buildPlan(answers)).map((step) => step.id);

  expect(listIds({ visaStart: '2024-01-01' })).toEqual(listIds({}));
});

test('asks to confirm the path before the shorter pathway’s date on a longer visa', () => {
  expect(listDueDates({ visaExpiry: '2031-01-10' }, 'path_confirmation')).toEqual(['2028-09-10']);
});

describe('a visa that expires before every possible settlement date', () => {
  const listRenewalKinds = (answers) =>
    buildRoadmap(buildPlan(answers))
      .filter(({ anchor }) => anchor === 'visa_expiry')
      .map(({ kind }) => kind);

  test('is extended first, and the path is confirmed afterwards', () => {
    expect(listRenewalKinds({ visaExpiry: '2027-03-15' })).toEqual([
      'extension',
      'path_confirmation',
    ]);
  });

  test('needs the confirmation also where one extension reaches every date', () => {
    const answers = {
      visaType: 'spouse_partner',
      visaStart: '2025-01-01',
      visaExpiry: '2027-10-01',
      visas: [buildVisa({ visaType: 'family', startDate: '2019-06-01', expiryDate: '2025-01-01' })],
    };

    expect(listRenewalKinds(answers)).toEqual(['extension', 'path_confirmation']);
  });

  test('needs no confirmation once the path is chosen', () => {
    const answers = { visaExpiry: '2027-03-15', pathwayKey: 'work_high_salary' };

    expect(listRenewalKinds(answers)).toEqual(['extension']);
  });
});
