import { parseAnnualSalary, parseWebUrl } from '../jobs';

test.each([
  ['£45,000', 45_000],
  [' 45 000.50 ', 45_000],
  ['41.7k', 41_700],
  ['45.000', null],
  ['16.50', null],
  ['', null],
])('parses the salary %j as %j', (text, expectedAmount) => {
  expect(parseAnnualSalary(text)).toBe(expectedAmount);
});

test.each([
  ['jobs.example/1 ', 'https://jobs.example/1'],
  ['HTTP://jobs.example?id=a:1', 'http://jobs.example?id=a:1'],
  ['mailto:hr@jobs.example', null],
  ['ask Sam', null],
])('parses the link %j as %j', (text, expectedUrl) => {
  expect(parseWebUrl(text)).toBe(expectedUrl);
});
