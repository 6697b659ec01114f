import { buildJob } from '../../../../test/directoryBuilders';
import { salaryThresholds } from '../../../../test/fixtures/content.json';
import { checkSalary, getOccupationCaveat, getStandardRateStatus } from '../salaryCheck';

function buildOccupation(fields) {
  return {
    code: '9901',
    title: 'Engineers',
    skillLevel: 'Higher Skilled',
    goingRate: 45_000,
    ...fields,
  };
}

test.each([
  [{ salaryMin: 41_699 }, ['below', 'below', 'below']],
  [{ salaryMin: 41_700 }, ['met', 'below', 'below']],
  [{ salaryMin: 50_270 }, ['met', 'met', 'below']],
  [{ salaryMin: 50_271 }, ['met', 'met', 'met']],
  [{ salaryMin: 42_000, salaryMax: 46_000 }, ['met', 'within_range', 'below']],
  [{ salaryMin: null, salaryMax: 42_000 }, ['within_range', 'below', 'below']],
  [{ salaryMin: 42_000, salaryText: '£42,000 pro rata' }, ['met_if_full_time', 'below', 'below']],
  [{ salaryMin: null }, ['unknown', 'unknown', 'unknown']],
])('checks %j against the general, going and settlement rates', (salary, expectedStatuses) => {
  const results = checkSalary(
    buildJob({ ...salary, occupation: buildOccupation() }),
    salaryThresholds,
  );

  expect(results.map(({ status }) => status)).toEqual(expectedStatuses);
});

test('takes the thresholds from content', () => {
  const thresholds = [{ key: 'general', amount: 70_000 }];

  expect(getStandardRateStatus(buildJob({ salaryMin: 68_000 }), thresholds)).toBe('below');
});

test.each([
  [43_000, { goingRate: 45_000 }, 'below'],
  [40_000, { goingRate: 35_000 }, 'below'],
  [45_000, { goingRate: 45_000 }, 'met'],
  [33_000, { goingRate: null }, 'unknown'],
  [90_000, { goingRate: null, skillLevel: 'Ineligible' }, 'ineligible'],
])('rates %d for occupation %j as %s', (salaryMin, occupationFields, expectedStatus) => {
  const job = buildJob({ salaryMin, occupation: buildOccupation(occupationFields) });

  expect(getStandardRateStatus(job, salaryThresholds)).toBe(expectedStatus);
});

test('warns that a medium-skilled occupation is restricted', () => {
  expect(getOccupationCaveat(buildOccupation({ skillLevel: 'Medium Skilled' }))).toMatch(
    'limited cases',
  );
});
