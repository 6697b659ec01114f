import { formatDate } from '../format';
import { formatPounds } from './jobs';

const FULL_TIME_EQUIVALENT = /\bfte\b|pro\W*rat|full.time|part.time/i;

/**
 * @returns {'met' | 'met_if_full_time' | 'within_range' | 'below' | 'unknown'} Only the bottom of an
 *   advertised range is certain, so only it can give 'met'.
 */
function compareSalary({ salaryMin, salaryMax, salaryText = '' }, amount) {
  const highestSalary = salaryMax ?? salaryMin;
  if (!highestSalary || !amount) return 'unknown';
  if (highestSalary < amount) return 'below';
  if (!salaryMin || salaryMin < amount) return 'within_range';
  return FULL_TIME_EQUIVALENT.test(salaryText) ? 'met_if_full_time' : 'met';
}

/** Compares a job's salary with each threshold that content or the job's occupation supplies. */
export function checkSalary(job, thresholds) {
  return [
    findThreshold(thresholds, 'general'),
    job.occupation && toGoingRateThreshold(job.occupation),
    findThreshold(thresholds, 'settlement'),
  ]
    .filter(Boolean)
    .map((threshold) => ({ ...threshold, status: compareSalary(job, threshold.amount) }));
}

/** The standard rate is the higher of the general threshold and the going rate. */
export function getStandardRateStatus(job, thresholds) {
  const { occupation } = job;
  const general = findThreshold(thresholds, 'general');
  if (occupation && isIneligible(occupation)) return 'ineligible';
  // An eligible occupation without a going rate is on a national pay scale, which has its own rules.
  if (!general || occupation?.goingRate === null) return 'unknown';
  return compareSalary(job, Math.max(general.amount, occupation?.goingRate ?? 0));
}

/** Returns what the salary alone does not show about whether the job can be sponsored, or null. */
export function getOccupationCaveat(occupation) {
  if (!occupation) {
    return 'We do not know this job’s occupation code. Its going rate may be higher, so ask the employer.';
  }
  if (isIneligible(occupation)) return 'This occupation is not eligible for a Skilled Worker visa.';
  if (/^medium/i.test(occupation.skillLevel)) {
    return `This occupation is listed as “${occupation.skillLevel}”. It can be sponsored only in limited cases.`;
  }
  return occupation.goingRate
    ? null
    : 'This occupation follows a national pay scale, so lower pay can qualify. Ask the employer.';
}

function findThreshold(thresholds, key) {
  return thresholds.find((threshold) => threshold.key === key);
}

function isIneligible({ skillLevel }) {
  return /^ineligible/i.test(skillLevel);
}

function toGoingRateThreshold({ code, title, goingRate, newEntrantRate, publishedDate }) {
  const details = [
    `${title} (code ${code}).`,
    newEntrantRate && `New entrants: ${formatPounds(newEntrantRate)}.`,
    goingRate && publishedDate && `As of ${formatDate(publishedDate)}.`,
  ];
  const description = details.filter(Boolean).join(' ');
  return { key: 'going_rate', title: 'Going rate', amount: goingRate, description };
}
