import { buildJob } from '../../../../test/directoryBuilders';
import { salaryThresholds } from '../../../../test/fixtures/content.json';
import { checkSalary, getStandardRateStatus, listSalaryCaveats } from '../salaryCheck';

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
  [33_000, { goingRate: null }, 'pay_scale'],
  [33_000, { goingRate: null, skillLevel: 'Medium Skilled – extending only' }, 'below'],
  [90_000, { goingRate: null, skillLevel: 'Ineligible' }, 'ineligible'],
])('rates %d for occupation %j as %s', (salaryMin, occupationFields, expectedStatus) => {
  const job = buildJob({ salaryMin, occupation: buildOccupation(occupationFields) });

  expect(getStandardRateStatus(job, salaryThresholds)).toBe(expectedStatus);
});

test.each([
  [{ title: 'Teacher of Maths' }, 'pay_scale'],
  [{ title: 'Staff Nurse', salaryMax: 45_000 }, 'pay_scale'],
  [{ title: 'Head of Art', salaryText: 'MPS £33,000' }, 'pay_scale'],
  [{ title: 'Nursery Cook' }, 'below'],
  [{ title: 'Lecturer', occupation: buildOccupation() }, 'below'],
])('rates 33000 for the job %j as %s', (fields, expectedStatus) => {
  const job = buildJob({ salaryMin: 33_000, ...fields });

  expect(getStandardRateStatus(job, salaryThresholds)).toBe(expectedStatus);
});

test.each([
  [46_000, '£46,000', 'met_if_full_time'],
  [46_000, '£46,000 (Actual)', 'met'],
  [43_000, '£43,000 (Actual)', 'depends_on_hours'],
  [30_000, '£30,000 (Actual)', 'below'],
])(
  'rates part-time pay of %d, advertised as %j, as %s',
  (salaryMin, salaryText, expectedStatus) => {
    const job = buildJob({
      title: 'Engineer (part-time)',
      salaryMin,
      salaryText,
      occupation: buildOccupation(),
    });

    expect(getStandardRateStatus(job, salaryThresholds)).toBe(expectedStatus);
  },
);

test.each([
  [{ occupation: buildOccupation({ skillLevel: 'Medium Skilled' }) }, 'limited cases'],
  [{ title: 'Midwife' }, 'national pay scale'],
  [{ title: 'Engineer, 0.6 FTE' }, 'actually paid'],
])('the caveats for %j mention "%s"', (fields, expectedText) => {
  expect(listSalaryCaveats(buildJob(fields))).toContainEqual(expect.stringContaining(expectedText));
});
