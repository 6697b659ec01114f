import Papa from 'papaparse';

import { buildAbsence, TODAY } from '../../../../test/builders';
import { formatTripsCsv } from '../formatTripsCsv';
import { parseTrips } from '../parseTrips';

const exportCells = (trips) =>
  Papa.parse(formatTripsCsv(trips, TODAY), { skipEmptyLines: true }).data;

test('writes the columns in the order of the application form', () => {
  expect(exportCells([buildAbsence({ reason: 'Wedding' })])).toEqual([
    ['Country', 'Date left', 'Date returned', 'Reason', 'Days'],
    ['India', '01/03/2025', '10/03/2025', 'Wedding', '8'],
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n+2'])(
  'writes the reason %j as text',
  (reason) => {
    expect(exportCells([buildAbsence({ reason })])[1][3]).toBe(`'${reason}`);
  },
);

test.each([
  { country: 'Côte d’Ivoire', reason: '=Work; "urgent", from 1 May 2024 to 2 May 2024' },
  { country: '', reason: '' },
  { permittedReason: 'compassionate' },
  { returnDate: null },
])('imports back a trip with %j', (fields) => {
  const { type, id, personId, updatedAt, ...trip } = buildAbsence(fields);

  expect(parseTrips(formatTripsCsv([trip], TODAY))).toMatchObject({ trips: [trip], errors: [] });
});
