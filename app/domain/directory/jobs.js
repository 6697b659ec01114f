import { countDaysBetween } from '../dates';
import { formatCount, formatDate, formatPence } from '../format';
import { deriveId } from '../ids';

const MAX_RELATIVE_AGE_DAYS = 30;

/** In the order that the tracked list shows its groups. */
export const JOB_STATE_LABELS = {
  saved: 'Saved',
  applied: 'Applied',
  interview: 'Interview',
  offer: 'Offer',
  rejected: 'Rejected',
};

export const NEW_JOB_APPLICATION = {
  type: 'job_application',
  jobId: null,
  state: 'saved',
  title: '',
  employer: '',
  city: '',
  salaryMin: null,
  applyUrl: null,
  description: '',
  notes: '',
};

export function getJobApplicationId(jobId) {
  return deriveId('job_application', jobId);
}

export function toJobApplication({ id, title, employer, city, salaryMin, applyUrl, description }) {
  const copy = { title, employer, city, salaryMin, applyUrl, description };
  return { ...NEW_JOB_APPLICATION, ...copy, id: getJobApplicationId(id), jobId: id };
}

export function formatPounds(amount) {
  return formatPence(amount * 100);
}

export function describeEmployer({ employer, city }) {
  return city ? `${employer} · ${city}` : employer;
}

export function describeSalary({ salaryMin, salaryMax }) {
  if (!salaryMin) return salaryMax ? `Up to ${formatPounds(salaryMax)}` : 'Salary unknown';
  return salaryMax > salaryMin
    ? `${formatPounds(salaryMin)} – ${formatPounds(salaryMax)}`
    : `From ${formatPounds(salaryMin)}`;
}

export function describePostingAge(postedAt, today) {
  const dayCount = countDaysBetween(postedAt, today);
  if (dayCount <= 0) return 'Today';
  return dayCount > MAX_RELATIVE_AGE_DAYS
    ? formatDate(postedAt)
    : `${formatCount(dayCount, 'day')} ago`;
}

/** Reads "£45,000", "45000.50" or "45k" as whole pounds a year. Returns null for other text. */
export function parseAnnualSalary(text) {
  const match = /^£?(\d+|\d{1,3}(?:,\d{3})+)(\.\d\d?)?(k?)$/i.exec(text.replace(/\s/g, ''));
  if (!match) return null;
  const [, pounds, fraction = '', thousandsSuffix] = match;
  const amount = Math.floor(
    Number(`${pounds.replaceAll(',', '')}${fraction}e${thousandsSuffix ? 3 : 0}`),
  );
  return amount >= 1000 && amount < 10_000_000 ? amount : null;
}

/** Adds a missing https://. Returns null if text is not a web address. */
export function parseWebUrl(text) {
  const match = /^(https?:\/\/)?([^\s/:@]+\.[^\s/:@]+(?::\d+)?(?:[/?#]\S*)?)$/i.exec(text.trim());
  return match && `${match[1]?.toLowerCase() ?? 'https://'}${match[2]}`;
}
