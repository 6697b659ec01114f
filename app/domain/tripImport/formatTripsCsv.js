import Papa from 'papaparse';

import { countAbsentDays } from '../absences/calendar';
import { PERMITTED_REASON_LABELS, sortTrips } from '../absences/trips';

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PREFIX = /^\s*[=+@-]|^[\t\r]/;
const HEADINGS = ['Country', 'Date left', 'Date returned', 'Reason', 'Days'];

const formatDayFirst = (date) => date.split('-').reverse().join('/');

/** Writes trips, oldest first, in the column order of the application form. parseTrips reads it. */
export function formatTripsCsv(trips, today) {
  const hasPermittedTrip = trips.some((trip) => trip.permittedReason);
  const fields = hasPermittedTrip ? [...HEADINGS, 'Permitted absence'] : HEADINGS;
  const data = sortTrips(trips).map((trip) => [
    trip.country,
    formatDayFirst(trip.exitDate),
    trip.returnDate ? formatDayFirst(trip.returnDate) : 'Still abroad',
    trip.reason,
    countAbsentDays(trip, today),
    PERMITTED_REASON_LABELS[trip.permittedReason],
  ]);
  const csv = Papa.unparse({ fields, data }, { quotes: true, escapeFormulae: FORMULA_PREFIX });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
