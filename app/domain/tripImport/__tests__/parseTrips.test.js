import { FIXTURE_TRIPS, readTripFixture } from '../../../../test/trip-fixtures';
import { parseTrips } from '../parseTrips';

const [APRIL_TRIP] = FIXTURE_TRIPS;
const HEADER = 'Country,Left,Returned';
const APRIL_ROW = 'Spain,11/04/2025,20/04/2025';

test.each([
  'application-table.csv',
  'month-first.tsv',
  'pasted-lines.txt',
  'route-columns.csv',
  'title-row-semicolons.csv',
  'wrong-day-counts.csv',
])('reads both trips of %s', (fileName) => {
  expect(parseTrips(readTripFixture(fileName).toString())).toMatchObject({
    trips: FIXTURE_TRIPS,
    errors: [],
  });
});

test.each([
  '2025-04-11',
  '2025/4/11',
  '2025-04-11T23:30:00+01:00',
  '20250411',
  '11-Apr-25',
  '11APR2025',
  'Friday, 11th of April 2025',
  'April 11, 2025',
  '11/04/2025 9:15 PM',
  '11\u00a0Apr\u00a02025',
])('reads the date %s', (dateText) => {
  expect(parseTrips(`${dateText}\t20/04/2025`).trips).toMatchObject([APRIL_TRIP]);
});

test.each([
  '11 – 20 Apr 2025 Spain holiday',
  '1. Spain: April 11-20, 2025 (holiday, 9 days)',
  '• Spain from 11 April to 20 April 2025 - holiday',
  'Spain 11/04/2025-20/04/2025 holiday',
  'Apr 11, 2025 - Apr 20, 2025, Spain, holiday',
])('reads the line %s', (line) => {
  expect(parseTrips(line).trips).toMatchObject([
    { ...APRIL_TRIP, country: 'Spain', reason: 'holiday' },
  ]);
});

test('starts a range over New Year in the previous year', () => {
  expect(parseTrips('18 Dec – 6 Jan 2026').trips).toMatchObject([
    { exitDate: '2025-12-18', returnDate: '2026-01-06' },
  ]);
});

test.each([
  ['no header', APRIL_ROW],
  ['a title and no header', `My travel history,,\n${APRIL_ROW}`],
  ['titles above a blank row and no header', `Priya Sharma,,\nILR evidence,,\n,,\n${APRIL_ROW}`],
  ['metadata and no header', `sep=,\nExported on 06/07/2026\n# Source: diary\n${APRIL_ROW}`],
  ['a Markdown fence', ['```csv', HEADER, APRIL_ROW, '```'].join('\n')],
  ['a header in another language', `País,Salida,Regreso\n${APRIL_ROW}`],
  ['the return column first', 'Back in UK,Left UK\n20/04/2025,11/04/2025'],
  ['a third date column', 'Booked,Out,In\n01/02/2025,11/04/2025,20/04/2025'],
  ['unformatted day numbers', 'Out,In\n45758,45767'],
  ['a title with two dates', `Period 01/01/2025 to 31/12/2025\n${HEADER}\n${APRIL_ROW}`],
  ['visa dates above the header', `Visa,10/01/2024,10/01/2029\n${HEADER}\n${APRIL_ROW}`],
  ['a repeated header and a total', `${HEADER}\n${APRIL_ROW}\n${HEADER}\nTotal,,8`],
])('reads a table with %s', (description, text) => {
  expect(parseTrips(text)).toMatchObject({ trips: [APRIL_TRIP], errors: [] });
});

test('reads rows and sentences in one text', () => {
  expect(parseTrips(`${APRIL_ROW}\n5 – 9 Sep 2025, Turkey`).trips).toMatchObject(FIXTURE_TRIPS);
});

test('does not take a sentence above the first row for a header', () => {
  const text = 'Left 11 Apr 2025, back 20 Apr 2025\n05/09/2025,09/09/2025';

  expect(parseTrips(text).trips).toMatchObject(FIXTURE_TRIPS);
});

test.each([
  ['France,20/06/2025,14/06/2025', 'Return is before departure'],
  ['France,31/06/2025,02/07/2025', 'The departure date “31/06/2025” does not exist'],
  ['France,14/06/2025,July', 'The return date “July” needs a day, a month and a year'],
  ['France,14/06/2025,', 'No return date'],
  ['France,TBC,TBC', 'The departure date “TBC” needs a day, a month and a year'],
  ['France,,', 'No dates found'],
])('names the cause for the first row %s', (row, message) => {
  expect(parseTrips(`${row}\n${APRIL_ROW}`)).toMatchObject({
    trips: [APRIL_TRIP],
    errors: [{ rowNumber: 1, country: 'France', message }],
  });
});

test.each(['Paris,,', 'France,,\n,,', 'Trip on 3 May 2025,,\n,,'])(
  'does not take the incomplete trip %j for a title',
  (rows) => {
    expect(parseTrips(`My trips,,\n${rows}\n${APRIL_ROW}`).errors).toMatchObject([
      { rowNumber: 2 },
    ]);
  },
);

test('reports a row whose three dates have no headings', () => {
  expect(parseTrips('01/02/2025,11/04/2025,20/04/2025').errors).toMatchObject([
    { message: expect.stringContaining('More than two dates') },
  ]);
});

test('does not read an hour as a year', () => {
  expect(parseTrips('11 Apr 10:30 to 20 Apr 18:00').errors).toMatchObject([
    { message: 'No dates found' },
  ]);
});

test('keeps the rows after an unbalanced quote', () => {
  const text = `${APRIL_ROW},"holiday\nTurkey,05/09/2025,09/09/2025,work`;

  expect(parseTrips(text).trips).toMatchObject(FIXTURE_TRIPS);
});

describe('a text that proves both date orders', () => {
  const text = `${HEADER}\n${APRIL_ROW}\nItaly,06/13/2025,06/15/2025`;

  test('gives no trips and names both rows', () => {
    const { trips, errors } = parseTrips(text);

    expect(trips).toEqual([]);
    expect(errors[0].message).toBe('Row 2 has the day first, but row 3 has the month first');
  });

  test('is read in the order that the caller chooses', () => {
    expect(parseTrips(text, { dateOrder: 'day_first' })).toMatchObject({
      trips: [APRIL_TRIP],
      errors: [{ rowNumber: 3 }],
    });
  });
});

test('accepts 5,000 rows', () => {
  expect(parseTrips(`${HEADER}\n${`${APRIL_ROW}\n`.repeat(5000)}`).trips).toHaveLength(5000);
});

test('refuses 5,001 rows', () => {
  expect(() => parseTrips(`${APRIL_ROW}\n`.repeat(5001))).toThrow('exceeds MAX_IMPORT_ROWS');
});
