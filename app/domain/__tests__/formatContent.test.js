import { formatContent } from '../formatContent';

test.each([
  { help: 'Apply from 26 Mar 2027.', expected: 'Apply from 26\u00a0Mar\u00a02027.' },
  { help: '1 January 2027 or later', expected: '1\u00a0January\u00a02027 or later' },
  { help: 'From 6 April to 5 April', expected: 'From 6\u00a0April to 5\u00a0April' },
  { help: 'For 12 months in 2027', expected: 'For 12 months in 2027' },
  { help: null, expected: null },
])('joins only the words of a date in $help', ({ help, expected }) => {
  expect(formatContent({ requirements: [{ help }] })).toEqual({
    requirements: [{ help: expected }],
  });
});

test('leaves a title unchanged', () => {
  const content = { requirements: [{ title: 'Card dated 31 Dec 2024' }] };

  expect(formatContent(content)).toEqual(content);
});

test('keeps the fields that a newer server adds', () => {
  const content = { revision: 2, countries: ['GB'] };

  expect(formatContent(content)).toEqual(content);
});
