/** The rules for one trip, shared by the form and the import. The server enforces the same. */

import { compareDates } from '../dates';
import { formatCount, formatDate } from '../format';

const MAX_COUNTRY_LENGTH = 200;
export const MAX_REASON_LENGTH = 500;
export const OVERLAP_MESSAGE = 'Overlaps an existing trip';

/** The grounds on which the Home Office can leave a trip out of the settlement count. */
export const PERMITTED_REASON_LABELS = {
  compassionate: 'Compelling and compassionate reasons',
  travel_disruption: 'Travel disrupted by disaster, conflict or pandemic',
  humanitarian: 'Helping in a humanitarian crisis',
  research: 'Research approved by my sponsor',
  crown_service: 'With a partner on Crown service',
  family_route: 'Work, study or family support, on the 10-year family route',
};

export function isTripOverlapping(trip, other) {
  const leavesBeforeReturn = (left, right) => !right.returnDate || left.exitDate < right.returnDate;
  return leavesBeforeReturn(trip, other) && leavesBeforeReturn(other, trip);
}

/** Returns why trip cannot be saved, in the user's words, or null. Overlaps are a separate check. */
export function findTripError({ exitDate, returnDate, country = '', reason = '' }) {
  if (returnDate && returnDate < exitDate) return 'Return is before departure';
  if (country.length > MAX_COUNTRY_LENGTH)
    return describeLengthError('country', MAX_COUNTRY_LENGTH);
  if (reason.length > MAX_REASON_LENGTH) return describeLengthError('reason', MAX_REASON_LENGTH);
  return null;
}

/** A future trip without returnDate would count as 0 days, however long it is going to be. */
export function findOpenTripError({ exitDate, returnDate }, today) {
  return !returnDate && exitDate > today ? 'A planned trip needs a return date' : null;
}

function describeLengthError(fieldName, maxLength) {
  return `The ${fieldName} is longer than ${formatCount(maxLength, 'character')}`;
}

/** Returns a copy of trips, oldest first. */
export function sortTrips(trips) {
  return [...trips].sort(
    (left, right) =>
      compareDates(left.exitDate, right.exitDate) ||
      Number(right.returnDate === right.exitDate) - Number(left.returnDate === left.exitDate),
  );
}

/** Writes a shared month and year once: "2 – 17 Oct 2026". */
export function formatTripDates({ exitDate, returnDate }) {
  if (!returnDate) return `Since ${formatDate(exitDate)}`;
  if (exitDate === returnDate) return formatDate(exitDate);

  let exitText = formatDate(exitDate);
  if (exitDate.slice(0, 7) === returnDate.slice(0, 7)) exitText = exitText.replace(/\s.*/, '');
  else if (exitDate.slice(0, 4) === returnDate.slice(0, 4))
    exitText = exitText.replace(/\s\d+$/, '');
  return `${exitText} – ${formatDate(returnDate)}`;
}
