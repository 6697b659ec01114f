import { zipSync } from 'fflate';

import { FIXTURE_TRIPS, readTripFixture } from '../../../../test/trip-fixtures';
import { parseTrips } from '../parseTrips';
import { createImportSource, readTripFile } from '../readTripFile';

function parseSource(bytes) {
  const sheets = readTripFile(bytes).map((sheet) => ({ ...sheet, result: parseTrips(sheet.text) }));
  return createImportSource('file', sheets);
}

const loadSource = (fileName) => parseSource(readTripFixture(fileName));

test('opens a workbook on its first sheet with trips, and keeps its row numbers', () => {
  expect(loadSource('several-sheets.xlsx').sheet.result).toMatchObject({
    trips: [
      { ...FIXTURE_TRIPS[0], rowNumber: 4, country: 'Spain', reason: 'Sun & sea' },
      { ...FIXTURE_TRIPS[1], rowNumber: 5, country: 'Türkiye', reason: 'Work' },
    ],
    errors: [],
  });
});

test('offers every visible sheet', () => {
  expect(loadSource('several-sheets.xlsx').sheets.map(({ name }) => name)).toEqual([
    'Notes',
    'Trips',
  ]);
});

test('reads a workbook whose dates count from 1904, with or without a date format', () => {
  expect(loadSource('1904-inline-strings.xlsx').sheet.result.trips).toMatchObject(FIXTURE_TRIPS);
});

test.each([
  ['a file over 2 MiB', 'import_too_large', () => new Uint8Array(2 * 1024 * 1024 + 1)],
  [
    'a workbook that inflates past 8 MiB',
    'import_workbook_too_large',
    () => zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(9 * 1024 * 1024) }),
  ],
  [
    'a truncated workbook',
    'import_unreadable',
    () => readTripFixture('several-sheets.xlsx').subarray(0, 2500),
  ],
  [
    'another kind of archive',
    'import_unreadable',
    () => zipSync({ 'content.xml': new Uint8Array(9) }),
  ],
  ['text that is not UTF-8', 'import_unreadable', () => Buffer.from('Türkiye', 'latin1')],
  ['an empty file', 'import_empty', () => new Uint8Array()],
])('refuses %s with %s', (description, code, createBytes) => {
  expect(() => parseSource(createBytes())).toThrow(expect.objectContaining({ code }));
});
