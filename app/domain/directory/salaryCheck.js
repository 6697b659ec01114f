import { formatDate } from '../format';
import { formatPounds } from './jobs';
import { isIneligible, isRestricted, mayFollowPayScale } from './occupations';

const FULL_TIME_EQUIVALENT = /\bfte\b|pro\W*rat|full.time/i;
const PART_TIME = /part.time|term.time|job.share|\b0\.[1-9]/i;
const ACTUAL_PAY = /\bactual\b/i;
const SHORTFALL_STATUSES = ['below', 'within_range'];

/**
 * Compares a job's salary with each threshold that content or the job's occupation supplies.
 * Each result's status is one of compareSalary's, 'pay_scale' or 'depends_on_hours'.
 */
export function checkSalary(job, thresholds) {
  return [
    findThreshold(thresholds, 'general'),
    job.occupation && toGoingRateThreshold(job.occupation),
    findThreshold(thresholds, 'settlement'),
  ]
    .filter(Boolean)
    .map((threshold) => ({ ...threshold, status: getThresholdStatus(job, threshold) }));
}

/** The standard rate is the higher of the general threshold and the going rate. */
export function getStandardRateStatus(job, thresholds) {
  if (isIneligible(job.occupation)) return 'ineligible';
  const results = checkSalary(job, thresholds);
  const general = findThreshold(results, 'general');
  const goingRate = findThreshold(results, 'going_rate');
  if (!general) return 'unknown';
  return general.status !== 'below' && goingRate?.amount > general.amount
    ? goingRate.status
    : general.status;
}

/** Lists what the salary alone does not show about whether job can be sponsored. */
export function listSalaryCaveats(job) {
  const { occupation } = job;
  return [
    !occupation &&
      'We do not know this job’s occupation code. Ask the employer if it is eligible, and for its going rate.',
    isIneligible(occupation) && 'This occupation is not eligible for a Skilled Worker visa.',
    isRestricted(occupation) &&
      `This occupation is listed as “${occupation.skillLevel}”. It can be sponsored only in limited cases.`,
    mayFollowPayScale(job) &&
      'Many health and education jobs follow a national pay scale, with a lower minimum than the general threshold.',
    isPartTime(job) &&
      'The general threshold is the same for part-time work. Only what you are actually paid counts.',
  ].filter(Boolean);
}

function getThresholdStatus(job, { key, amount }) {
  const status = compareSalary(job, amount);
  if (!SHORTFALL_STATUSES.includes(status)) return status;
  if (key === 'general' && mayFollowPayScale(job)) return 'pay_scale';
  // A going rate is pro-rated by hours, unlike the general threshold.
  return key === 'going_rate' && isPartTime(job) ? 'depends_on_hours' : status;
}

/**
 * @returns {'met' | 'met_if_full_time' | 'within_range' | 'below' | 'unknown'} Only the bottom of an
 *   advertised range is certain, so only it can give 'met'.
 */
function compareSalary(job, amount) {
  const { salaryMin, salaryMax } = job;
  const highestSalary = salaryMax ?? salaryMin;
  if (!highestSalary || !amount) return 'unknown';
  if (highestSalary < amount) return 'below';
  if (!salaryMin || salaryMin < amount) return 'within_range';
  return mayBeFullTimeEquivalent(job) ? 'met_if_full_time' : 'met';
}

function isPartTime({ title, salaryText = '' }) {
  return PART_TIME.test(`${title} ${salaryText}`);
}

function mayBeFullTimeEquivalent(job) {
  const { salaryText = '' } = job;
  return FULL_TIME_EQUIVALENT.test(salaryText) || (isPartTime(job) && !ACTUAL_PAY.test(salaryText));
}

function findThreshold(thresholds, key) {
  return thresholds.find((threshold) => threshold.key === key);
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
