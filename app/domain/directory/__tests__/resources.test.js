import { groupResources, parseGuideBody } from '../resources';

const RESOURCES = [
  { id: 'work', topic: 'Work', visaTypes: ['skilled_worker'] },
  { id: 'study', topic: 'Study', visaTypes: ['student'] },
  { id: 'citizenship', topic: 'Citizenship', visaTypes: ['citizenship'] },
];

test('puts resources for the visa and goal first', () => {
  const resources = groupResources(RESOURCES, { visaType: 'student', goal: 'citizenship' });

  expect(resources.map(({ id }) => id)).toEqual(['study', 'citizenship', 'work']);
});

test('groups by topic for a user without a route', () => {
  const resources = groupResources(RESOURCES, undefined);

  expect(resources.map(({ sectionTitle }) => sectionTitle)).toEqual([
    'Work',
    'Study',
    'Citizenship',
  ]);
});

test('splits a guide into headings and paragraphs', () => {
  expect(parseGuideBody('# Fees\r\n\r\nPay online.\n')).toEqual([
    { isHeading: true, text: 'Fees' },
    { isHeading: false, text: 'Pay online.' },
  ]);
});
