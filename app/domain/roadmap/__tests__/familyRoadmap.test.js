import { buildDependant, buildFamilyPlans, TODAY } from '../../../../test/builders';
import { describeStepTiming } from '../../explanation/summaries';
import { formatDateRange } from '../../format';
import { buildRoadmap } from '../buildRoadmap';

function buildFamilyRoadmap(dependant, answers) {
  const { plan, dependantPlans } = buildFamilyPlans([dependant], {
    pathwayKey: 'work_public_service',
    ...answers,
  });
  return buildRoadmap(plan, dependantPlans);
}

function listRequirements(dependant, answers) {
  return buildFamilyRoadmap(dependant, answers)
    .flatMap((step) => step.requirements)
    .filter(({ personId }) => personId === dependant.id);
}

const listKeys = (...options) => listRequirements(...options).map(({ key }) => key);

test('adds an included partner’s evidence and fee', () => {
  expect(listKeys(buildDependant())).toEqual(
    expect.arrayContaining(['relationship_proof', 'fee_ilr']),
  );
});

test('adds nothing for a dependant who is not included', () => {
  expect(listKeys(buildDependant(), { dependantIds: [] })).toEqual([]);
});

test('adds nothing for a British citizen', () => {
  const dependant = buildDependant({ visaType: 'citizenship', visaExpiry: null });

  expect(listKeys(dependant, { goal: 'citizenship' })).toEqual([]);
});

test.each([
  { dob: '2011-01-10', expected: true },
  { dob: '2011-01-11', expected: false },
])('a child born on $dob needs Life in the UK on 2029-01-10: $expected', ({ dob, expected }) => {
  const keys = listKeys(buildDependant({ relationship: 'child', dob }));

  expect(keys.includes('life_in_uk_pass')).toBe(expected);
});

test('adds an extension that only the partner needs', () => {
  expect(
    buildFamilyRoadmap(buildDependant()).filter(({ kind }) => kind === 'extension'),
  ).toMatchObject([{ title: 'Extend your visa (Amara)', dueDate: '2029-01-10' }]);
});

test('keeps a partner’s requirement ids after the main applicant settles', () => {
  const dependant = buildDependant();
  const listIds = (answers) =>
    listRequirements(dependant, answers)
      .map(({ id }) => id)
      .sort();

  expect(listIds({ visaType: 'ilr', visaStart: '2026-12-01' })).toEqual(listIds());
});

test('keeps a child’s settlement step after their parent settles', () => {
  const child = buildDependant({
    relationship: 'child',
    visaStart: null,
    visaExpiry: '2027-06-01',
  });

  const step = buildFamilyRoadmap(child, { visaType: 'ilr', visaStart: '2026-10-01' }).find(
    ({ kind }) => kind === 'settlement',
  );

  expect(describeStepTiming(step, TODAY)).toBe(
    `Apply ${formatDateRange('2026-10-01', '2027-06-01')}`,
  );
});

test('states the condition of a child’s later date', () => {
  const child = buildDependant({ name: 'Tobi', relationship: 'child' });
  const { plan, dependantPlans } = buildFamilyPlans([buildDependant(), child]);

  const step = buildRoadmap(plan, dependantPlans).find(({ kind }) => kind === 'settlement');

  expect(describeStepTiming(step, TODAY)).toContain('For Tobi, if applying with the later parent:');
});
