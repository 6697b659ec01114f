/** Reads trips from delimited text, such as a CSV file or cells copied from a spreadsheet. */

import Papa from 'papaparse';

import { normalizeCell } from './cellText';
import { isDateText, isSerialDateText } from './dateText';
import { findColumns } from './tableColumns';
import { isTitleLine, readTextLine } from './textLines';
import { PERMITTED_REASON_LABELS } from '../absences/trips';

const DELIMITERS = ['\t', ';', '|', ','];
const TOTAL_LABEL = /^(grand |sub-?)?(total|sum)\b/i;

const isDateCell = (cell) => isDateText(cell) || isSerialDateText(cell);

/** @returns {import('./parseTrips').SourceRow[] | null} Null if text has no pair of date columns. */
export function readTableRows(text) {
  const rows = splitTable(text);
  const columns = findColumns(rows);
  if (!columns) return null;

  const headerText = rows[columns.headerIndex]?.join();
  const firstDataIndex = columns.headerIndex >= 0 ? columns.headerIndex + 1 : countTitleRows(rows);
  return rows.flatMap((cells, index) => {
    const isData = index >= firstDataIndex && cells.join() !== headerText && hasTripData(cells);
    return isData ? [{ rowNumber: index + 1, ...readCells(cells, columns) }] : [];
  });
}

/** Counts the titles and blank rows at the top of a table that has no header. */
function countTitleRows(rows) {
  const firstDatedIndex = rows.findIndex((cells) => cells.some(isDateCell));
  const lines = rows.slice(0, firstDatedIndex).map((cells) => cells.filter(Boolean).join(', '));
  const lastBlankIndex = lines.lastIndexOf('');
  const firstTripIndex = lines.findIndex(
    (line, index) => line && !isTitleLine(line, index < lastBlankIndex),
  );
  return firstTripIndex < 0 ? firstDatedIndex : firstTripIndex;
}

/** Splits on the delimiter that isolates the most dates, which a title row cannot mislead. */
function splitTable(text) {
  const tables = DELIMITERS.filter((delimiter) => text.includes(delimiter))
    .map((delimiter) => splitCells(text, delimiter))
    .map((rows) => ({ rows, dateCount: rows.flat().filter(isDateCell).length }));
  return tables.sort((left, right) => right.dateCount - left.dateCount)[0]?.rows ?? [];
}

function splitCells(text, delimiter) {
  const parseCsv = (csv) => Papa.parse(csv, { delimiter, newline: '\n' });
  const { data, errors } = parseCsv(text);
  // An unbalanced quote would otherwise merge every later row into one cell.
  const rows =
    errors.length > 0 ? text.split('\n').map((line) => parseCsv(line).data[0] ?? []) : data;
  return rows.map((cells) => cells.map(normalizeCell));
}

/** Excludes blank rows, rules, totals, and unused rows that hold only a row number or a 0. */
function hasTripData(cells) {
  if (cells.some(isDateCell)) return true;
  return !cells.some((cell) => TOTAL_LABEL.test(cell)) && cells.some(isText);
}

function isText(cell) {
  return !/^(-?\d{1,4}([.,]0+)?( days?)?|[:=_-]*)$/i.test(cell);
}

function readCells(cells, columns) {
  const getCell = (index) => cells[index] ?? '';
  const exitText = getCell(columns.exitIndex);
  const returnText = getCell(columns.returnIndex);
  if (!cells.some(isDateCell)) {
    const sentenceRow = readTextLine(cells.join(', '));
    if (sentenceRow.exitText) return sentenceRow;
  }

  return {
    exitText,
    returnText,
    hasExtraDates: columns.isAmbiguous,
    country: getCell(columns.countryIndex),
    reason: columns.reasonIndex >= 0 ? getCell(columns.reasonIndex) : joinOtherText(cells, columns),
    permittedReason: Object.keys(PERMITTED_REASON_LABELS).find(
      (key) => PERMITTED_REASON_LABELS[key] === getCell(columns.permittedReasonIndex),
    ),
  };
}

function joinOtherText(cells, { exitIndex, returnIndex, countryIndex }) {
  return cells
    .filter((cell, index) => ![exitIndex, returnIndex, countryIndex].includes(index))
    .filter((cell) => isText(cell) && !isDateCell(cell))
    .join(', ');
}
