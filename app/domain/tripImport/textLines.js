/** Reads trips that are written as sentences, one a line. */

import { findCountry } from '../countries';
import { normalizeCell, STILL_ABROAD_PATTERN } from './cellText';
import { DATE_PATTERN, DAY_SOURCE, MONTH_SOURCE, parseMonth } from './dateText';

const MAX_COUNTRY_WORD_COUNT = 5;
const RANGE_SOURCE = ' ?(?:[–—→-]|to|until) ?';
// "11 – 20 Apr 2025" and "18 Dec to 6 Jan 2026". The first group excludes the end of a full date.
const DAY_FIRST_RANGE = new RegExp(
  `(^|[^\\d/.:'’-])${DAY_SOURCE}(?: ${MONTH_SOURCE})?${RANGE_SOURCE}${DAY_SOURCE} ${MONTH_SOURCE},? (\\d{4})\\b`,
  'i',
);
// "April 11-20, 2025" and "Dec 18 to Jan 6, 2026".
const MONTH_FIRST_RANGE = new RegExp(
  `\\b${MONTH_SOURCE} ${DAY_SOURCE}${RANGE_SOURCE}(?:${MONTH_SOURCE} )?${DAY_SOURCE},? (\\d{4})\\b`,
  'i',
);
const YEAR_HEADING = /^(19|20)\d{2}:?$/;
const TITLE_WORD = /trip|travel|absence|date|countr|depart|where/i;
const METADATA_PREFIX = /^(#+ \D|sep=|exported|generated|printed|(last )?updated)/i;
const LIST_MARKER = /^(\d{1,4}[.)]|[•*–-]) /;
const DAY_COUNT = /\b\d{1,4} (days?|nights?)\b/gi;
const FRAGMENT_SEPARATOR = /[\n,;:|()"–—→]|(?:^| )-+>?(?: |$)/m;
const CONNECTIVES =
  /^((from|to|until|till|and|in|on|left|back|returned|since|\d{1,4}$|[.>-]+)( |$))+/i;

/** @returns {import('./parseTrips').SourceRow[]} */
export function readTextLines(text) {
  const rows = text
    .split('\n')
    .map((line, index) => ({ line: normalizeCell(line), rowNumber: index + 1 }))
    .filter(({ line }) => /[^\s,;|=_-]/.test(line));
  const hasTitle = rows.length > 1 && isTitleLine(rows[0].line);
  return rows
    .slice(hasTitle ? 1 : 0)
    .filter(({ line }) => !YEAR_HEADING.test(line))
    .map(({ line, rowNumber }) => ({ rowNumber, ...readTextLine(line) }));
}

/**
 * Returns whether a line above the first trip is a title, and not a trip that lacks its dates.
 *
 * @param {boolean} [isSeparated] A blank row lies between line and the first trip.
 */
export function isTitleLine(line, isSeparated = false) {
  const { exitText, returnText, country } = readTextLine(line);
  if (country || returnText) return false;
  return METADATA_PREFIX.test(line) || (!exitText && (isSeparated || TITLE_WORD.test(line)));
}

export function readTextLine(line) {
  const text = expandShortRange(line.replace(LIST_MARKER, ''));
  const dateTexts = text.match(DATE_PATTERN) ?? [];
  const returnText = dateTexts[1] ?? text.match(STILL_ABROAD_PATTERN)?.[0] ?? '';
  const fragments = text
    .replace(DATE_PATTERN, '\n')
    .replace(returnText, '')
    .replace(DAY_COUNT, '\n')
    .split(FRAGMENT_SEPARATOR)
    .map((fragment) =>
      fragment
        .trim()
        .replace(CONNECTIVES, '')
        .replace(/ (from|on)$/i, ''),
    )
    .filter(Boolean);
  return {
    exitText: dateTexts[0] ?? '',
    returnText,
    hasExtraDates: dateTexts.length > 2,
    ...readDescription(fragments),
  };
}

/** Rewrites a range whose dates share a month or a year as two full dates. */
function expandShortRange(line) {
  if (line.match(DATE_PATTERN)?.length > 1) return line;
  return line
    .replace(MONTH_FIRST_RANGE, (match, exitMonth, exitDay, returnMonth, returnDay, year) =>
      formatRange({ exitDay, exitMonth, returnDay, returnMonth: returnMonth ?? exitMonth, year }),
    )
    .replace(
      DAY_FIRST_RANGE,
      (match, prefix, exitDay, exitMonth, returnDay, returnMonth, year) =>
        prefix +
        formatRange({ exitDay, exitMonth: exitMonth ?? returnMonth, returnDay, returnMonth, year }),
    );
}

function formatRange({ exitDay, exitMonth, returnDay, returnMonth, year }) {
  const exitYear = parseMonth(exitMonth) > parseMonth(returnMonth) ? year - 1 : year;
  return `${exitDay} ${exitMonth} ${exitYear}, ${returnDay} ${returnMonth} ${year}`;
}

function readDescription(fragments) {
  const countries = fragments.filter(findCountry);
  const reason = fragments.filter((fragment) => !findCountry(fragment)).join(', ');
  if (countries.length > 0) return { country: countries.join(', '), reason };

  const country = findCountryPhrase(reason);
  const isPrefix = reason.startsWith(`${country} `);
  return { country, reason: isPrefix ? reason.slice(country.length + 1) : reason };
}

/** Returns the longest country name that starts or ends text, or an empty string. */
function findCountryPhrase(text) {
  const words = text.split(' ');
  for (let wordCount = MAX_COUNTRY_WORD_COUNT; wordCount > 0; wordCount--) {
    const phrase = [words.slice(0, wordCount), words.slice(-wordCount)]
      .map((phraseWords) => phraseWords.join(' '))
      .find((candidate) => candidate !== 'us' && findCountry(candidate));
    if (phrase) return phrase;
  }
  return '';
}
