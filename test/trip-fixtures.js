import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The trips that every file in fixtures/trips holds. */
export const FIXTURE_TRIPS = [
  { exitDate: '2025-04-11', returnDate: '2025-04-20' },
  { exitDate: '2025-09-05', returnDate: '2025-09-09' },
];

export function readTripFixture(fileName) {
  return readFileSync(join(__dirname, 'fixtures/trips', fileName));
}
