import { addMonths } from '../dates';
import { countAbsentDays } from './calendar';

/** Returns the last return date that keeps one absence within rule.maxContinuousMonths. */
export function getContinuousReturnDate(exitDate, rule) {
  return addMonths(exitDate, rule.maxContinuousMonths);
}

export function isAbsentAfter({ returnDate }, date) {
  return !returnDate || returnDate > date;
}

/** Returns the longest of trips as a total of kind `continuous`. */
export function calculateLongestAbsence(trips, rule, today) {
  const { exitDate, returnDate } = trips.reduce(
    (longest, trip) =>
      countAbsentDays(trip, today) > countAbsentDays(longest, today) ? trip : longest,
    { exitDate: today, returnDate: today },
  );
  return {
    kind: 'continuous',
    dayCount: countAbsentDays({ exitDate, returnDate }, today),
    maxDays: countAbsentDays({ exitDate, returnDate: getContinuousReturnDate(exitDate, rule) }),
    startDate: exitDate,
    endDate: returnDate ?? today,
  };
}
