import english from 'i18n-iso-countries/langs/en.json';

import { toSearchKey } from './searchKeys';

const FLAG_CODE_POINT_OFFSET = 0x1f1e6 - 'A'.codePointAt(0);

/** The usual name, where the first name in ISO 3166 is a formal one. */
const COMMON_NAMES = {
  BN: 'Brunei',
  CN: 'China',
  FK: 'Falkland Islands',
  FM: 'Micronesia',
  GM: 'The Gambia',
  IR: 'Iran',
  LA: 'Laos',
  MD: 'Moldova',
  MK: 'North Macedonia',
  PS: 'Palestine',
  RU: 'Russia',
  SY: 'Syria',
  TW: 'Taiwan',
  TZ: 'Tanzania',
  US: 'United States',
  VA: 'Vatican City',
};

const DESTINATIONS = Object.entries(english.countries)
  .filter(([code]) => code !== 'GB')
  .map(([code, isoNames]) => {
    const names = [COMMON_NAMES[code] ?? [], isoNames].flat();
    return { name: names[0], flag: toFlag(code), searchKeys: names.map(toSearchKey) };
  })
  .sort((left, right) => (left.searchKeys[0] < right.searchKeys[0] ? -1 : 1));

const DESTINATIONS_BY_KEY = new Map(
  DESTINATIONS.flatMap((country) => country.searchKeys.map((key) => [key, country])),
);

/** Returns the { name, flag } of a country other than the UK, by any of its names. */
export function findCountry(name) {
  return DESTINATIONS_BY_KEY.get(toSearchKey(name));
}

/** Returns the countries with a name that contains query, prefix matches first. */
export function searchCountries(query) {
  const queryKey = toSearchKey(query);
  const listMatches = (isMatch) =>
    DESTINATIONS.filter(({ searchKeys }) => searchKeys.some(isMatch));
  return [
    ...new Set([
      ...listMatches((key) => key.startsWith(queryKey)),
      ...listMatches((key) => key.includes(queryKey)),
    ]),
  ];
}

function toFlag(code) {
  const codePoints = [...code].map((letter) => letter.codePointAt(0) + FLAG_CODE_POINT_OFFSET);
  return String.fromCodePoint(...codePoints);
}
