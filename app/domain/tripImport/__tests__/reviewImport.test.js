import { buildAbsence, TODAY } from '../../../../test/builders';
import { parseTrips } from '../parseTrips';
import { reviewImport } from '../reviewImport';

/** Reviews lines against a log with one trip, from 1 to 10 March 2025. */
function reviewLines(lines, excludedRowNumbers = []) {
  const rows = parseTrips(lines.join('\n')).trips;
  return reviewImport({
    rows,
    loggedTrips: [buildAbsence()],
    excludedRowNumbers,
    today: TODAY,
  }).map(({ status, message }) => message ?? status);
}

test.each([
  [['1 – 10 Mar 2025'], ['Already in your log']],
  [['5 – 8 Mar 2025'], ['Overlaps an existing trip']],
  [
    ['10 – 12 Mar 2025', '10 – 10 Mar 2025', '12 – 20 Mar 2025'],
    ['ready', 'ready', 'ready'],
  ],
  [
    ['1 – 9 May 2025', '1 – 9 May 2025'],
    ['ready', 'Same dates as row 1'],
  ],
  [
    ['20 – 25 May 2025', '1 – 30 May 2025', '3 – 4 May 2025'],
    ['Overlaps row 2', 'ready', 'Overlaps row 2'],
  ],
  [['1 May 2027, still abroad'], ['A planned trip needs a return date']],
])('reviews %j as %j', (lines, expected) => {
  expect(reviewLines(lines)).toEqual(expected);
});

test('accepts a row once the row that it overlaps is excluded', () => {
  expect(reviewLines(['1 – 30 May 2025', '3 – 4 May 2025'], [1])).toEqual(['excluded', 'ready']);
});

test('checks each row against every logged trip', () => {
  const parseLines = (...lines) => parseTrips(lines.join('\n')).trips;
  const loggedTrips = parseLines('1 Dec 2025, still abroad', '1 – 9 Mar 2025', '1 – 9 Jul 2025');
  const rows = parseLines('2 – 3 Jan 2026', '9 – 12 Jul 2025', '2 – 3 Jul 2025', '4 – 5 Jul 2025');

  const reviewedRows = reviewImport({ rows, loggedTrips, excludedRowNumbers: [], today: TODAY });

  expect(reviewedRows.map(({ status }) => status)).toEqual([
    'invalid',
    'ready',
    'invalid',
    'invalid',
  ]);
});
