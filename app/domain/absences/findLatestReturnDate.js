import { getEarliestDate, toDate, toDay } from '../dates';
import { listAbsentRanges } from './calendar';
import { calculateTotals, getAbsenceStatus } from './evaluateAbsences';

/**
 * Returns the last return date for a new trip from exitDate that exceeds no limit, or null if a
 * limit is exceeded without the trip. The other parameters are those of evaluateAbsences.
 */
export function findLatestReturnDate({ exitDate, ...input }) {
  const ranges = listAbsentRanges(input);
  const exitDay = toDay(exitDate);

  function isWithinLimits(returnDay) {
    const tripRange = { firstDay: exitDay + 1, lastDay: returnDay - 1 };
    return getAbsenceStatus(calculateTotals([...ranges, tripRange], input), input.rule) !== 'over';
  }

  if (!isWithinLimits(exitDay)) return null;

  // A longer trip never lowers a total, so the boundary can be found by bisection.
  let lowDay = exitDay;
  let highDay = toDay(
    getEarliestDate(input.periodEndDate, findNextExitDate(input.absences, exitDate)),
  );
  while (lowDay < highDay) {
    const middleDay = Math.ceil((lowDay + highDay) / 2);
    if (isWithinLimits(middleDay)) lowDay = middleDay;
    else highDay = middleDay - 1;
  }
  return toDate(lowDay);
}

/** Returns the exit date of the first trip that follows a departure on exitDate, or null. */
export function findNextExitDate(absences, exitDate) {
  const laterTrips = absences.filter(
    (absence) => absence.exitDate >= exitDate && absence.returnDate !== exitDate,
  );
  return getEarliestDate(...laterTrips.map((absence) => absence.exitDate));
}
