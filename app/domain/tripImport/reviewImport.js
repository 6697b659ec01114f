import {
  findOpenTripError,
  isTripOverlapping,
  OVERLAP_MESSAGE,
  sortTrips,
} from '../absences/trips';

const getDatesKey = ({ exitDate, returnDate }) => `${exitDate}/${returnDate}`;

/**
 * Checks parsed rows against the person's log and each other, and returns them in row order.
 * Each gets a status: ready, excluded (by the user), duplicate or invalid, the last two with a message.
 *
 * @param {object} input
 * @param {object[]} input.rows The trips and errors of parseTrips.
 * @param {object[]} input.loggedTrips
 * @param {number[]} input.excludedRowNumbers
 * @param {string} input.today
 */
export function reviewImport({ rows, loggedTrips, excludedRowNumbers, today }) {
  const loggedKeys = new Set(loggedTrips.map(getDatesKey));
  const isLogOverlapping = createOverlapCheck(loggedTrips);
  // Rows are visited by date, so only the last accepted row can conflict with the next.
  let previousRow = null;

  function reviewRow(row) {
    if (loggedKeys.has(getDatesKey(row))) {
      return { status: 'duplicate', message: 'Already in your log' };
    }
    if (excludedRowNumbers.includes(row.rowNumber)) return { status: 'excluded' };
    if (previousRow && getDatesKey(previousRow) === getDatesKey(row)) {
      return { status: 'duplicate', message: `Same dates as row ${previousRow.rowNumber}` };
    }
    const message =
      findOpenTripError(row, today) ?? findOverlapError(row, previousRow, isLogOverlapping);
    if (message) return { status: 'invalid', message };
    previousRow = row;
    return { status: 'ready' };
  }

  return [
    ...sortTrips(rows.filter((row) => !row.message)).map((row) => ({ ...row, ...reviewRow(row) })),
    ...rows.filter((row) => row.message).map((row) => ({ ...row, status: 'invalid' })),
  ].sort((left, right) => left.rowNumber - right.rowNumber);
}

/** Returns a function that checks a row against loggedTrips. Rows must come in exitDate order. */
function createOverlapCheck(loggedTrips) {
  const trips = sortTrips(loggedTrips);
  let index = 0;
  return function isLogOverlapping(row) {
    while (trips[index]?.returnDate && trips[index].returnDate <= row.exitDate) index++;
    return index < trips.length && isTripOverlapping(row, trips[index]);
  };
}

function findOverlapError(row, previousRow, isLogOverlapping) {
  if (isLogOverlapping(row)) return OVERLAP_MESSAGE;
  if (previousRow && isTripOverlapping(row, previousRow)) {
    return `Overlaps row ${previousRow.rowNumber}`;
  }
  return null;
}
