/** Recognises dates as people and spreadsheets write them. */

import { addDays, isValidDate } from '../dates';

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const CENTURY_PIVOT_YEAR = 70;
const SPREADSHEET_EPOCH = '1899-12-30';

export const MONTH_SOURCE =
  '(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
export const DAY_SOURCE = '(\\d{1,2})(?:st|nd|rd|th)?';
const YEAR_SOURCE = "['’]?(\\d{4}|\\d{2})(?!:\\d)";
const GAP_SOURCE = '[ ,./-]{0,2}';
const WEEKDAY_SOURCE =
  '(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?[ ,.]{1,3})?';
const TIME_SOURCE =
  '(?:(?:T|,? |,? at )\\d{1,2}:\\d{2}(?::\\d{2}(?:\\.\\d{1,9})?)?(?: ?[ap]m\\b)?(?:Z| UTC| GMT| BST| ?[+-]\\d{2}:?\\d{2}(?![/.-]))?)?';

/** fields names the capture groups. In the numeric format, dateOrder decides which is the day. */
const FORMATS = [
  { source: '(\\d{4})[/.-](\\d{1,2})[/.-](\\d{1,2})', fields: ['year', 'month', 'day'] },
  { source: '((?:19|20)\\d{2})([01]\\d)([0-3]\\d)', fields: ['year', 'month', 'day'] },
  {
    source: `(\\d{1,2})[/.-](\\d{1,2})[/.-]${YEAR_SOURCE}`,
    fields: ['day', 'month', 'year'],
    isNumeric: true,
  },
  {
    source: `${DAY_SOURCE}(?: of)?${GAP_SOURCE}${MONTH_SOURCE}${GAP_SOURCE}${YEAR_SOURCE}`,
    fields: ['day', 'month', 'year'],
  },
  {
    source: `${MONTH_SOURCE}${GAP_SOURCE}${DAY_SOURCE}[ ,/-]{1,2}${YEAR_SOURCE}`,
    fields: ['month', 'day', 'year'],
  },
].map((format) => ({
  ...format,
  pattern: new RegExp(`^${WEEKDAY_SOURCE}${format.source}${TIME_SOURCE}$`, 'i'),
}));

const DATE_SOURCE = `${WEEKDAY_SOURCE}(?:${FORMATS.map(({ source }) => source).join('|')})${TIME_SOURCE}`;
const WHOLE_DATE_PATTERN = new RegExp(`^${DATE_SOURCE}$`, 'i');

/** Matches each date inside a longer text. */
export const DATE_PATTERN = new RegExp(`\\b${DATE_SOURCE}\\b`, 'gi');

/** Returns whether text has the form of a date, even of one that does not exist. */
export function isDateText(text) {
  return WHOLE_DATE_PATTERN.test(text);
}

export function isNumericDateText(text) {
  return FORMATS.some(({ pattern, isNumeric }) => isNumeric && pattern.test(text));
}

/** Returns whether text is a spreadsheet's day number from 1982 to 2064, without its date format. */
export function isSerialDateText(text) {
  return /^[345]\d{4}(\.\d+)?$/.test(text);
}

export function convertSerialDate(serialNumber) {
  return addDays(SPREADSHEET_EPOCH, Math.floor(serialNumber));
}

/**
 * @param {'day_first' | 'month_first'} [dateOrder]
 * @returns {string | null} YYYY-MM-DD, or null if text is not a date that exists.
 */
export function parseDateText(text, dateOrder) {
  if (isSerialDateText(text)) return convertSerialDate(Number(text));
  const format = FORMATS.find(({ pattern }) => pattern.test(text));
  if (!format) return null;

  const values = text.match(format.pattern).slice(1);
  const isSwapped = format.isNumeric && dateOrder === 'month_first';
  const fields = isSwapped ? ['month', 'day', 'year'] : format.fields;
  const { year, month, day } = Object.fromEntries(
    fields.map((field, index) => [field, values[index]]),
  );
  const date = [parseYear(year), parseMonth(month), day]
    .map((value) => String(value).padStart(2, '0'))
    .join('-');
  return isValidDate(date) ? date : null;
}

function parseYear(text) {
  if (text.length === 4) return text;
  return `${Number(text) < CENTURY_PIVOT_YEAR ? 20 : 19}${text}`;
}

/** Converts a month's name or number to 1 to 12. */
export function parseMonth(text) {
  return MONTH_PREFIXES.indexOf(text.slice(0, 3).toLowerCase()) + 1 || Number(text);
}
