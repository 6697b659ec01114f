import { countDaysBetween } from './dates';

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const NO_BREAK_SPACE = '\u00a0';
const DATE_PATTERN = new RegExp(
  String.raw`\b\d{1,2} (${MONTH_NAMES.join('|')})[a-z]*( \d{4})?\b`,
  'g',
);
const MEAN_DAYS_PER_MONTH = 365 / 12;
// toLocaleString would construct a formatter on every call.
const COUNT_FORMAT = new Intl.NumberFormat('en-GB');

/** Formats 2029-01-10 as "10 Jan 2029", which never wraps. */
export function formatDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return preventWrapping(`${day} ${MONTH_NAMES[month - 1]} ${year}`);
}

export function formatDateRange(startDate, endDate) {
  if (startDate === endDate) return formatDate(startDate);
  return `${formatDate(startDate)} – ${formatDate(endDate)}`;
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}

export function formatMonths(monthCount) {
  return monthCount % 12 === 0
    ? formatCount(monthCount / 12, 'year')
    : formatCount(monthCount, 'month');
}

/** Describes the time until a date on or after today, rounding down: "in 18 months". */
export function formatTimeUntil(date, today) {
  const dayCount = countDaysBetween(today, date);
  const monthCount = Math.floor(dayCount / MEAN_DAYS_PER_MONTH);
  if (dayCount === 0) return 'today';
  if (monthCount < 3) return preventWrapping(`in ${formatCount(dayCount, 'day')}`);
  if (monthCount < 24) return preventWrapping(`in ${monthCount} months`);
  return preventWrapping(`in ${Math.floor(monthCount / 12)} years`);
}

export function formatPence(amountPence) {
  const minimumFractionDigits = amountPence % 100 === 0 ? 0 : 2;
  return `£${(amountPence / 100).toLocaleString('en-GB', { minimumFractionDigits })}`;
}

export function getInitials(name) {
  const words = name.split(/[\s&(]+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map(([firstLetter]) => firstLetter.toUpperCase())
    .join('');
}

/** Keeps each date in text, such as "26 Mar 2027" or "5 April", on one line. */
export function preventDateWrapping(text) {
  return text.replace(DATE_PATTERN, preventWrapping);
}

function preventWrapping(text) {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
