import { findLargestInteger } from '../bisection';
import { getEarliestDate, toDate, toDay } from '../dates';
import { calculateTotals, createPeriod, getAbsenceStatus } from './evaluateAbsences';

/**
 * Returns the last return date for a new trip from exitDate that exceeds no limit, or null if a
 * limit is exceeded without the trip. The other parameters are those of evaluateAbsences.
 */
export function findLatestReturnDate({ exitDate, ...input }) {
  const { rule } = input;
  const period = createPeriod(input);
  const exitDay = toDay(exitDate);
  const isWithinLimits = (checkedPeriod) =>
    getAbsenceStatus(calculateTotals(checkedPeriod, rule), rule) !== 'over';

  if (!isWithinLimits(period)) return null;

  const maxReturnDate = getEarliestDate(
    input.periodEndDate,
    findNextExitDate(input.absences, exitDate),
  );
  // A longer trip never lowers a total, so the boundary can be found by bisection.
  const returnDay = findLargestInteger(exitDay, toDay(maxReturnDate), (day) =>
    isWithinLimits(addTripDays(period, exitDay, day)),
  );
  return toDate(returnDay);
}

/** Returns period with one more trip. It omits the rolling windows that end before exitDay. */
function addTripDays({ startDay, endDay, countDays }, exitDay, returnDay) {
  function countDaysWithTrip(firstDay, lastDay) {
    const firstTripDay = Math.max(firstDay, startDay, exitDay + 1);
    const lastTripDay = Math.min(lastDay, returnDay - 1);
    const tripDayCount = Math.max(0, lastTripDay - firstTripDay + 1);
    return countDays(firstDay, lastDay) + tripDayCount - countDays(firstTripDay, lastTripDay);
  }
  return { startDay: Math.max(startDay, exitDay), endDay, countDays: countDaysWithTrip };
}

/** Returns the exit date of the first trip that follows a departure on exitDate, or null. */
export function findNextExitDate(absences, exitDate) {
  const laterTrips = absences.filter(
    (absence) => absence.exitDate >= exitDate && absence.returnDate !== exitDate,
  );
  return getEarliestDate(...laterTrips.map((absence) => absence.exitDate));
}
