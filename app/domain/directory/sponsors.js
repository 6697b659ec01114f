import { formatDate } from '../format';

const SKILLED_WORKER_ROUTE = /^(skilled worker|tier 2 general)$/i;

export const LICENCE_CAVEAT =
  'A licence is not an offer to sponsor. Ask the employer if they will sponsor you.';

/** Returns why a licensed sponsor may be unable to take a new Skilled Worker, or null. */
export function getLicenceWarning(licences) {
  const ratings = licences
    .filter(({ route }) => SKILLED_WORKER_ROUTE.test(route))
    .map(({ rating }) => rating);
  if (ratings.length === 0) return 'Not licensed for the Skilled Worker route.';
  return ratings.includes('B')
    ? 'A B-rated sponsor cannot sponsor new workers until it regains an A rating.'
    : null;
}

export function describeRegister({ publishedDate, importedDate }) {
  return publishedDate
    ? `Home Office register of ${formatDate(publishedDate)}`
    : `Home Office register, copied on ${formatDate(importedDate)}`;
}
