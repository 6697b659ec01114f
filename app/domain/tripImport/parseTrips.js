import { STILL_ABROAD_PATTERN } from './cellText';
import { isDateText, isNumericDateText, parseDateText } from './dateText';
import { assertRowCount, assertSize } from './limits';
import { readTableRows } from './tableRows';
import { readTextLines } from './textLines';
import { findTripError } from '../absences/trips';

const MAX_QUOTED_LENGTH = 40;

/**
 * @typedef {object} SourceRow A row of the input whose dates are still text.
 * @property {number} rowNumber From 1, as a spreadsheet shows it.
 * @property {string} exitText
 * @property {string} returnText
 * @property {boolean} hasExtraDates Other dates in the row could equally be the trip's.
 * @property {string} country
 * @property {string} reason
 * @property {string} [permittedReason]
 */

/**
 * Reads a table or lines of text. Every row except titles, headings and totals is in trips or in
 * errors. An error has a message, and those fields of a trip that could be read.
 *
 * @param {string} text
 * @param {{ dateOrder?: 'day_first' | 'month_first' }} [options] Overrides the detected order.
 * @returns dateOrder is null without numeric dates, and 'mixed' if text proves both orders.
 * @throws {import('./ImportError').ImportError} If text exceeds a limit.
 */
export function parseTrips(text, options = {}) {
  assertSize(text.length);
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const sourceRows = readTableRows(normalizedText) ?? readTextLines(normalizedText);
  assertRowCount(sourceRows.length);

  const order = options.dateOrder ? options : detectDateOrder(sourceRows);
  const rows = sourceRows.map((row) => parseRow(row, order));
  return {
    trips: rows.filter((row) => !row.message),
    errors: rows.filter((row) => row.message),
    dateOrder: order.dateOrder,
  };
}

function listNumericDates({ exitText, returnText }) {
  return [exitText, returnText].filter(isNumericDateText);
}

function detectDateOrder(rows) {
  const findProof = (dateOrder, otherOrder) =>
    rows.find((row) =>
      listNumericDates(row).some(
        (text) => parseDateText(text, dateOrder) && !parseDateText(text, otherOrder),
      ),
    );
  const dayFirstRow = findProof('day_first', 'month_first');
  const monthFirstRow = findProof('month_first', 'day_first');

  if (dayFirstRow && monthFirstRow) {
    return {
      dateOrder: 'mixed',
      conflictMessage: `Row ${dayFirstRow.rowNumber} has the day first, but row ${monthFirstRow.rowNumber} has the month first`,
    };
  }
  if (monthFirstRow) return { dateOrder: 'month_first' };
  return { dateOrder: rows.some((row) => listNumericDates(row).length > 0) ? 'day_first' : null };
}

function parseRow(row, { dateOrder, conflictMessage }) {
  const trip = {
    rowNumber: row.rowNumber,
    exitDate: parseDateText(row.exitText, dateOrder),
    returnDate: parseDateText(row.returnText, dateOrder),
    country: row.country,
    reason: row.reason,
    permittedReason: row.permittedReason ?? null,
  };
  const message =
    (listNumericDates(row).length > 0 && conflictMessage) ||
    findDateError(row, trip) ||
    findTripError(trip);
  return message ? { ...trip, message } : trip;
}

function findDateError({ exitText, returnText, hasExtraDates }, { exitDate, returnDate }) {
  if (!exitText && !returnText) return 'No dates found';
  if (!exitDate) return describeInvalidDate(exitText, 'departure');
  if (!returnDate && !STILL_ABROAD_PATTERN.test(returnText)) {
    return describeInvalidDate(returnText, 'return');
  }
  return hasExtraDates ? 'More than two dates. Check which are the departure and the return' : null;
}

function describeInvalidDate(text, dateName) {
  if (!text) return `No ${dateName} date`;
  const cause = isDateText(text) ? 'does not exist' : 'needs a day, a month and a year';
  return `The ${dateName} date “${text.slice(0, MAX_QUOTED_LENGTH)}” ${cause}`;
}
