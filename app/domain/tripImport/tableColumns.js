/** Finds what each column of a table holds, by its content first and its heading second. */

import { findCountry } from '../countries';
import { DATE_PATTERN, isDateText, isSerialDateText, parseDateText } from './dateText';

const HEADING_PATTERNS = {
  exit: /depart|exit|left|leav|\b(out|outbound|from|start)\b/i,
  return: /return|back|arriv|entry|enter|\b(in|inbound|to|end|until)\b/i,
  country: /countr|destination|where|place|location/i,
  permittedReason: /permitted/i,
  reason: /reason|purpose|why/i,
};

/**
 * @param {string[][]} rows
 * @returns The index of the header row and of each column, which is -1 where there is none, or
 *   null if the table has no pair of date columns.
 */
export function findColumns(rows) {
  const isDate = rows.some((cells) => cells.some(isDateText)) ? isDateText : isSerialDateText;
  const dateColumns = rankColumns(rows, isDate);
  if (dateColumns.length === 0) return null;

  const headerIndex = findHeaderIndex(rows, dateColumns[0].index, isDate);
  const headings = (rows[headerIndex] ?? []).map(splitIdentifier);
  const dataRows = rows.slice(headerIndex + 1);
  const datePair = findDatePair(dataRows, headings, rankColumns(dataRows, isDate));
  if (!datePair) return null;

  const findTextColumn = (pattern) =>
    headings.findIndex(
      (heading, index) =>
        index !== datePair.exitIndex && index !== datePair.returnIndex && pattern.test(heading),
    );
  const countryIndex = findTextColumn(HEADING_PATTERNS.country);
  return {
    ...datePair,
    headerIndex,
    countryIndex:
      countryIndex >= 0 ? countryIndex : (rankColumns(dataRows, findCountry)[0]?.index ?? -1),
    reasonIndex: findTextColumn(HEADING_PATTERNS.reason),
    permittedReasonIndex: findTextColumn(HEADING_PATTERNS.permittedReason),
  };
}

/** Converts "date_out" and "dateOut" to separate words. */
function splitIdentifier(heading) {
  return heading.replaceAll('_', ' ').replace(/([a-z])([A-Z])/g, '$1 $2');
}

/** Returns the { index, matchCount } of each column with a matching cell, most matches first. */
function rankColumns(rows, isMatch) {
  const matchCounts = new Map();
  for (const cells of rows) {
    cells.forEach((cell, index) => {
      if (cell && isMatch(cell)) matchCounts.set(index, (matchCounts.get(index) ?? 0) + 1);
    });
  }
  return [...matchCounts]
    .map(([index, matchCount]) => ({ index, matchCount }))
    .sort((left, right) => right.matchCount - left.matchCount || left.index - right.index);
}

/**
 * The header is the first row that names an exit and a return column. Without one, it is the first
 * row above all trips that has words in the date column. Rows above the header are titles, so a
 * row that pairs a date with a country ends the search.
 */
function findHeaderIndex(rows, dateIndex, isDate) {
  const canBeHeader = (cells) =>
    /^\D/.test(cells[dateIndex] ?? '') &&
    cells.filter(Boolean).length > 1 &&
    !cells.some((cell) => cell.match(DATE_PATTERN) || isDate(cell) || findCountry(cell));
  const namesBothDates = (cells) => {
    const directions = cells.map(splitIdentifier).map(getDirection);
    return directions.includes('exit') && directions.includes('return');
  };

  let headerIndex = -1;
  let datedRowCount = 0;
  for (const [index, cells] of rows.entries()) {
    if (cells.join(' ').match(DATE_PATTERN)?.length > 1 || cells.filter(isDate).length > 1)
      datedRowCount++;
    // One pair of dates above a header is a title, such as the visa's dates.
    if (datedRowCount > 1 || (cells.some(isDate) && cells.some(findCountry))) break;
    if (!canBeHeader(cells)) continue;
    if (namesBothDates(cells)) return index;
    if (headerIndex < 0 && datedRowCount === 0 && !/\d/.test(cells[dateIndex])) headerIndex = index;
  }
  return headerIndex;
}

function findDatePair(rows, headings, dateColumns) {
  const dateIndexes = dateColumns.map(({ index }) => index);
  // With one date column, the return column can exist and hold no date yet.
  const returnCandidates = dateIndexes.length > 1 ? dateIndexes : [...headings.keys()];
  const exitIndexes = dateIndexes.filter((index) => getDirection(headings[index]) === 'exit');
  const returnIndexes = returnCandidates.filter(
    (index) => getDirection(headings[index]) === 'return',
  );
  if (exitIndexes.length === 1 && returnIndexes.length === 1) {
    return { exitIndex: exitIndexes[0], returnIndex: returnIndexes[0], isAmbiguous: false };
  }
  if (dateIndexes.length < 2) return null;

  const pair = dateIndexes.slice(0, 2).sort((left, right) => left - right);
  const [exitIndex, returnIndex] = isDescending(rows, pair) ? pair.reverse() : pair;
  const isAmbiguous = dateColumns[2]?.matchCount * 2 > dateColumns[0].matchCount;
  return { exitIndex, returnIndex, isAmbiguous };
}

/** The first keyword decides: "Return from trip" is a return, and "Departure to" is an exit. */
function getDirection(heading = '') {
  if (/window|period|rolling|month|visa|book/i.test(heading)) return null;
  const exitPosition = heading.search(HEADING_PATTERNS.exit);
  const returnPosition = heading.search(HEADING_PATTERNS.return);
  if (returnPosition < 0) return exitPosition < 0 ? null : 'exit';
  return exitPosition >= 0 && exitPosition < returnPosition ? 'exit' : 'return';
}

/** Returns whether most rows, and more than one, have the later date in the first column. */
function isDescending(rows, indexes) {
  const datePairs = rows
    .map((cells) => indexes.map((index) => parseDateText(cells[index] ?? '')))
    .filter(([first, second]) => first && second);
  const descendingCount = datePairs.filter(([first, second]) => first > second).length;
  return descendingCount > 1 && descendingCount * 2 > datePairs.length;
}
