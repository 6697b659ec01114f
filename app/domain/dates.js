/**
 * Calendar arithmetic that no time zone can affect. A "date" is a YYYY-MM-DD string, which sorts
 * chronologically. A "day" is the number of days since 1970-01-01.
 */

const MS_PER_DAY = 86_400_000;

export const MIN_DATE = '1905-01-01';
export const MAX_DATE = '2099-12-31';

function convertMsToDay(timeMs) {
  return Math.floor(timeMs / MS_PER_DAY);
}

export function toDay(date) {
  return convertMsToDay(Date.parse(date));
}

export function toDate(day) {
  return new Date(day * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns whether text is a YYYY-MM-DD date that exists, from MIN_DATE to MAX_DATE. */
export function isValidDate(text) {
  const day = toDay(text);
  return Number.isInteger(day) && toDate(day) === text && text >= MIN_DATE && text <= MAX_DATE;
}

export function addDays(date, dayCount) {
  return toDate(toDay(date) + dayCount);
}

/** Clamps to the end of a shorter month: 29 February plus 12 months is 28 February. */
export function addMonthsToDay(day, monthCount) {
  const start = new Date(day * MS_PER_DAY);
  const year = start.getUTCFullYear();
  const month = start.getUTCMonth() + monthCount;
  const monthEndMs = Date.UTC(year, month + 1, 0);
  return convertMsToDay(Math.min(Date.UTC(year, month, start.getUTCDate()), monthEndMs));
}

export function addMonths(date, monthCount) {
  return toDate(addMonthsToDay(toDay(date), monthCount));
}

export function countDaysBetween(startDate, endDate) {
  return toDay(endDate) - toDay(startDate);
}

export function compareDates(left, right) {
  return Number(left > right) - Number(left < right);
}

/** Ignores null and undefined arguments, and returns null if no date remains. */
export function getEarliestDate(...dates) {
  return dates.reduce(
    (earliest, date) => (date && (!earliest || date < earliest) ? date : earliest),
    null,
  );
}

/** Ignores null and undefined arguments, and returns null if no date remains. */
export function getLatestDate(...dates) {
  return dates.reduce((latest, date) => (date && (!latest || date > latest) ? date : latest), null);
}
